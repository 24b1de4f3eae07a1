import { and, eq, sql } from 'drizzle-orm'

import { brokenConstraint } from '@/db/faults'
import { match } from '@/db/schema/match'
import { dayInPune } from '@/domain/calendar'
import { type Pair, pairOf } from '@/domain/contracts/match'
import { Refusal } from '@/domain/errors'
import type { Actor } from '@/server/auth/sessions'
import type { Context } from '@/server/context'
import { findMatch } from '@/server/matching/pairs'

const noSuchMatch = (): Refusal => new Refusal('not-found', 'This is no longer a match.')

function namedPair(id: string): Pair {
  const pair = pairOf(id)
  if (!pair) throw noSuchMatch()
  return pair
}

export async function dismissMatch({ db, now }: Context, actor: Actor, id: string): Promise<void> {
  const pair = namedPair(id)
  const found = await findMatch(db, pair, dayInPune(now()))
  if (!found || ![pair.seekerId, found.ownerId].includes(actor.id)) throw noSuchMatch()
  await db
    .insert(match)
    .values({ ...pair, score: found.score, createdAt: found.createdAt, dismissedBy: [actor.id] })
    .onConflictDoUpdate({
      target: [match.listingId, match.seekerId],
      set: {
        dismissedBy: sql`array_remove(${match.dismissedBy}, ${actor.id}) || excluded.dismissed_by`
      }
    })
    .catch((error: unknown) => {
      // The listing or the seeker was deleted meanwhile.
      throw brokenConstraint(error) ? noSuchMatch() : error
    })
}

export async function restoreMatch({ db }: Context, actor: Actor, id: string): Promise<void> {
  const { listingId, seekerId } = namedPair(id)
  await db
    .update(match)
    .set({ dismissedBy: sql`array_remove(${match.dismissedBy}, ${actor.id})` })
    .where(and(eq(match.listingId, listingId), eq(match.seekerId, seekerId)))
}
