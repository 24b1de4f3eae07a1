import { beforeEach, describe, expect, test, vi } from 'vitest'

import { announceAtOnce } from '@/server/matching/news/atOnce'
import { nextPin, publish } from '@/test/support/listings'
import { emptyMarket, insertListings, insertSearches } from '@/test/support/market'
import { saveSearch } from '@/test/support/search'
import { sharedWorld } from '@/test/support/sharedWorld'

const world = sharedWorld()
let seeker, owner

beforeEach(async () => {
  await emptyMarket(world)
  seeker = await world.join()
  owner = await world.join({ role: 'broker' })
})

const ROOM = 'Room in a 2BHK, Wakad · ₹12,000 per room'
const SEEKER = 'Room in a 2BHK, Wakad · their budget is up to ₹15,000'
const told = async (person) => (await world.pushesTo(person, 'match')).map(({ body }) => body)
const edit = ({ id }, change) => owner.ok.patch(`/listings/${id}`, change)

async function pass(duration) {
  await world.settle()
  await world.advance(duration)
}

async function nextMorning() {
  await pass({ days: 1 })
  await world.runDaily()
}

describe('a seeker', () => {
  beforeEach(() => saveSearch(seeker, { types: ['room'] }))

  test('hears of the first close match at once, and of the rest after the hour', async () => {
    const socket = await seeker.connect()
    const first = await publish(owner)
    const data = { kind: 'match', side: 'seeker', listingId: first.id }
    expect(await world.pushesTo(seeker)).toMatchObject([{ body: ROOM, data }])
    await vi.waitFor(() => expect(socket.heard('notice')).toMatchObject([{ data }]))

    await publish(owner, { rent: 17_999 })
    await pass({ minutes: 58 })
    await publish(owner)
    expect(await told(seeker)).toEqual([ROOM])
    await pass({ minutes: 2 })
    expect(await told(seeker)).toEqual([ROOM, '2 more places match your search.'])
    expect(await world.query('select listing_id, score from match')).toEqual([
      { listing_id: first.id, score: 100 }
    ])

    await publish(owner)
    await nextMorning()
    expect((await told(seeker)).slice(2)).toEqual([ROOM])
    expect(await told(owner)).toEqual([])
  })

  test('hears of other matches once a day, also after a missed run', async () => {
    for (const loose of [{ rent: 18_000 }, { locality: 'baner' }, { type: 'pg' }])
      await publish(owner, loose)
    await pass({ hours: 2 })
    expect(await told(seeker)).toEqual([])
    await Promise.all([world.runDaily(), world.runDaily()])
    await publish(owner, { type: 'flat' })
    await world.runDaily()
    expect(await told(seeker)).toEqual(['3 new places match your search.'])
    await pass({ days: 2 })
    await nextMorning()
    await nextMorning()
    expect((await told(seeker)).slice(1)).toEqual(['1 new place matches your search.'])
    expect(await world.query('select from match')).toEqual([])
  })

  test('hears nothing of an edit, or a pause, that leaves the pair matched', async () => {
    const [close, loose] = [await publish(owner), await publish(owner, { rent: 19_000 })]
    await nextMorning()
    await edit(close, { rent: 19_000 })
    await edit(loose, { rent: 11_000 })
    await edit(loose, { status: 'paused' })
    await edit(loose, { status: 'active' })
    await nextMorning()
    expect(await told(seeker)).toEqual([ROOM, '1 new place matches your search.'])
  })

  test('still hears of a match that was edited before its summary', async () => {
    await saveSearch(seeker, { localities: [] })
    await publish(owner, { rent: 18_000 })
    await nextMorning()
    await edit(await publish(owner, { rent: 19_000 }), { rent: 12_000 })
    await nextMorning()
    expect(await told(seeker)).toEqual(Array(2).fill('1 new place matches your search.'))
  })

  test('hears of an edit that makes a match', async () => {
    await saveSearch(seeker, { gender: 'male' })
    const place = await publish(owner, { gender: 'female' })
    await nextMorning()
    expect(await told(seeker)).toEqual([])
    await edit(place, { gender: 'any' })
    expect(await told(seeker)).toEqual([ROOM])
  })

  test('hears once of a flat that two people post, and each of them sees the seeker', async () => {
    const flat = { photos: [71, 72], ...nextPin() }
    const broker = await world.join({ role: 'broker' })
    await publish(owner, flat)
    await pass({ hours: 2 })
    const copy = await publish(broker, flat)
    await nextMorning()
    expect(await told(seeker)).toEqual([ROOM])
    expect((await broker.ok.get(`/matches?listingId=${copy.id}`)).items).toHaveLength(1)
  })

  test('hears nothing of blocked, dismissed or withdrawn listings', async () => {
    const blocker = await world.join({ role: 'owner' })
    await blocker.ok.put(`/blocks/${seeker.id}`)
    await publish(blocker)
    await publish(blocker, { type: 'pg' })
    expect(await told(seeker)).toEqual([])
    await publish(owner)
    for (const type of ['room', 'pg']) {
      await seeker.ok.post(`/matches/${(await publish(owner, { type })).id}_${seeker.id}/dismiss`)
      await edit(await publish(owner, { type }), { status: 'let' })
    }
    await nextMorning()
    expect(await told(seeker)).toEqual([ROOM])
  })

  test('loses and repeats nothing when jobs run out of order or twice', async () => {
    const times = [2, 1].map((seconds) => new Date(world.now().getTime() + seconds * 1000))
    const places = await insertListings(
      world,
      times.map((scoreChangedAt) => ({ scoreChangedAt }))
    )
    for (const { id, scoreChangedAt } of [...places, ...places]) {
      await announceAtOnce(world.context, { side: 'seeker', id, at: scoreChangedAt.toISOString() })
    }
    await pass({ minutes: 61 })
    expect(await told(seeker)).toEqual([ROOM, '1 more place matches your search.'])
  })
})

test('an owner hears of seekers the same way, and they hear nothing of their own saves', async () => {
  const best = await publish(owner)
  await publish(owner, { rent: 16_000 })
  await saveSearch(seeker)
  const data = { kind: 'match', side: 'owner', listingId: best.id }
  expect(await world.pushesTo(owner)).toMatchObject([{ body: SEEKER, data }])
  await saveSearch(await world.join())
  await saveSearch(await world.join(), { localities: ['aundh'] })
  await insertSearches(world, Array(12).fill({ types: ['flat'] }))
  await nextMorning()
  await saveSearch(seeker, { budgetMax: 20_000 })
  await nextMorning()
  expect(await told(owner)).toEqual([
    SEEKER,
    '1 more seeker matches your listings.',
    '10+ new seekers match your listings.'
  ])
  expect(await told(seeker)).toEqual([])
})

test('thousands each hear once, unless muted, although the gateway fails some', async ({
  onTestFinished
}) => {
  const crowd = await insertSearches(world, Array(2_100).fill({ types: ['room'] }))
  await saveSearch(seeker)
  await seeker.ok.patch('/me/notifications', { match: false })
  const send = vi.spyOn(world.gateways.push, 'send').mockRejectedValueOnce(new Error('busy'))
  onTestFinished(() => send.mockRestore())
  world.pushes.length = 0
  for (const type of ['room', 'room', 'pg']) await publish(owner, { type })
  await nextMorning()
  const ids = crowd.map(({ userId }) => userId).sort()
  for (const words of [
    ROOM,
    '1 more place matches your search.',
    '1 new place matches your search.'
  ]) {
    expect(
      world.pushes
        .filter(({ body }) => body === words)
        .map(({ userId }) => userId)
        .sort()
    ).toEqual(ids)
  }
})
