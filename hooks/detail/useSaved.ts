import { useSavedIdsQuery, useSetSavedMutation } from '@/store/detail/endpoints'
import { toast } from '@/utils/toast'

type Saves = {
  isSaved: (id: string) => boolean
  toggle: (id: string) => void
  /** Unsaves listing `id`, and shows a toast that saves it again on a tap. */
  removeWithUndo: (id: string) => void
}

export function useSaved(): Saves {
  const { data } = useSavedIdsQuery()
  const [sendSaved] = useSetSavedMutation()
  const isSaved = (id: string): boolean => !!data?.ids.includes(id)

  async function setSaved(id: string, saved: boolean): Promise<boolean> {
    const { error } = await sendSaved({ id, saved })
    if (error) toast.failure(error)
    return !error
  }

  async function removeWithUndo(id: string): Promise<void> {
    if (!(await setSaved(id, false))) return
    toast.success('Removed from saved', {
      detail: 'Tap to undo',
      onPress: () => setSaved(id, true)
    })
  }

  return { isSaved, toggle: (id) => setSaved(id, !isSaved(id)), removeWithUndo }
}
