import sharp from 'sharp'
import { beforeAll, beforeEach, describe, expect, test } from 'vitest'

import { draw } from '@/dev/sample/pictures/draw'
import { draftWithPhoto, publish } from '@/test/support/listings'
import { uploadPhoto } from '@/test/support/pictures'
import { saveSearch } from '@/test/support/search'
import { sharedWorld } from '@/test/support/sharedWorld'

const world = sharedWorld()
const VIEW = 'bbox=73.7,18.55,73.82,18.65'
const FLAT = { lat: 18.596, lng: 73.764, photos: ['hall', 'bedroom', 'kitchen'] as any[] }

let owner, broker, rival, viewer
beforeAll(async () => {
  const roles = ['owner', 'broker', 'broker', 'seeker']
  ;[owner, broker, rival, viewer] = await Promise.all(roles.map((role) => world.join({ role })))
})
beforeEach(async () => {
  await world.settle()
  await world.query('delete from listing')
})

const list = async (person, overrides = {}) => (await publish(person, { ...FLAT, ...overrides })).id
const change = (person, id, fields) => person.ok.patch(`/listings/${id}`, fields)

/** The feed, as `{id: alsoListed}`. */
async function cards(filters = '', person = viewer) {
  const { items } = await person.ok.get(`/listings/feed?${VIEW}${filters}`)
  return Object.fromEntries(items.map(({ id, alsoListed }) => [id, alsoListed]))
}

describe('one card per flat', () => {
  test('three offers make one pin, one card, one match and one push', async () => {
    const seeker = await world.join()
    await saveSearch(seeker)
    const first = await list(broker, { rent: 13_000 })
    const second = await list(owner)
    const third = await list(rival, { rent: 12_500 })

    expect(await seeker.ok.get(`/listings?${VIEW}`)).toMatchObject({
      total: 1,
      pins: [{ id: first }]
    })
    expect(await cards()).toEqual({ [first]: 2 })
    expect((await seeker.ok.get('/matches')).items).toMatchObject([
      { listing: { id: first, alsoListed: 2, ownerAlsoOffers: true } }
    ])
    const { offers } = await seeker.ok.get(`/listings/${first}`)
    expect(offers.map(({ id }) => id).sort()).toEqual([second, third].sort())
    expect((await rival.ok.get(`/matches?listingId=${third}`)).items).toMatchObject([
      { seekerId: seeker.id }
    ])

    await world.settle()
    await world.advance({ hours: 2 })
    await world.runDaily()
    expect(await world.pushesTo(seeker, 'match')).toHaveLength(1)
  })

  test('the next offer leads when the first is filtered out, blocked or gone', async () => {
    const first = await list(broker, { rent: 13_000 })
    const second = await list(owner)
    const wary = await world.join()
    await wary.ok.put(`/blocks/${broker.id}`)
    expect(Object.keys(await cards('&budgetMax=12500'))).toEqual([second])
    expect(await cards('', wary)).toEqual({ [second]: 0 })
    await broker.ok.delete(`/listings/${first}`)
    expect(await cards()).toEqual({ [second]: 0 })
  })

  test('parallel publishes fold', async () => {
    const posters = [owner, broker, rival]
    const drafts = await Promise.all(posters.map((person) => draftWithPhoto(person, FLAT)))
    await Promise.all(
      posters.map((person, at) => change(person, drafts[at].id, { status: 'active' }))
    )
    await world.settle()
    expect(Object.values(await cards())).toEqual([2])
  })

  test('a publish does not wait for a busy original, and folds once it is free', async () => {
    const original = await list(owner)
    const busy = await world.pool.connect()
    await busy.query('begin; select from listing for no key update')
    await list(broker).finally(() => busy.query('commit').then(() => busy.release()))
    await world.settle()
    expect(await cards()).toEqual({ [original]: 1 })
  })

  test('an offer leaves when it is edited out of likeness, and comes back', async () => {
    const original = await list(owner)
    const copy = await list(broker)
    const alike = { rent: 13_800, size: '2BHK', type: 'room', lat: FLAT.lat, lng: FLAT.lng }
    for (const unlike of [
      { rent: 13_801 },
      { size: '3BHK' },
      { type: 'shared' },
      { lat: 18.605 }
    ]) {
      await change(broker, copy, { ...alike, ...unlike })
      expect(await cards()).toEqual({ [original]: 0, [copy]: 0 })
      await change(broker, copy, alike)
      expect(await cards()).toEqual({ [original]: 1 })
    }

    const { photoIds } = await broker.ok.get(`/listings/${copy}`)
    for (const id of photoIds.slice(1)) await broker.ok.delete(`/listings/${copy}/photos/${id}`)
    expect(await cards()).toEqual({ [original]: 0, [copy]: 0 })
  })
})

describe('copying never takes over a card', () => {
  test('not into an older listing that already shared the facade', async () => {
    const older = await list(broker, { photos: ['facade'] })
    const original = await list(owner, { photos: ['facade', ...FLAT.photos] })
    for (const seed of FLAT.photos) await uploadPhoto(broker, older, seed)
    expect(await cards()).toEqual({ [original]: 1 })
  })

  test('not while the original is paused', async () => {
    const original = await list(owner)
    await change(owner, original, { status: 'paused' })
    await list(broker)
    await change(owner, original, { status: 'active' })
    expect(await cards()).toEqual({ [original]: 1 })
  })
})

describe('pictures', () => {
  const room = (scene, look = 1) =>
    draw({ scene, look, furnishing: 'full' }).resize(600).jpeg().toBuffer()
  const WATERMARK = Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="300" height="60">
    <path d="M10 50V10l20 30 20-30v40M80 10v40m30-40-30 20 30 20M140 10h40m-20 0v40M210 50l20-40 20 40"
      fill="none" stroke="white" stroke-width="8" opacity=".5"/></svg>`)

  test('resized, recompressed, brightened and watermarked copies fold', async () => {
    const photo = await room('bedroom')
    const original = await list(owner, { photos: [photo] })
    for (const edited of [
      sharp(photo).resize(320).png(),
      sharp(photo).jpeg({ quality: 25 }),
      sharp(photo).modulate({ brightness: 1.15 }),
      sharp(photo).composite([{ input: WATERMARK }])
    ]) {
      const copy = await list(broker, { photos: [await edited.toBuffer()] })
      expect(await cards()).toEqual({ [original]: 1 })
      await broker.ok.delete(`/listings/${copy}`)
    }
  })

  test('two flats in one tower stay apart, though they share its facade and lobby', async () => {
    const ownRooms = async (look) => [await room('bedroom', look), await room('livingRoom', look)]
    await list(owner, { photos: ['facade', 'lobby', ...(await ownRooms(1))] })
    await list(broker, { photos: ['facade', 'lobby', ...(await ownRooms(13))] })
    expect(Object.values(await cards())).toEqual([0, 0])
  })

  test('a nearly blank picture matches nothing, not even itself', async () => {
    const dark = await sharp(await room('kitchen'))
      .linear(0.01, 8)
      .toBuffer()
    for (const person of [owner, broker]) await list(person, { photos: [dark] })
    expect(Object.values(await cards())).toEqual([0, 0])
  })
})
