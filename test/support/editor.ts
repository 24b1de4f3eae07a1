import { expect } from '@playwright/test'

import { picture } from '@/test/support/pictures'

const press = (page, name) => page.getByRole('button', { name, exact: true }).click()

/** Opens the pin picker and moves the pin to the first search result, without confirming it. */
export async function searchForPin(page, place) {
  await press(page, /^(Place|Move) the pin$/)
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
  await press(page, 'Confirm location')
}

/** Answers the photo picker with files that hold these bytes. */
export async function choosePhotos(page, buffers) {
  const chooser = page.waitForEvent('filechooser')
  await press(page, 'Add photos')
  const files = buffers.map((buffer) => ({ name: 'room.jpg', mimeType: 'image/jpeg', buffer }))
  await (await chooser).setFiles(files)
}

/** Goes from any tab through the editor, and ends on Listing Matches. Gives the listing. */
export async function publishThroughEditor(page, facts = {}) {
  await page.getByRole('tab', { name: 'My Properties' }).click()
  await press(page, 'Add property')
  await fillFacts(page, facts)
  await press(page, 'Continue')
  await choosePhotos(page, [await picture()])
  const published = page.waitForResponse((reply) => reply.request().method() === 'PATCH')
  await press(page, 'Publish')
  const listing = await (await published).json()
  await expect(page.getByText('Step 2 of 2')).toBeHidden()
  return listing
}
