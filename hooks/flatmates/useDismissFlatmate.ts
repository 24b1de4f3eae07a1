import type { Flatmate } from '@/domain/contracts/flatmate'
import {
  useDismissFlatmateMutation,
  useRestoreFlatmateMutation
} from '@/store/flatmates/flatmatesApi'
import { toast } from '@/utils/toast'

export function useDismissFlatmate(): (person: Flatmate) => Promise<void> {
  const [dismiss] = useDismissFlatmateMutation()
  const [restore] = useRestoreFlatmateMutation()
  return async ({ userId, firstName }) => {
    const { error } = await dismiss(userId)
    if (error) return toast.failure(error)
    toast.info(`Dismissed ${firstName}`, {
      detail: 'Tap to undo',
      onPress: () => restore(userId).unwrap().catch(toast.failure)
    })
  }
}
