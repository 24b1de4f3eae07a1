import { expect, onTestFinished, test, vi } from 'vitest'

import { administer } from '@/dev/scratchDatabase'
import { queuePushes } from '@/server/push/queue'
import { startWorld } from '@/test/support/world'

test('a job that is running when the database goes away is finished once it is back', async () => {
  const world = await startWorld()
  onTestFinished(world.close)
  const person = await world.join()
  const name = new URL(world.settings.DATABASE_URL).pathname.slice(1)
  vi.spyOn(world.gateways.push, 'send').mockImplementationOnce(async () => {
    await administer(`alter database ${name} allow_connections false`)
    await administer(
      'select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = $1',
      [name]
    )
    throw new Error('the same outage')
  })

  await queuePushes(world.db, [
    { userId: person.id, title: 'T', body: 'B', data: { kind: 'match' } }
  ])
  await expect.poll(() => world.logLines.join()).toContain('job runner stopped')
  expect((await person.get('/me')).status).toBe(503)
  expect(world.pushes).toEqual([])

  await administer(`alter database ${name} allow_connections true`)
  await expect.poll(() => world.pushes).toMatchObject([{ userId: person.id }])
})
