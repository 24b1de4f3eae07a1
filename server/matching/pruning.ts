import { and, type SQL, sql, type SQLWrapper } from 'drizzle-orm'

import { listing } from '@/db/schema/listing'
import { formerListing } from '@/db/schema/matchNews'
import { orAny, orEarliest, searchProfile } from '@/db/schema/searchProfile'
import { LIMITS } from '@/domain/limits'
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

// Necessary conditions for a minimum score, in forms that an index can serve. They only reduce the
// number of rows to score: the score still decides.

const CHOICES = [
  { part: 'locality', value: listing.locality, list: searchProfile.localities, all: LOCALITIES },
  { part: 'type', value: listing.type, list: searchProfile.types, all: LISTING_TYPES },
  { part: 'size', value: listing.size, list: searchProfile.sizes, all: SIZES }
] as const
type Choice = (typeof CHOICES)[number]

/** Rounding can add half a point, so a pair may lose `MAX_LOSS_BASE - minScore` points. */
export const MAX_LOSS_BASE = FULL_SCORE + 0.5

export function toTextArray(values: readonly string[]): SQL {
  return sql.raw(`'{${values.join()}}'::text[]`)
}

/** The highest rent, as a percentage of the budget, for a `maxLoss` below the budget's weight. */
function getMaxRentPercent(maxLoss: SQL): SQL {
  return sql`(100 + ceil(
    ${constant(OVER_BUDGET_PERCENT)} * ${maxLoss} / ${constant(WEIGHTS.budget)})::int)`
}

/** The highest rent that loses at most `maxLoss` points against `budget`. */
export function getMaxRent(maxLoss: SQL, budget: SQLWrapper): SQL {
  return sql`case when ${maxLoss} < ${constant(WEIGHTS.budget)}
    then ${budget} * ${getMaxRentPercent(maxLoss)} / 100 else ${constant(LIMITS.rentMax)} end`
}

/** The dates that lose at most `maxLoss` points against `otherDay`. */
export function getDateRange(
  maxLoss: SQL,
  otherDay: SQLWrapper,
  today: Today
): { first: SQL; last: SQL } {
  const isBounded = sql`${maxLoss} < ${constant(WEIGHTS.moveIn)}`
  const maxGapDays = sql`(${constant(GAP_DAYS.full)} + floor(
    ${constant(GAP_DAYS.none - GAP_DAYS.full)} * ${maxLoss} / ${constant(WEIGHTS.moveIn)})::int)`
  const first = sql`${notBefore(today, otherDay)} - ${maxGapDays}`
  const last = sql`${notBefore(today, otherDay)} + ${maxGapDays}`
  return {
    // A past date counts as today, so a range that includes today has no lower bound.
    first: sql`case when ${isBounded} and ${first} > ${today}::date then ${first} else '-infinity' end`,
    last: sql`case when ${isBounded} then ${last} else 'infinity' end`
  }
}

/** Bounds the non-null `day` by its distance from `otherDay`, for pairs of `minScore` or more. */
export function buildMoveInFilter(
  minScore: number,
  day: SQLWrapper,
  otherDay: SQLWrapper,
  today: Today
): SQL | undefined {
  const maxLoss = MAX_LOSS_BASE - minScore
  if (maxLoss >= WEIGHTS.moveIn) return undefined
  const { first, last } = getDateRange(constant(maxLoss), otherDay, today)
  // The planner estimates that `between` keeps 1 row in 200, and would not expect a page to fill.
  return sql`${day} <= ${last} and (${day}, 0) >= (${first}, 0)`
}

const isWithinBudget = (percent: SQL): SQL =>
  sql`${listing.rent} <= ${searchProfile.budgetMax} * ${percent} / 100`
const offersChoice = ({ value, list, all }: Choice): SQL =>
  sql`${value} = any(coalesce(nullif(${list}, '{}'), ${toTextArray(all)}))`

const coversRent = (percent: SQL): SQL =>
  sql`${searchProfile.budgetMax} >= ${listing.rent} * 100 / ${percent}`
const acceptsChoice = ({ value, list }: Choice): SQL =>
  sql`${orAny(list)} && array[${value}, 'any']`

/** True for every row of `searchProfile` that scores `minScore` or more against `listing`. */
export function buildSearchFilter(minScore: number, today: Today): SQL | undefined {
  const maxLoss = MAX_LOSS_BASE - minScore
  const requiredChoices = CHOICES.filter(({ part }) => maxLoss < WEIGHTS[part])
  return and(
    maxLoss < WEIGHTS.budget ? coversRent(getMaxRentPercent(constant(maxLoss))) : undefined,
    buildMoveInFilter(minScore, orEarliest(searchProfile.moveIn), listing.availableFrom, today),
    // Full scores tie, so `search_by_change` yields them in order. `coalesce` keeps the planner on it.
    ...requiredChoices.map((choice) =>
      minScore === FULL_SCORE
        ? sql`coalesce(${among(choice.value, choice.list)})`
        : acceptsChoice(choice)
    )
  )
}

/** The same kind of conditions, met by every close match. */
const CLOSE_CHOICES = CHOICES.filter(({ part }) => part !== 'size')
const CLOSE_PERCENT = constant(100 + OVER_BUDGET_PERCENT)
export const listingsNearby = and(isWithinBudget(CLOSE_PERCENT), ...CLOSE_CHOICES.map(offersChoice))
export const searchesNearby = and(coversRent(CLOSE_PERCENT), ...CLOSE_CHOICES.map(acceptsChoice))

/**
 * True for every listing that has been a match, but not a close one, since `from`. For a search
 * that accepts every locality and type, only a high rent makes such a match.
 */
export function buildNonCloseFilter(from: Date | SQLWrapper): SQL {
  const minRent = sql`${searchProfile.budgetMax} * ${CLOSE_PERCENT} / 100`
  const acceptsAll = CLOSE_CHOICES.map(
    ({ list, all }) => sql`cardinality(${list}) in (0, ${constant(all.length)})`
  )
  const formerHighRents = sql`select from ${formerListing}
    where ${formerListing.rent} >= ${minRent} and ${formerListing.heldFrom} >= ${from}`
  return sql`${listing.rent} >= case
    when ${and(...acceptsAll)} and not exists (${formerHighRents}) then ${minRent} else 0 end`
}
