import { millisecondsInDay } from 'date-fns/constants'
import { type SQL, sql } from 'drizzle-orm'

import type { Day } from '@/domain/calendar'
import type { MapQuery } from '@/domain/contracts/browse'
import { Refusal } from '@/domain/errors'
import { LIMITS } from '@/domain/limits'
import { type Column, dropWithAnyBit, keepBetween, type Selection } from '@/server/browse/selection'
import { hasNoTraitIn, ruledOutBits } from '@/server/browse/traits'
import type { ListingTable } from '@/server/browse/visibility'

/** A viewport and its filters reduced to bounds, which memory and SQL apply alike. */
export type Sieve = {
  west: number
  south: number
  east: number
  north: number
  rentMin: number
  rentMax: number
  freeBy: number
  ruledOut: number
}

type Sievable = Record<'rent' | 'freeOn' | 'traits', Column>

const NEVER = 1_000_000

/** Days since 1970. */
export const freeOn = (row: ListingTable): SQL<number> =>
  sql<number>`(${row.availableFrom} - date '1970-01-01')`

export function sieveOf(query: MapQuery, today: Day): Sieve {
  const [west, south, east, north] = query.bbox
  const { budgetMin = 0, budgetMax, moveIn } = query
  if (budgetMax !== undefined && budgetMin > budgetMax) {
    throw new Refusal('invalid-input', 'The lowest rent is above the highest.', 'budgetMin')
  }
  return {
    west,
    south,
    east,
    north,
    rentMin: budgetMin,
    rentMax: budgetMax ?? LIMITS.rentMax,
    freeBy: moveIn ? Date.parse(moveIn < today ? today : moveIn) / millisecondsInDay : NEVER,
    ruledOut: ruledOutBits(query)
  }
}

/** Applies the filters to the slots in the viewport. */
export function sift(inView: Selection, columns: Sievable, sieve: Sieve): Selection {
  const { rentMin, rentMax, freeBy, ruledOut } = sieve
  let slots = ruledOut ? dropWithAnyBit(inView, columns.traits, ruledOut) : inView
  if (rentMin || rentMax < LIMITS.rentMax)
    slots = keepBetween(slots, columns.rent, rentMin, rentMax)
  return freeBy < NEVER ? keepBetween(slots, columns.freeOn, -Infinity, freeBy) : slots
}

/** A subquery hides the value from the planner, which then keeps one plan for all requests. */
const readParameter = (field: keyof Sieve, type: 'int' | 'float8'): SQL =>
  sql`(select ${sql.placeholder(field)}::${sql.raw(type)})`

/** The filter as a SQL condition. Its placeholders are the fields of `Sieve`. */
export function buildFilterCondition(row: ListingTable): SQL<boolean> {
  const ruledOut = readParameter('ruledOut', 'int')
  return sql<boolean>`(${row.rent} between ${readParameter('rentMin', 'int')} and ${readParameter('rentMax', 'int')}
    and ${freeOn(row)} <= ${readParameter('freeBy', 'int')}
    and ${row.publicLat} between ${readParameter('south', 'float8')} and ${readParameter('north', 'float8')}
    and ${row.publicLng} between ${readParameter('west', 'float8')} and ${readParameter('east', 'float8')}
    and (${ruledOut} = 0 or ${hasNoTraitIn(row, ruledOut)}))`
}
