import type { Group } from '@/domain/contracts/group'
import { memberName } from '@/domain/groups'
import { counted } from '@/domain/plural'

/** "You, Asha and Bina". */
export function withOthers({ members }: Group, myId: string): string {
  const others = members.filter(({ userId }) => userId !== myId).map(({ firstName }) => firstName)
  if (!others.length) return 'Only you so far'
  return `${['You', ...others.slice(0, -1)].join(', ')} and ${others.at(-1)}`
}

export function answersOwed({ standing, requests }: Group): number {
  return standing === 'invited' ? 1 : requests.length
}

/** Where I stand with a group, in a line. */
export function standingLine(group: Group, myId: string): string {
  const creator = memberName(group, group.createdBy)
  switch (group.standing) {
    case 'visitor':
      return `${creator} approves who joins`
    case 'asked':
      return `Waiting for ${creator} to approve`
    case 'invited':
      return `${memberName(group, group.invites[0].invitedBy)} invited you`
    case 'member':
      return group.requests.length
        ? `${counted(group.requests.length, 'person asks', 'people ask')} to join`
        : withOthers(group, myId)
  }
}
