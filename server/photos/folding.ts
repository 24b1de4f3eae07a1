import { and, eq, inArray, isNull, sql } from 'drizzle-orm'

import type { Db } from '@/db/connection'
import { perDatabase } from '@/db/prepared'
import { listing } from '@/db/schema/listing'
import { photo } from '@/db/schema/photo'
import { isActive } from '@/server/browse/visibility'
import type { Context } from '@/server/context'
import { queueJob } from '@/server/jobs/queue'
import { placeInFlats } from '@/server/photos/flats'
import { readLookalikes } from '@/server/photos/lookalikes'

type Move = { id: string; flatId?: string; since?: Date }

/**
 * Sets `shownAt` on an active listing's photos, and takes an advisory lock on its type and size, so
 * that the second of two parallel publishes sees the first.
 */
const getShowPhotosStatement = perDatabase((db) => {
  const isTarget = and(eq(listing.id, sql.placeholder('listingId')), isActive())
  const targetId = db.select({ id: listing.id }).from(listing).where(isTarget)
  const shownPhotos = db.$with('shown_photos').as(
    db
      .update(photo)
      .set({ shownAt: sql`${sql.placeholder('now')}` })
      .where(and(inArray(photo.listingId, targetId), isNull(photo.shownAt)))
  )
  const lockKey = sql`hashtext('kholi:fold:' || ${listing.type} || ${listing.size})`
  return db
    .with(shownPhotos)
    .select({ lock: sql`pg_advisory_xact_lock(${lockKey})` })
    .from(listing)
    .where(isTarget)
    .prepare('show_photos')
})

/** Skips rows that others hold, as they may be waiting for our turn to end. True if none was. */
async function applyMoves(tx: Db, moves: Move[]): Promise<boolean> {
  const ids = sql.param(moves.map(({ id }) => id))
  const { rowCount } = await tx.execute(sql`
    update listing set flat_id = move."flatId", flat_since = move.since
    from json_to_recordset(${JSON.stringify(moves)}) as move(id uuid, "flatId" uuid, since timestamptz)
    where listing.id = move.id and listing.id = any(array(
      select id from listing where id = any(${ids}::uuid[]) for no key update skip locked))`)
  return rowCount === moves.length
}

/** Brings `flatId` and `flatSince` up to date around a live listing that has just changed. */
export async function refoldListing(context: Context, tx: Db, listingId: string): Promise<void> {
  await getShowPhotosStatement(tx).execute({ listingId, now: context.now() })
  const lookalikes = await readLookalikes(tx, listingId)
  const placings = placeInFlats(lookalikes.filter(({ active }) => active))

  const moves = lookalikes.flatMap(({ id, flatId, flatSince }): Move[] => {
    const placing = placings.get(id)
    if (!placing) return flatId ? [{ id }] : []
    const settled = placing.flatId === flatId && placing.since === flatSince?.getTime()
    return settled ? [] : [{ id, flatId: placing.flatId, since: new Date(placing.since) }]
  })
  if (!moves.length || (await applyMoves(tx, moves))) return
  await queueJob(tx, 'refold-listings', { ids: moves.map(({ id }) => id) })
}

/** Finishes the moves that `refoldListing` had to skip. */
export async function refoldListings(context: Context, ids: string[]): Promise<void> {
  for (const id of ids) {
    await context.db.transaction(async (tx) => {
      await tx.execute(sql`select from listing where id = ${id} for no key update`)
      await refoldListing(context, tx, id)
    })
  }
}
