import fc from 'fast-check'
import { createHash } from 'node:crypto'
import { expect, test } from 'vitest'

import { FINGERPRINT_BITS } from '@/db/schema/photo'
import { placeInFlats } from '@/server/photos/flats'

function fingerprint(letter) {
  const hash = createHash('shake128', { outputLength: FINGERPRINT_BITS / 8 }).update(letter)
  return [...hash.digest()].map((byte) => byte.toString(2).padStart(8, '0')).join('')
}

/** Each letter stands for a picture. The offer's id is also the time at which it showed them. */
const offer = (letters, id, overrides = {}): any => ({
  id: String(id),
  ownerId: `owner ${id}`,
  type: 'room',
  size: '2BHK',
  rent: 12_000,
  lat: 18.6,
  lng: 73.76,
  photos: [...letters].map((letter) => ({ fingerprint: fingerprint(letter), shownAt: id })),
  ...overrides
})

function leadsOf(offers) {
  const placings = placeInFlats(offers)
  return offers.map(({ id }) => Number(placings.get(id)?.flatId ?? id))
}

test.each([
  ['the only photo of both', 'a a', [0, 0]],
  ['two of three', 'abc abx', [0, 0]],
  ['three picked from ten', 'abcdefghij hca', [0, 0]],
  ['two reposts that picked differently', 'abcdef abcd cdef', [0, 0, 0]],
  ['a facade and a room each', 'Fa Fx', [0, 1]],
  ['a facade alone', 'Fa F', [0, 1]],
  ['a facade and a lobby', 'FLab FLxy', [0, 1]],
  ['a facade uploaded three times', 'FFFa FFFx', [0, 1]],
  ['a later mix of two flats', 'abc xyz abcxyz', [0, 1, 0]],
  ['an earlier mix of two flats in one tower', 'Fabxy Fab Fxy', [0, 0, 2]]
])('%s: %s', (_, albums, leads) => {
  expect(leadsOf(albums.split(' ').map((letters, id) => offer(letters, id)))).toEqual(leads)
})

test.each([
  [{ rent: 10_200 }, true],
  [{ rent: 10_199 }, false],
  [{ lat: 18.60449 }, true],
  [{ lat: 18.60451 }, false],
  [{ ownerId: 'owner 0' }, false]
])('a repost with %o folds: %s', (overrides, folds) => {
  expect(leadsOf([offer('ab', 0), offer('ab', 1, overrides)])).toEqual([0, folds ? 0 : 1])
})

test('a flat has one offer from each person and its oldest leads, whatever the order read', () => {
  const sketch = fc.record({
    letters: fc.subarray([...'abcde'], { minLength: 1 }),
    ownerId: fc.constantFrom('p', 'q', 'r', 's'),
    rent: fc.integer({ min: 10_000, max: 13_000 })
  })
  const property = fc.property(fc.array(sketch, { minLength: 2, maxLength: 7 }), (sketches) => {
    const offers = sketches.map(({ letters, ...rest }, id) => offer(letters, id, rest))
    const leads = leadsOf(offers)
    expect(leads.every((lead, id) => lead <= id)).toBe(true)
    expect(new Set(offers.map(({ ownerId }, id) => ownerId + leads[id])).size).toBe(offers.length)
    expect(leadsOf([...offers].reverse()).reverse()).toEqual(leads)
  })
  fc.assert(property, { seed: 61 })
})
