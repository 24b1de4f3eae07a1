import type { Group } from '@/domain/contracts/group'
import { LIMITS } from '@/domain/limits'

export const JOIN_LINK_DAYS = 7

export const GROUP_FULL = `This group is full. It holds ${LIMITS.groupSize} people, counting open invites.`

/** Rounded up, so that the shares cover the whole. */
export function perHead(amount: number, heads: number): number {
  return Math.ceil(amount / heads)
}

export function mayWithdraw(
  group: Group,
  invite: Group['invites'][number],
  userId: string
): boolean {
  return userId === invite.invitedBy || userId === group.createdBy
}

export function memberName({ members }: Group, userId: string): string {
  return members.find((member) => member.userId === userId)?.firstName ?? 'A member'
}
