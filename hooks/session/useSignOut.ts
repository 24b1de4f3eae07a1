import { counted } from '@/domain/plural'
import { useConfirm } from '@/hooks/useConfirm'
import { useAppStore } from '@/hooks/useStore'
import { selectUnsentCount } from '@/store/chat/outbox'
import { selectHasDraft } from '@/store/listings/draft'
import { personForgotten } from '@/store/session/slice'

/** Signs out at once, also offline. It asks first when that would lose something. */
export function useSignOut(): () => Promise<void> {
  const store = useAppStore()
  const confirm = useConfirm()

  return async () => {
    const unsent = selectUnsentCount(store.getState())
    const losses = [
      unsent > 0 && counted(unsent, 'unsent message'),
      selectHasDraft(store.getState()) && 'your unfinished listing'
    ].filter(Boolean)
    const agreed =
      losses.length === 0 ||
      (await confirm({
        title: 'Sign out?',
        message: `This deletes ${losses.join(' and ')} from this phone.`,
        confirmLabel: 'Sign out',
        destructive: true
      }))
    if (agreed) store.dispatch(personForgotten())
  }
}
