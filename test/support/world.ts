import { milliseconds } from 'date-fns/milliseconds'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { setTimeout } from 'node:timers/promises'

import { createScratchDatabase } from '@/dev/scratchDatabase'
import { dayInPune, shiftDay } from '@/domain/calendar'
import { runDaily } from '@/server/jobs/daily'
import { runDueJobs } from '@/server/jobs/runner'
import { createLog } from '@/server/log'
import { startServer } from '@/server/runtime'
import { standardServices } from '@/server/services'
import { readSettings } from '@/server/settings'
import { peopleAt } from '@/test/support/people'

export const TEST_SECRET = 'a secret that only the tests ever use'

function recordingGateways() {
  const sent = { codes: new Map(), pushes: [], devices: [] }
  const gateways = {
    sms: { sendCode: (phone, code) => void sent.codes.set(phone, code) },
    push: {
      register: (token) => void sent.devices.push({ call: 'register', ...token }),
      unregister: (token) => void sent.devices.push({ call: 'unregister', ...token }),
      send: (userId, title, body, data) => void sent.pushes.push({ userId, title, body, data })
    }
  }
  return { sent, gateways }
}

/** The real server on loopback, with its own database, recording gateways and a movable clock. */
export async function startWorld(variables = {}) {
  const database = await createScratchDatabase(process.env.KHOLI_TEST_TEMPLATE)
  const photoDir = await mkdtemp(path.join(tmpdir(), 'kholi-photos-'))
  const settings = readSettings({
    DATABASE_URL: database.url,
    APP_SECRET: TEST_SECRET,
    PUBLIC_URL: 'http://127.0.0.1',
    PHOTO_DIR: photoDir,
    PORT: '0',
    ...variables
  })
  const { sent, gateways } = recordingGateways()
  const logLines = []
  let clockOffset = 0
  const now = () => new Date(Date.now() + clockOffset)
  const log = createLog('debug', { write: (line) => void logLines.push(line) })
  const server = await startServer({ ...standardServices(settings, gateways), log, now })
  settings.PUBLIC_URL = server.url

  const query = async (text, values = []) => (await server.pool.query(text, values)).rows

  /** Waits until no job is running or due. */
  async function settle() {
    const busy = `select from graphile_worker.jobs
      where locked_at is not null or (run_at <= now() and attempts < max_attempts) limit 1`
    while ((await query(busy)).length) await setTimeout(10)
  }

  /** Moves the server's clock on, and brings waiting jobs that much nearer. */
  async function advance(duration) {
    clockOffset += milliseconds(duration)
    await query(
      `select graphile_worker.reschedule_jobs(array[id], run_at := run_at - make_interval(secs => $1))
      from graphile_worker.jobs`,
      [milliseconds(duration) / 1000]
    )
    await runDueJobs(server.context, server.pool)
    await settle()
  }

  const people = peopleAt(server.url, (phone) => sent.codes.get(phone))
  return {
    ...server,
    ...people,
    ...sent,
    db: server.context.db,
    settings,
    gateways,
    logLines,
    query,
    now,
    settle,
    advance,
    setClock: (instant) => void (clockOffset = new Date(instant).getTime() - Date.now()),
    /** The date in Pune, `days` from the server's today. */
    day: (days = 0) => shiftDay(dayInPune(now()), days),
    async runDaily() {
      await runDaily(server.context)
      await settle()
    },
    /** The pushes that this person has had, once due jobs have run. */
    async pushesTo({ id }, kind?) {
      await settle()
      return sent.pushes.filter((push) => push.userId === id && (!kind || push.data.kind === kind))
    },
    async close() {
      people.hangUp()
      await server.close()
      await Promise.all([database.drop(), rm(photoDir, { recursive: true })])
    }
  }
}

export type World = Awaited<ReturnType<typeof startWorld>>
