import { sql } from 'drizzle-orm'

import { listing } from '@/db/schema/listing'
import { formerListing } from '@/db/schema/matchNews'
import { formerSearch, searchProfile } from '@/db/schema/searchProfile'
import { isActive } from '@/server/browse/visibility'
import { keptByOwner, keptBySeeker, isListingOpenTo, searchOpenTo } from '@/server/matching/pairs'

/** Searches and listings under common names, so that one query serves both directions. */
const SEARCHES = {
  table: searchProfile,
  former: formerSearch,
  id: searchProfile.userId,
  person: searchProfile.userId,
  active: sql`${searchProfile.active}`,
  /** Whether a row of the other table may be matched with this one. */
  admits: isListingOpenTo(searchProfile.userId),
  keeps: keptBySeeker
}
const LISTINGS = {
  table: listing,
  former: formerListing,
  id: listing.id,
  person: listing.ownerId,
  active: isActive(),
  admits: searchOpenTo(listing.ownerId),
  keeps: keptByOwner
}

/** For the side that hears: its `own` records, and the `other` side's, which are the news. */
export const RECORDS = {
  seeker: { own: SEARCHES, other: LISTINGS },
  owner: { own: LISTINGS, other: SEARCHES }
}
