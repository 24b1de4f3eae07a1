import { eq } from 'drizzle-orm'

import type { Db } from '@/db/connection'
import type { listing } from '@/db/schema/listing'
import { formerListing } from '@/db/schema/matchNews'
import { formerSearch, searchProfile } from '@/db/schema/searchProfile'
import type { Side } from '@/domain/contracts/match'
import type { Context } from '@/server/context'
import { queueJob } from '@/server/jobs/queue'
import type { Change } from '@/server/matching/news/atOnce'
import { LISTING_TERMS, SEARCH_TERMS } from '@/server/matching/terms'
import { BULK } from '@/server/push/queue'

type ListingRow = typeof listing.$inferSelect
type SearchRow = typeof searchProfile.$inferSelect

/** The scored fields as comparable text, or null while the record is not active. */
const serializeListingTerms = (row: ListingRow): string | null =>
  row.status === 'active' ? LISTING_TERMS.map((term) => row[term]).join('|') : null
const serializeSearchTerms = (row?: SearchRow): string | null =>
  row?.active ? SEARCH_TERMS.map((term) => [row[term]].flat().sort()).join('|') : null

/** Queues one job for the whole change, whatever the number of recipients. */
function queueAnnouncement(tx: Db, side: Side, id: string, changedAt: Date): Promise<void> {
  const change: Change = { side, id, at: changedAt.toISOString() }
  return queueJob(tx, 'announce', change, { priority: BULK })
}

/** True if `after` is active, and `before` was inactive or differs in a scored field. */
export function hasNewTerms(before: ListingRow, after: ListingRow): boolean {
  return after.status === 'active' && serializeListingTerms(before) !== serializeListingTerms(after)
}

/** Call it in the transaction of every edit and change of status, with the row before and after. */
export async function announceListing(
  tx: Db,
  before: ListingRow,
  after: ListingRow,
  changedAt: Date
): Promise<void> {
  if (serializeListingTerms(before) === serializeListingTerms(after)) return
  if (before.status === 'active') {
    await tx
      .insert(formerListing)
      .values({ ...before, heldFrom: before.scoreChangedAt, heldUntil: changedAt })
      .onConflictDoNothing()
  }
  if (after.status === 'active') await queueAnnouncement(tx, 'seeker', after.id, changedAt)
}

/** The same for a saved search, which has no `before` the first time. Also sets `scoreChangedAt`. */
export async function announceSearch(
  { now }: Context,
  tx: Db,
  before: SearchRow | undefined,
  after: SearchRow
): Promise<void> {
  if (serializeSearchTerms(before) === serializeSearchTerms(after)) return
  const changedAt = now()
  if (before?.active) {
    await tx
      .insert(formerSearch)
      .values({
        ...before,
        id: before.userId,
        heldFrom: before.scoreChangedAt,
        heldUntil: changedAt
      })
      .onConflictDoNothing()
  }
  if (after.active) {
    await tx
      .update(searchProfile)
      .set({ scoreChangedAt: changedAt })
      .where(eq(searchProfile.userId, after.userId))
    await queueAnnouncement(tx, 'owner', after.userId, changedAt)
  }
}
