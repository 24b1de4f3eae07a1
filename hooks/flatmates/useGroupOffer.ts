import { useNavigation } from '@react-navigation/native'

import type { Group } from '@/domain/contracts/group'
import { useAttempt } from '@/hooks/flatmates/useAttempt'
import { useMe } from '@/hooks/session/useMe'
import { groupsApi } from '@/store/flatmates/groupsApi'
import { toast } from '@/utils/toast'

type Answers = Record<'accept' | 'decline' | 'takeBack', () => unknown> & {
  ask: (token: string) => unknown
  joining: boolean
  backingOut: boolean
}

/** What someone outside a group can do about it. */
export function useGroupOffer({ id }: Group): Answers {
  const mine = { id, userId: useMe().id }
  const navigation = useNavigation()
  const { attempt, busy } = useAttempt()
  const [acceptInvite] = groupsApi.useAcceptInviteMutation()
  const [askToJoin] = groupsApi.useAskToJoinMutation()
  const [closeInvite] = groupsApi.useCloseInviteMutation()
  const [closeRequest] = groupsApi.useCloseRequestMutation()

  async function backOut(close: typeof closeInvite, outcome: string): Promise<void> {
    if (!(await attempt('out', close(mine)))) return
    toast.info(outcome)
    if (navigation.isFocused()) navigation.goBack()
  }

  return {
    accept: () => attempt('in', acceptInvite(id)),
    ask: (token) => attempt('in', askToJoin(token)),
    decline: () => backOut(closeInvite, 'Invite declined'),
    takeBack: () => backOut(closeRequest, 'Request withdrawn'),
    joining: busy === 'in',
    backingOut: busy === 'out'
  }
}
