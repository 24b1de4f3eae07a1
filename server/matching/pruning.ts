import { type SQL, sql, type SQLWrapper } from 'drizzle-orm'

import { listing } from '@/db/schema/listing'
import { formerListing } from '@/db/schema/matchNews'
import { orAny, orEarliest, searchProfile } from '@/db/schema/searchProfile'
import { FULL_SCORE, WEIGHTS } from '@/domain/scoreWeights'
import { LISTING_TYPES, LOCALITIES, SIZES } from '@/domain/vocabulary'
import {
  among,
  constant,
  GAP_DAYS,
  notBefore,
  OVER_BUDGET_PERCENT,
  type Today
} from '@/server/matching/score'

/**
 * Conditions that every pair scoring `floor` or more meets, in forms that an index can serve. They
 * only spare the work of scoring the rest: the score still decides.
 */
type Pruning = (floor: number, today: Today) => SQL

const CHOICES = [
  { part: 'locality', value: listing.locality, wanted: searchProfile.localities, all: LOCALITIES },
  { part: 'type', value: listing.type, wanted: searchProfile.types, all: LISTING_TYPES },
  { part: 'size', value: listing.size, wanted: searchProfile.sizes, all: SIZES }
] as const
type Choice = (typeof CHOICES)[number]

/** No one part can lose more than the whole score may, which rounding stretches by half a point. */
const mostLostAt = (floor: number): number => FULL_SCORE - floor + 0.5

/**
 * `lookUp` words a choice for the index of choices. Full scores do without it, since walking back
 * from the latest change fills a page sooner, however large the table.
 */
function choicesInReach(floor: number, lookUp: (choice: Choice) => SQL): SQL[] {
  return CHOICES.filter(({ part }) => mostLostAt(floor) < WEIGHTS[part]).map((choice) =>
    floor === FULL_SCORE ? sql`coalesce(${among(choice.value, choice.wanted)})` : lookUp(choice)
  )
}

/** `bound` gets the highest rent in reach, as a percentage of the budget. */
function budgetInReach(floor: number, bound: (percent: SQL) => SQL): SQL {
  const share = mostLostAt(floor) / WEIGHTS.budget
  return share < 1 ? bound(constant(100 + Math.ceil(OVER_BUDGET_PERCENT * share))) : sql`true`
}

/** Bounds `day`, which is never null, by its distance from `of`. */
export function moveInInReach(floor: number, day: SQLWrapper, of: SQLWrapper, today: Today): SQL {
  const share = mostLostAt(floor) / WEIGHTS.moveIn
  if (share >= 1) return sql`true`
  const days = constant(GAP_DAYS.full + Math.floor((GAP_DAYS.none - GAP_DAYS.full) * share))
  const centre = notBefore(today, of)
  const first = sql`case when ${centre} - ${days} > ${today}::date then ${centre} - ${days} else '-infinity' end`
  // The planner takes a plain `between` to keep 1 row in 200, and would not expect a page to fill.
  return sql`${day} <= ${centre} + ${days} and (${day}, 0) >= (${first}, 0)`
}

const allOf = (...conditions: SQL[]): SQL => sql.join(conditions, sql` and `)

const rentFits = (percent: SQL): SQL =>
  sql`${listing.rent} <= ${searchProfile.budgetMax} * ${percent} / 100`
const listingOffers = ({ value, wanted, all }: Choice): SQL =>
  sql`${value} = any(coalesce(nullif(${wanted}, '{}'), '{${sql.raw(all.join())}}'))`

export const listingsInReach: Pruning = (floor, today) =>
  allOf(
    budgetInReach(floor, rentFits),
    moveInInReach(floor, listing.availableFrom, searchProfile.moveIn, today),
    ...choicesInReach(floor, listingOffers)
  )

const budgetCovers = (percent: SQL): SQL =>
  sql`${searchProfile.budgetMax} >= ${listing.rent} * 100 / ${percent}`
const searchWants = ({ value, wanted }: Choice): SQL =>
  sql`${orAny(wanted)} && array[${value}, 'any']`

export const searchesInReach: Pruning = (floor, today) =>
  allOf(
    budgetInReach(floor, budgetCovers),
    moveInInReach(floor, orEarliest(searchProfile.moveIn), listing.availableFrom, today),
    ...choicesInReach(floor, searchWants)
  )

/** The same kind of conditions, met by every close match. */
const CLOSE_CHOICES = CHOICES.filter(({ part }) => part !== 'size')
const CLOSE_PERCENT = constant(100 + OVER_BUDGET_PERCENT)
export const listingsNearby = allOf(rentFits(CLOSE_PERCENT), ...CLOSE_CHOICES.map(listingOffers))
export const searchesNearby = allOf(budgetCovers(CLOSE_PERCENT), ...CLOSE_CHOICES.map(searchWants))

/**
 * Met by every listing that has been a match, but not a close one, since `from`. To a search that
 * takes every locality and type only a high rent does that, and there may be none to find.
 */
export function listingsNotNearby(from: Date | SQLWrapper): SQL {
  const dear = sql`${searchProfile.budgetMax} * ${CLOSE_PERCENT} / 100`
  const takesAll = CLOSE_CHOICES.map(
    ({ wanted, all }) => sql`cardinality(${wanted}) in (0, ${constant(all.length)})`
  )
  const wasDear = sql`select from ${formerListing}
    where ${formerListing.rent} >= ${dear} and ${formerListing.heldFrom} >= ${from}`
  return sql`${listing.rent} >= case
    when ${allOf(...takesAll)} and not exists (${wasDear}) then ${dear} else 0 end`
}
