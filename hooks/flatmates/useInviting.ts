import type { Flatmate } from '@/domain/contracts/flatmate'
import type { Group } from '@/domain/contracts/group'
import { useAttempt } from '@/hooks/flatmates/useAttempt'
import { useServices } from '@/hooks/useServices'
import { groupsApi } from '@/store/flatmates/groupsApi'
import { dayOf, formatDay } from '@/utils/dates'
import { toast } from '@/utils/toast'

export type Invitee = Pick<Flatmate, 'userId' | 'firstName'>

type Inviting = {
  invite: (group: Group, person: Invitee) => Promise<void>
  shareLink: (group: Group) => Promise<void>
  /** The person being invited, or the group whose link is being made. */
  busyWith: string | undefined
}

export function useInviting(): Inviting {
  const { sharing } = useServices()
  const { attempt, busy } = useAttempt()
  const [inviteToGroup] = groupsApi.useInviteToGroupMutation()
  const [makeJoinLink] = groupsApi.useMakeJoinLinkMutation()

  return {
    busyWith: busy,
    async invite({ id, name }, { userId, firstName }) {
      if (await attempt(userId, inviteToGroup({ id, userId }))) {
        toast.success(`Invited ${firstName} to ${name}`)
      }
    },
    async shareLink({ id, name }) {
      const link = await attempt(id, makeJoinLink(id))
      if (!link) return
      const until = formatDay(dayOf(link.expiresAt))
      await sharing
        .shareText(
          `Look for a flat with me on Kholi. Ask to join “${name}” before ${until}: ${link.url}`
        )
        .catch(toast.failure)
    }
  }
}
