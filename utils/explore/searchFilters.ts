import type { Filters } from '@/domain/contracts/browse'
import type { Search, SearchForm } from '@/domain/contracts/searchProfile'
import type { Gender } from '@/domain/vocabulary'
import { wishesOf } from '@/utils/explore/filterForm'

/**
 * The map filters for a first search. Filters are strict, so this copies only the fields that rule
 * a listing out: the maximum budget, the types and the gender.
 */
export function getInitialFilters(search: Search, ownGender: Gender | null): Filters {
  const { budgetMax, types } = search
  const usesOwnGender = search.gender === 'any' && (ownGender === 'female' || ownGender === 'male')
  return { budgetMax, types, gender: usesOwnGender ? ownGender : search.gender }
}

/** The search fields for `filters`. A search has no `womenOnly`, so that becomes its gender. */
export function getSearchFields(filters: Filters): SearchForm {
  const { budgetMin = 0, budgetMax = 0, gender = 'any', womenOnly } = filters
  return { ...wishesOf(filters), budgetMin, budgetMax, gender: womenOnly ? 'female' : gender }
}

/** Whether `filters` has a field that a saved search cannot store. */
export function hasMapOnlyFilters({ amenities = [], ownersOnly, womenOnly }: Filters): boolean {
  return amenities.length > 0 || Boolean(ownersOnly) || Boolean(womenOnly)
}
