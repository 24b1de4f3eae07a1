import { expect, test } from '@/test/screens/support/fixtures'
import { dragMap, lookAt, marker } from '@/test/screens/support/map'
import { button, expectAccessible, heading } from '@/test/screens/support/phone'
import { publish } from '@/test/support/listings'
import { insertListings } from '@/test/support/market'
import { saveSearch } from '@/test/support/search'

const field = (page, name) => page.getByRole('textbox', { name })

test('acceptance check 8: filters', async ({ world, openPhone }) => {
  const owner = await world.join({ role: 'owner' })
  await publish(owner, { rent: 8_000, lat: 18.602, lng: 73.758, photos: [1, 2] })
  await publish(owner, { rent: 20_000, lat: 18.594, lng: 73.77 })
  const page = await openPhone(await world.join())
  await expect(marker(page, /^Room/)).toHaveCount(2)
  await marker(page, 'Room, ₹20,000').click()

  await button(page, 'Filters').click()
  await field(page, 'Minimum budget').fill('5,000')
  await field(page, 'Maximum budget').fill('10k')
  await expect(page.getByText('1 place in this area')).toBeVisible()
  await expectAccessible(page)
  await button(page, 'Apply').click()

  await expect(marker(page, 'Room, ₹20,000')).toBeHidden()
  await expect(button(page, 'Close the card')).toBeHidden()
  await expect(marker(page, 'Room, ₹8,000')).toBeVisible()
  await button(page, 'Show list').click()
  await expect(page.getByRole('article')).toHaveText([/₹8,000/])
  await expectAccessible(page)

  await page.getByRole('checkbox', { name: 'PG' }).click()
  await expect(button(page, 'Filters, 2 on')).toBeVisible()
  await button(page, 'Clear filters').click()
  await expect(page.getByRole('article')).toHaveCount(2)
})

test('"Save as my search" needs a budget, and keeps the flatmate fields', async ({
  world,
  openPhone
}) => {
  const seeker = await world.join({ gender: 'female' })
  const flatmate = { wantsFlatmate: true, flatmateNote: 'Early riser' }
  await saveSearch(seeker, { ...flatmate, localities: ['wakad'] })
  const page = await openPhone(seeker)

  await button(page, 'Filters').click()
  await page.getByLabel('Move-in date').fill(world.day(10))
  await page.getByRole('combobox', { name: 'Flat size' }).selectOption('4+')
  await page.getByRole('checkbox', { name: '3BHK' }).click()
  await page.getByRole('checkbox', { name: 'Fully furnished' }).click()
  await page.getByRole('radio', { name: 'Veg only' }).click()
  await page.getByRole('combobox', { name: 'Gender' }).selectOption('female')
  await button(page, 'Save as my search').click()
  await expect(page.getByText('A search needs a maximum budget.')).toBeInViewport()

  await page.getByRole('slider', { name: 'Max rent slider' }).click()
  await expect(field(page, 'Maximum budget')).toHaveValue(/^1[78],000$/)
  await field(page, 'Maximum budget').fill('₹16500/-')
  await button(page, 'Save as my search').click()
  await expect(page.getByText(/Owners .* budget and/)).toBeVisible()
  await expect(page.getByText('This replaces your saved search')).toBeVisible()
  await page.getByRole('checkbox', { name: 'Baner' }).click()
  await expectAccessible(page)
  await button(page, 'Save search').click()

  await expect(button(page, 'Filters, 6 on')).toBeVisible()
  expect(await seeker.ok.get('/me/search-profile')).toMatchObject({
    ...flatmate,
    budgetMin: 0,
    budgetMax: 16_500,
    moveIn: world.day(10),
    sizes: ['4+', '3BHK'],
    furnishing: ['full'],
    food: 'veg',
    gender: 'female',
    localities: ['wakad', 'baner']
  })
})

test('a workplace puts its distance on each card and orders the list', async ({
  world,
  openPhone
}) => {
  await insertListings(world, [
    { rent: 9_000, availableFrom: world.day(40), publicLat: 18.612, publicLng: 73.708 },
    { rent: 14_000, publicLat: 18.5985, publicLng: 73.708 }
  ])
  const seeker = await world.join()
  await saveSearch(seeker)
  const page = await openPhone(seeker)
  const topOf = async (rent) => (await button(page, new RegExp(`^${rent}`)).boundingBox())?.y
  const nearerIsFirst = async () => (await topOf('₹14,000')) < (await topOf('₹9,000'))

  await button(page, 'Location: Wakad').click()
  await expectAccessible(page)
  await button(page, /^Near my work/).click()
  await field(page, 'Office, college or landmark').fill('infosis ph 2')
  await expect(button(page, /^Infosys Phase 2/)).toBeVisible()
  await expectAccessible(page)
  await button(page, /^Infosys Phase 2/).click()
  await expect(page.getByRole('img', { name: 'Your work, Infosys Phase 2' })).toBeInViewport()

  await button(page, 'Show list').click()
  const nearer = page.getByRole('article').filter({ hasText: '500 m from work in a straight line' })
  await expect(page.getByText('2 km from work in a straight line')).toBeVisible()
  await expect.poll(nearerIsFirst).toBe(true)
  await nearer.getByRole('button', { name: 'Save' }).click()
  await expect(nearer.getByRole('button', { name: 'Remove from saved' })).toBeVisible()
  await expect.poll(async () => (await seeker.ok.get('/saved')).items.length).toBe(1)

  await button(page, 'Sort: Nearest to work').click()
  await button(page, 'Lowest rent').click()
  await expect.poll(async () => (await topOf('₹9,000')) < (await topOf('₹14,000'))).toBe(true)

  await button(page, 'Sort: Lowest rent').click()
  await button(page, 'Best fit').click()
  await expect(nearer).toContainText('% match')
  await expect.poll(nearerIsFirst).toBe(true)
})

test('a search outside coverage leads to an area request', async ({ world, openPhone }) => {
  const page = await openPhone(await world.join())
  await lookAt(page, 'kotrud', 'Kothrud')
  await expect(page.getByText('Kholi does not cover Kothrud yet')).toBeVisible()
  await button(page, 'Request this area').click()
  await expect(field(page, 'Area name')).toHaveValue('Kothrud')
  await field(page, 'Note').fill('Near the depot')

  await button(page, 'Move the pin').click()
  await expect(page.getByText('Kholi does not cover this spot yet.')).toBeVisible()
  await dragMap(page, -100, 0)
  await expectAccessible(page)
  await button(page, 'Confirm location').click()

  await field(page, 'Area name').fill(' ')
  await button(page, 'Send request').click()
  await expect(page.getByText('Enter the name of the area.')).toBeVisible()
  await expectAccessible(page)
  await field(page, 'Area name').fill('कोथरूड')
  await button(page, 'Send request').click()
  await expect(heading(page, 'Request sent')).toBeVisible()
  await button(page, 'Done').click()
  await expect(button(page, 'Location: Kothrud')).toBeVisible()

  const [request] = await world.query('select * from area_request')
  expect(request).toMatchObject({ name: 'कोथरूड', note: 'Near the depot' })
  expect(request.lng).toBeGreaterThan(73.809)
})
