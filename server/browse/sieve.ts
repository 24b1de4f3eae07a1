import { millisecondsInDay } from 'date-fns/constants'
import { type SQL, sql } from 'drizzle-orm'

import type { Day } from '@/domain/calendar'
import type { MapQuery } from '@/domain/contracts/browse'
import { Refusal } from '@/domain/errors'
import { LIMITS } from '@/domain/limits'
import { ruledOutBits, traitBits } from '@/server/browse/traits'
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

export type Sievable = { lat: number; lng: number; rent: number; freeOn: number; traits: number }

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

export function passes(sieve: Sieve, spot: Sievable): boolean {
  return (
    (spot.traits & sieve.ruledOut) === 0 &&
    spot.rent >= sieve.rentMin &&
    spot.rent <= sieve.rentMax &&
    spot.freeOn <= sieve.freeBy &&
    spot.lat >= sieve.south &&
    spot.lat <= sieve.north &&
    spot.lng >= sieve.west &&
    spot.lng <= sieve.east
  )
}

export function passesInSql(sieve: Sieve, row: ListingTable): SQL<boolean> {
  return sql<boolean>`(${traitBits(row, sieve.ruledOut)} = 0
    and ${row.rent} between ${sieve.rentMin} and ${sieve.rentMax}
    and ${freeOn(row)} <= ${sieve.freeBy}
    and ${row.publicLat} between ${sieve.south} and ${sieve.north}
    and ${row.publicLng} between ${sieve.west} and ${sieve.east})`
}
