import { expect, test } from '@/test/screens/support/fixtures'
import { button, expectAccessible, heading, tab } from '@/test/screens/support/phone'
import { nextPin, publish } from '@/test/support/listings'

const row = (page, label) =>
  page.getByText(label, { exact: true }).filter({ visible: true }).locator('..')

test('acceptance check 10: deep link to a let listing', async ({ world, openPhone }) => {
  const owner = await world.join({ role: 'owner' })
  const place = await publish(owner)
  const page = await openPhone(await world.join(), { path: `/l/${place.id}` })
  await button(page, 'Share').click()
  await expect(page.getByText('Copied, ready to paste')).toBeVisible()
  const [link] = (await page.evaluate(() => navigator.clipboard.readText())).match(/http\S+/)
  expect(link).toBe(`${world.url}/l/${place.id}`)

  await owner.ok.patch(`/listings/${place.id}`, { status: 'let' })
  await page.goto(link)
  await expect(heading(page, 'Listing no longer available')).toBeVisible()
  await page.goto(new URL(link).pathname)
  await expect(page.getByText('Listing no longer available')).toBeVisible()
  await expectAccessible(page)
  await button(page, 'Back').click()
  await expect(tab(page, 'Explore')).toBeVisible()
})

test("a listing's page shows its photos, terms, true cost and how its rent compares", async ({
  world,
  openPhone
}) => {
  for (let n = 0; n < 4; n++) {
    const neighbour = await world.join({ role: 'owner' })
    for (const rent of [7_000 + n * 500, 9_000 + n * 500])
      await publish(neighbour, { type: 'pg', rent })
  }
  const description = '<b>2BHK</b> & "airy" 🏠'
  const place = await publish(await world.join({ role: 'broker' }), {
    type: 'pg',
    gender: 'female',
    rent: 12_000,
    deposit: 1_20_000,
    maintenance: 500,
    brokerage: 6_000,
    amenities: ['wifi', 'lift'],
    bedsPerRoom: 2,
    meals: 'all',
    gateTime: '22:30',
    noticeDays: 30,
    description,
    photos: [undefined, undefined]
  })
  const page = await openPhone(await world.join(), { path: `/l/${place.id}` })

  for (const text of [
    'Broker',
    'Women only',
    'Wi-Fi',
    description,
    '₹12,000 is higher than most'
  ]) {
    await expect(page.getByText(text, { exact: true })).toBeVisible()
  }
  await expect(row(page, 'Total')).toHaveText('Total₹1,38,500')
  await expect(row(page, 'Gate closes')).toContainText('10:30 pm')
  await expect(
    page.getByText(/₹8,000 to ₹10,000, going by 9 live listings .* from 5 people/)
  ).toBeVisible()
  await expect(heading(page, 'Approximate location')).toBeVisible()
  await button(page, 'Next photo').click()
  await expect(page.getByText('2 / 2')).toBeVisible()
  await expectAccessible(page)

  await page.goto(`${world.url}/l/${place.id}`)
  await expect(page.getByText(description)).toBeVisible()
  await expectAccessible(page)
})

test('a swipe pages the photos, and a tap opens the current one full screen', async ({
  world,
  openPhone
}) => {
  const { id } = await publish(await world.join({ role: 'owner' }), { photos: [1, 2] })
  const page = await openPhone(await world.join(), { path: `/l/${id}` })
  await page
    .getByRole('img', { name: 'Photo 1 of 2' })
    .last()
    .hover({ position: { x: 320, y: 60 } })
  await page.mouse.down()
  await page.mouse.move(20, 120, { steps: 10 })
  await page.mouse.up()
  await expect(page.getByText('2 / 2')).toBeVisible()

  await page.mouse.click(200, 120)
  await expect(page.getByRole('dialog', { name: 'Photos' })).toContainText('2 / 2')
  await expectAccessible(page)
})

test("a flat's page leads to each other offer", async ({ world, openPhone }) => {
  const flat = { type: 'flat', photos: [901, 902, 903], ...nextPin() }
  const lead = await publish(await world.join({ role: 'broker' }), { ...flat, rent: 24_000 })
  await publish(await world.join({ role: 'owner' }), { ...flat, rent: 22_000 })
  const page = await openPhone(await world.join(), { path: `/l/${lead.id}` })

  await expect(row(page, 'Before brokerage')).toContainText('₹48,000')
  await button(page, /₹22,000 a month.*No brokerage/).click()
  await expect(row(page, 'Total')).toContainText('₹46,000')
})

test('Saved keeps a place, and marks it once it has gone', async ({ world, openPhone }) => {
  const owner = await world.join({ role: 'owner' })
  const [place, seeker] = [await publish(owner), await world.join()]
  const page = await openPhone(seeker, { path: `/l/${place.id}` })
  await button(page, 'Save').click()
  await expect.poll(async () => (await seeker.ok.get('/saved/ids')).ids).toEqual([place.id])
  await owner.ok.delete(`/listings/${place.id}`)

  await button(page, 'Back').click()
  await tab(page, 'Profile').click()
  await button(page, /^Saved/).click()
  await expect(button(page, /₹12,000.*No longer available/)).toBeVisible()
  await expectAccessible(page)
  await button(page, 'Remove from saved').click()
  await expect(page.getByText('Nothing saved yet')).toBeVisible()
})
