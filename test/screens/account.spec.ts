import { readFile } from 'node:fs/promises'

import { expect, test } from '@/test/screens/support/fixtures'
import { button, expectAccessible, heading, restart, tab } from '@/test/screens/support/phone'
import { say, trySaying } from '@/test/support/chat'
import { listingChat } from '@/test/support/chatScenes'
import { saveSearch } from '@/test/support/search'

test('a person blocks in two taps, unblocks, and reports with a block', async ({
  world,
  openPhone
}) => {
  const { owner, seeker, id } = await listingChat(world)
  await say(seeker, id, 'May I visit?')
  await say(owner, id, 'Come alone, after dark')
  const page = await openPhone(seeker)
  const openChat = async () => {
    await tab(page, 'Inbox').click()
    await button(page, /^Omkar Sample/).click()
    await expect(button(page, /^Call Omkar/)).toBeVisible()
  }

  await openChat()
  await button(page, 'Block Omkar Sample').click()
  await button(page, 'Block').click()
  await expect(page.getByText('You can no longer message each other.')).toBeVisible()
  await expect(button(page, /^Call Omkar/)).toBeHidden()
  expect((await trySaying(owner, id)).error.code).toBe('blocked')

  await restart(page)
  await tab(page, 'Profile').click()
  await button(page, 'Blocked people').click()
  await expect(page.getByText('Blocked today')).toBeVisible()
  await expectAccessible(page)
  await button(page, 'Unblock Omkar Sample').click()
  await button(page, 'Unblock').click()
  await expect(heading(page, 'You have blocked nobody')).toBeVisible()

  await restart(page)
  await openChat()
  await button(page, 'Report Omkar Sample').click()
  await button(page, 'Send report').click()
  await expect(page.getByRole('alert')).toHaveText('Choose what is wrong.')
  await page.getByRole('radio', { name: 'Abuse or harassment' }).click()
  await page.getByRole('switch', { name: 'Also block Omkar Sample' }).click()
  await page.getByRole('textbox', { name: 'What happened?' }).fill('मला भीती वाटली')
  await expectAccessible(page)
  await button(page, 'Report and block').click()
  await expect(page.getByText('You can no longer message each other.')).toBeVisible()
  expect(await world.query('select * from open_reports')).toMatchObject([
    { note: 'मला भीती वाटली', snapshot: { messages: [{ text: 'Come alone, after dark' }] } }
  ])
})

test('a person edits their profile, notifications and search', async ({ world, openPhone }) => {
  const person = await world.join()
  await saveSearch(person)
  const page = await openPhone(person, { notifications: 'unasked' })
  await tab(page, 'Profile').click()
  await expect(button(page, /^I found a place/)).toBeVisible()
  await expectAccessible(page)

  await button(page, 'Notifications').click()
  await button(page, 'Turn on notifications').click()
  await expect(page.getByText('Notifications are allowed on this phone')).toBeVisible()
  await page.getByRole('switch', { name: 'New matches' }).click()
  await expect.poll(() => person.ok.get('/me/notifications')).toMatchObject({ match: false })
  await expect.poll(() => world.devices).toMatchObject([{ call: 'register', userId: person.id }])
  await expectAccessible(page)
  await button(page, 'Back').click()

  await button(page, 'Edit profile').click()
  const name = page.getByRole('textbox', { name: 'Name' })
  await name.fill('Priya 91234 56780')
  await button(page, 'Save').click()
  await expect(page.getByRole('alert')).toContainText('Remove the phone number')
  await name.fill('प्रिया नमुना')
  await page.getByRole('textbox', { name: 'Search for your workplace' }).fill('infosys')
  await button(page, /^Infosys/)
    .first()
    .click()
  await expectAccessible(page)
  await button(page, 'Back').click()
  await button(page, 'Keep editing').click()
  await button(page, 'Save').click()
  await expect(page.getByText('प्रिया नमुना')).toBeVisible()
  expect((await person.ok.get('/me')).workplace.name).toContain('Infosys')

  await button(page, /^I found a place/).click()
  await button(page, 'Pause search').click()
  await expect(button(page, /^Resume my search/)).toBeVisible()
  expect((await person.ok.get('/me/search-profile')).active).toBe(false)
})

test('a person reads the rules, exports their data and leaves', async ({ world, openPhone }) => {
  const { seeker, id } = await listingChat(world)
  await say(seeker, id, 'May I visit?')
  const page = await openPhone(seeker)
  await tab(page, 'Profile').click()
  for (const title of ['Privacy', 'House rules']) {
    await button(page, title).click()
    await expect(heading(page, title)).toBeVisible()
    await expectAccessible(page)
    await button(page, 'Back').click()
  }

  await button(page, 'Delete account').click()
  await expect(heading(page, 'What stays')).toBeVisible()
  await expectAccessible(page)
  const download = page.waitForEvent('download')
  await button(page, /^Export my data/).click()
  expect(JSON.parse(await readFile(await (await download).path(), 'utf8'))).toMatchObject({
    profile: { phone: seeker.phone },
    records: { messagesSent: [{ text: 'May I visit?' }] }
  })

  await button(page, 'Delete my account').click()
  await button(page, 'Delete for good').click()
  await expect(page.getByRole('textbox', { name: 'Mobile number' })).toBeVisible()
  expect((await seeker.get('/me')).status).toBe(401)
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(sessionStorage)))
    .not.toMatch(new RegExp(['Asha', 'May I visit', seeker.id, seeker.token].join('|')))
})
