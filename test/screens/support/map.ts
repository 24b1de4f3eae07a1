import { expect, type Page } from '@playwright/test'

import { button } from '@/test/screens/support/phone'

export const exploreMap = (page: Page) => page.getByRole('group', { name: 'Map of places' })

/** A price pin such as "Room, ₹12,000", or a cluster such as "5 places". */
export const marker = (page: Page, name: string | RegExp) =>
  exploreMap(page).getByRole('button', { name, exact: true })

/** Sends the map to the first place that the location pill's search finds. */
export async function lookAt(page: Page, typed: string, name = typed) {
  await button(page, /^Location: /).click()
  await page.getByRole('textbox', { name: 'Search for a place' }).fill(typed)
  await page.getByRole('dialog').getByRole('button', { name }).first().click()
  await expect(button(page, `Location: ${name}`)).toBeVisible()
}

/** Taps a pin and then its card, which opens Listing Detail. */
export async function openFromMap(page: Page, pin: string) {
  await marker(page, pin).click()
  await button(page, /^₹.* Confirmed /).click()
}

/** Drags the map that is on show by this many pixels. */
export async function dragMap(page: Page, right: number, down: number) {
  const { width, height } = page.viewportSize()
  await page.mouse.move(width / 2, height / 2)
  await page.mouse.down()
  await page.mouse.move(width / 2 + right, height / 2 + down)
  await page.evaluate(() => new Promise(requestAnimationFrame))
  await page.mouse.up()
}
