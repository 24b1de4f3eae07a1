import { expect, test } from 'vitest'

import { matchesQuery } from '@/utils/listings/ownListingFilter'

const LISTING: any = {
  type: 'flat',
  size: '2BHK',
  locality: 'hinjewadi-phase-1',
  rent: 32_500,
  description: 'Blue Ridge, tower 3. शांत सोसायटी'
}

test.each([
  ' HINJEWADI ',
  'hinj 2 bhk',
  '2-BHK, ph 1',
  'phase1',
  '32500',
  '32,5',
  '₹ 32,500/-',
  'Rs. 32500',
  '32.5k',
  '३२५००',
  'blue ridge',
  'शांत'
])('the query %j matches the listing', (query) => {
  expect(matchesQuery(LISTING, query)).toBe(true)
})

test.each(['baner', '3 bhk', 'phase 3', 'hinjewadi pg', '2500', '30k'])(
  'the query %j does not match the listing',
  (query) => {
    expect(matchesQuery(LISTING, query)).toBe(false)
  }
)
