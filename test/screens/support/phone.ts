import AxeBuilder from '@axe-core/playwright'
import { expect, type Page } from '@playwright/test'

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true })

export const heading = (page: Page, name: string | RegExp) =>
  page.getByRole('heading', { name, exact: true })

/** One of the five tabs. With a badge, its name reads "Inbox, 2 new". */
export const tab = (page: Page, name: string) =>
  page.getByRole('tablist', { name: 'Main' }).getByRole('tab', { name })

export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze()
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 300)}`))
  expect(serious, 'serious accessibility faults').toEqual([])
}

/** Airplane mode. The app's own files still load, as they do from a phone's disk. */
export async function goOffline(page: Page) {
  await page.route(`${process.env.PREVIEW_URL}/**`, async (route) => {
    const reply = await fetch(route.request().url(), { headers: route.request().headers() })
    const contentType = reply.headers.get('content-type') ?? undefined
    await route.fulfill({
      status: reply.status,
      contentType,
      body: Buffer.from(await reply.arrayBuffer())
    })
  })
  // Chromium takes a page served this way for a public site, which needs leave to call loopback.
  await page.context().grantPermissions(['local-network-access'])
  await page.context().setOffline(true)
}

export async function goOnline(page: Page) {
  await page.context().setOffline(false)
}

/** Kills the app and opens it again with its storage, online or not, from a link if one is given. */
export async function restart(page: Page, path = '/') {
  await page.goto(path)
}

/** Signs in from the welcome screen, with the code that the server really sent. */
export async function signInAs(page: Page, world, phone: string) {
  await page.getByRole('textbox', { name: 'Mobile number' }).fill(phone)
  await button(page, 'Continue').click()
  const code = page.getByRole('textbox', { name: 'Code' })
  await code.waitFor()
  await code.fill(world.codes.get(phone))
}
