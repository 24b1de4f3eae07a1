import { and, desc, eq, sql } from 'drizzle-orm'

import { block } from '@/db/schema/trust'
import { user } from '@/db/schema/user'
import type { Page, PageQuery } from '@/domain/contracts/paging'
import type { BlockedPerson } from '@/domain/contracts/trust'
import { Refusal } from '@/domain/errors'
import type { Actor } from '@/server/auth/sessions'
import type { Context } from '@/server/context'
import { readCursor, timestampCursorKey, toPage } from '@/server/paging'
import { knownName } from '@/server/trust/knownName'

function toBlockedPerson(row: typeof block.$inferSelect): BlockedPerson {
  return { userId: row.knownId, name: row.knownName, createdAt: row.createdAt.toISOString() }
}

/** Blocking someone again changes nothing. */
export async function blockPerson(
  context: Context,
  actor: Actor,
  userId: string
): Promise<BlockedPerson> {
  const { db, now } = context
  if (userId === actor.id) throw new Refusal('not-allowed', 'You cannot block yourself.')
  const [person] = await db.select().from(user).where(eq(user.id, userId))
  if (!person?.dob) throw new Refusal('not-found', 'This person is no longer on Kholi.')
  const [row] = await db
    .insert(block)
    .values({
      blockerId: actor.id,
      blockedId: userId,
      blockedPhoneHash: person.phoneHash,
      knownId: userId,
      knownName: await knownName(context, actor, person),
      createdAt: now()
    })
    .onConflictDoUpdate({ target: [block.blockerId, block.knownId], set: { knownId: userId } })
    .returning()
  return toBlockedPerson(row)
}

export async function unblockPerson({ db }: Context, actor: Actor, userId: string): Promise<void> {
  await db.delete(block).where(and(eq(block.blockerId, actor.id), eq(block.knownId, userId)))
}

export async function listBlocked(
  { db }: Context,
  actor: Actor,
  { cursor, limit }: PageQuery
): Promise<Page<BlockedPerson>> {
  const after = readCursor(cursor, timestampCursorKey)
  const rows = await db
    .select()
    .from(block)
    .where(
      and(
        eq(block.blockerId, actor.id),
        after && sql`(${block.createdAt}, ${block.knownId}) < (${after[0]}, ${after[1]})`
      )
    )
    .orderBy(desc(block.createdAt), desc(block.knownId))
    .limit(limit + 1)
  return toPage(rows, limit, (row) => [row.createdAt, row.knownId], toBlockedPerson)
}
