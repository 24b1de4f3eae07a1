import { and, type SQL, sql, type SQLWrapper } from 'drizzle-orm'

import { listing } from '@/db/schema/listing'
import { searchProfile } from '@/db/schema/searchProfile'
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

/** A limit is false where the part could lose all its points. */
type Leeway = { choices: (typeof CHOICES)[number][]; rentPercent: SQL | false; days: SQL | false }

/** No one part can lose more than the whole score may, which rounding stretches by half a point. */
function leewayAt(floor: number): Leeway {
  const loss = FULL_SCORE - floor + 0.5
  const percent = 100 + Math.ceil((OVER_BUDGET_PERCENT * loss) / WEIGHTS.budget)
  const slide = Math.floor(((GAP_DAYS.none - GAP_DAYS.full) * loss) / WEIGHTS.moveIn)
  return {
    choices: CHOICES.filter(({ part }) => loss < WEIGHTS[part]),
    rentPercent: loss < WEIGHTS.budget && constant(percent),
    days: loss < WEIGHTS.moveIn && constant(GAP_DAYS.full + slide)
  }
}

const allOf = (...conditions: (SQL | false)[]): SQL =>
  and(...conditions.filter((condition) => condition !== false)) ?? sql`true`

function within(days: SQL, day: SQLWrapper, of: SQLWrapper, today: Today): SQL {
  const centre = notBefore(today, of)
  return sql`${day} between
    case when ${centre} - ${days} > ${today}::date then ${centre} - ${days} else '-infinity' end
    and ${centre} + ${days}`
}

export const listingsInReach: Pruning = (floor, today) => {
  const { choices, rentPercent, days } = leewayAt(floor)
  return allOf(
    ...choices.map(
      ({ value, wanted, all }) =>
        sql`${value} = any(coalesce(nullif(${wanted}, '{}'), '{${sql.raw(all.join())}}'))`
    ),
    rentPercent && sql`${listing.rent} <= ${searchProfile.budgetMax} * ${rentPercent} / 100`,
    days && within(days, listing.availableFrom, searchProfile.moveIn, today)
  )
}

export const searchesInReach: Pruning = (floor, today) => {
  const { choices, rentPercent, days } = leewayAt(floor)
  const moveIn = sql`coalesce(${searchProfile.moveIn}, '-infinity')`
  return allOf(
    rentPercent && sql`${searchProfile.budgetMax} >= ${listing.rent} * 100 / ${rentPercent}`,
    days && within(days, moveIn, listing.availableFrom, today),
    ...choices.map(({ value, wanted }) => sql`(${wanted} @> array[${value}] or ${wanted} = '{}')`)
  )
}
