import { type SQL, sql, type SQLWrapper } from 'drizzle-orm'

import { listing } from '@/db/schema/listing'
import { orAny, searchProfile } from '@/db/schema/searchProfile'
import { FULL_SCORE, WEIGHTS } from '@/domain/scoreWeights'
import { LISTING_TYPES, LOCALITIES, SIZES } from '@/domain/vocabulary'
import {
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

/** No one part can lose more than the whole score may, which rounding stretches by half a point. */
const mostLostAt = (floor: number): number => FULL_SCORE - floor + 0.5

const choicesMetAt = (floor: number): (typeof CHOICES)[number][] =>
  CHOICES.filter(({ part }) => mostLostAt(floor) < WEIGHTS[part])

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
  return sql`${day} between
    case when ${centre} - ${days} > ${today}::date then ${centre} - ${days} else '-infinity' end
    and ${centre} + ${days}`
}

const allOf = (...conditions: SQL[]): SQL => sql.join(conditions, sql` and `)

export const listingsInReach: Pruning = (floor, today) =>
  allOf(
    budgetInReach(
      floor,
      (percent) => sql`${listing.rent} <= ${searchProfile.budgetMax} * ${percent} / 100`
    ),
    moveInInReach(floor, listing.availableFrom, searchProfile.moveIn, today),
    ...choicesMetAt(floor).map(
      ({ value, wanted, all }) =>
        sql`${value} = any(coalesce(nullif(${wanted}, '{}'), '{${sql.raw(all.join())}}'))`
    )
  )

export const searchesInReach: Pruning = (floor, today) =>
  allOf(
    budgetInReach(
      floor,
      (percent) => sql`${searchProfile.budgetMax} >= ${listing.rent} * 100 / ${percent}`
    ),
    moveInInReach(
      floor,
      sql`coalesce(${searchProfile.moveIn}, '-infinity')`,
      listing.availableFrom,
      today
    ),
    ...choicesMetAt(floor).map(
      ({ value, wanted }) => sql`${orAny(wanted)} && array[${value}, 'any']`
    )
  )
