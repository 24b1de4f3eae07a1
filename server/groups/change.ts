import { and, eq, not, type SQL } from 'drizzle-orm'

import type { Db } from '@/db/connection'
import { flatmateGroup, groupCandidate, groupMember } from '@/db/schema/group'
import type { Group, Standing } from '@/domain/contracts/group'
import { Refusal } from '@/domain/errors'
import { GROUP_FULL, memberName } from '@/domain/groups'
import type { Actor } from '@/server/auth/sessions'
import type { Context } from '@/server/context'
import { readGroup } from '@/server/groups/read'
import type { Push } from '@/server/push/queue'
import { notBlocked } from '@/server/trust/blockRule'

export async function lockGroup(tx: Db, id: string): Promise<void> {
  await tx.select().from(flatmateGroup).where(eq(flatmateGroup.id, id)).for('no key update')
}

/**
 * Runs `change` under the group's row lock, and returns the updated group. The lock serializes
 * changes across servers, so `group.freePlaces` stays valid until `change` commits.
 */
export function changeGroup(
  context: Context,
  actor: Actor,
  id: string,
  allowed: readonly Standing[],
  change: (tx: Db, group: Group) => Promise<void>
): Promise<Group> {
  return context.db.transaction(async (tx) => {
    const txContext = { ...context, db: tx }
    await lockGroup(tx, id)
    await change(tx, await readGroup(txContext, actor, id, allowed))
    return readGroup(txContext, actor, id)
  })
}

export function requireCreator(group: Group, actor: Actor, deed: string): void {
  if (group.createdBy === actor.id) return
  const creator = memberName(group, group.createdBy)
  throw new Refusal('not-allowed', `Only ${creator}, who runs this group, can ${deed}.`)
}

export function requireFreePlace(group: Group): void {
  if (group.freePlaces < 1) throw new Refusal('group-full', GROUP_FULL)
}

/** Whether a block, in either direction, stands between this person and any member. */
export async function isShutOut(db: Db, groupId: string, userId: string): Promise<boolean> {
  const estranged = not(notBlocked(userId, groupMember.userId))
  return (await db.$count(groupMember, and(eq(groupMember.groupId, groupId), estranged))) > 0
}

export function theCandidate(groupId: string, userId: string): SQL | undefined {
  return and(eq(groupCandidate.groupId, groupId), eq(groupCandidate.userId, userId))
}

export function groupPush(group: Group, userId: string, body: string): Push {
  return { userId, title: group.name, body, data: { kind: 'invite', groupId: group.id } }
}
