import { TEST_LOGINS } from '@/dev/testLogins'
import { LOCALITY_CENTRES } from '@/domain/geo/coverage'
import { expect, test } from '@/test/screens/support/fixtures'
import {
  button,
  expectAccessible,
  goOffline,
  goOnline,
  heading,
  restart,
  signInAs,
  tab
} from '@/test/screens/support/phone'
import { insertListings } from '@/test/support/market'

const WAKAD = LOCALITY_CENTRES.wakad

const yearsAgo = (world, years, days = 0) =>
  world
    .day(days)
    .replace(/^\d{4}/, (year) => String(year - years))
    .replace('-02-29', '-03-01')

test('acceptance check 1: age check', async ({ world, openPhone }) => {
  const page = await openPhone()
  await expect(heading(page, 'Find your room in west Pune')).toBeVisible()
  await expectAccessible(page)
  await signInAs(page, world, '+919123456780')

  await page.getByLabel('Name').fill('Minor Sample')
  await page.getByLabel('Date of birth').fill(yearsAgo(world, 18, 2))
  await button(page, 'Continue').click()

  await expect(page.getByRole('alert')).toHaveText('You must be 18 or older to use Kholi.')
  await expect(heading(page, 'About you')).toBeVisible()
  await expectAccessible(page)
  expect(await world.query('select name, dob from "user"')).toEqual([{ name: '', dob: null }])

  await restart(page)
  await expect(heading(page, 'About you')).toBeVisible()
})

test('a newcomer from outside the covered areas gets in, and is led to a search', async ({
  world,
  openPhone
}) => {
  const page = await openPhone()
  const number = page.getByRole('textbox', { name: 'Mobile number' })
  await number.fill('+9191234567801')
  await button(page, 'Continue').click()
  await expect(page.getByRole('alert')).toContainText('this has 11')
  await expect(number).toHaveValue('+9191234567801')

  await number.fill('091234 56780')
  await goOffline(page)
  await button(page, 'Continue').click()
  await expect(page.getByRole('alert')).toContainText('You are offline')
  await goOnline(page)
  await button(page, 'Try again').click()

  // Asking again within half a minute sends nothing, and the first code still works.
  await button(page, 'Back').click()
  await button(page, 'Continue').click()
  const code = world.codes.get('+919123456780')
  await expect(page.getByText(`your code is ${code}`)).toBeVisible()
  const field = page.getByRole('textbox', { name: 'Code' })
  await field.fill(code === '000000' ? '000001' : '000000')
  await expect(page.getByRole('alert')).toHaveText('Wrong code. 4 tries left.')
  await expectAccessible(page)
  await field.fill(`${code.slice(0, 3)} ${code.slice(3)}`)

  await page.getByLabel('Name').fill('  प्रिया ')
  await page.getByLabel('Date of birth').fill('2001-06-01')
  await page.getByRole('radio', { name: 'Female' }).click()
  await button(page, 'Continue').click()
  await button(page, 'Start using Kholi').click()
  await expect(page.getByRole('alert')).toHaveText([
    'Choose an area from the list.',
    'Accept the house rules to continue.'
  ])
  await expectAccessible(page)

  await page.getByRole('radio', { name: 'Area not listed' }).click()
  await page.getByRole('textbox', { name: 'Search for a place' }).fill('Kothrud')
  await button(page, /^Kothrud/)
    .first()
    .click()
  await button(page, 'Send request').click()
  await button(page, 'Done').click()
  await button(page, 'Use my location').click()
  await expect(page.getByText('the map will open on Hinjewadi Phase 1')).toBeVisible()
  await button(page, 'Read the house rules').click()
  await expect(heading(page, 'House rules')).toBeVisible()
  await button(page, 'Back').click()
  await page.getByRole('checkbox', { name: 'I accept the house rules' }).click()
  await button(page, 'Start using Kholi').click()

  await button(page, 'Skip').click()
  await expect(tab(page, 'Explore')).toHaveAttribute('aria-selected', 'true')
  expect(await world.query('select phone, name, dob::text, gender, locality from "user"')).toEqual([
    { phone: '+919123456780', name: 'प्रिया', dob: '2001-06-01', gender: 'female', locality: null }
  ])
  expect(await world.query('select name from area_request')).toEqual([{ name: 'Kothrud' }])
})

test("a first search filters the map to the new seeker's budget, type and gender", async ({
  world,
  openPhone
}) => {
  await insertListings(
    world,
    [
      { type: 'pg', gender: 'female', rent: 8_000, bedsPerRoom: 2, meals: 'all' },
      { type: 'pg', gender: 'male', rent: 7_000 },
      { type: 'pg', gender: 'female', rent: 12_000 },
      { type: 'room', gender: 'any', rent: 6_000 }
    ].map((listing) => ({ ...listing, publicLat: WAKAD.lat, publicLng: WAKAD.lng }))
  )
  const page = await openPhone(await world.signIn('+919123456780'))
  await page.getByLabel('Name').fill('Priya Sample')
  await page.getByLabel('Date of birth').fill('2001-06-01')
  await page.getByRole('radio', { name: 'Female' }).click()
  await button(page, 'Continue').click()
  await page.getByRole('radio', { name: 'Wakad' }).click()
  await page.getByRole('checkbox', { name: 'I accept the house rules' }).click()
  await button(page, 'Start using Kholi').click()

  await page.getByRole('textbox', { name: 'Maximum budget' }).fill('9k')
  await page.getByRole('checkbox', { name: 'PG' }).click()
  await expectAccessible(page)
  await button(page, 'Save search').click()

  await button(page, 'Show list').click()
  await expect(page.getByRole('article')).toHaveText([/₹8,000.*100% match/])
  await expect(page.getByRole('article')).toContainText('Women only · 2 sharing · All meals')
})

test('a dormant account opens with its birth date, or gives way to a new one', async ({
  world,
  openPhone
}) => {
  const [returning, replaced] = [await world.join({ role: 'owner' }), await world.join()]
  await world.advance({ days: 91 })

  const page = await openPhone()
  await signInAs(page, world, replaced.phone)
  await button(page, 'Start a new account').click()
  await page.getByRole('dialog').getByRole('button', { name: 'Start a new account' }).click()
  await expect(heading(page, 'About you')).toBeVisible()
  await button(page, 'Back').click()

  await signInAs(page, world, returning.phone)
  await page.getByLabel('Date of birth').fill('1990-01-01')
  await button(page, 'Open my account').click()
  await expect(page.getByRole('alert')).toContainText('4 tries left')
  await expectAccessible(page)
  await page.getByLabel('Date of birth').fill(returning.dob)
  await button(page, 'Open my account').click()
  await expect(tab(page, 'My Properties')).toHaveAttribute('aria-selected', 'true')
})

test('a test login signs in with one tap', async ({ world, openPhone }) => {
  await world.join(TEST_LOGINS.find(({ role }) => role === 'broker'))
  const page = await openPhone()
  await button(page, 'Broker').click()
  await tab(page, 'Profile').click()
  await expect(page.getByText('Bhavna Sample')).toBeVisible()
})
