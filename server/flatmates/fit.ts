import { eq, type SQL, sql, type SQLWrapper } from 'drizzle-orm'
import { alias } from 'drizzle-orm/pg-core'

import type { Db } from '@/db/connection'
import { searchProfile } from '@/db/schema/searchProfile'
import type { Day } from '@/domain/calendar'
import type { Flatmate } from '@/domain/contracts/flatmate'
import { LIMITS } from '@/domain/limits'
import { FULL_SCORE } from '@/domain/scoreWeights'
import {
  constant,
  moveInShare,
  notBefore,
  roundedSum,
  type Share,
  type Today
} from '@/server/matching/score'
import { notBlocked } from '@/server/trust/blockRule'

/** The two searches of a pair. Nothing below changes when they swap. */
export const mine = alias(searchProfile, 'mine')
export const theirs = alias(searchProfile, 'theirs')

const overlapFrom = sql`greatest(${mine.budgetMin}, ${theirs.budgetMin})`
const overlapTo = sql`least(${mine.budgetMax}, ${theirs.budgetMax})`
const narrower = sql`least(
  ${mine.budgetMax} - ${mine.budgetMin}, ${theirs.budgetMax} - ${theirs.budgetMin})`

/** A budget of one exact amount has no width: it lies wholly inside the other, or outside it. */
const budgetShare: Share = {
  weight: 30,
  earned: sql`case when ${overlapTo} < ${overlapFrom} then 0
    when ${narrower} = 0 then 1 else ${overlapTo} - ${overlapFrom} end`,
  outOf: sql`greatest(${narrower}, 1)`
}

/** An empty list means "any", which has something in common with every list. */
const overlap = (one: SQLWrapper, other: SQLWrapper): SQL =>
  sql`(cardinality(${one}) = 0 or cardinality(${other}) = 0 or ${one} && ${other})`

const SHARED = {
  food: { weight: 15, holds: sql`${theirs.food} = ${mine.food}` },
  localities: { weight: 25, holds: overlap(mine.localities, theirs.localities) },
  sizes: { weight: 10, holds: overlap(mine.sizes, theirs.sizes) }
}

/** The parts of the fit that earn all their points or none. */
export const SHARED_CHOICES = Object.values(SHARED)

/** What a pair must have in common to fit by `floor` or more, in forms that an index can serve. */
export function neededFor(floor: number): SQL[] {
  const budgetsMeet = {
    weight: budgetShare.weight,
    holds: sql`${theirs.budgetMin} <= ${mine.budgetMax} and ${theirs.budgetMax} >= ${mine.budgetMin}`
  }
  return [budgetsMeet, ...SHARED_CHOICES]
    .filter(({ weight }) => FULL_SCORE - weight < floor)
    .map(({ holds }) => holds)
}

/** 0 to 100, rounded once. */
export function fit(today: Today): SQL<number> {
  const points = SHARED_CHOICES.map(
    ({ weight, holds }) => sql`case when ${holds} then ${constant(weight)} else 0 end`
  )
  const sliding = roundedSum(budgetShare, moveInShare(mine.moveIn, theirs.moveIn, today))
  return sql<number>`(${sql.join([sliding, ...points], sql` + `)})`
}

function sharedItems(list: 'localities' | 'sizes'): SQL {
  return sql`case when ${SHARED[list].holds} then array(
    select distinct item from unnest(${mine[list]} || ${theirs[list]}) as item
    where ${overlap(mine[list], sql`array[item]`)} and ${overlap(theirs[list], sql`array[item]`)}
    order by item) end`
}

/** What earned the points. */
export function inCommon(today: Today): SQL<Flatmate['inCommon']> {
  return sql`json_build_object(
    'budget', case when ${budgetShare.earned} > 0
      then json_build_object('min', ${overlapFrom}, 'max', ${overlapTo}) end,
    'daysApart', case when ${moveInShare(mine.moveIn, theirs.moveIn, today).earned} > 0
      then abs(${notBefore(today, mine.moveIn)} - ${notBefore(today, theirs.moveIn)}) end,
    'food', case when ${SHARED.food.holds} then ${mine.food} end,
    'localities', ${sharedItems('localities')}, 'sizes', ${sharedItems('sizes')})`
}

const welcomes = (one: typeof mine | typeof theirs, other: typeof mine | typeof theirs): SQL =>
  sql`${one.active} and ${one.wantsFlatmate} and ${one.gender} in ('any', ${other.ownGender})`

/** Two people who may be matched, whatever their fit. */
export const openToEachOther = sql`(${welcomes(mine, theirs)} and ${welcomes(theirs, mine)}
  and ${mine.userId} <> ${theirs.userId} and ${notBlocked(mine.userId, theirs.userId)})`

/** A dismissal only hides someone from a list, so it does not count here. A block does. */
export async function areFlatmatesMatched(
  db: Db,
  a: string,
  b: string,
  today: Day
): Promise<boolean> {
  const [pair] = await db
    .select({ fit: fit(today) })
    .from(mine)
    .innerJoin(theirs, sql`${eq(theirs.userId, b)} and ${openToEachOther}`)
    .where(eq(mine.userId, a))
  return pair !== undefined && pair.fit >= LIMITS.matchThreshold
}
