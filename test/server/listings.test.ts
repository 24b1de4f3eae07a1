import { describe, expect, test } from 'vitest'

import { say, startChat } from '@/test/support/chat'
import { draftWithPhoto, listingBody, nextPin, publish } from '@/test/support/listings'
import { saveSearch } from '@/test/support/search'
import { sharedWorld } from '@/test/support/sharedWorld'

const world = sharedWorld()
const owner = () => world.join({ role: 'owner' })
const mine = (person, query = '') => person.ok.get(`/me/listings${query}`)
const KOTHRUD = { lat: 18.5074, lng: 73.8077 }

describe('creating', () => {
  test('a draft gets its locality, and shows its owner the true pin but no hash', async () => {
    const body = listingBody({ locality: 'baner', amenities: ['wifi', 'lift', 'wifi'] })
    const draft = await (await owner()).ok.post('/listings', body)
    expect(draft).toMatchObject({ ...body, amenities: ['wifi', 'lift'], locality: 'baner' })
    expect(draft).toMatchObject({ status: 'draft', daysLeft: null, photoIds: [] })
    expect(JSON.stringify(draft)).not.toMatch(/[0-9a-f]{64}/)
  })

  test('a pin outside coverage is a 422 that stores nothing', async () => {
    const person = await owner()
    const { status, body } = await person.post('/listings', listingBody(KOTHRUD))
    expect([status, body.error.code]).toEqual([422, 'outside-coverage'])
    expect((await mine(person)).items).toEqual([])
    expect(await world.query('select from public_pin where owner_id = $1', [person.id])).toEqual([])
  })

  test('a copy of an active listing is a 409 that stores nothing', async () => {
    const person = await owner()
    const { lat, lng } = await publish(person)
    const copy = listingBody({ lat: lat + 0.0001, lng, description: 'Other words.' })
    const { status, body } = await person.post('/listings', copy)
    expect([status, body.error.message]).toEqual([409, 'You already have this listing.'])
    expect((await mine(person)).items).toHaveLength(1)
    await publish(person, { lat, lng, rent: 12_500 })
    await publish(person, { lat, lng, type: 'shared' })
    await publish(await owner(), { lat, lng })
  })

  test('requests with one Idempotency-Key make one listing, also after it is published', async () => {
    const [person, other] = [await owner(), await owner()]
    const body = listingBody()
    const create = (by) => by.ok.post('/listings', body, { 'idempotency-key': 'once' })
    const drafts = await Promise.all([person, person, person].map(create))
    expect(new Set(drafts.map(({ id }) => id)).size).toBe(1)
    await world.query(`update listing set status = 'active' where id = $1`, [drafts[0].id])
    expect((await create(person)).id).toBe(drafts[0].id)
    expect((await create(other)).id).not.toBe(drafts[0].id)
  })

  test('bad input is refused on its field', async () => {
    const person = await owner()
    const cases = [
      ['rent', [499, 10_00_001, 1200.5, '12k', null, undefined]],
      ['deposit', [-1, 1_00_00_001]],
      ['availableFrom', ['2027-02-30', '01/06/2027', '2027-06-01T00:00:00Z']],
      ['lat', [91, '18.6']],
      ['size', ['5BHK']],
      ['amenities', [['pool']]],
      ['brokerage', [6_000]],
      ['meals', ['all']],
      ['gateTime', ['25:00']],
      [
        'description',
        ['call 91234 56780', 'wa.me/919123456780', '९१२३४५६७८०', 'x'.repeat(1_001), 'a\0b']
      ]
    ]
    for (const [field, values] of cases) {
      for (const value of values) {
        const { status, body } = await person.post('/listings', listingBody({ [field]: value }))
        expect([value, status, body.error?.field]).toEqual([value, 400, field])
      }
    }
  })

  test('amounts, postcodes, markup and emoji in a description are kept as written', async () => {
    const person = await owner()
    const texts = [
      'rent 8000, deposit 16000',
      '65000-70000',
      'Pune 411057',
      '<b>2BHK</b> & "airy" 🏠'
    ]
    for (const description of [...texts, '🏠'.repeat(1_000)]) {
      const draft = await person.ok.post('/listings', listingBody({ description }))
      expect(draft.description).toBe(description)
    }
  })
})

describe('changing', () => {
  test('publishing needs a photo', async () => {
    const person = await owner()
    const { id } = await person.ok.post('/listings', listingBody())
    const { status, body } = await person.patch(`/listings/${id}`, { status: 'active' })
    expect([status, body.error.code]).toEqual([403, 'photo-needed'])
  })

  test('an edit changes only what it names, and a refused one changes nothing', async () => {
    const person = await owner()
    const first = await publish(person, { maintenance: 1_500, amenities: ['pets'] })
    const second = await publish(person, { lat: first.lat, lng: first.lng, rent: 13_000 })
    const edit = (change) => person.patch(`/listings/${first.id}`, change)
    expect((await edit({ rent: second.rent, deposit: 1 })).status).toBe(409)
    expect((await edit({ ...KOTHRUD, deposit: 1 })).status).toBe(422)
    expect((await edit({ food: 'veg' })).body).toEqual({ ...first, food: 'veg' })
    const moved = await edit({ ...nextPin('aundh'), maintenance: null })
    expect(moved.body).toMatchObject({ locality: 'aundh', maintenance: null })
  })

  test('PG terms go when the type changes, and brokerage when the role does', async () => {
    const broker = await world.join({ role: 'broker' })
    const terms = { bedsPerRoom: 2, meals: 'all', gateTime: '22:30', noticeDays: 30 }
    const { id, ...pg } = await publish(broker, { type: 'pg', brokerage: 4_000, ...terms })
    expect(pg).toMatchObject({ ...terms, brokerage: 4_000, isBroker: true })
    const room = await broker.ok.patch(`/listings/${id}`, { type: 'room' })
    expect(room).toMatchObject({ bedsPerRoom: null, meals: null, gateTime: null, noticeDays: null })
    await broker.ok.patch('/me', { role: 'owner' })
    expect((await mine(broker)).items[0]).toMatchObject({ brokerage: null, isBroker: false })
  })

  test("someone else's listing cannot be touched", async () => {
    const [person, stranger] = [await owner(), await owner()]
    const listing = await publish(person)
    const route = `/listings/${listing.id}`
    const replies = await Promise.all([
      stranger.patch(route, { rent: 900 }),
      stranger.patch(route, {}),
      stranger.post(`${route}/confirm`),
      stranger.post(`${route}/copy`),
      stranger.delete(route)
    ])
    expect(replies.map(({ status }) => status)).toEqual([404, 404, 404, 404, 404])
    expect((await mine(person)).items).toEqual([listing])
  })

  test('"List again" copies a let listing and its photos into one draft', async () => {
    const person = await owner()
    const { id, lat, photoIds } = await publish(person, {
      photos: ['hall', 'kitchen'],
      availableFrom: world.day(-40)
    })
    const again = () => person.post(`/listings/${id}/copy`, undefined, { 'idempotency-key': 'k' })
    expect((await again()).status).toBe(403)
    await person.ok.patch(`/listings/${id}`, { status: 'let' })
    const { body: copy } = await again()
    expect(copy).toMatchObject({ status: 'draft', lat, rent: 12_000, availableFrom: world.day() })
    expect(new Set([...copy.photoIds, ...photoIds]).size).toBe(4)
    expect((await again()).body.id).toBe(copy.id)
    await person.ok.delete(`/listings/${id}`)
    await world.settle()
    expect((await fetch(copy.photoUrls[1])).status).toBe(200)
    await person.ok.patch(`/listings/${copy.id}`, { status: 'active' })
  })
})

test('my listings come newest first, by page and by status, with the counts and the cap', async () => {
  const broker = await world.join({ role: 'broker' })
  const ids = []
  for (const make of [publish, publish, draftWithPhoto, publish])
    ids.unshift((await make(broker)).id)
  await broker.ok.patch(`/listings/${ids[3]}`, { status: 'paused' })

  const first = await mine(broker, '?limit=3')
  const rest = await mine(broker, `?limit=3&cursor=${first.next}`)
  expect([...first.items, ...rest.items].map(({ id }) => id)).toEqual(ids)
  expect(rest.next).toBeNull()
  expect(await mine(broker, '?status=paused')).toMatchObject({
    items: [{ id: ids[3] }],
    counts: { active: 2, paused: 1, draft: 1, let: 0, expired: 0 },
    cap: 30
  })
  expect((await broker.get('/me/listings?cursor=nonsense')).status).toBe(400)
})

test('each of my listings has its own match and unread counts', async () => {
  const [person, seeker] = [await owner(), await world.join({ gender: 'male' })]
  await saveSearch(seeker)
  const wanted = await publish(person)
  await publish(person, { gender: 'female' })
  const chat = await startChat(seeker, { listingId: wanted.id })
  await say(seeker, chat.id, 'Hello')
  await say(seeker, chat.id, 'Is it free?')
  expect((await mine(person)).items).toMatchObject([
    { matchCount: 0, unreadCount: 0 },
    { matchCount: 1, unreadCount: 2 }
  ])
})
