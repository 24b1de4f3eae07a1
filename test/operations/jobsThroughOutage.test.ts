import { expect, onTestFinished, test, vi } from 'vitest'

import { administer } from '@/dev/scratchDatabase'
import { unlockAbandonedJobs } from '@/server/jobs/runner'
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

test('only a job that has been locked for over ten minutes is unlocked', async () => {
  const world = await startWorld()
  onTestFinished(world.close)
  for (const lockAge of ['9 minutes', '11 minutes']) {
    const [{ id }] = await world.query(`select id from graphile_worker.add_job('unhandled')`)
    await world.query(
      `update graphile_worker._private_jobs
      set locked_by = $2::text, locked_at = now() - $2::interval where id = $1`,
      [id, lockAge]
    )
  }

  await unlockAbandonedJobs(world.pool)

  expect(await world.query('select locked_by from graphile_worker.jobs order by id')).toEqual([
    { locked_by: '9 minutes' },
    { locked_by: null }
  ])
})
