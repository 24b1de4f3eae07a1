import type { Group } from '@/domain/contracts/group'
import { memberName, perHead } from '@/domain/groups'
import { LIMITS } from '@/domain/limits'
import { counted } from '@/domain/plural'
import { formatRupees, readRupees } from '@/domain/rupees'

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

/** The label for `userId` if they are a member of, or invited to, any of `groups`. */
export function getMembershipLabel(userId: string, groups: Group[]): string | undefined {
  if (groups.some(({ memberIds }) => memberIds.includes(userId))) return 'In group'
  const invites = groups.flatMap((group) => group.invites)
  return invites.some((invite) => invite.userId === userId) ? 'Invited' : undefined
}

export function budgetLine({ budgetMax }: Group): string {
  return `Up to ${formatRupees(budgetMax)} for the home`
}

/** What a typed budget comes to for each size of group. */
export function budgetHint(typed: string): string {
  const budget = readRupees(typed) ?? 0
  if (budget < LIMITS.rentMin) return 'Add up what each of you can pay.'
  const sizes = Array.from({ length: LIMITS.groupSize - 1 }, (_, index) => index + 2)
  return `Per head: ${sizes.map((heads) => `${formatRupees(perHead(budget, heads))} for ${heads}`).join(', ')}`
}

export function roomLeft({ freePlaces }: Group): string {
  return freePlaces ? `${counted(freePlaces, 'place')} free` : 'Full'
}
