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

test('the app starts offline, and recovers by itself', async ({ world, openPhone }) => {
  const page = await openPhone(await world.join({ role: 'owner' }))
  await expect(tab(page, 'My Properties')).toHaveAttribute('aria-selected', 'true')

  await goOffline(page)
  await restart(page)
  await expect(page.getByText('Offline', { exact: true })).toBeVisible()
  await expectAccessible(page)

  const refreshed = page.waitForResponse(`${world.url}/me`)
  await goOnline(page)
  await refreshed
  await expect(page.getByText('Offline', { exact: true })).toBeHidden()
})
