import { randomUUID } from 'node:crypto'
import { beforeEach, describe, expect, test } from 'vitest'

import { say, startChat } from '@/test/support/chat'
import { publish } from '@/test/support/listings'
import { emptyMarket, insertListings, insertSearches } from '@/test/support/market'
import { saveSearch } from '@/test/support/search'
import { sharedWorld } from '@/test/support/sharedWorld'

const world = sharedWorld()
beforeEach(() => emptyMarket(world))

const placesOf = async (seeker, query = '') => (await seeker.ok.get(`/matches?${query}`)).items

async function matchedPair() {
  const seeker = await world.join({ name: 'प्रिया Sample' })
  const owner = await world.join({ role: 'owner' })
  await saveSearch(seeker)
  const place = await publish(owner)
  const seekers = () => placesOf(owner, `listingId=${place.id}`)
  const counts = async () => [(await placesOf(seeker)).length, (await seekers()).length]
  const edit = (change) => owner.ok.patch(`/listings/${place.id}`, change)
  return { seeker, owner, place, seekers, counts, edit }
}

describe('the saved search', () => {
  test('needs only a budget', async () => {
    const seeker = await world.join()
    expect((await seeker.get('/me/search-profile')).status).toBe(404)
    expect(await seeker.ok.get('/matches')).toEqual({ items: [], next: null })
    const saved = await seeker.ok.put('/me/search-profile', { budgetMax: 9_000 })
    expect(saved).toMatchObject({
      budgetMin: 0,
      moveIn: null,
      types: [],
      food: 'any',
      active: true
    })
    expect(await seeker.ok.get('/me/search-profile')).toEqual(saved)
  })

  test.each([
    [{ budgetMax: undefined }, 400, 'budgetMax'],
    [{ budgetMax: 0 }, 400, 'budgetMax'],
    [{ budgetMin: 9_001 }, 400, 'budgetMin'],
    [{ moveIn: '2031-02-30' }, 400, 'moveIn'],
    [{ localities: ['kothrud'] }, 400, 'localities'],
    [{ flatmateNote: 'call 91234 56780' }, 400, 'flatmateNote'],
    [{ wantsFlatmate: true }, 403, 'wantsFlatmate']
  ])('%o is refused on its field', async (change, status, field) => {
    const reply = await (
      await world.join()
    ).put('/me/search-profile', { budgetMax: 9_000, ...change })
    expect(reply).toMatchObject({
      status,
      body: { error: { field: expect.stringContaining(field) } }
    })
  })

  test('follows the stated gender, and withdrawing it ends the flatmate opt-in', async () => {
    const seeker = await world.join({ gender: 'female' })
    await insertListings(world, [{ gender: 'female' }])
    await saveSearch(seeker, { wantsFlatmate: true })
    expect(await placesOf(seeker)).toHaveLength(1)
    await seeker.ok.patch('/me', { gender: 'male' })
    expect(await placesOf(seeker)).toHaveLength(0)
    await world.query('update "user" set gender = null where id = $1', [seeker.id])
    expect((await seeker.ok.get('/me/search-profile')).wantsFlatmate).toBe(false)
  })
})

describe('a match', () => {
  test('shows an owner only an initial, and whether they have written', async () => {
    const { seeker, owner, place, seekers } = await matchedPair()
    const [match] = await seekers()
    expect(match).toMatchObject({
      initial: 'प्रि',
      budgetMin: 10_000,
      budgetMax: 15_000,
      conversationId: null
    })
    expect(JSON.stringify(match)).not.toMatch(/प्रिया|Sample|\+91/)
    const chat = await startChat(owner, { listingId: place.id, userId: seeker.id })
    await say(owner, chat.id)
    expect(await seekers()).toMatchObject([{ conversationId: chat.id }])
    expect((await seeker.get(`/matches?listingId=${place.id}`)).status).toBe(404)
  })

  test('needs an active search, an active listing of another person, and no block', async () => {
    const { seeker, owner, counts, edit } = await matchedPair()
    await saveSearch(owner)
    expect(await placesOf(owner)).toEqual([])
    const breaks = [
      (on) => saveSearch(seeker, { active: !on }),
      (on) => edit({ status: on ? 'paused' : 'active' }),
      (on) => seeker.ok[on ? 'put' : 'delete'](`/blocks/${owner.id}`),
      (on) => owner.ok[on ? 'put' : 'delete'](`/blocks/${seeker.id}`)
    ]
    for (const set of breaks) {
      await set(true)
      expect(await counts()).toEqual([0, 0])
      await set(false)
      expect(await counts()).toEqual([1, 1])
    }
  })

  test('dates from the last change that bears on its score', async () => {
    const { seeker, seekers, edit } = await matchedPair()
    const createdAt = async () => (await seekers())[0].createdAt
    await saveSearch(seeker, { types: ['room', 'pg'] })
    const first = await createdAt()
    await edit({ deposit: 1, description: 'Repainted.' })
    await saveSearch(seeker, { types: ['pg', 'room'], budgetMin: 0 })
    expect(await createdAt()).toBe(first)
    await edit({ rent: 12_500 })
    expect((await createdAt()) > first).toBe(true)
    expect(await placesOf(seeker)).toMatchObject([{ createdAt: await createdAt() }])
  })

  test('is hidden from whoever dismissed it, through edits, until they undo it', async () => {
    const { seeker, owner, seekers, counts, edit } = await matchedPair()
    const route = `/matches/${(await seekers())[0].id}/dismiss`
    expect((await (await world.join()).post(route)).status).toBe(404)
    await Promise.all([seeker.ok.post(route), seeker.ok.post(route)])
    await edit({ rent: 11_000 })
    await saveSearch(seeker, { budgetMax: 14_000 })
    expect(await counts()).toEqual([0, 1])
    await owner.ok.post(route)
    await seeker.ok.delete(route)
    expect(await counts()).toEqual([1, 0])
    expect((await owner.ok.get('/me/listings')).items[0].matchCount).toBe(0)
  })

  test('of a flat passes to the next poster on a block, and not on a dismissal', async () => {
    const [seeker, first] = [await world.join(), await world.join({ role: 'owner' })]
    const flatId = randomUUID()
    const [lead, next] = await insertListings(world, [
      { flatId, flatSince: new Date(1), ownerId: first.id, rent: 16_000 },
      { flatId, flatSince: new Date(2) }
    ])
    await saveSearch(seeker)
    const [match] = await placesOf(seeker)
    expect(await placesOf(seeker)).toMatchObject([{ listing: { id: lead.id, alsoListed: 1 } }])
    await seeker.ok.post(`/matches/${match.id}/dismiss`)
    expect(await placesOf(seeker)).toEqual([])
    await seeker.ok.put(`/blocks/${first.id}`)
    expect(await placesOf(seeker)).toMatchObject([{ listing: { id: next.id, alsoListed: 0 } }])
  })

  test('bad ids, cursors and instants are refused', async () => {
    const seeker = await world.join()
    const cursor = (key) => `cursor=${Buffer.from(JSON.stringify(key)).toString('base64url')}`
    for (const query of [
      'listingId=7',
      'cursor=x',
      cursor([1e9, 0, randomUUID()]),
      'since=0000-01-01T00:00:00Z'
    ]) {
      expect((await seeker.get(`/matches?${query}`)).status).toBe(400)
    }
    expect(await placesOf(seeker, cursor([90, Number.MAX_SAFE_INTEGER, randomUUID()]))).toEqual([])
    expect((await seeker.post('/matches/nonsense/dismiss')).status).toBe(404)
  })
})

describe('the count of new matches', () => {
  test('holds what others did since the last look, with pushes turned off', async () => {
    const { seeker, owner, place, edit } = await matchedPair()
    await seeker.ok.patch('/me/notifications', { match: false })
    expect(await seeker.ok.get('/matches/news')).toMatchObject({ places: 1, seekers: [] })
    expect(await owner.ok.get('/matches/news')).toMatchObject({ places: 0, seekers: [] })

    await seeker.ok.post('/matches/seen', { side: 'seeker' })
    await edit({ rent: 11_000 })
    const [fresh] = await insertListings(world, [{ locality: 'ravet' }])
    const { places, placesSince } = await seeker.ok.get('/matches/news')
    expect(places).toBe(1)
    expect(await placesOf(seeker, `since=${placesSince}`)).toMatchObject([
      { listing: { id: fresh.id } }
    ])

    await saveSearch(await world.join())
    expect((await owner.ok.get('/matches/news')).seekers).toEqual([
      { listingId: place.id, count: 1 }
    ])
  })

  test('stops at 100, as the match count does', async () => {
    const { owner } = await matchedPair()
    await insertSearches(world, Array(120).fill({}))
    expect((await owner.ok.get('/matches/news')).seekers[0].count).toBe(100)
    expect((await owner.ok.get('/me/listings')).items[0].matchCount).toBe(100)
  })
})

describe('the suggestion', () => {
  const narrow = {
    budgetMax: 10_000,
    types: ['pg'],
    sizes: ['1RK'],
    furnishing: ['full'],
    food: 'veg'
  }
  const suggestionFor = async (seeker) => (await seeker.ok.get('/matches/suggestion')).suggestion

  test('is the change that adds most, and adds what it says', async () => {
    const seeker = await world.join()
    const far = { locality: 'baner' }
    const folded = { ...far, flatId: randomUUID(), flatSince: new Date(0) }
    const late = { ...far, rent: 9_000, availableFrom: world.day(90) }
    await insertListings(world, [{ rent: 9_000 }, far, far, folded, folded, late])
    const search = await saveSearch(seeker, narrow)
    expect(await placesOf(seeker)).toHaveLength(1)

    const { change, adds } = await suggestionFor(seeker)
    expect({ change, adds }).toEqual({ change: { budgetMax: 12_500 }, adds: 3 })
    await saveSearch(seeker, { ...search, ...change })
    expect(await placesOf(seeker)).toHaveLength(4)
    expect(await suggestionFor(seeker)).toEqual({ change: { localities: [] }, adds: 1 })
  })

  test('is not made when nothing helps, or with ten matches', async () => {
    const seeker = await world.join()
    expect(await suggestionFor(seeker)).toBeNull()
    await saveSearch(seeker, { ...narrow, moveIn: world.day(30) })
    expect(await suggestionFor(seeker)).toBeNull()
    await insertListings(world, [{ rent: 11_000 }, ...Array(9).fill({ rent: 9_000 })])
    expect(await suggestionFor(seeker)).toMatchObject({ adds: 1 })
    await insertListings(world, [{ rent: 9_000 }])
    expect(await suggestionFor(seeker)).toBeNull()
  })
})
