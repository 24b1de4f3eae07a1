import { type SQL, sql, type SQLWrapper } from 'drizzle-orm'

import type { Day } from '@/domain/calendar'
import type { Breakdown } from '@/domain/contracts/match'
import { SCORE_PARTS, type ScorePart, WEIGHTS } from '@/domain/scoreWeights'
import type { ListingTerms, SearchTerms } from '@/server/matching/terms'

export type Today = Day | SQLWrapper

/** The budget's points run out at this many per cent over it. */
export const OVER_BUDGET_PERCENT = 20
/** Move-in earns all its points up to the first gap, and none from the second. */
export const GAP_DAYS = { full: 7, none: 45 }

/** `weight × earned ÷ outOf` points, kept as whole numbers so that sums are exact. */
export type Share = { weight: number; earned: SQL; outOf: SQL }

type Sliding = 'budget' | 'moveIn'
type Parts = Record<Sliding, Share> & Record<Exclude<ScorePart, Sliding>, SQL>

/** A number written into the statement, where the planner can fold it. */
export const constant = (value: number): SQL => sql.raw(String(value))

function budgetShare(rent: SQLWrapper, budget: SQLWrapper): Share {
  const steepness = constant(100 / OVER_BUDGET_PERCENT)
  return {
    weight: WEIGHTS.budget,
    earned: sql`greatest(0, ${budget} - ${steepness} * greatest(0, ${rent} - ${budget}))`,
    outOf: sql`${budget}`
  }
}

/** A date that is past, or null, counts as today. */
export function notBefore(today: Today, day: SQLWrapper): SQL {
  return sql`greatest(${day}, ${today}::date)`
}

export function moveInShare(one: SQLWrapper, other: SQLWrapper, today: Today): Share {
  const gap = sql`abs(${notBefore(today, one)} - ${notBefore(today, other)})`
  const outOf = constant(GAP_DAYS.none - GAP_DAYS.full)
  return {
    weight: WEIGHTS.moveIn,
    earned: sql`least(${outOf}, greatest(0, ${constant(GAP_DAYS.none)} - ${gap}))`,
    outOf
  }
}

/** The sum of two shares to the nearest point, halves up, in integer arithmetic. */
export function roundedSum(a: Share, b: Share): SQL<number> {
  const doubled = (own: Share, other: Share): SQL =>
    sql`${constant(2 * own.weight)}::bigint * (${other.outOf}) * (${own.earned})`
  const whole = sql`((${a.outOf})::bigint * (${b.outOf}))`
  return sql<number>`((${doubled(a, b)} + ${doubled(b, a)} + ${whole}) / (2 * ${whole}))::int`
}

export const among = (value: SQLWrapper, wanted: SQLWrapper): SQL =>
  sql`(${value} = any(${wanted}) or cardinality(${wanted}) = 0)`

/** The one definition of a match. A part that is not a share earns all its points or none. */
function parts(place: ListingTerms, search: SearchTerms, today: Today): Parts {
  const shutOut = sql`case ${place.gender} when 'male' then 'female' else 'male' end`
  return {
    budget: budgetShare(place.rent, search.budgetMax),
    moveIn: moveInShare(place.availableFrom, search.moveIn, today),
    locality: among(place.locality, search.localities),
    type: among(place.type, search.types),
    size: among(place.size, search.sizes),
    furnishing: among(place.furnishing, search.furnishing),
    food: sql`(${search.food} = 'any' or ${place.food} = 'veg')`,
    gender: sql`(${place.gender} = 'any'
      or (${shutOut} in (${search.gender}, ${search.ownGender})) is not true)`
  }
}

function pointsOf(all: Parts, name: ScorePart): SQL {
  const part = all[name]
  return 'earned' in part
    ? sql`${constant(part.weight)}::float8 * ${part.earned} / ${part.outOf}`
    : sql`case when ${part} then ${constant(WEIGHTS[name])} else 0 end`
}

/** 0 to 100. A gender mismatch makes it 0. */
export function score(place: ListingTerms, search: SearchTerms, today: Today): SQL<number> {
  const all = parts(place, search, today)
  const whole = SCORE_PARTS.filter((name) => !('earned' in all[name]))
  const sum = [roundedSum(all.budget, all.moveIn), ...whole.map((name) => pointsOf(all, name))]
  return sql<number>`(case when ${all.gender} then ${sql.join(sum, sql` + `)} else 0 end)`
}

export function breakdown(place: ListingTerms, search: SearchTerms, today: Today): SQL<Breakdown> {
  const all = parts(place, search, today)
  const fields = SCORE_PARTS.map((name) => sql`'${sql.raw(name)}', ${pointsOf(all, name)}`)
  return sql<Breakdown>`json_build_object(${sql.join(fields, sql`, `)})`
}

/** A close match earns some points for each of budget, locality and type. */
export function isClose(place: ListingTerms, search: SearchTerms, today: Today): SQL<boolean> {
  const { budget, locality, type } = parts(place, search, today)
  return sql<boolean>`(${budget.earned} > 0 and ${locality} and ${type})`
}
