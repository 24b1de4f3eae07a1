import { defineConfig } from '@playwright/test'
import { availableParallelism } from 'node:os'

import { CHROMIUM_FLAGS, findChromium } from '@/dev/chromium'

export default defineConfig({
  testDir: 'test/screens',
  globalSetup: './test/screens/support/globalSetup.ts',
  fullyParallel: true,
  // Each worker holds a server's connections, and PostgreSQL allows 100 by default.
  workers: Math.min(3, availableParallelism()),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_FLAGS }
  }
})
