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
import { say, startChat } from '@/test/support/chat'
import { publish } from '@/test/support/listings'

const storageOf = (page) => page.evaluate(() => JSON.stringify(sessionStorage))

async function seekerInAChat(world) {
  const owner = await world.join({ name: 'Omkar Sample', role: 'owner' })
  const seeker = await world.join({ name: 'Asha Sample' })
  const chat = await startChat(seeker, { listingId: (await publish(owner)).id })
  await say(seeker, chat.id, 'Is it free?')
  return { owner, seeker, chat }
}

async function write(page, text) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text)
  await button(page, 'Send').click()
}

test('a link is held through a restart, sign-in and onboarding, and opens once', async ({
  world,
  openPhone
}) => {
  const listing = await publish(await world.join({ role: 'owner' }))
  const page = await openPhone(null, { path: `/l/${listing.id}?utm_source=chat` })
  await expect(page.getByText('your link will open')).toBeVisible()
  await expect.poll(() => storageOf(page)).toContain(listing.id)

  await restart(page)
  await signInAs(page, world, '+919123456780')
  await page.getByLabel('Name').fill("D'Souza")
  await page.getByLabel('Date of birth').fill('1998-02-28')
  await button(page, 'Continue').click()
  await page.getByRole('radio', { name: 'Baner' }).click()
  await page.getByRole('checkbox', { name: 'I accept the house rules' }).click()
  await button(page, 'Start using Kholi').click()

  await expect(heading(page, 'Approximate location')).toBeVisible()
  await button(page, 'Back').click()
  await expect(tab(page, 'Explore')).toBeVisible()
  await restart(page)
  await tab(page, 'Profile').click()
  await expect(page.getByText("D'Souza")).toBeVisible()
})

test('signing out offline with a message queued leaves nothing for the next person', async ({
  world,
  openPhone
}) => {
  const { seeker } = await seekerInAChat(world)
  const next = await world.join({ name: 'Nikhil Sample' })
  const page = await openPhone(seeker, { notifications: 'granted' })
  await tab(page, 'Inbox').click()
  await button(page, /Omkar/).click()
  await expect(page.getByRole('textbox', { name: 'Message' })).toBeVisible()
  await expect.poll(() => world.devices).toMatchObject([{ call: 'register', userId: seeker.id }])

  await goOffline(page)
  await write(page, 'Never sent')
  await expect.poll(() => storageOf(page)).toContain('Never sent')
  await restart(page)
  await tab(page, 'Profile').click()
  await expect(page.getByRole('status').filter({ hasText: 'Offline' })).toBeVisible()
  await button(page, 'Sign out').click()
  await expect(page.getByRole('dialog')).toContainText('1 unsent message')
  await expectAccessible(page)
  await button(page, 'Sign out').click()

  await goOnline(page)
  await expect.poll(async () => (await seeker.get('/me')).status).toBe(401)
  await expect.poll(() => world.devices.at(-1).call).toBe('unregister')
  const traces = [seeker.id, seeker.token, seeker.phone.slice(1), 'Sample', 'Never sent']
  await expect.poll(() => storageOf(page)).not.toMatch(new RegExp(traces.join('|')))

  await signInAs(page, world, next.phone)
  await tab(page, 'Inbox').click()
  await expect(page.getByText('No chats yet.')).toBeVisible()
  expect(await world.query('select text from message')).toEqual([{ text: 'Is it free?' }])
})

test('notifications are offered after a first message, and a toast opens its chat', async ({
  world,
  openPhone
}) => {
  const { owner, seeker, chat } = await seekerInAChat(world)
  const page = await openPhone(seeker, { notifications: 'unasked' })
  await tab(page, 'Inbox').click()
  await button(page, /Omkar/).click()
  await write(page, 'May I visit?')
  await button(page, 'Turn on notifications').click()
  await expect.poll(() => world.devices).toMatchObject([{ call: 'register', userId: seeker.id }])
  await button(page, 'Back').click()
  await tab(page, 'Profile').click()

  await say(owner, chat.id, 'Come at six')
  await expect(tab(page, 'Inbox, 1 new')).toBeVisible()
  await expect(page).toHaveTitle('(1) Kholi')
  await button(page, /New message/).click()
  await expect(page.getByRole('textbox', { name: 'Message' })).toBeVisible()
  await expect(page).toHaveTitle('Kholi')
})
