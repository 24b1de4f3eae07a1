import { groupCandidate } from '@/db/schema/group'
import { dayInPune } from '@/domain/calendar'
import type { Group } from '@/domain/contracts/group'
import { Refusal } from '@/domain/errors'
import { mayWithdraw, memberName } from '@/domain/groups'
import type { Actor } from '@/server/auth/sessions'
import type { Context } from '@/server/context'
import { areFlatmatesMatched } from '@/server/flatmates/fit'
import {
  changeGroup,
  groupPush,
  isShutOut,
  requireFreePlace,
  theCandidate
} from '@/server/groups/change'
import { readGroup } from '@/server/groups/read'
import { admit } from '@/server/groups/service'
import { queuePushes } from '@/server/push/queue'

/** Any member may invite someone they match. Inviting again changes and pushes nothing. */
export function invite(context: Context, actor: Actor, id: string, userId: string): Promise<Group> {
  return changeGroup(context, actor, id, ['member'], async (tx, group) => {
    if (group.invites.some((open) => open.userId === userId)) return
    if (group.memberIds.includes(userId)) {
      throw new Refusal('not-allowed', `${memberName(group, userId)} is already in this group.`)
    }
    requireFreePlace(group)
    const now = context.now()
    if (!(await areFlatmatesMatched(tx, actor.id, userId, dayInPune(now)))) {
      throw new Refusal(
        'not-matched',
        'You can invite only people you match as flatmates. Send a friend the join link instead.'
      )
    }
    if (await isShutOut(tx, id, userId)) {
      throw new Refusal('not-allowed', 'This person cannot be invited to this group.')
    }
    const offer = { invitedBy: actor.id, createdAt: now }
    await tx
      .insert(groupCandidate)
      .values({ groupId: id, userId, ...offer })
      .onConflictDoUpdate({ target: [groupCandidate.groupId, groupCandidate.userId], set: offer })
    const body = `${memberName(group, actor.id)} invited you to look for a flat together.`
    await queuePushes(tx, [groupPush(group, userId, body)])
  })
}

/** The invite has held a place, so accepting it never finds the group full. */
export function acceptInvite(context: Context, actor: Actor, id: string): Promise<Group> {
  return changeGroup(context, actor, id, ['invited', 'member'], async (tx, group) => {
    if (group.standing === 'member') return
    if (await isShutOut(tx, id, actor.id)) {
      throw new Refusal('not-allowed', 'You can no longer join this group.')
    }
    await admit(tx, actor, group, group.invites[0], context.now())
  })
}

/** The invited person declines, or the invite is withdrawn. */
export async function closeInvite(
  context: Context,
  actor: Actor,
  id: string,
  userId: string
): Promise<void> {
  const group = await readGroup(context, actor, id, ['invited', 'member'])
  const open = group.invites.find((one) => one.userId === userId)
  if (!open) throw new Refusal('not-found', 'That invite is no longer open.')
  if (userId !== actor.id && !mayWithdraw(group, open, actor.id)) {
    throw new Refusal(
      'not-allowed',
      'Only its sender, or whoever runs the group, can withdraw an invite.'
    )
  }
  await context.db.delete(groupCandidate).where(theCandidate(id, userId))
}
