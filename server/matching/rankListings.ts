import { type SQL, sql } from 'drizzle-orm'

import { listing } from '@/db/schema/listing'
import { searchProfile } from '@/db/schema/searchProfile'
import type { RankedListing } from '@/domain/contracts/match'
import type { Page, PageQuery } from '@/domain/contracts/paging'
import { cardColumns, toCard } from '@/server/browse/cards'
import { leadsItsFlat, type ListingTable } from '@/server/browse/visibility'
import type { Context } from '@/server/context'
import { placeOpenTo, scoresEnough } from '@/server/matching/pairs'
import { listingsInReach } from '@/server/matching/pruning'
import {
  ask,
  askedBy,
  askedOn,
  askFor,
  BEST_FIRST,
  rankColumns,
  rankedPage
} from '@/server/matching/ranking'
import { breakdown, score } from '@/server/matching/score'
import type { SearchTerm, SearchTerms } from '@/server/matching/terms'
import { toPage } from '@/server/paging'

export type SearchValues = Pick<typeof searchProfile.$inferSelect, SearchTerm>

/** Ranks listing cards for a search that is not stored. `values` fill the condition's placeholders. */
export type ListingRanker = (
  viewerId: string,
  search: SearchValues,
  page: PageQuery,
  values?: Record<string, unknown>
) => Promise<Page<RankedListing>>

const { placeholder } = sql
const givenSearch = sql`(select ${placeholder('budgetMax')}::int as budget_max,
  ${placeholder('moveIn')}::date as move_in, ${placeholder('localities')}::text[] as localities,
  ${placeholder('types')}::text[] as types, ${placeholder('sizes')}::text[] as sizes,
  ${placeholder('furnishing')}::text[] as furnishing, ${placeholder('food')}::text as food,
  ${placeholder('gender')}::text as gender, ${placeholder('ownGender')}::text as own_gender
  offset 0) as search_profile`

export function listingRanker(
  { db, now, settings }: Context,
  name: string,
  condition: (row: ListingTable, search: SearchTerms) => SQL
): ListingRanker {
  const eligible = (row: ListingTable): SQL =>
    sql`${placeOpenTo(askedBy, row)} and (${condition(row, searchProfile)})`
  const leads = leadsItsFlat(
    (row) => sql`${eligible(row)} and ${scoresEnough(row, searchProfile, askedOn)}`
  )
  const ranked = rankedPage(
    (
      floor
    ) => sql`select ${listing.id}, ${score(listing, searchProfile, askedOn)}, ${listing.scoreChangedAt}
      from ${listing} where ${listingsInReach(floor, askedOn)} and ${eligible(listing)} and ${leads}`
  )
  const query = db
    .select({
      ...cardColumns(askedBy),
      ...rankColumns,
      breakdown: breakdown(listing, searchProfile, askedOn)
    })
    .from(sql`${ask} cross join ${givenSearch} cross join ${ranked}`)
    .innerJoin(listing, sql`${listing.id} = ranked.id`)
    .orderBy(BEST_FIRST)
    .prepare(name)

  return async (viewerId, search, page, values) =>
    toPage(
      await query.execute({ ...values, ...search, ...askFor(viewerId, now(), page) }),
      page.limit,
      (row) => row.key,
      (row) => ({ score: row.score, breakdown: row.breakdown, listing: toCard(settings, row) })
    )
}
