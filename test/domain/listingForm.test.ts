import { expect, test } from 'vitest'

import { LOCALITY_CENTRES } from '@/domain/geo/coverage'
import { createListingForm, readForm } from '@/utils/listings/form'

const blank = createListingForm(undefined, '2027-06-01')
const filled = {
  ...blank,
  type: 'room',
  size: '2BHK',
  furnishing: 'semi',
  rent: '9000',
  deposit: '0',
  pin: LOCALITY_CENTRES.wakad
}
const read = (change, role = 'owner') => readForm({ ...filled, ...change }, role)

test.each([
  ['rent', ['12,000', '₹12000/-', 'Rs. 12000', '12k', '१२०००', ' 12000 '], 12_000],
  ['deposit', ['1,20,000', '1.2 lakh'], 1_20_000],
  ['maintenance', ['', '  '], null],
  ['maintenance', ['0'], 0],
  ['noticeDays', ['30', '३०', '30 days', '30d', '30 Days.'], 30],
  ['bedsPerRoom', ['2 beds', '2 sharing', '2-sharing'], 2]
])('%s is read as people type it', (field, spellings, meant) => {
  for (const typed of spellings)
    expect(read({ type: 'pg', [field]: typed }).input[field]).toBe(meant)
})

test.each([
  ['rent', '12', 'between ₹500 and ₹10,00,000'],
  ['rent', '10-12k', 'whole rupees'],
  ['maintenance', 'extra', 'whole rupees'],
  ['noticeDays', '1 month', '0 to 180 days'],
  ['description', 'call 91234 56780', 'phone number'],
  ['pin', { lat: 18.5074, lng: 73.8077 }, 'does not cover']
])('%s refuses %j with the cause', (field, typed, cause) => {
  expect(read({ type: 'pg', [field]: typed })).toEqual({
    errors: { [field]: expect.stringContaining(cause) }
  })
})

test('a blank form names every field that it needs', () => {
  const needed = ['deposit', 'furnishing', 'pin', 'rent', 'size', 'type']
  expect(Object.keys(readForm(blank, 'owner').errors).sort()).toEqual(needed)
})

test('fields that are hidden neither block the form nor reach the server', () => {
  expect(read({ bedsPerRoom: 'many', brokerage: '5k' }).input).toMatchObject({
    bedsPerRoom: null,
    brokerage: null
  })
  expect(read({ brokerage: '5k' }, 'broker').input.brokerage).toBe(5_000)
})
