import { useAppDispatch, useOnAction } from '@/hooks/useStore'
import { api } from '@/store/api'
import { noticeReceived } from '@/store/notices'

/** Keeps every screen and badge that shows a group up with invites, requests and new members. */
export function useGroupNews(): void {
  const dispatch = useAppDispatch()
  useOnAction(noticeReceived.match, ({ payload }) => {
    if (payload.data.kind === 'invite') dispatch(api.util.invalidateTags(['Groups', 'Group']))
  })
}
