import { defineConfig } from '@playwright/test'

import { CHROMIUM_FLAGS, findChromium } from '@/dev/chromium'

export default defineConfig({
  testDir: 'test/screens',
  globalSetup: './test/screens/support/globalSetup.ts',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_FLAGS }
  }
})
