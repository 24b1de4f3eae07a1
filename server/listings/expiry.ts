import { and, eq, lt, type SQL, sql } from 'drizzle-orm'

import type { Db } from '@/db/connection'
import { expiryWarning, listing } from '@/db/schema/listing'
import { type Day, dayInPune, midnightInPune, shiftDay } from '@/domain/calendar'
import { EXPIRY_DAY, WARNING_DAY } from '@/domain/freshness'
import { isActive } from '@/server/browse/visibility'
import type { Context } from '@/server/context'
import { expiryNotices, warningNotices } from '@/server/listings/expiryNotices'
import { queuePushBatches } from '@/server/push/batches'
import type { Push } from '@/server/push/queue'

/** A commit holds up every other change to the map for as long as it has rows to number. */
const OWNERS_PER_BATCH = 250

const NAMING = {
  id: listing.id,
  ownerId: listing.ownerId,
  type: listing.type,
  size: listing.size,
  locality: listing.locality,
  lastConfirmedAt: listing.lastConfirmedAt
}

const unconfirmedFor = (days: number, today: Day): SQL | undefined =>
  and(isActive(), lt(listing.lastConfirmedAt, midnightInPune(shiftDay(today, 1 - days))))

/**
 * Runs `processBatch` on the listings that match `isDue`, one batch of owners at a time, and queues
 * the returned pushes in the same transaction. A locked listing is skipped until the next run.
 */
async function processDueListings(
  db: Db,
  isDue: SQL | undefined,
  processBatch: (tx: Db, inBatch: SQL) => Promise<Push[]>
): Promise<void> {
  const owners = await db.selectDistinct({ id: listing.ownerId }).from(listing).where(isDue)
  for (let start = 0; start < owners.length; start += OWNERS_PER_BATCH) {
    const ownerIds = owners.slice(start, start + OWNERS_PER_BATCH).map(({ id }) => id)
    await db.transaction(async (tx) => {
      const lockedIds = tx
        .select({ id: listing.id })
        .from(listing)
        .where(and(isDue, sql`${listing.ownerId} = any(${sql.param(ownerIds)})`))
        .for('no key update', { skipLocked: true })
      const pushes = await processBatch(tx, sql`${listing.id} = any(array${lockedIds})`)
      await queuePushBatches(tx, pushes)
    })
  }
}

async function expire(tx: Db, inBatch: SQL): Promise<Push[]> {
  return expiryNotices(
    await tx.update(listing).set({ status: 'expired' }).where(inBatch).returning(NAMING)
  )
}

async function warn(tx: Db, inBatch: SQL, today: Day): Promise<Push[]> {
  const warned = tx.$with('warned').as(
    tx
      .insert(expiryWarning)
      .select(
        tx
          .select({ listingId: listing.id, confirmedAt: listing.lastConfirmedAt })
          .from(listing)
          .where(inBatch)
      )
      .onConflictDoUpdate({
        target: expiryWarning.listingId,
        set: { confirmedAt: sql`excluded.confirmed_at` },
        setWhere: sql`${expiryWarning.confirmedAt} <> excluded.confirmed_at`
      })
      .returning({ listingId: expiryWarning.listingId })
  )
  const rows = await tx
    .with(warned)
    .select(NAMING)
    .from(listing)
    .innerJoin(warned, eq(warned.listingId, listing.id))
  return warningNotices(rows, today)
}

/** Expires stale listings, then warns of the next, so a late run never warns of one it expires. */
export async function keepListingsFresh({ db, now }: Context): Promise<void> {
  const today = dayInPune(now())
  await processDueListings(db, unconfirmedFor(EXPIRY_DAY, today), expire)
  await processDueListings(db, unconfirmedFor(WARNING_DAY, today), (tx, inBatch) =>
    warn(tx, inBatch, today)
  )
}
