import { eq, ne, type SQL, sql } from 'drizzle-orm'

import type { Filters } from '@/domain/contracts/browse'
import { AMENITIES, FURNISHINGS, LISTING_TYPES, SIZES } from '@/domain/vocabulary'
import type { ListingTable } from '@/server/browse/visibility'

/** Something true of a listing, and the filters that rule such a listing out. */
type Trait = {
  holds: (row: ListingTable) => SQL
  ruledOutBy: (filters: Filters) => boolean | undefined
}

function leavesOut<Value>(chosen: Value[] | undefined, value: Value): boolean {
  return !!chosen?.length && !chosen.includes(value)
}

/** Every filter that is a choice. Each trait takes one bit, so there is room for 30. */
const TRAITS: Trait[] = [
  ...LISTING_TYPES.map<Trait>((type) => ({
    holds: (row) => eq(row.type, type),
    ruledOutBy: ({ types }) => leavesOut(types, type)
  })),
  ...SIZES.map<Trait>((size) => ({
    holds: (row) => eq(row.size, size),
    ruledOutBy: ({ sizes }) => leavesOut(sizes, size)
  })),
  ...FURNISHINGS.map<Trait>((level) => ({
    holds: (row) => eq(row.furnishing, level),
    ruledOutBy: ({ furnishing }) => leavesOut(furnishing, level)
  })),
  ...AMENITIES.map<Trait>((amenity) => ({
    holds: (row) => sql`${amenity} <> all(${row.amenities})`,
    ruledOutBy: ({ amenities }) => amenities?.includes(amenity)
  })),
  { holds: (row) => ne(row.food, 'veg'), ruledOutBy: ({ food }) => food === 'veg' },
  { holds: (row) => eq(row.gender, 'male'), ruledOutBy: ({ gender }) => gender === 'female' },
  { holds: (row) => eq(row.gender, 'female'), ruledOutBy: ({ gender }) => gender === 'male' },
  { holds: (row) => ne(row.gender, 'female'), ruledOutBy: ({ womenOnly }) => womenOnly },
  { holds: (row) => eq(row.ownerRole, 'broker'), ruledOutBy: ({ ownersOnly }) => ownersOnly }
]

/** A listing passes when its `traitBits` and the filters' `ruledOutBits` share no bit. */
export function traitBits(row: ListingTable): SQL<number> {
  const bits = TRAITS.map(({ holds }, index) => sql`(${holds(row)})::int * ${1 << index}`)
  return sql<number>`(${sql.join(bits, sql` + `).inlineParams()})`
}

export function ruledOutBits(filters: Filters): number {
  return TRAITS.reduce(
    (bits, trait, index) => (trait.ruledOutBy(filters) ? bits | (1 << index) : bits),
    0
  )
}

/** Equals `traitBits(row) & mask = 0`, but evaluates only the traits whose bit is set in `mask`. */
export function hasNoTraitIn(row: ListingTable, mask: SQL): SQL<boolean> {
  const conditions = TRAITS.map(({ holds }, index) => {
    const bit = sql.raw(String(1 << index))
    return sql`(${mask} & ${bit} = 0 or not (${holds(row).inlineParams()}))`
  })
  return sql<boolean>`(${sql.join(conditions, sql` and `)})`
}
