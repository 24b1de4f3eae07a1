import { and, eq } from 'drizzle-orm'

import type { Db } from '@/db/connection'
import { flatmateGroup, groupCandidate, groupMember } from '@/db/schema/group'
import type { Group, GroupDetails } from '@/domain/contracts/group'
import type { Actor } from '@/server/auth/sessions'
import type { Context } from '@/server/context'
import { changeGroup, groupPush, requireCreator, theCandidate } from '@/server/groups/change'
import { readGroup } from '@/server/groups/read'
import { queuePushes } from '@/server/push/queue'

export async function createGroup(
  context: Context,
  actor: Actor,
  details: GroupDetails
): Promise<Group> {
  const now = context.now()
  return context.db.transaction(async (tx) => {
    const [{ id }] = await tx
      .insert(flatmateGroup)
      .values({ ...details, createdBy: actor.id, createdAt: now })
      .returning({ id: flatmateGroup.id })
    await tx.insert(groupMember).values({ groupId: id, userId: actor.id, joinedAt: now })
    return readGroup({ ...context, db: tx }, actor, id)
  })
}

export function editGroup(
  context: Context,
  actor: Actor,
  id: string,
  details: Partial<GroupDetails>
): Promise<Group> {
  return changeGroup(context, actor, id, ['member'], async (tx, group) => {
    requireCreator(group, actor, 'change its name or budget')
    const { name = group.name, budgetMax = group.budgetMax } = details
    await tx.update(flatmateGroup).set({ name, budgetMax }).where(eq(flatmateGroup.id, id))
  })
}

/** Turns a candidate into a member, and tells everyone but `actor`, who did it. */
export async function admit(
  tx: Db,
  actor: Actor,
  group: Group,
  { userId, firstName }: { userId: string; firstName: string },
  joinedAt: Date
): Promise<void> {
  await tx.delete(groupCandidate).where(theCandidate(group.id, userId))
  await tx.insert(groupMember).values({ groupId: group.id, userId, joinedAt })
  const pushes = [
    groupPush(group, userId, 'You are in. Say hello to the group.'),
    ...group.memberIds.map((id) => groupPush(group, id, `${firstName} joined the group.`))
  ]
  await queuePushes(
    tx,
    pushes.filter((push) => push.userId !== actor.id)
  )
}

/**
 * Leaving, or the creator removing someone. A trigger does the rest, and takes the group's row
 * after the member's, in the same order as when an account is deleted.
 */
export async function removeMember(
  context: Context,
  actor: Actor,
  id: string,
  userId: string
): Promise<void> {
  const group = await readGroup(context, actor, id, ['member'])
  if (userId !== actor.id) requireCreator(group, actor, 'remove a member')
  await context.db
    .delete(groupMember)
    .where(and(eq(groupMember.groupId, id), eq(groupMember.userId, userId)))
}
