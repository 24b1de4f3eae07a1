import { expect, test } from 'vitest'

import { countFilters, filtersOf, formOf, readBudget } from '@/utils/explore/filterForm'

test('filters come back from the form as they went in', () => {
  const filters = {
    budgetMin: 5000,
    budgetMax: 1_20_000,
    sizes: ['4+'],
    food: 'veg',
    ownersOnly: true
  }
  expect(filtersOf(formOf(filters))).toStrictEqual(filters)
  expect(filtersOf(formOf({}))).toStrictEqual({})
  expect(countFilters({ ...filters, types: [] })).toBe(4)
})

test.each(['12,000', '₹12000/-', 'Rs. 12000', '12k', '१२०००'])(
  'a budget of %s is read',
  (typed) => {
    expect(readBudget({ budgetMin: ' ', budgetMax: typed })).toEqual({ budgetMax: 12_000 })
  }
)

test.each([
  ['20k', '10k', { budgetMin: 'This is more than the maximum.' }],
  ['', 'cheap', { budgetMax: 'Enter an amount, such as 12,000 or 12k.' }],
  ['', '15', { budgetMax: 'Enter ₹500 or more.' }],
  ['2 crore', '', { budgetMin: 'Enter ₹10,00,000 or less.' }]
])('a budget from "%s" to "%s" is refused on its field', (budgetMin, budgetMax, errors) => {
  expect(readBudget({ budgetMin, budgetMax })).toEqual({ errors })
  expect(filtersOf({ ...formOf({}), budgetMin, budgetMax })).toBeNull()
})
