import { eq } from 'drizzle-orm'

import { groupCandidate } from '@/db/schema/group'
import { user } from '@/db/schema/user'
import { type Group, STANDINGS } from '@/domain/contracts/group'
import { Refusal } from '@/domain/errors'
import { firstNameOf } from '@/domain/names'
import type { Actor } from '@/server/auth/sessions'
import type { Context } from '@/server/context'
import {
  changeGroup,
  groupPush,
  isShutOut,
  requireCreator,
  requireFreePlace,
  theCandidate
} from '@/server/groups/change'
import { openJoinLink } from '@/server/groups/links'
import { readGroup } from '@/server/groups/read'
import { admit } from '@/server/groups/service'
import { queuePushes } from '@/server/push/queue'

/** A request holds no place, so a forwarded link cannot fill the group. */
export async function askToJoin(context: Context, actor: Actor, token: string): Promise<Group> {
  const { id } = await openJoinLink(context, actor, token)
  return changeGroup(context, actor, id, STANDINGS, async (tx, group) => {
    if (group.standing !== 'visitor') return
    requireFreePlace(group)
    await tx
      .insert(groupCandidate)
      .values({ groupId: id, userId: actor.id, createdAt: context.now() })
    const [{ name }] = await tx.select({ name: user.name }).from(user).where(eq(user.id, actor.id))
    await queuePushes(tx, [
      groupPush(group, group.createdBy, `${firstNameOf(name)} asked to join.`)
    ])
  })
}

export function approveRequest(
  context: Context,
  actor: Actor,
  id: string,
  userId: string
): Promise<Group> {
  return changeGroup(context, actor, id, ['member'], async (tx, group) => {
    requireCreator(group, actor, 'answer a request')
    if (group.memberIds.includes(userId)) return
    const request = group.requests.find((open) => open.userId === userId)
    if (!request) throw new Refusal('not-found', 'That request is no longer open.')
    requireFreePlace(group)
    if (await isShutOut(tx, id, userId)) {
      throw new Refusal('not-allowed', 'This person cannot join this group.')
    }
    await admit(tx, actor, group, { userId, firstName: firstNameOf(request.name) }, context.now())
  })
}

/** The creator refuses a request, or whoever asked takes it back. */
export async function closeRequest(
  context: Context,
  actor: Actor,
  id: string,
  userId: string
): Promise<void> {
  const own = userId === actor.id
  const group = await readGroup(context, actor, id, [own ? 'asked' : 'member'])
  if (!own) requireCreator(group, actor, 'answer a request')
  await context.db.delete(groupCandidate).where(theCandidate(id, userId))
}
