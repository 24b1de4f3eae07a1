import { useSavedIdsQuery, useSetSavedMutation } from '@/store/detail/endpoints'
import { toast } from '@/utils/toast'

type Saves = { isSaved: (id: string) => boolean; toggle: (id: string) => void }

export function useSaved(): Saves {
  const { data } = useSavedIdsQuery()
  const [setSaved] = useSetSavedMutation()
  const isSaved = (id: string): boolean => !!data?.ids.includes(id)
  return {
    isSaved,
    toggle: (id) =>
      void setSaved({ id, saved: !isSaved(id) })
        .unwrap()
        .catch(toast.failure)
  }
}
