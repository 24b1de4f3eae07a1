import { expect, test } from 'vitest'

import { searchForm } from '@/domain/contracts/searchProfile'
import { getInitialFilters, getSearchFields } from '@/utils/explore/searchFilters'
import { filterStaleResults } from '@/utils/explore/staleResults'

test.each([
  ['any', 'female', 'female'],
  ['any', 'other', 'any'],
  ['any', null, 'any'],
  ['female', 'male', 'female']
])('search gender %s with own gender %s filters by %s', (gender, ownGender, expected) => {
  const search = searchForm.parse({ budgetMax: 9_000, gender })
  expect(getInitialFilters(search, ownGender).gender).toBe(expected)
})

test('the initial filters omit the fields that only rank matches', () => {
  const rankingFields = { budgetMin: 5_000, moveIn: '2027-02-01', sizes: ['1BHK'] }
  const search = searchForm.parse({ ...rankingFields, budgetMax: 9_000, types: ['pg'] })
  expect(getInitialFilters(search, null)).toEqual({
    budgetMax: 9_000,
    types: ['pg'],
    gender: 'any'
  })
})

test('womenOnly is saved as a search for women', () => {
  expect(getSearchFields({ budgetMax: 9_000, womenOnly: true }).gender).toBe('female')
})

test('stale results keep only the pins of the filtered types within the inclusive budget', () => {
  const pgPins = [4_999, 5_000, 9_000, 9_001].map((rent) => ({ type: 'pg', rent }))
  const results = { total: 5, pins: [...pgPins, { type: 'flat', rent: 8_000 }], cells: [] }
  const filters = { types: ['pg'], budgetMin: 5_000, budgetMax: 9_000 }
  expect(filterStaleResults(results, filters)).toMatchObject({
    total: 2,
    pins: [{ rent: 5_000 }, { rent: 9_000 }]
  })
})
