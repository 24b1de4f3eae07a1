import { expect } from '@playwright/test'

import { button, tab } from '@/test/screens/support/phone'
import { picture } from '@/test/support/pictures'

/** Opens the pin picker and moves the pin to the first search result, without confirming it. */
export async function searchForPin(page, place) {
  await button(page, /^(Place|Move) the pin$/).click()
  await page.getByRole('textbox', { name: 'Search for a place' }).fill(place)
  await page
    .getByRole('button', { name: new RegExp(`^${place}`) })
    .first()
    .click()
}

/** Fills the first step with a ₹12,000 room in Wakad. `choices` names more options to choose. */
export async function fillFacts(page, { rent = '12,000', place = 'Wakad', choices = [] } = {}) {
  for (const name of ['Room', '2BHK', 'Semi-furnished', ...choices]) {
    await page.getByRole('radio', { name, exact: true }).click()
  }
  await page.getByRole('textbox', { name: 'Monthly rent' }).fill(rent)
  await page.getByRole('textbox', { name: 'Deposit' }).fill('24,000')
  if (!place) return
  await searchForPin(page, place)
  await button(page, 'Confirm location').click()
}

/** Answers the photo picker with files that hold these bytes. */
export async function choosePhotos(page, buffers) {
  const chooser = page.waitForEvent('filechooser')
  await button(page, 'Add photos').click()
  const files = buffers.map((buffer) => ({ name: 'room.jpg', mimeType: 'image/jpeg', buffer }))
  await (await chooser).setFiles(files)
}

/** Goes from any tab through the editor, and ends on Listing Matches. Gives the listing. */
export async function publishThroughEditor(page, facts = {}) {
  await tab(page, 'My Properties').click()
  await button(page, 'Add property').click()
  await fillFacts(page, facts)
  await button(page, 'Continue').click()
  await choosePhotos(page, [await picture()])
  const published = page.waitForResponse((reply) => reply.request().method() === 'PATCH')
  await button(page, 'Publish').click()
  const listing = await (await published).json()
  await expect(page.getByText('Step 2 of 2')).toBeHidden()
  return listing
}
