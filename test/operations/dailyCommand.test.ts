import { describe, expect, onTestFinished, test, vi } from 'vitest'

import { connectOrExplain } from '@/db/reach'
import { sendPendingNotices } from '@/server/jobs/notices'
import { BULK, queuePushes } from '@/server/push/queue'
import { publish } from '@/test/support/listings'
import { startDeployment } from '@/test/support/serverProcess'
import { sharedWorld } from '@/test/support/sharedWorld'

test('job:daily has sent the expiry notice when it exits beside a running server', async () => {
  const deployment = await startDeployment()
  onTestFinished(deployment.close)
  const server = await deployment.startProcess()
  const owner = await server.join({ role: 'owner' })
  await publish(owner)
  const client = await connectOrExplain(deployment.database.url)
  await client.query(`update listing set last_confirmed_at = now() - interval '22 days'`)
  await client.end()

  expect(await deployment.runDailyCommand()).toBe(0)

  expect(deployment.pushes).toMatchObject([{ userId: owner.id, data: { kind: 'expiry' } }])
})

describe('notice jobs', () => {
  const world = sharedWorld()

  async function queueNotice(send) {
    const spy = vi.spyOn(world.gateways.push, 'send').mockImplementation(send)
    const { id: userId } = await world.join()
    await queuePushes(world.db, [{ userId, title: 'T', body: 'B', data: { kind: 'expiry' } }], BULK)
    onTestFinished(() => spy.mockRestore())
    return spy
  }

  test('sendPendingNotices waits for a job that a server has locked', async () => {
    let finishSending
    const send = await queueNotice(() => new Promise((resolve) => (finishSending = resolve)))
    await expect.poll(() => send).toHaveBeenCalled()

    await expect(sendPendingNotices(world.context, world.pool, 0)).rejects.toThrow('1 notice job')

    finishSending()
    await expect(sendPendingNotices(world.context, world.pool)).resolves.toBeUndefined()
  })

  test('sendPendingNotices throws when the gateway keeps failing', async () => {
    await queueNotice(() => Promise.reject(new Error('gateway unavailable')))

    await expect(sendPendingNotices(world.context, world.pool, 300)).rejects.toThrow('no progress')
  })

  test('the daily job deletes a job that has used all its attempts', async () => {
    const [{ id }] = await world.query(`select id from graphile_worker.add_job('unhandled')`)
    await world.query('select graphile_worker.permanently_fail_jobs($1)', [[id]])

    await world.runDaily()

    expect(await world.query('select from graphile_worker.jobs where id = $1', [id])).toEqual([])
  })
})
