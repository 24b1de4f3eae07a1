import { LOCALITY_CENTRES } from '@/domain/geo/coverage'
import { expect, test } from '@/test/screens/support/fixtures'
import { dragMap, exploreMap, lookAt, marker, openFromMap } from '@/test/screens/support/map'
import {
  button,
  expectAccessible,
  goOffline,
  goOnline,
  heading,
  restart,
  tab
} from '@/test/screens/support/phone'
import { publish } from '@/test/support/listings'
import { insertListings } from '@/test/support/market'
import { saveSearch } from '@/test/support/search'

const MAP_REQUEST = /\/listings\?/
/** A public pin this many steps of about 11 m from the middle of Wakad. */
const inWakad = (north, east) => ({
  publicLat: LOCALITY_CENTRES.wakad.lat + north / 1e4,
  publicLng: LOCALITY_CENTRES.wakad.lng + east / 1e4
})
const grid = (count, side) =>
  Array.from({ length: count }, (_, at) => inWakad(Math.floor(at / side), at % side))

test('five listings on one point open as a list, cheapest first', async ({ world, openPhone }) => {
  const rents = [9_000, 7_000, 5_000, 8_000, 6_000]
  await insertListings(
    world,
    rents.map((rent) => ({ ...inWakad(110, 0), rent }))
  )
  const page = await openPhone(await world.join())

  await marker(page, '5 places').click()
  const cards = page
    .getByRole('dialog', { name: '5 places here' })
    .getByRole('button', { name: '₹' })
  await expect(cards).toContainText(['₹5,000', '₹6,000', '₹7,000', '₹8,000', '₹9,000'])
  await button(page, 'Close').click()
  await expect(cards).toHaveCount(0)
})

test('a cluster of 128 shows its whole count, before and after it splits', async ({
  world,
  openPhone
}) => {
  await insertListings(world, grid(128, 12))
  const page = await openPhone(await world.join())

  const markerBox = await marker(page, '128 places').boundingBox()
  const textBox = await marker(page, '128 places').getByText('128').boundingBox()
  expect(textBox.x).toBeGreaterThan(markerBox.x)
  expect(textBox.x + textBox.width).toBeLessThan(markerBox.x + markerBox.width)
  await expectAccessible(page)

  await marker(page, '128 places').click()
  await expect(marker(page, '128 places')).toBeHidden()
  const markerTexts = await marker(page, /places$|₹/).allInnerTexts()
  // A split can leave one listing on its own, as a price pin.
  const listingCounts = markerTexts.map((text) => (text.includes('₹') ? 1 : Number(text)))
  expect(listingCounts.reduce((sum, count) => sum + count, 0)).toBe(128)
})

test('a thousand listings are counted from cells, and their list draws only what is in view', async ({
  world,
  openPhone
}) => {
  await insertListings(world, grid(1000, 32))
  const page = await openPhone(await world.join())
  await expect(marker(page, '1000 places')).toHaveText('1k')

  await button(page, 'Show list').click()
  await expect(heading(page, '1000 places')).toBeVisible()
  let pages = 0
  page.on('response', (reply) => void (pages += Number(reply.url().includes('cursor='))))
  await page.getByRole('article').first().hover()
  await expect
    .poll(() => page.mouse.wheel(0, 9000).then(() => pages), { intervals: [100] })
    .toBeGreaterThan(2)
  expect(await page.getByRole('article').count()).toBeLessThan(15)
})

test('the map opens on a covered position, else the chosen locality, else Phase 1', async ({
  world,
  openPhone
}) => {
  const inKharadi = { lat: 18.552, lng: 73.941 }
  const page = await openPhone(await world.join(), { position: LOCALITY_CENTRES.baner })
  await expect(button(page, 'Location: Baner')).toBeVisible()
  await expect(exploreMap(page).getByRole('img', { name: 'You are here' })).toBeInViewport()

  await page.context().setGeolocation({ latitude: inKharadi.lat, longitude: inKharadi.lng })
  await restart(page)
  await expect(page.getByText('No places here yet')).toBeVisible()
  await expect(button(page, 'Location: Wakad')).toBeVisible()
  await button(page, 'Go to my location').click()
  await expect(page.getByText('Kholi does not cover this area yet')).toBeVisible()

  const other = await openPhone(await world.join({ locality: null }))
  await expect(button(other, 'Location: Hinjewadi Phase 1')).toBeVisible()
})

test('pins follow a match notice and a return to the tab, and a superseded request is cancelled', async ({
  world,
  openPhone
}) => {
  const [seeker, owner] = await Promise.all([world.join(), world.join({ role: 'owner' })])
  await saveSearch(seeker)
  const page = await openPhone(seeker)
  await expect(page.getByText('No places here yet')).toBeVisible()
  await expect.poll(() => world.context.io.sockets.sockets.size).toBe(1)

  const { id } = await publish(owner)
  await openFromMap(page, 'Room, ₹12,000')
  await expect(page.getByText('A sample room with a balcony.')).toBeVisible()
  await button(page, 'Back').click()
  await tab(page, 'Profile').click()
  await owner.ok.patch(`/listings/${id}`, { status: 'let' })
  await tab(page, 'Explore').click()
  await expect(page.getByText('Listing no longer available')).toBeVisible()
  await expect(marker(page, 'Room, ₹12,000')).toBeHidden()

  await page.route(MAP_REQUEST, () => {})
  const [unanswered] = await Promise.all([page.waitForRequest(MAP_REQUEST), dragMap(page, 60, 0)])
  await dragMap(page, 60, 0)
  await expect.poll(() => unanswered.failure()?.errorText).toBe('net::ERR_ABORTED')
})

test('the last map and list show offline, after a restart and before the network answers', async ({
  world,
  openPhone
}) => {
  const owner = await world.join({ role: 'owner' })
  await publish(owner, { locality: 'bavdhan' })
  const page = await openPhone(await world.join())
  await lookAt(page, 'Bavdhan')
  await expect(marker(page, 'Room, ₹12,000')).toBeVisible()
  await button(page, 'Show list').click()
  await expect(page.getByRole('article')).toContainText('₹12,000')
  await page.waitForFunction(() => sessionStorage['kholi:mapCache'].includes('thumbUrls'))

  await goOffline(page)
  await restart(page)
  await expect(page.getByText('Offline', { exact: true })).toBeVisible()
  await expect(marker(page, 'Room, ₹12,000')).toBeInViewport()
  await button(page, 'Location: Bavdhan').click()
  await Promise.all([
    page.waitForEvent('requestfailed', (request) => MAP_REQUEST.test(request.url())),
    page.getByRole('radio', { name: 'Ravet' }).click()
  ])
  await button(page, 'Location: Ravet').click()
  await page.getByRole('radio', { name: 'Bavdhan' }).click()
  await button(page, 'Show list').click()
  await expect(page.getByRole('article')).toContainText('₹12,000')

  await publish(owner, { locality: 'bavdhan', rent: 9_000 })
  await goOnline(page)
  await expect(page.getByRole('article')).toHaveCount(2)
  await expect(page.getByText('Offline', { exact: true })).toBeHidden()

  await publish(owner, { rent: 7_000 })
  await lookAt(page, 'Wakad')
  await expect(heading(page, '1 place')).toBeVisible()
  await page.waitForFunction(() =>
    /rent\W+7000/.test(JSON.parse(sessionStorage['kholi:mapCache']).map)
  )
  await page.route(MAP_REQUEST, () => {})
  await restart(page)
  await expect(marker(page, 'Room, ₹7,000')).toBeVisible()
})
