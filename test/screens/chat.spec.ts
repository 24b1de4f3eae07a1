import type { Page } from '@playwright/test'

import { formatPhone } from '@/domain/phone'
import { expect, test } from '@/test/screens/support/fixtures'
import {
  button,
  expectAccessible,
  goOffline,
  goOnline,
  heading,
  restart,
  tab
} from '@/test/screens/support/phone'
import { say } from '@/test/support/chat'
import { listingChat } from '@/test/support/chatScenes'

const field = (page: Page) => page.getByRole('textbox', { name: 'Message' })
const thread = (page: Page) => page.getByRole('group', { name: 'Messages' })
const numberOf = (page: Page, person) => page.getByText(formatPhone(person.phone))

async function openChat(page: Page, person) {
  await tab(page, 'Inbox').click()
  await button(page, new RegExp(`^${person.name},`)).click()
  await expect(heading(page, person.name)).toBeVisible()
  return page
}

async function send(page: Page, text: string) {
  await field(page).fill(text)
  await button(page, 'Send').click()
}

test('acceptance check 5: reveal after both reply', async ({ world, openPhone }) => {
  const { owner, seeker } = await listingChat(world)
  const [a, b] = await Promise.all([openPhone(seeker), openPhone(owner)])
  await tab(b, 'Inbox').click()
  await expect(heading(b, 'No chats yet.')).toBeVisible()

  await openChat(a, owner)
  await expect(a.getByText('Numbers are exchanged once you have both written.')).toBeVisible()
  await send(a, 'Is the room free?')
  await expect(thread(a)).toContainText('Sent')
  await expect(tab(b, 'Inbox')).toHaveAccessibleName('Inbox, 1 new')
  await expectAccessible(b)
  await openChat(b, seeker)
  await expect(thread(b)).toContainText('Is the room free?')
  await expect(numberOf(b, seeker)).toBeHidden()
  await expect(numberOf(a, owner)).toBeHidden()

  await send(b, 'Yes, come at six.')
  await expect(thread(a)).toContainText('Yes, come at six.')
  await expect(numberOf(a, owner)).toBeVisible()
  await expect(numberOf(b, seeker)).toBeVisible()
  await expect(button(a, `Call ${owner.name}`)).toBeVisible()
  await expectAccessible(a)
  for (const page of [a, b]) {
    await button(page, 'Exact location').click()
    await expect(page.getByRole('dialog').getByLabel('Map of the exact location')).toBeVisible()
    await button(page, 'Close').click()
  }
  await button(b, 'Back').click()
  await expect(tab(b, 'Inbox')).toHaveAccessibleName('Inbox')
})

test('acceptance check 6: one-sided share', async ({ world, openPhone }) => {
  const { owner, seeker } = await listingChat(world)
  const [a, b] = await Promise.all([openPhone(seeker), openPhone(owner)])
  await send(await openChat(a, owner), 'Is the room free?')
  await openChat(b, seeker)
  await button(b, 'Share my number').click()
  await expect(b.getByRole('dialog')).toContainText(`${seeker.name} will see`)
  await expect(numberOf(a, owner)).toBeHidden()
  await button(b, 'Share number').click()

  await expect(numberOf(a, owner)).toBeVisible()
  await expect(b.getByText('You shared your number')).toBeVisible()
  await expect(numberOf(b, seeker)).toBeHidden()
  await expect(button(a, 'Exact location')).toBeHidden()
})

test('acceptance check 11: offline message', async ({ world, openPhone }) => {
  const { owner, seeker, id } = await listingChat(world)
  const delivered = async () =>
    (await owner.ok.get(`/conversations/${id}/messages`)).items.map(({ text }) => text).reverse()
  const page = await openChat(await openPhone(seeker), owner)
  const sending = thread(page).getByText('Sending', { exact: true })

  await goOffline(page)
  await expect(page.getByText('Messages will be sent later')).toBeVisible()
  await send(page, 'First')
  await expect(sending).toHaveCount(1)
  expect(await delivered()).toEqual([])
  await goOnline(page)
  await expect(sending).toHaveCount(0)
  expect(await delivered()).toEqual(['First'])

  await test.step('again, with the app restarted while messages are queued', async () => {
    await goOffline(page)
    await expect(page.getByText('Messages will be sent later')).toBeVisible()
    await say(owner, id, 'Missed')
    await send(page, 'Second')
    await send(page, 'Third')
    await field(page).fill('Half a thought')
    const stored = (entry) => page.evaluate((key) => sessionStorage.getItem(key), `kholi:${entry}`)
    await expect.poll(() => stored('outbox')).toContain('Half a thought')
    await expect.poll(() => stored('chats')).toContain('First')
    await restart(page)

    await openChat(page, owner)
    await expect(thread(page)).toContainText('First')
    await expect(sending).toHaveCount(2)
    await expect(field(page)).toHaveValue('Half a thought')
    await goOnline(page)
    await expect(sending).toHaveCount(0)
    await expect(thread(page)).toContainText('Missed')
    await expect(numberOf(page, owner)).toBeVisible()
    expect(await delivered()).toEqual(['First', 'Missed', 'Second', 'Third'])
  })
})

test('a long chat draws only its visible rows, pages back, and can be ended in two taps', async ({
  world,
  openPhone
}) => {
  const { owner, seeker, id } = await listingChat(world)
  await Promise.all(Array.from({ length: 5_000 }, (_, index) => say(owner, id, `Line ${index}`)))
  const page = await openChat(await openPhone(seeker), owner)
  await expect(thread(page).getByText('Line 4999')).toBeInViewport()

  const lines = thread(page).getByText(/^Line \d+$/)
  const earliestAfterScrolling = async () => {
    await thread(page).evaluate((list) => (list.scrollTop -= 2_000))
    return Math.min(...(await lines.allTextContents()).map((text) => Number(text.slice(5))))
  }
  await expect
    .poll(earliestAfterScrolling, { intervals: [150], timeout: 60_000 })
    .toBeLessThan(4_880)
  expect(await lines.count()).toBeLessThan(50)
  await button(page, 'Go to the latest message').click()
  await expect(thread(page).getByText('Line 4999')).toBeInViewport()

  await earliestAfterScrolling()
  await send(page, 'When can I visit?')
  await expect(thread(page).getByText('When can I visit?')).toBeInViewport()
  await say(owner, id, 'Pay ₹2,000 for the visiting pass first')
  await expect(thread(page).getByText('Seeing a place should be free.')).toBeInViewport()
  await expectAccessible(page)
  await button(page, 'Report this message').click()
  await expect(page.getByRole('radio', { name: /fraud/i })).toBeChecked()
  await button(page, 'Back').click()

  await button(page, `Block ${owner.name}`).click()
  await button(page, 'Block').click()
  await expect(page.getByText('You can no longer message each other.')).toBeVisible()
  await expect(field(page)).toBeHidden()
  await expect(numberOf(page, owner)).toBeHidden()
})
