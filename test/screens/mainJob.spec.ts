import { formatPhone } from '@/domain/phone'
import { publishThroughEditor } from '@/test/screens/support/editor'
import { expect, test } from '@/test/screens/support/fixtures'
import { openFromMap } from '@/test/screens/support/map'
import { button, heading, tab } from '@/test/screens/support/phone'
import { saveSearch } from '@/test/support/search'

async function write(page, text) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text)
  await button(page, 'Send').click()
}

test('the main job: publish, match, find on the map, chat, exchange numbers', async ({
  world,
  openPhone
}) => {
  const seeker = await world.join({ name: 'Asha Sample' })
  const owner = await world.join({ name: 'Omkar Sample', role: 'owner' })
  await saveSearch(seeker)
  const [hers, his] = [await openPhone(seeker), await openPhone(owner)]

  await publishThroughEditor(his)
  await expect(tab(hers, 'Matches, 1 new')).toBeVisible()
  await openFromMap(hers, 'Room, ₹12,000')
  await expect(heading(hers, 'Approximate location')).toBeVisible()
  await button(hers, 'Message').click()
  await write(hers, 'Is the room still free?')

  await button(his, 'Back').click()
  await tab(his, 'Inbox, 1 new').click()
  await button(his, /Is the room still free/).click()
  await expect(hers.getByText(formatPhone(owner.phone))).toHaveCount(0)
  await expect(his.getByText(formatPhone(seeker.phone))).toHaveCount(0)
  await write(his, 'Yes, come on Saturday.')

  await expect(hers.getByText(formatPhone(owner.phone))).toBeVisible()
  await expect(his.getByText(formatPhone(seeker.phone))).toBeVisible()
  await button(hers, 'Back').click()
  await expect(heading(hers, 'Exact location')).toBeVisible()
})
