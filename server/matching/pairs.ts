import { type SQL, sql, type SQLWrapper } from 'drizzle-orm'

import type { Db } from '@/db/connection'
import { listing } from '@/db/schema/listing'
import { searchProfile } from '@/db/schema/searchProfile'
import type { Day } from '@/domain/calendar'
import type { Pair } from '@/domain/contracts/match'
import { LIMITS } from '@/domain/limits'
import { isActive, leadsItsFlat, type ListingTable } from '@/server/browse/visibility'
import { constant, score, type Today } from '@/server/matching/score'
import type { ListingTerms, SearchTerms } from '@/server/matching/terms'
import { notBlocked } from '@/server/trust/blockRule'

export function scoresEnough(place: ListingTerms, search: SearchTerms, today: Today): SQL<boolean> {
  return sql<boolean>`${score(place, search, today)} >= ${constant(LIMITS.matchThreshold)}`
}

/** The listing's owner is not `seeker`, and neither has blocked the other. */
export function hasEligibleOwner(seeker: SQLWrapper, row: ListingTable = listing): SQL<boolean> {
  return sql<boolean>`(${row.ownerId} <> ${seeker} and ${notBlocked(seeker, row.ownerId)})`
}

/** A listing that `seeker` may be matched with, whatever it scores. */
export function isListingOpenTo(seeker: SQLWrapper, row: ListingTable = listing): SQL<boolean> {
  return sql<boolean>`(${isActive(row)} and ${hasEligibleOwner(seeker, row)})`
}

/** A row of `searchProfile` that this owner may be matched with, whatever it scores. */
export function searchOpenTo(owner: SQLWrapper): SQL<boolean> {
  return sql<boolean>`(${searchProfile.active} and ${searchProfile.userId} <> ${owner}
    and ${notBlocked(owner, searchProfile.userId)})`
}

/**
 * One card per flat, among the listings that match the seeker of `searchProfile`. A dismissed
 * listing still leads, so that the same flat does not come back from another poster.
 */
export function leadsItsMatches(search: SearchTerms, today: Today): SQL<boolean> {
  return leadsItsFlat(
    (row) =>
      sql`${isListingOpenTo(searchProfile.userId, row)} and ${scoresEnough(row, search, today)}`
  )
}

/** Whether the seeker of `searchProfile` has not dismissed `listing`, and the reverse. */
export const keptBySeeker = sql<boolean>`${listing.id} <> all(array(select listing_id from match
  where seeker_id = ${searchProfile.userId} and dismissed_by <> '{}'
    and seeker_id = any(dismissed_by)))`
export const keptByOwner = sql<boolean>`${searchProfile.userId} <> all(array(select seeker_id from match
  where listing_id = ${listing.id} and dismissed_by <> '{}'
    and ${listing.ownerId} = any(dismissed_by)))`

/** The `createdAt` of the match between `listing` and `searchProfile`. */
export const matchedAt = sql`greatest(${listing.scoreChangedAt},
  ${searchProfile.scoreChangedAt})`.mapWith(listing.scoreChangedAt)

/** How many rows a `from … where …` gives, counted no further than `most`. */
export function cappedCount(rows: SQL, most: number = LIMITS.countCeiling): SQL<number> {
  return sql<number>`(select count(*)::int from (select ${rows} limit ${constant(most)}) as capped)`
}

/** How many seekers the owner of `listing` sees for it, up to the count ceiling. */
export function matchCount(today: Today): SQL<number> {
  return cappedCount(sql`from ${searchProfile}
    where ${isActive()} and ${searchOpenTo(listing.ownerId)}
      and ${keptByOwner}
      and ${scoresEnough(listing, searchProfile, today)}`)
}

type FoundMatch = { ownerId: string; score: number; createdAt: Date }

/** The pair's match as it stands, dismissed or not. */
export async function findMatch(db: Db, pair: Pair, today: Day): Promise<FoundMatch | undefined> {
  const [found] = await db
    .select({
      ownerId: listing.ownerId,
      score: score(listing, searchProfile, today),
      createdAt: matchedAt
    })
    .from(listing)
    .innerJoin(searchProfile, searchOpenTo(listing.ownerId))
    .where(
      sql`${listing.id} = ${pair.listingId} and ${searchProfile.userId} = ${pair.seekerId}
        and ${isActive()} and ${scoresEnough(listing, searchProfile, today)}`
    )
  return found
}
