import type { SQLWrapper } from 'drizzle-orm'

import type { searchProfile } from '@/db/schema/searchProfile'

/** The fields of each side that bear on the score. */
export const LISTING_TERMS = [
  'rent',
  'availableFrom',
  'locality',
  'type',
  'size',
  'furnishing',
  'food',
  'gender'
] as const
export const SEARCH_TERMS = [
  'budgetMax',
  'moveIn',
  'localities',
  'types',
  'sizes',
  'furnishing',
  'food',
  'gender',
  'ownGender'
] as const

type SearchTerm = (typeof SEARCH_TERMS)[number]

/** The `listing` table, an alias of it, or any expressions under the same names. */
export type ListingTerms = Record<(typeof LISTING_TERMS)[number], SQLWrapper>
/** The same for `searchProfile`. */
export type SearchTerms = Record<SearchTerm, SQLWrapper>
export type SearchValues = Pick<typeof searchProfile.$inferSelect, SearchTerm>
