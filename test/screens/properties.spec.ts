import { expect, test } from '@/test/screens/support/fixtures'
import { marker } from '@/test/screens/support/map'
import { button, expectAccessible, tab } from '@/test/screens/support/phone'
import { say, startChat } from '@/test/support/chat'
import { publish } from '@/test/support/listings'
import { saveSearch } from '@/test/support/search'

const ROOM = 'Room in a 2BHK, Wakad'
const FLAT = '3BHK flat, Baner'
const card = (page, name) => page.getByRole('group', { name })
const agree = (page, label) => button(page.getByRole('dialog'), label).click()

async function act(page, name, action) {
  await button(page, `Actions for ${name}`).click()
  await button(card(page, name), action).click()
}

test('acceptance check 7: expiry', async ({ world, openPhone }) => {
  const owner = await world.join({ role: 'owner' })
  const age = ({ id }, days) =>
    world.query(
      `update listing set last_confirmed_at = now() - $2 * interval '1 day' where id = $1`,
      [id, days]
    )
  await age(await publish(owner), 22)
  await age(await publish(owner, { type: 'pg', rent: 7_000 }), 18)
  await world.runDaily()

  const map = await openPhone(await world.join())
  await expect(marker(map, 'PG, ₹7,000')).toBeVisible()
  await expect(marker(map, 'Room, ₹12,000')).toBeHidden()

  const page = await openPhone(owner)
  await expect(card(page, ROOM)).toContainText('Expired')
  await expect(card(page, 'PG bed')).toContainText('Expires in 3 days unless you confirm it.')
  await expectAccessible(page)
  await button(card(page, ROOM), 'Still available').click()
  await expect(card(page, ROOM)).toContainText('21 days left')
  await expect(page.getByText('2 of 5 active')).toBeVisible()

  await button(page, 'Confirm all').click()
  await agree(page, 'Confirm all')
  await expect(card(page, 'PG bed')).toContainText('21 days left')
})

test('a broker runs a listing through its whole life', async ({ world, openPhone }) => {
  const [broker, seeker] = [await world.join({ role: 'broker' }), await world.join()]
  await saveSearch(seeker)
  await publish(broker, { type: 'flat', size: '3BHK', rent: 42_000, locality: 'baner' })
  const room = await publish(broker)
  await say(seeker, (await startChat(seeker, { listingId: room.id })).id, 'Is it free?')
  const page = await openPhone(broker)
  const rent = page.getByRole('textbox', { name: 'Monthly rent' })

  await expect(page.getByText('2 of 30 active')).toBeVisible()
  await expect(button(card(page, ROOM), '1 match')).toBeVisible()
  await button(page, 'Chats, 1 unread').click()
  await expect(page.getByText('Is it free?')).toBeVisible()
  await expectAccessible(page)
  await button(page, 'Back').click()

  await test.step('an edit leaves an unfinished new listing alone', async () => {
    await button(page, 'Add property').click()
    await rent.fill('9k')
    await button(page, 'Cancel').click()
    await agree(page, /^Keep for later/)
    await act(page, ROOM, 'Edit')
    await rent.fill('13,500')
    await button(page, 'Save').click()
    await expect(card(page, ROOM)).toContainText('₹13,500')
    await button(page, 'Finish your draft').click()
    await expect(rent).toHaveValue('9k')
    await button(page, 'Back').click()
    await agree(page, /^Discard/)
  })

  await test.step('pause by a swipe, filter and resume', async () => {
    const { x, y, width } = await card(page, ROOM).boundingBox()
    await page.mouse.move(x + width - 30, y + 220)
    await page.mouse.down()
    await page.mouse.move(x + 60, y + 220, { steps: 6 })
    await page.mouse.up()
    await expect(button(page, 'Pause')).toBeVisible()
    await expectAccessible(page)
    await button(page, 'Pause').click()
    await page.getByRole('radio', { name: 'Paused · 1' }).click()
    await expect(card(page, FLAT)).toBeHidden()
    await button(page, 'Resume').click()
    await button(page, 'Show all').click()
  })

  await test.step('mark let, list again and delete', async () => {
    await act(page, ROOM, 'Mark let')
    await expect(page.getByRole('dialog')).toContainText('its chats close to new messages')
    await agree(page, 'Mark let')
    await act(page, FLAT, 'Delete')
    await agree(page, 'Delete')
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
