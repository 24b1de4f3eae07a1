import { test as base, expect, type Page } from '@playwright/test'

import { buildSessionEntries, injectPreviewState } from '@/dev/previewState'
import { serveSmsInbox } from '@/dev/server/smsInbox'
import { startWorld, type World } from '@/test/support/world'

export { expect }

/** The browser's own notes on a refusal or a cut connection, both of which tests bring about. */
const NETWORK_NOTE =
  /^Failed to load resource: (net::|.* status of (4\d\d|503))|^WebSocket connection to/

type PhoneOptions = {
  /** A link to open, such as `/l/<id>`. */
  path?: string
  width?: number
  height?: number
  /** Grants location permission, at this point. */
  position?: { lat: number; lng: number }
  notifications?: 'granted' | 'refused' | 'unasked'
}

async function fetchSessionEntries(person) {
  const { status, body } = await person.get('/me')
  return buildSessionEntries(person.token, person.id, status === 200 ? body : null)
}

export const test = base.extend<{
  world: World
  /** Opens the app in a phone-size window of its own, signed in as `person` unless that is null. */
  openPhone: (person?, options?: PhoneOptions) => Promise<Page>
}>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  world: async ({}, provide) => {
    const world = await startWorld()
    await provide(world)
    await world.close()
  },

  openPhone: async ({ browser, world }, provide, testInfo) => {
    const inbox = await serveSmsInbox(world.codes)
    const pages: Page[] = []
    const errors: string[] = []

    await provide(async (person, options = {}) => {
      const { path = '/', width = 390, height = 844, position, notifications = 'refused' } = options
      const context = await browser.newContext({
        baseURL: process.env.PREVIEW_URL,
        viewport: { width, height },
        locale: 'en-IN',
        timezoneId: 'Asia/Kolkata',
        reducedMotion: 'reduce',
        permissions: ['clipboard-read', 'clipboard-write', ...(position ? ['geolocation'] : [])],
        geolocation: position && { latitude: position.lat, longitude: position.lng }
      })
      await injectPreviewState(
        context,
        { apiUrl: world.url, smsInboxUrl: inbox.url },
        {
          ...(notifications !== 'unasked' && { 'preview:notifications': notifications }),
          ...(person && (await fetchSessionEntries(person)))
        }
      )
      const page = await context.newPage()
      pages.push(page)
      page.on('pageerror', (error) => errors.push(error.stack ?? error.message))
      page.on('console', (line) => {
        if (line.type() === 'error' && !NETWORK_NOTE.test(line.text())) errors.push(line.text())
      })
      await page.goto(path)
      return page
    })

    for (const [index, page] of pages.entries()) {
      if (testInfo.status !== testInfo.expectedStatus && !page.isClosed()) {
        await page.screenshot({ path: testInfo.outputPath(`phone-${index + 1}.png`) })
      }
      await page.context().close()
    }
    await inbox.close()
    expect(errors, 'errors in the browser console').toEqual([])
  }
})
