import { expect, test } from '@/test/screens/support/fixtures'
import { marker } from '@/test/screens/support/map'
import { button, expectAccessible, tab } from '@/test/screens/support/phone'
import { say, startChat } from '@/test/support/chat'
import { publish } from '@/test/support/listings'
import { saveSearch } from '@/test/support/search'

const ROOM = 'Room in a 2BHK, Wakad'
const FLAT = '3BHK flat, Baner'
const getCard = (page, name) => page.getByRole('group', { name })
const confirmDialog = (page, label) => button(page.getByRole('dialog'), label).click()

async function runListingAction(page, name, action) {
  await button(page, `Actions for ${name}`).click()
  await button(getCard(page, name), action).click()
}

test('acceptance check 7: expiry', async ({ world, openPhone }) => {
  const owner = await world.join({ role: 'owner' })
  const setConfirmationAge = ({ id }, dayCount) =>
    world.query(
      `update listing set last_confirmed_at = now() - $2 * interval '1 day' where id = $1`,
      [id, dayCount]
    )
  await setConfirmationAge(await publish(owner), 22)
  await setConfirmationAge(await publish(owner, { type: 'pg', rent: 7_000 }), 18)
  await world.runDaily()

  const seekerPage = await openPhone(await world.join())
  await expect(marker(seekerPage, 'PG, ₹7,000')).toBeVisible()
  await expect(marker(seekerPage, 'Room, ₹12,000')).toBeHidden()

  const page = await openPhone(owner)
  await expect(getCard(page, ROOM)).toContainText('Expired')
  await expect(getCard(page, 'PG bed')).toContainText('Expires in 3 days unless you confirm it.')
  await expectAccessible(page)
  await button(getCard(page, ROOM), 'Still available').click()
  await expect(getCard(page, ROOM)).toContainText('21 days left')
  await expect(page.getByText('2 of 5 active')).toBeVisible()

  await button(page, 'Confirm all').click()
  await confirmDialog(page, 'Confirm all')
  await expect(getCard(page, 'PG bed')).toContainText('21 days left')
})

test('a broker takes a listing through its lifecycle', async ({ world, openPhone }) => {
  const [broker, seeker] = [await world.join({ role: 'broker' }), await world.join()]
  await saveSearch(seeker)
  await publish(broker, { type: 'flat', size: '3BHK', rent: 42_000, locality: 'baner' })
  const room = await publish(broker)
  await say(seeker, (await startChat(seeker, { listingId: room.id })).id, 'Is it free?')
  const page = await openPhone(broker)
  const rentField = page.getByRole('textbox', { name: 'Monthly rent' })

  await expect(page.getByText('2 of 30 active')).toBeVisible()
  await expect(button(getCard(page, ROOM), '1 match')).toBeVisible()
  await button(page, 'Chats, 1 unread').click()
  await expect(page.getByText('Is it free?')).toBeVisible()
  await expectAccessible(page)
  await button(page, 'Back').click()

  await test.step('an edit leaves an unfinished new listing alone', async () => {
    await button(page, 'Add property').click()
    await rentField.fill('9k')
    await button(page, 'Cancel').click()
    await confirmDialog(page, /^Keep for later/)
    await runListingAction(page, ROOM, 'Edit')
    await rentField.fill('13,500')
    await button(page, 'Save').click()
    await expect(getCard(page, ROOM)).toContainText('₹13,500')
    await button(page, 'Finish your draft').click()
    await expect(rentField).toHaveValue('9k')
    await button(page, 'Back').click()
    await confirmDialog(page, /^Discard/)
  })

  await test.step('pause by a swipe, filter and resume', async () => {
    const { x, y, width } = await getCard(page, ROOM).boundingBox()
    await page.mouse.move(x + width - 30, y + 220)
    await page.mouse.down()
    await page.mouse.move(x + 60, y + 220, { steps: 6 })
    await page.mouse.up()
    await expect(button(page, 'Pause')).toBeVisible()
    await expectAccessible(page)
    await button(page, 'Pause').click()
    await page.getByRole('radio', { name: 'Paused · 1' }).click()
    await expect(getCard(page, FLAT)).toBeHidden()
    await button(page, 'Resume').click()
    await button(page, 'Show all').click()
  })

  await test.step('mark let, list again and delete', async () => {
    await runListingAction(page, ROOM, 'Mark let')
    await expect(page.getByRole('dialog')).toContainText('its chats close to new messages')
    await confirmDialog(page, 'Mark let')
    await runListingAction(page, FLAT, 'Delete')
    await confirmDialog(page, 'Delete')
    await expect(page.getByText('0 of 30 active')).toBeVisible()
    await button(page, 'List again').click()
    await button(page, 'Continue').click()
    await button(page, 'Publish').click()
    await expect(page.getByText('Step 2 of 2')).toBeHidden()
    await button(page, 'Back').click()
    await expect(tab(page, 'My Properties')).toBeVisible()
  })

  expect((await broker.ok.get('/me/listings')).items).toMatchObject([
    { status: 'active', rent: 13_500, photoIds: [expect.any(String)] },
    { status: 'let', id: room.id }
  ])
})
