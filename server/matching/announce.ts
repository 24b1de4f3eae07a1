import { eq } from 'drizzle-orm'

import type { Db } from '@/db/connection'
import { listing } from '@/db/schema/listing'
import type { Context } from '@/server/context'
import { LISTING_TERMS } from '@/server/matching/terms'

type ListingRow = typeof listing.$inferSelect

/** Call it in the transaction of every edit and change of status, with the row before and after. */
export async function announceListing(
  { now }: Context,
  tx: Db,
  before: ListingRow,
  after: ListingRow
): Promise<void> {
  const same =
    before.status === 'active' && LISTING_TERMS.every((term) => before[term] === after[term])
  if (after.status !== 'active' || same) return
  await tx.update(listing).set({ scoreChangedAt: now() }).where(eq(listing.id, after.id))
}
