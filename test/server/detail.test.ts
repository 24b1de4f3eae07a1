import { describe, expect, test } from 'vitest'

import { metresBetween } from '@/domain/geo/distance'
import { revealedChat } from '@/test/support/chat'
import { publish } from '@/test/support/listings'
import { sharedWorld } from '@/test/support/sharedWorld'

const world = sharedWorld({
  PLAY_STORE_URL: 'https://store.example/details?id=app.kholi&hl=en',
  APPLE_APP_ID: 'TEAM123456.app.kholi',
  ANDROID_CERT_FINGERPRINTS: 'AA:01, BB:02'
})

async function scene(fields = {}) {
  const [owner, seeker] = [await world.join({ role: 'owner' }), await world.join()]
  return { owner, seeker, place: await publish(owner, fields) }
}

describe('one listing', () => {
  test('the pin is exact for its owner and after a reveal, and for nobody else', async () => {
    const { owner, seeker, place } = await scene()
    const offBy = async (person) =>
      metresBetween(place, await person.ok.get(`/listings/${place.id}`))
    expect(await offBy(owner)).toBe(0)
    expect(await offBy(seeker)).toBeGreaterThanOrEqual(80)
    await revealedChat(seeker, owner, place.id)
    expect(await offBy(seeker)).toBe(0)
    expect(await offBy(await world.join())).toBeGreaterThanOrEqual(80)
  })

  test('one that is not active is gone to all but its owner', async () => {
    const { owner, seeker, place } = await scene()
    await owner.ok.patch(`/listings/${place.id}`, { status: 'paused' })
    expect((await owner.ok.get(`/listings/${place.id}`)).status).toBe('paused')
    for (const id of [place.id, place.id.slice(0, 20)]) {
      const { status, body } = await seeker.get(`/listings/${id}`)
      expect([status, body.error.message]).toEqual([404, 'Listing no longer available'])
    }
  })
})

test('rents are compared only among eight live listings from five posters', async () => {
  const kind = { type: 'flat', size: '1BHK', locality: 'ravet' }
  const owners = await Promise.all([1, 2, 3, 4, 5].map(() => world.join({ role: 'owner' })))
  const spread = async () => (await owners[0].ok.get(`/rents?${new URLSearchParams(kind)}`)).spread
  const places = []
  for (let n = 0; n < 8; n++)
    places.push(await publish(owners[n % 4], { ...kind, rent: 10_000 + n * 1000 }))
  await publish(owners[4], { ...kind, size: '2BHK' })
  expect(await spread()).toBeNull()

  await publish(owners[4], { ...kind, rent: 180_000 })
  expect(await spread()).toEqual({
    listings: 9,
    posters: 5,
    usualFrom: 12_000,
    median: 14_000,
    usualTo: 16_000,
    from: 10_000,
    step: 2_000,
    bars: [2, 2, 2, 2, 0, 0, 1]
  })

  for (const n of [0, 1]) await owners[n].ok.patch(`/listings/${places[n].id}`, { status: 'let' })
  expect(await spread()).toBeNull()
})

test('saved places page newest first, and those that have gone are marked as they were saved', async () => {
  const { owner, seeker, place: paused } = await scene()
  const [deleted, live] = [await publish(owner), await publish(owner)]
  for (const { id } of [paused, deleted, live, paused]) await seeker.ok.put(`/saved/${id}`)
  await owner.ok.patch(`/listings/${paused.id}`, { status: 'paused', rent: 99_000 })
  await owner.ok.patch(`/listings/${live.id}`, { rent: 11_000 })
  await owner.ok.delete(`/listings/${deleted.id}`)

  const first = await seeker.ok.get('/saved?limit=2')
  const second = await seeker.ok.get(`/saved?limit=2&cursor=${first.next}`)
  expect([...first.items, ...second.items]).toMatchObject([
    { id: live.id, available: true, rent: 11_000 },
    { id: deleted.id, available: false, photoUrls: [] },
    { id: paused.id, available: false, rent: 12_000 }
  ])
  expect((await owner.ok.get('/saved')).items).toEqual([])

  await seeker.ok.delete(`/saved/${paused.id}`)
  expect((await seeker.ok.get('/saved/ids')).ids.sort()).toEqual([live.id, deleted.id].sort())
  expect((await seeker.put(`/saved/${paused.id}`)).status).toBe(404)
})

describe('shared links', () => {
  test('the page has preview tags, shows text as typed, and holds no number or pin', async () => {
    const { owner, place } = await scene({ description: '<b>2BHK</b> & "airy" 🏠' })
    const page = await world.visitor.ok.get(`/l/${place.id}`)
    expect(page).toContain('<meta property="og:title" content="₹12,000 · Room in a 2BHK, Wakad">')
    expect(page).toContain(`<meta property="og:image" content="${place.thumbUrls[0]}">`)
    expect(page).toContain(`<a href="kholi://l/${place.id}">Open in Kholi</a>`)
    expect(page).toContain('&lt;b&gt;2BHK&lt;/b&gt; &amp; &quot;airy&quot; 🏠')
    expect(page).not.toContain(owner.phone.slice(3))
    expect(page).not.toMatch(/(18|73)\.\d{3}/)
  })

  test("the preview begins with the listing's restrictions", async () => {
    const { place } = await scene({ gender: 'female', food: 'veg', availableFrom: '2099-02-05' })
    expect(await world.visitor.ok.get(`/l/${place.id}`)).toContain(
      'content="Women only · Veg only · From 5 Feb · Deposit ₹24,000 · No broker"'
    )
  })

  test('the page links to the stores that the settings name', async () => {
    const page = await world.visitor.ok.get('/g/token')
    expect(page).toContain('href="https://store.example/details?id=app.kholi&amp;hl=en"')
    expect(page).not.toContain('iPhone')
  })

  test('the page of a let listing tells nothing of it', async () => {
    const { owner, place } = await scene()
    await owner.ok.patch(`/listings/${place.id}`, { status: 'let' })
    const { status, body } = await world.visitor.get(`/l/${place.id}`)
    expect(status).toBe(404)
    expect(body).toContain('<h1>Listing no longer available</h1>')
    expect(body).not.toContain('12,000')
  })

  test("a group link's token stays text", async () => {
    const page = await world.visitor.ok.get(`/g/${encodeURIComponent('"><i>')}`)
    expect(page).toContain('href="kholi://g/%22%3E%3Ci%3E"')
  })

  test('the association files come from the settings', async () => {
    const apple = await world.visitor.ok.get('/.well-known/apple-app-site-association')
    expect(apple.applinks.details).toEqual([
      { appIDs: ['TEAM123456.app.kholi'], components: [{ '/': '/l/*' }, { '/': '/g/*' }] }
    ])
    const [android] = await world.visitor.ok.get('/.well-known/assetlinks.json')
    expect(android.target).toMatchObject({
      package_name: 'app.kholi',
      sha256_cert_fingerprints: ['AA:01', 'BB:02']
    })
  })
})
