import { and, desc, eq, gt, gte, lt, type SQL, sql } from 'drizzle-orm'

import type { Db } from '@/db/connection'
import { listing } from '@/db/schema/listing'
import { mapChange } from '@/db/schema/mapChange'
import { freeOn } from '@/server/browse/sieve'
import { SpotIndex } from '@/server/browse/spotIndex'
import { traitBits } from '@/server/browse/traits'
import { isActive } from '@/server/browse/visibility'

type Change = typeof mapChange.$inferSelect

/** Rows read at once. A server further behind than this loads afresh. */
const BATCH = 5_000

const SPOT_COLUMNS = {
  id: listing.id,
  ownerId: listing.ownerId,
  type: listing.type,
  locality: listing.locality,
  rent: listing.rent,
  lat: listing.publicLat,
  lng: listing.publicLng,
  freeOn: freeOn(listing),
  traits: traitBits(listing),
  createdAt: sql<number>`extract(epoch from ${listing.createdAt})::float8 * 1000`,
  flatId: listing.flatId,
  flatSince: sql<number>`coalesce(extract(epoch from ${listing.flatSince})::float8 * 1000, 0)`
}

/** The number of the last committed change. Read it with a request, and pass it to `asOf`. */
export const mapVersion: SQL<number> = sql`(select coalesce(max(version), 0) from ${mapChange})`

export async function forgetOldChanges(db: Db): Promise<void> {
  await db.delete(mapChange).where(lt(mapChange.version, sql`${mapVersion} - ${BATCH}`))
}

/**
 * Keeps a SpotIndex in step with the database. No request is answered from an index older than
 * the request itself, so a let or expired listing never shows, whichever server changed it.
 */
export class LiveIndex {
  private index = new SpotIndex()
  private last: Change | undefined
  private version = -1
  private syncing: Promise<void> | undefined
  private readonly changesFrom

  constructor(private readonly db: Db) {
    this.changesFrom = db
      .select({ change: mapChange, spot: SPOT_COLUMNS })
      .from(mapChange)
      .leftJoin(listing, and(eq(listing.id, mapChange.listingId), isActive()))
      .where(gte(mapChange.version, sql.placeholder('version')))
      .orderBy(mapChange.version)
      .limit(BATCH)
      .prepare('map_changes')
  }

  async asOf(version: number): Promise<SpotIndex> {
    // A sync that is under way may have read the database before that version was committed.
    if (version !== this.version) await this.syncing
    if (version !== this.version) await this.sync()
    return this.index
  }

  sync(): Promise<void> {
    this.syncing ??= this.catchUp().finally(() => (this.syncing = undefined))
    return this.syncing
  }

  private async catchUp(): Promise<void> {
    const rows = this.last ? await this.changesFrom.execute({ version: this.version }) : []
    const [first] = rows
    // Our last change is missing once it has been pruned, or the database has been restored.
    const continues =
      first?.change.version === this.version && first.change.listingId === this.last?.listingId
    if (!continues || rows.length === BATCH) return this.load()

    for (const { change, spot } of rows) {
      if (spot) this.index.put(spot)
      else this.index.remove(change.listingId)
    }
    this.moveTo(rows.at(-1)!.change)
  }

  /** Notes the version first, so that whatever changes during the load is read again later. */
  private async load(): Promise<void> {
    const [last] = await this.db.select().from(mapChange).orderBy(desc(mapChange.version)).limit(1)
    const index = new SpotIndex()
    let after: string | undefined
    do {
      const rows = await this.db
        .select(SPOT_COLUMNS)
        .from(listing)
        .where(and(isActive(), after ? gt(listing.id, after) : undefined))
        .orderBy(listing.id)
        .limit(BATCH)
      for (const row of rows) index.put(row)
      after = rows[BATCH - 1]?.id
    } while (after)
    this.index = index
    this.moveTo(last)
  }

  private moveTo(change: Change | undefined): void {
    this.last = change
    this.version = change?.version ?? 0
  }
}
