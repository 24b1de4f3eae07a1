import { sql } from 'drizzle-orm'

import type { Db } from '@/db/connection'
import type { Context } from '@/server/context'
import { queueJob } from '@/server/jobs/queue'
import { placeInFlats } from '@/server/photos/flats'
import { readLookalikes } from '@/server/photos/lookalikes'

type Move = { id: string; flatId?: string; since?: Date }

/**
 * Marks a live listing's photos as shown, and waits its turn among listings of its type and size,
 * so that of two parallel publishes the second sees the first.
 */
async function showPhotos(tx: Db, listingId: string, now: Date): Promise<void> {
  await tx.execute(sql`
    with live as (select id, type, size from listing where id = ${listingId} and status = 'active'),
    shown as (
      update photo set shown_at = ${now} from live where listing_id = live.id and shown_at is null)
    select pg_advisory_xact_lock(hashtext('kholi:fold:' || type || size)) from live`)
}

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
  await showPhotos(tx, listingId, context.now())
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
