import { once } from 'node:events'
import { text } from 'node:stream/consumers'
import { expect, onTestFinished, test } from 'vitest'

import { migrateDatabase } from '@/db/migrate'
import { createScratchDatabase } from '@/dev/scratchDatabase'
import { claimDatabase } from '@/dev/server/claimDatabase'
import { cuttableLinkTo } from '@/test/support/cuttableLink'
import { forkEntry, startDeployment } from '@/test/support/serverProcess'

async function getStartupError(variables) {
  const child = forkEntry('start', variables)
  const [[code], stderr] = await Promise.all([once(child, 'exit'), text(child.stderr)])
  expect(code).toBe(1)
  return stderr
}

test('the release server names every missing setting', async () => {
  const stderr = await getStartupError({ APP_SECRET: 'short' })
  expect(stderr).toContain('APP_SECRET must be 32 characters or more')
  for (const name of ['DATABASE_URL', 'PUBLIC_URL', 'PHOTO_DIR', 'GATEWAYS_MODULE']) {
    expect(stderr).toContain(`${name} is required`)
  }
})

test('an unreachable database is named without its password, with what to do', async () => {
  const deployment = await startDeployment()
  onTestFinished(deployment.close)
  const link = await cuttableLinkTo(deployment.database.url)
  link.cut()
  const { host } = new URL(link.url)
  const stderr = await getStartupError({
    ...deployment.variables,
    DATABASE_URL: `postgres://kholi:hush-hush@${host}/kholi`
  })
  expect(stderr).toContain(`postgres://kholi@${host}/kholi`)
  expect(stderr).toContain('set DATABASE_URL')
  expect(stderr).not.toContain('hush-hush')
})

test('a PHOTO_DIR that is not a writable directory stops the start', async () => {
  const deployment = await startDeployment()
  onTestFinished(deployment.close)
  const stderr = await getStartupError({ ...deployment.variables, PHOTO_DIR: __filename })
  expect(stderr).toContain('PHOTO_DIR is not a writable directory')
})

test("the dev entry takes an empty database and keeps it, but leaves someone else's alone", async () => {
  const [empty, inUse] = [
    await createScratchDatabase(),
    await createScratchDatabase(process.env.KHOLI_TEST_TEMPLATE)
  ]
  onTestFinished(async () => void (await Promise.all([empty.drop(), inUse.drop()])))
  await claimDatabase(empty.url)
  await migrateDatabase(empty.url)
  expect(await claimDatabase(empty.url)).toBe(empty.name)
  await expect(claimDatabase(inUse.url)).rejects.toThrow(/left alone/)
})
