import { publishThroughEditor } from '@/test/screens/support/editor'
import { expect, test } from '@/test/screens/support/fixtures'
import { marker } from '@/test/screens/support/map'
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
import { saveSearch } from '@/test/support/search'

const NO_MATCHES = 'No matches yet — widen budget or dates.'
const scores = (page) => page.getByText(/^\d+% match$/).filter({ visible: true })

test('acceptance check 2: publish and match', async ({ world, openPhone }) => {
  const [seeker, other] = [
    await world.join({ name: 'Asha Sample' }),
    await world.join({ name: 'प्रिया Sample' })
  ]
  await saveSearch(seeker)
  await saveSearch(other, { budgetMin: 0, budgetMax: 11_000, moveIn: world.day(3) })
  const [hers, his] = [
    await openPhone(seeker),
    await openPhone(await world.join({ role: 'owner' }))
  ]

  const { id } = await publishThroughEditor(his)
  await expect(tab(hers, 'Matches, 1 new')).toBeVisible()
  await expect(marker(hers, 'Room, ₹12,000')).toBeVisible()
  expect(await world.pushesTo(seeker)).toMatchObject([{ data: { kind: 'match', listingId: id } }])

  const row = his.getByRole('group', { name: 'Seeker A' })
  await expect(his.getByText('Your listing is live')).toBeVisible()
  await expect(scores(his)).toHaveText(['100% match', '86% match'])
  await expect(row).toContainText('₹10,000 to ₹15,000')
  await expect(his.getByText('₹1,000 over budget · free 3 days before they move')).toBeVisible()
  await expect(his.getByText('Asha')).toHaveCount(0)
  await expectAccessible(his)

  await row.getByRole('button', { name: 'Message' }).click()
  await his.getByRole('textbox', { name: 'Message' }).fill('Would you like to see the room?')
  await button(his, 'Send').click()
  await expect(tab(hers, 'Inbox, 1 new')).toBeVisible()
  await button(his, 'Back').click()
  await expect(row).toContainText('Already messaged')
  await row.getByRole('button', { name: 'Dismiss' }).click()
  await expect(scores(his)).toHaveText(['86% match'])

  await saveSearch(await world.join())
  await expect(scores(his)).toHaveCount(2)
  await button(his, 'Back').click()
  await expect(his.getByText('1 new seeker', { exact: true })).toBeVisible()
})

test('acceptance check 3: gender mismatch', async ({ world, openPhone }) => {
  const seeker = await world.join()
  await saveSearch(seeker, { gender: 'male' })
  const owners = await openPhone(await world.join({ role: 'owner' }))
  await publishThroughEditor(owners, { choices: ['Female'] })
  await expect(heading(owners, 'No seekers match yet')).toBeVisible()

  const page = await openPhone(seeker)
  await tab(page, 'Matches').click()
  await expect(heading(page, NO_MATCHES)).toBeVisible()
  expect(await world.pushesTo(seeker)).toEqual([])
  expect(await world.query('select from match')).toEqual([])
})

test('after being away, a seeker finds what is new, why it matches, and dismisses one', async ({
  world,
  openPhone
}) => {
  const [seeker, broker] = [await world.join(), await world.join({ role: 'broker' })]
  await publish(broker, { rent: 16_500, availableFrom: world.day(7) })
  await saveSearch(seeker, { moveIn: world.day(10), food: 'veg' })
  await publish(broker, { locality: 'baner' })
  const page = await openPhone(seeker)

  await tab(page, 'Matches, 1 new').click()
  await expect(scores(page)).toHaveText(['80% match', '78% match'])
  await expect(tab(page, 'Matches, 1 new')).toBeHidden()
  await expectAccessible(page)

  await page.getByText('₹1,500 over budget · free 3 days before you move · not veg only').click()
  const parts = page.getByRole('dialog', { name: 'Why 80%?' }).getByRole('listitem')
  await expect(parts).toContainText(['15 of 30', '20 of 20', '15 of 15', '0 of 5'])
  await expectAccessible(page)
  await button(page, 'Close').click()

  const onlyNew = page.getByRole('checkbox', { name: '1 new since you last looked' })
  await onlyNew.click()
  await expect(scores(page)).toHaveText(['78% match'])
  await onlyNew.click()
  await expect(scores(page)).toHaveCount(2)

  const dismissBest = () =>
    button(page, /₹16,500/)
      .locator('..')
      .getByRole('button', { name: 'Dismiss' })
      .click()
  await dismissBest()
  await page.getByText('Tap to undo').click()
  await expect(scores(page)).toHaveCount(2)
  await dismissBest()
  await expect(page.getByText('Match dismissed')).toBeVisible()
  await restart(page)
  await tab(page, 'Matches').click()
  await expect(scores(page)).toHaveText(['78% match'])
})

test('a seeker saves a search, takes the suggested change, then pauses and resumes', async ({
  world,
  openPhone
}) => {
  const [seeker, broker] = [await world.join(), await world.join({ role: 'broker' })]
  for (const rent of [9_800, 10_000]) await publish(broker, { rent, locality: 'baner' })
  const page = await openPhone(seeker)
  await tab(page, 'Matches').click()
  await button(page, 'Set up my search').click()

  await expect(page.getByRole('checkbox', { name: 'Wakad' })).toBeChecked()
  await expect(
    page.getByText(/^Owners you match will see .* budget and move-in date/)
  ).toBeVisible()
  await button(page, 'Save search').click()
  await expect(page.getByRole('alert')).toHaveText('Enter the most you can pay.')
  await expectAccessible(page)
  await page.getByRole('textbox', { name: 'Maximum budget' }).fill('8k')
  await page.getByRole('checkbox', { name: 'PG' }).click()
  await goOffline(page)
  await button(page, 'Save search').click()
  await expect(page.getByRole('alert')).toContainText('You are offline')
  await goOnline(page)
  await button(page, 'Save search').click()

  await expect(heading(page, NO_MATCHES)).toBeVisible()
  await expect(page.getByText('One change adds 2 matches')).toBeVisible()
  await expectAccessible(page)
  await button(page, 'Include every type').click()
  await expect(scores(page)).toHaveCount(2)

  await button(page, /^Up to ₹8,000/).click()
  await button(page, 'I found a place').click()
  await button(page, 'Pause search').click()
  await expect(heading(page, 'Your search is paused')).toBeVisible()
  expect(await seeker.ok.get('/me/search-profile')).toMatchObject({
    budgetMax: 8_000,
    active: false
  })
  await button(page, 'Resume search').click()
  await expect(scores(page)).toHaveCount(2)
})
