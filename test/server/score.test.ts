import fc from 'fast-check'
import { randomUUID } from 'node:crypto'
import { beforeEach, describe, expect, test } from 'vitest'

import { shiftDay } from '@/domain/calendar'
import * as vocabulary from '@/domain/vocabulary'
import { emptyMarket, everyPage, insertListings, insertSearches } from '@/test/support/market'
import { expectedFit } from '@/test/support/scoreOracle'
import { saveSearch } from '@/test/support/search'
import { sharedWorld } from '@/test/support/sharedWorld'

const world = sharedWorld()
const TODAY = '2031-06-01'
const day = (days) => shiftDay(TODAY, days)

beforeEach(async () => {
  // 02:00 in Pune, while UTC is still on the day before.
  world.setClock('2031-05-31T20:30:00Z')
  await emptyMarket(world)
})

describe('a ₹12,000 room in Wakad against a search for ₹10,000 to ₹15,000 there', () => {
  test.each([
    ['everything fits', {}, {}, 100, {}],
    ['rent at the budget', { rent: 15_000 }, {}, 100, { budget: 30 }],
    ['rent below the lowest budget', { rent: 4_000 }, {}, 100, { budget: 30 }],
    ['10% over', { rent: 16_500 }, {}, 85, { budget: 15 }],
    ['20% over', { rent: 18_000 }, {}, 70, { budget: 0 }],
    ['the highest rent', { rent: 10_00_000 }, { budgetMax: 500 }, 70, { budget: 0 }],
    ['the highest budget', { rent: 10_00_000 }, { budgetMax: 10_00_000 }, 100, {}],
    ['a half rounds up', { rent: 15_050 }, {}, 100, { budget: 29.5 }],
    ['an even half rounds up too', { rent: 15_150 }, {}, 99, { budget: 28.5 }],
    ['just under a half', { rent: 15_051 }, {}, 99, {}],
    ['the sum is rounded once', { rent: 15_060, availableFrom: day(8) }, {}, 99, {}],
    ['7 days apart', { availableFrom: day(7) }, {}, 100, { moveIn: 20 }],
    ['free 26 days late', { availableFrom: day(26) }, {}, 90, { moveIn: 10 }],
    ['free 26 days early', {}, { moveIn: day(26) }, 90, { moveIn: 10 }],
    ['45 days apart', { availableFrom: day(45) }, {}, 80, { moveIn: 0 }],
    ['free since long ago', { availableFrom: day(-200) }, { moveIn: day(26) }, 90, {}],
    ['a move-in long past', { availableFrom: day(26) }, { moveIn: day(-200) }, 90, {}],
    ['another locality', { locality: 'baner' }, {}, 85, { locality: 0 }],
    ['any locality', { locality: 'baner' }, { localities: [] }, 100, { locality: 15 }],
    ['another type', {}, { types: ['pg', 'flat'] }, 90, { type: 0 }],
    ['another size', {}, { sizes: ['4+'] }, 90, { size: 0 }],
    ['other furnishing', {}, { furnishing: ['full'] }, 95, { furnishing: 0 }],
    ['any food at a veg place', { food: 'veg' }, {}, 100, { food: 5 }],
    ['veg at a veg place', { food: 'veg' }, { food: 'veg' }, 100, { food: 5 }],
    ['veg elsewhere', {}, { food: 'veg' }, 95, { food: 0 }],
    ['49.5 is a match', { rent: 17_550, locality: 'maan' }, { types: ['pg'] }, 50, {}],
    ['49.49 is none', { rent: 17_551, locality: 'maan' }, { types: ['pg'] }, null, {}],
    ['a place for anyone', {}, { gender: 'male' }, 100, { gender: 5 }],
    ['no gender stated', { gender: 'female' }, {}, 100, { gender: 5 }],
    ['neither gender', { gender: 'female' }, { own: 'other' }, 100, { gender: 5 }],
    ['the other gender searched for', { gender: 'female' }, { gender: 'male' }, null, {}],
    ['the other gender stated', { gender: 'male' }, { own: 'female' }, null, {}]
  ])('%s', async (_, place, { own, ...search }: any, score, breakdown) => {
    const [seeker, owner] = await Promise.all([
      world.join({ gender: own }),
      world.join({ role: 'owner' })
    ])
    const [{ id }] = await insertListings(world, [{ ...place, ownerId: owner.id }])
    await saveSearch(seeker, search)
    const expected = score ? [{ id: `${id}_${seeker.id}`, score, breakdown }] : []
    expect((await seeker.ok.get('/matches')).items).toMatchObject(expected)
    expect((await owner.ok.get(`/matches?listingId=${id}`)).items).toMatchObject(expected)
  })
})

describe('pruning never changes a page', () => {
  const RUNS = { seed: 1701, numRuns: 25 }
  const oneOf = (values) => fc.constantFrom(...values)
  const someOf = (values) => fc.oneof(fc.constant([]), fc.subarray([...values]))
  // Few values, and amounts near one another, put many pairs at each band's edge.
  const [localities, types, sizes] = [
    ['wakad', 'maan'],
    ['room', 'pg'],
    ['1RK', '4+']
  ]
  const amount = fc.noBias(fc.integer({ min: 290, max: 380 })).map((fifties) => fifties * 50)
  const date = fc.noBias(fc.integer({ min: -10, max: 55 })).map(day)
  const scoreChangedAt = oneOf([new Date('2031-05-01'), new Date('2031-05-02T10:00:00.123Z')])
  const common = {
    food: oneOf(vocabulary.FOODS),
    gender: oneOf(['any', 'any', 'any', ...vocabulary.GENDER_PREFERENCES]),
    scoreChangedAt
  }
  const anyPlace = fc.record({
    ...common,
    rent: amount,
    availableFrom: date,
    locality: oneOf(localities),
    type: oneOf(types),
    size: oneOf(sizes),
    furnishing: oneOf(vocabulary.FURNISHINGS)
  })
  const anySearch = fc.record({
    ...common,
    budgetMax: amount,
    moveIn: fc.option(date),
    localities: someOf(localities),
    types: someOf(types),
    sizes: someOf(sizes),
    furnishing: someOf(vocabulary.FURNISHINGS),
    ownGender: oneOf([null, ...vocabulary.GENDERS])
  })
  const pageSize = fc.integer({ min: 60, max: 100 })

  const scored = (rows, fit) =>
    rows.map((row) => ({ ...row, ...fit(row) })).filter(({ score }) => score >= 50)
  const summary = ({ id, score, breakdown }) =>
    [
      id,
      score,
      ...Object.values(breakdown).map((points: number) => (points + 1e-9).toFixed(4))
    ].join()
  const compareRanks = (a, b) =>
    b.score - a.score || b.scoreChangedAt - a.scoreChangedAt || (a.id < b.id ? 1 : -1)
  const inOrder = (rows) => rows.sort(compareRanks).map(summary)

  test('of places, with one card for each flat', async () => {
    const flats = fc.sample(fc.uuid(), { seed: 3, numRuns: 40 })
    const rows = fc.sample(anyPlace, { seed: 1, numRuns: 500 }).map((row, index) => ({
      ...row,
      status: index % 25 ? 'active' : 'paused',
      ...(index < 120 && { flatId: flats[index % 40], flatSince: new Date(index) })
    }))
    const places = (await insertListings(world, rows)).filter(({ status }) => status === 'active')
    const seeker = await world.join()
    await fc.assert(
      fc.asyncProperty(anySearch, pageSize, async (search, limit) => {
        await world.query('delete from search_profile')
        await insertSearches(world, [{ ...search, userId: seeker.id }])
        const cards = scored(places, (place) => expectedFit(place, search, TODAY)).filter(
          (place, _, all) =>
            !place.flatId || all.find(({ flatId }) => flatId === place.flatId) === place
        )
        const items = await everyPage(seeker, '/matches?', limit)
        expect(items.map((item) => summary({ ...item, id: item.listing.id }))).toEqual(
          inOrder(cards)
        )
      }),
      RUNS
    )
  })

  test('of the feed sorted by fit, down to a score of 0', async () => {
    const listings = await insertListings(world, fc.sample(anyPlace, { seed: 4, numRuns: 200 }))
    const seeker = await world.join()
    await fc.assert(
      fc.asyncProperty(anySearch, pageSize, async (search, limit) => {
        await world.query('delete from search_profile')
        await insertSearches(world, [{ ...search, userId: seeker.id }])
        const expected = listings
          .map((listing) => ({ ...listing, ...expectedFit(listing, search, TODAY) }))
          .sort(compareRanks)
          .map(({ id, score }) => ({ id, score }))
        expect(await everyPage(seeker, '/listings/feed?sort=fit', limit)).toMatchObject(expected)
      }),
      { ...RUNS, numRuns: 10 }
    )
  })

  test('of seekers', async () => {
    const rows = fc
      .sample(anySearch, { seed: 2, numRuns: 500 })
      .map((row, index) => ({ ...row, active: index % 25 > 0 }))
    const searches = (await insertSearches(world, rows)).filter(({ active }) => active)
    const owner = await world.join({ role: 'owner' })
    await fc.assert(
      fc.asyncProperty(anyPlace, pageSize, async (place, limit) => {
        await world.query('delete from listing')
        const [{ id }] = await insertListings(world, [{ ...place, ownerId: owner.id }])
        const seekers = scored(searches, (search) => ({
          id: search.userId,
          ...expectedFit(place, search, TODAY)
        }))
        const items = await everyPage(owner, `/matches?listingId=${id}`, limit)
        expect(items.map((item) => summary({ ...item, id: item.seekerId }))).toEqual(
          inOrder(seekers)
        )
      }),
      RUNS
    )
  })
})

test("the feed sorted by fit shows another poster's listing of the viewer's own flat", async () => {
  const viewer = await world.join({ role: 'owner' })
  await saveSearch(viewer)
  const flatId = randomUUID()
  const [, repost] = await insertListings(world, [
    { ownerId: viewer.id, locality: 'wakad', flatId, flatSince: new Date(1) },
    { locality: 'maan', flatId, flatSince: new Date(2) }
  ])
  const { items } = await viewer.ok.get('/listings/feed?sort=fit')
  expect(items).toMatchObject([{ id: repost.id }])
})
