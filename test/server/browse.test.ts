import fc from 'fast-check'
import { gzipSync } from 'node:zlib'
import { beforeAll, describe, expect, test } from 'vitest'

import { LOCALITY_CENTRES } from '@/domain/geo/coverage'
import { metresBetween } from '@/domain/geo/distance'
import {
  AMENITIES,
  FOODS,
  FURNISHINGS,
  GENDER_PREFERENCES,
  LISTING_TYPES,
  SIZES
} from '@/domain/vocabulary'
import { mapReply } from '@/server/browse/mapReply'
import { sieveOf } from '@/server/browse/sieve'
import { SpotIndex } from '@/server/browse/spotIndex'
import { publish } from '@/test/support/listings'
import { saveSearch } from '@/test/support/search'
import { sharedWorld } from '@/test/support/sharedWorld'

const idsOf = (items) => items.map(({ id }) => id).sort()
const oneOf = (values) => fc.constantFrom(...values)
const rent = fc.integer({ min: 8, max: 20 }).map((thousands) => thousands * 1000)

async function wholeFeed(person, query) {
  const cards = []
  for (let cursor = ''; cursor !== null;) {
    const page = await person.ok.get(
      `/listings/feed?${new URLSearchParams({ ...query, limit: 9, cursor })}`
    )
    cards.push(...page.items)
    cursor = page.next
  }
  return cards
}

describe('filters and sorts', () => {
  const world = sharedWorld()
  const centre = LOCALITY_CENTRES.wakad
  const places = []
  let seeker

  beforeAll(async () => {
    const posters = [await world.join({ role: 'owner' }), await world.join({ role: 'broker' })]
    seeker = await world.join()
    await saveSearch(seeker, { types: ['room'], gender: 'male' })
    const place = fc.record({
      type: oneOf(LISTING_TYPES),
      size: oneOf(SIZES),
      furnishing: oneOf(FURNISHINGS),
      food: oneOf(FOODS),
      gender: oneOf(GENDER_PREFERENCES),
      amenities: fc.subarray([...AMENITIES]),
      availableFrom: fc.integer({ min: -3, max: 6 }).map(world.day),
      rent
    })
    for (const [index, fields] of fc.sample(place, { seed: 7, numRuns: 35 }).entries()) {
      const { id } = await publish(posters[Number(index >= 5)], fields)
      places.push(await seeker.ok.get(`/listings/${id}`))
    }
  })

  const expected = (f) =>
    places.filter(
      (p) =>
        p.rent >= (f.budgetMin ?? 0) &&
        p.rent <= (f.budgetMax ?? Infinity) &&
        (!f.moveIn || p.availableFrom <= f.moveIn || p.availableFrom <= world.day()) &&
        (!f.types?.length || f.types.includes(p.type)) &&
        (!f.sizes?.length || f.sizes.includes(p.size)) &&
        (!f.furnishing?.length || f.furnishing.includes(p.furnishing)) &&
        (f.food !== 'veg' || p.food === 'veg') &&
        [undefined, 'any', p.gender].includes(p.gender === 'any' ? 'any' : f.gender) &&
        (f.amenities ?? []).every((amenity) => p.amenities.includes(amenity)) &&
        !(f.ownersOnly && p.isBroker) &&
        !(f.womenOnly && p.gender !== 'female') &&
        (!f.bbox ||
          (p.lng >= f.bbox[0] && p.lat >= f.bbox[1] && p.lng <= f.bbox[2] && p.lat <= f.bbox[3]))
    )

  test('the map and every sort of the feed show exactly what the filters allow', async () => {
    const filter = fc.oneof(
      fc
        .tuple(rent, rent)
        .map((ends) => ({ budgetMin: Math.min(...ends), budgetMax: Math.max(...ends) })),
      fc.record({ moveIn: fc.integer({ min: -3, max: 6 }).map(world.day) }),
      fc.record({ types: fc.subarray([...LISTING_TYPES]) }),
      fc.record({ sizes: fc.subarray([...SIZES]) }),
      fc.record({ furnishing: fc.subarray([...FURNISHINGS]) }),
      fc.record({ amenities: fc.subarray([...AMENITIES], { maxLength: 2 }) }),
      fc.record({ food: oneOf(FOODS) }),
      fc.record({ gender: oneOf(GENDER_PREFERENCES) }),
      fc.record({ ownersOnly: fc.boolean() }),
      fc.record({ womenOnly: fc.boolean() }),
      fc.integer({ min: 1, max: 40 }).map((steps) => ({
        bbox: [-1, 1].flatMap((side) =>
          [centre.lng, centre.lat].map((at) => at + (side * steps) / 1e4)
        )
      }))
    )
    await fc.assert(
      fc.asyncProperty(fc.array(filter, { minLength: 1, maxLength: 3 }), async (parts) => {
        const filters = Object.assign({}, ...parts)
        const ids = idsOf(expected(filters))
        const map = await seeker.ok.get(`/listings?${new URLSearchParams(filters)}`)
        expect([idsOf(map.pins), map.total]).toEqual([ids, ids.length])
        for (const sort of ['rent', 'fit']) {
          expect(idsOf(await wholeFeed(seeker, { ...filters, sort }))).toEqual(ids)
        }
      }),
      { seed: 11, numRuns: 60 }
    )
  })

  test.each([
    ['newest', (card) => -Date.parse(card.createdAt)],
    ['rent', (card) => card.rent],
    ['fit', (card) => -card.score],
    ['distance', (card) => Math.round(metresBetween(card, centre))]
  ])('sort=%s holds across pages', async (sort, rankOf) => {
    const ranks = (await wholeFeed(seeker, { sort, near: [centre.lat, centre.lng] })).map(rankOf)
    expect(ranks).toHaveLength(places.length)
    expect(ranks).toEqual(ranks.toSorted((a, b) => a - b))
    expect(ranks[0]).toBeLessThan(ranks.at(-1))
  })

  test('a viewport tests the public pin, never the true one', async () => {
    const [{ id, lat, lng }] = places
    const [real] = await world.query('select true_lat, true_lng from listing where id = $1', [id])
    const at = async (x, y) => idsOf((await seeker.ok.get(`/listings?bbox=${[x, y, x, y]}`)).pins)
    expect(await at(lng, lat)).toContain(id)
    expect(await at(real.true_lng, real.true_lat)).toEqual([])
  })

  test('4+ is understood when its plus sign is not escaped', async () => {
    const { pins } = await seeker.ok.get('/listings?sizes=4+')
    expect(idsOf(pins)).toEqual(idsOf(expected({ sizes: ['4+'] })))
  })

  test('a viewport over Kharadi is not covered', async () => {
    expect(await seeker.ok.get('/listings?bbox=73.92,18.54,73.96,18.57')).toMatchObject({
      total: 0,
      covered: false
    })
  })

  test.each([
    'bbox=1,2,3',
    'bbox=74,18,73,19',
    'budgetMax=lots',
    'moveIn=2027-02-30',
    'types=villa',
    'limit=101',
    'cursor=x'
  ])('%s is refused on its field', async (query) => {
    const { status, body } = await seeker.get(`/listings/feed?${query}`)
    expect([status, body.error.field]).toEqual([400, query.split('=')[0]])
  })
})

describe('the map is never stale', () => {
  const world = sharedWorld()
  const shows = async (person, { id }) =>
    idsOf((await person.ok.get('/listings')).pins).includes(id)

  test.each([
    ['being let', (owner, { id }) => owner.ok.patch(`/listings/${id}`, { status: 'let' })],
    ['a deletion', (owner, { id }) => owner.ok.delete(`/listings/${id}`)],
    ['a block', (owner, _, seeker) => owner.ok.put(`/blocks/${seeker.id}`)],
    [
      'a change from the console',
      (_, { id }) => world.query('delete from listing where id = $1', [id])
    ],
    [
      'a change whose record is lost',
      async (owner, { id }) => {
        await owner.ok.patch(`/listings/${id}`, { status: 'paused' })
        await world.query('truncate map_change')
      }
    ]
  ])('%s shows in the very next replies', async (_, change) => {
    const [owner, seeker] = [await world.join({ role: 'owner' }), await world.join()]
    const place = await publish(owner)
    expect(await shows(seeker, place)).toBe(true)
    await change(owner, place, seeker)
    expect(await Promise.all([1, 2, 3].map(() => shows(seeker, place)))).toEqual([
      false,
      false,
      false
    ])
  })

  test('parallel owners each see their own change at once', async () => {
    await Promise.all(
      [1, 2, 3, 4].map(async () => {
        const owner = await world.join({ role: 'owner' })
        const place = await publish(owner)
        for (let turn = 0; turn < 10; turn++) {
          await owner.ok.patch(`/listings/${place.id}`, { status: turn % 2 ? 'active' : 'paused' })
          expect(await shows(owner, place)).toBe(turn % 2 === 1)
        }
      })
    )
  })
})

test('past 500 pins come cells that sum to the total, and no reply passes 20 kB compressed', () => {
  const unit = fc.noBias(fc.integer({ min: 0, max: 1e5 })).map((n) => n / 1e5)
  const seeds = fc.sample(
    fc.record({ id: fc.noBias(fc.uuid()), x: unit, y: unit, type: oneOf(LISTING_TYPES), rent }),
    { seed: 3, numRuns: 5000 }
  )
  fc.assert(
    fc.property(
      oneOf([1, 500, 501, 5000]),
      fc.double({ min: 0, max: 2, noNaN: true }),
      (count, span) => {
        const at = (edge, share) => edge + Math.floor(share * span * 1e5) / 1e5
        const index = new SpotIndex()
        for (const seed of seeds.slice(0, count)) {
          index.put({ ...seed, lat: at(18.5, seed.y), lng: at(73.6, seed.x) })
        }
        const sieve = sieveOf({ bbox: [73.6, 18.5, 73.6 + span, 18.5 + span] }, '')
        const json = mapReply(index.findListings(sieve, []), sieve, true)
        const { pins, cells, total } = JSON.parse(json)
        expect([total, pins.length]).toEqual([count, count > 500 ? 0 : count])
        expect(cells.reduce((sum, cell) => sum + cell.count, pins.length)).toBe(count)
        expect(gzipSync(json, { level: 1 }).length).toBeLessThan(20_000)
      }
    ),
    { seed: 5, numRuns: 60 }
  )
})
