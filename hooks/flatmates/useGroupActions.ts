import { useNavigation } from '@react-navigation/native'

import type { Group } from '@/domain/contracts/group'
import { memberName } from '@/domain/groups'
import { useAttempt } from '@/hooks/flatmates/useAttempt'
import { useMe } from '@/hooks/session/useMe'
import { useConfirm } from '@/hooks/useConfirm'
import { groupsApi } from '@/store/flatmates/groupsApi'
import { toast } from '@/utils/toast'

type OnPerson = (userId: string) => Promise<unknown>
type GroupActions = Record<'approve' | 'refuse' | 'withdraw' | 'remove', OnPerson> & {
  leave: () => Promise<void>
  /** The person whom a request in flight is about. */
  busyWith: string | undefined
}

function costOfLeaving({ members, createdBy }: Group, myId: string): string {
  const next = members.find(({ userId }) => userId !== myId)
  if (!next) return 'You are its only member, so the group and its chats will end.'
  const handover = createdBy === myId ? ` ${next.firstName} will run the group.` : ''
  return `You will lose its chats, including those with owners.${handover}`
}

/** What a member does on the group's page. */
export function useGroupActions(group: Group): GroupActions {
  const { id } = group
  const me = useMe()
  const navigation = useNavigation()
  const confirm = useConfirm()
  const { attempt, busy } = useAttempt()
  const [approveRequest] = groupsApi.useApproveRequestMutation()
  const [closeRequest] = groupsApi.useCloseRequestMutation()
  const [closeInvite] = groupsApi.useCloseInviteMutation()
  const [removeMember] = groupsApi.useRemoveMemberMutation()

  async function part(
    userId: string,
    verb: string,
    whom: string,
    message: string
  ): Promise<unknown> {
    const question = { title: `${verb} ${whom}?`, message, confirmLabel: verb, destructive: true }
    return (await confirm(question)) && attempt(userId, removeMember({ id, userId }))
  }

  return {
    busyWith: busy,
    approve: (userId) => attempt(userId, approveRequest({ id, userId })),
    refuse: (userId) => attempt(userId, closeRequest({ id, userId })),
    withdraw: (userId) => attempt(userId, closeInvite({ id, userId })),
    remove: (userId) =>
      part(
        userId,
        'Remove',
        memberName(group, userId),
        'They will lose the group’s chats, including those with owners.'
      ),
    async leave() {
      if (!(await part(me.id, 'Leave', group.name, costOfLeaving(group, me.id)))) return
      toast.success(`You left ${group.name}`)
      if (navigation.isFocused()) navigation.goBack()
    }
  }
}
