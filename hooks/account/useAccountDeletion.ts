import { useConfirm } from '@/hooks/useConfirm'
import { useAppDispatch } from '@/hooks/useStore'
import { useDeleteAccountMutation } from '@/store/account/accountApi'
import { forgetPerson } from '@/store/session/lifecycle'
import { failureOf } from '@/utils/failure'
import { toast } from '@/utils/toast'

export function useAccountDeletion(): { askToDelete: () => Promise<void>; deleting: boolean } {
  const confirm = useConfirm()
  const dispatch = useAppDispatch()
  const [deleteAccount, { isLoading }] = useDeleteAccountMutation()

  async function askToDelete(): Promise<void> {
    const sure = await confirm({
      title: 'Delete your account for good?',
      message: 'Your profile, listings and search go at once. This cannot be undone.',
      confirmLabel: 'Delete for good',
      cancelLabel: 'Keep my account',
      destructive: true
    })
    if (!sure) return
    const { error } = await deleteAccount()
    // The reply is cancelled when another request finds the session gone first.
    if (error && failureOf(error).code !== 'cancelled') return toast.failure(error)
    await dispatch(forgetPerson())
    if (!error) toast.success('Your account is deleted')
  }

  return { askToDelete, deleting: isLoading }
}
