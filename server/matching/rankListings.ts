import { type SQL, sql } from 'drizzle-orm'

import type { Db } from '@/db/connection'
import { listing } from '@/db/schema/listing'
import { searchProfile } from '@/db/schema/searchProfile'
import type { Breakdown, RankedListing } from '@/domain/contracts/match'
import type { Page, PageQuery } from '@/domain/contracts/paging'
import { LIMITS } from '@/domain/limits'
import { cardColumns, type CardRow, toCard } from '@/server/browse/cards'
import { isActive, leadsItsFlat, type ListingTable } from '@/server/browse/visibility'
import type { Context } from '@/server/context'
import { selectListingCandidates } from '@/server/matching/listingCandidates'
import { hasEligibleOwner, matchedAt } from '@/server/matching/pairs'
import {
  ask,
  askedBy,
  askedOn,
  askFor,
  BEST_FIRST,
  rankColumns,
  selectBand,
  selectPage,
  toScoreBands
} from '@/server/matching/ranking'
import { breakdown, constant, score } from '@/server/matching/score'
import type { SearchTerms, SearchValues } from '@/server/matching/terms'
import { toPage } from '@/server/paging'
import type { Settings } from '@/server/settings'

export type { SearchValues }

type Ranking = {
  /** A table of one row, named `search_profile`. */
  search: SQL
  /** A listing that fails this gives way to the next of its flat. */
  condition?: (row: ListingTable, search: SearchTerms) => SQL
  /** A listing that fails this takes its flat's card with it. */
  kept?: SQL
  /** The lowest score to list. */
  minScore?: number
  /** A `text[]` of the only localities to read. */
  localities?: SQL
}
type RankedRow = CardRow & { score: number; key: unknown; breakdown: Breakdown; matchedAt: Date }

/** Scores cluster at multiples of five, so each band ends just above one. */
const BAND_MIN_SCORES = [100, 91, 86, 81, 76, 66, 56, 41]

/** The table `band (min_score, max_score)`, from the full score down to `minScore`. */
function buildBandTable(minScore: number): SQL {
  const bands = toScoreBands([...BAND_MIN_SCORES.filter((bound) => bound > minScore), minScore])
  const rows = bands.map((band) => `(${band.minScore}, ${band.maxScore})`)
  return sql.raw(`(values ${rows.join()}) as band (min_score, max_score)`)
}

/** The statement reads one score band at a time, and stops when the page is full. */
export function prepareRanking(
  db: Db,
  name: string,
  {
    search,
    condition = () => sql`true`,
    kept = sql`true`,
    minScore = LIMITS.matchThreshold,
    localities
  }: Ranking
): { execute: (values: Record<string, unknown>) => Promise<RankedRow[]> } {
  const isEligible = (row: ListingTable): SQL =>
    sql`${hasEligibleOwner(askedBy, row)} and (${condition(row, searchProfile)})`
  const isLead = leadsItsFlat(
    (row) =>
      sql`${isActive(row)} and ${isEligible(row)}
        and ${score(row, searchProfile, askedOn)} >= ${constant(minScore)}`
  )
  const candidates = selectListingCandidates({
    columns: sql`${listing.id}, ${score(listing, searchProfile, askedOn)},
      ${listing.scoreChangedAt}, ${listing.flatId}`,
    where: sql`${isEligible(listing)} and ${kept}`,
    minScore: sql`band.min_score`,
    today: askedOn,
    localities
  })
  const bandRows = selectBand(candidates, sql`band.min_score`, sql`band.max_score`)
  const ranked = selectPage(
    sql`select sorted.* from ${buildBandTable(minScore)} cross join lateral (${bandRows}) as sorted`,
    sql`ranked.flat_id is null or (select ${isLead} from ${listing} where ${listing.id} = ranked.id)`
  )
  return db
    .select({
      ...cardColumns(askedBy),
      ...rankColumns,
      breakdown: breakdown(listing, searchProfile, askedOn),
      matchedAt
    })
    .from(sql`${ask} cross join ${search} cross join ${ranked}`)
    .innerJoin(listing, sql`${listing.id} = ranked.id`)
    .orderBy(BEST_FIRST)
    .prepare(name)
}

export function toRankedListing(settings: Settings, row: RankedRow): RankedListing {
  return { score: row.score, breakdown: row.breakdown, listing: toCard(settings, row) }
}

const { placeholder } = sql
const givenSearch = sql`(select ${placeholder('budgetMax')}::int as budget_max,
  ${placeholder('moveIn')}::date as move_in, ${placeholder('localities')}::text[] as localities,
  ${placeholder('types')}::text[] as types, ${placeholder('sizes')}::text[] as sizes,
  ${placeholder('furnishing')}::text[] as furnishing, ${placeholder('food')}::text as food,
  ${placeholder('gender')}::text as gender, ${placeholder('ownGender')}::text as own_gender,
  null::timestamptz as score_changed_at offset 0) as search_profile`

/** Ranks listing cards for a search that is not stored. `values` fill the condition's placeholders. */
type ListingRanker = (
  viewerId: string,
  search: SearchValues,
  page: PageQuery,
  values?: Record<string, unknown>
) => Promise<Page<RankedListing>>

export function listingRanker(
  { db, now, settings }: Context,
  name: string,
  condition: Ranking['condition'],
  options?: Pick<Ranking, 'minScore' | 'localities'>
): ListingRanker {
  const query = prepareRanking(db, name, { search: givenSearch, condition, ...options })
  return async (viewerId, search, page, values) =>
    toPage(
      await query.execute({ ...values, ...search, ...askFor(viewerId, now(), page) }),
      page.limit,
      (row) => row.key,
      (row) => toRankedListing(settings, row)
    )
}
