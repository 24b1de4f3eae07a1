import { eq, type SQL, sql } from 'drizzle-orm'

import type { Db } from '@/db/connection'
import { listing } from '@/db/schema/listing'
import { formerListing } from '@/db/schema/matchNews'
import { formerSearch, searchProfile } from '@/db/schema/searchProfile'
import type { Side } from '@/domain/contracts/match'
import type { Context } from '@/server/context'
import { jobCall } from '@/server/jobs/queue'
import type { Change } from '@/server/matching/news/atOnce'
import { LISTING_TERMS, SEARCH_TERMS } from '@/server/matching/terms'
import { BULK } from '@/server/push/queue'

type ListingRow = typeof listing.$inferSelect
type SearchRow = typeof searchProfile.$inferSelect

/** What a record puts up for matching, as comparable text. Null while it is not active. */
const offerOf = (row: ListingRow): string | null =>
  row.status === 'active' ? LISTING_TERMS.map((term) => row[term]).join('|') : null
const wishOf = (row?: SearchRow): string | null =>
  row?.active ? SEARCH_TERMS.map((term) => [row[term]].flat().sort()).join('|') : null

/** One job for the whole change, however many people it is news to. */
function announcement(side: Side, id: string, at: Date): SQL {
  const change: Change = { side, id, at: at.toISOString() }
  return jobCall('announce', sql`${JSON.stringify(change)}`, { priority: BULK })
}

/** Call it in the transaction of every edit and change of status, with the row before and after. */
export async function announceListing(
  { now }: Context,
  tx: Db,
  before: ListingRow,
  after: ListingRow
): Promise<void> {
  if (offerOf(before) === offerOf(after)) return
  const at = now()
  if (offerOf(before)) {
    await tx
      .insert(formerListing)
      .values({ ...before, heldFrom: before.scoreChangedAt, heldUntil: at })
      .onConflictDoNothing()
  }
  if (offerOf(after)) {
    await tx
      .update(listing)
      .set({ scoreChangedAt: at })
      .where(eq(listing.id, after.id))
      .returning({ job: announcement('seeker', after.id, at) })
  }
}

/** The same for a saved search, which has no `before` the first time. */
export async function announceSearch(
  { now }: Context,
  tx: Db,
  before: SearchRow | undefined,
  after: SearchRow
): Promise<void> {
  if (wishOf(before) === wishOf(after)) return
  const at = now()
  if (before?.active) {
    await tx
      .insert(formerSearch)
      .values({ ...before, id: before.userId, heldFrom: before.scoreChangedAt, heldUntil: at })
      .onConflictDoNothing()
  }
  if (after.active) {
    await tx
      .update(searchProfile)
      .set({ scoreChangedAt: at })
      .where(eq(searchProfile.userId, after.userId))
      .returning({ job: announcement('owner', after.userId, at) })
  }
}
