import { and, eq, sql } from 'drizzle-orm'
import { hash, randomUUID } from 'node:crypto'

import type { Db } from '@/db/connection'
import { takeTurn } from '@/db/lock'
import { conversation } from '@/db/schema/chat'
import { flatmateGroup, groupCandidate, groupMember } from '@/db/schema/group'
import type { Group, GroupDetails } from '@/domain/contracts/group'
import type { Actor } from '@/server/auth/sessions'
import type { Context } from '@/server/context'
import {
  changeGroup,
  groupPush,
  lockGroup,
  requireCreator,
  theCandidate
} from '@/server/groups/change'
import { readGroup } from '@/server/groups/read'
import { queuePushes } from '@/server/push/queue'

/** A repeated `idempotencyKey` applies `details` to the group that it first created. */
export async function createGroup(
  context: Context,
  actor: Actor,
  details: GroupDetails,
  idempotencyKey: string = randomUUID()
): Promise<Group> {
  const now = context.now()
  const creationKey = hash('sha256', `${actor.id}:${idempotencyKey}`)
  return context.db.transaction(async (tx) => {
    const txContext = { ...context, db: tx }
    await takeTurn(tx, `group:${creationKey}`)
    const [existingGroup] = await tx
      .select({ id: flatmateGroup.id })
      .from(flatmateGroup)
      .where(eq(flatmateGroup.creationKey, creationKey))
    if (existingGroup) return editGroup(txContext, actor, existingGroup.id, details)

    const [{ id }] = await tx
      .insert(flatmateGroup)
      .values({ ...details, creationKey, createdBy: actor.id, createdAt: now })
      .returning({ id: flatmateGroup.id })
    await tx.insert(groupMember).values({ groupId: id, userId: actor.id, joinedAt: now })
    return readGroup(txContext, actor, id)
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
    // The group's conversations are titled by `name`.
    await tx.execute(
      sql`select announce_chat_change(id) from ${conversation} where ${conversation.groupId} = ${id}`
    )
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
 * Removes member `userId`, who is `actor` or is removed by the creator. Triggers update the chats.
 * Locks the group before its chats, the same order as joining and starting a chat.
 */
export function removeMember(
  context: Context,
  actor: Actor,
  id: string,
  userId: string
): Promise<void> {
  return context.db.transaction(async (tx) => {
    await lockGroup(tx, id)
    const group = await readGroup({ ...context, db: tx }, actor, id, ['member'])
    if (userId !== actor.id) requireCreator(group, actor, 'remove a member')
    await tx
      .delete(groupMember)
      .where(and(eq(groupMember.groupId, id), eq(groupMember.userId, userId)))
  })
}
