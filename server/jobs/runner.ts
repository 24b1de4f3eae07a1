import {
  Logger,
  run,
  type RunnerOptions,
  runOnce,
  type Task,
  type WorkerEvents
} from 'graphile-worker'
import { EventEmitter, once } from 'node:events'
import { setTimeout } from 'node:timers/promises'
import type { Pool } from 'pg'

import { AREAS } from '@/server/areas'
import type { Context } from '@/server/context'
import { DAILY_SCHEDULE, runDaily } from '@/server/jobs/daily'
import { describeError } from '@/server/log'

const CONCURRENCY = 8
const RESTART_MS = 1_000
const UNLOCK_INTERVAL_MS = 60_000
/** Far longer than any job runs. The queue's own timeout is four hours. */
const JOB_LOCK_TIMEOUT = '10 minutes'

/** The queue stores and logs whatever a task throws, so a task throws only the safe description. */
function discreet(task: Task): Task {
  return async (payload, helpers) => {
    try {
      await task(payload, helpers)
    } catch (error) {
      throw new Error(JSON.stringify(describeError(error)))
    }
  }
}

function optionsFor(context: Context, pgPool: Pool): RunnerOptions {
  const tasks = AREAS.flatMap((area) => Object.entries(area.tasks?.(context) ?? {}))
  tasks.push(['daily', () => runDaily(context)])
  return {
    pgPool,
    concurrency: CONCURRENCY,
    noHandleSignals: true,
    // Unbatched, an outcome is written with nobody awaiting it, and its failure ends the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    taskList: Object.fromEntries(tasks.map(([name, task]) => [name, discreet(task!)])),
    logger: new Logger(() => (level, message) => {
      context.log[level === 'error' ? 'error' : 'debug'](message)
    })
  }
}

/** Unlocks the jobs of a server that was killed while it ran them. */
export async function unlockAbandonedJobs(pool: Pool): Promise<void> {
  await pool.query(
    `select graphile_worker.force_unlock_workers(array(
      select locked_by from graphile_worker.jobs where locked_at < now() - $1::interval))`,
    [JOB_LOCK_TIMEOUT]
  )
}

/**
 * Runs jobs until stopped. The queue's runner exits when it cannot record a job's outcome, so
 * after an outage a new one starts, and the old one's jobs are unlocked.
 */
export function startJobs(context: Context, pool: Pool): { stop: () => Promise<void> } {
  const options = { ...optionsFor(context, pool), crontab: DAILY_SCHEDULE }
  const stopping = new AbortController()
  const stopped = once(stopping.signal, 'abort')
  const workerPoolIds: string[] = []

  async function runWorkers(): Promise<void> {
    await pool.query('select graphile_worker.force_unlock_workers($1)', [workerPoolIds])
    const events: WorkerEvents = new EventEmitter()
    events.on('pool:create', ({ workerPool }) => workerPoolIds.push(workerPool.id))
    const runner = await run({ ...options, events })
    if (await Promise.race([runner.promise, stopped])) await runner.stop()
  }

  async function superviseWorkers(): Promise<void> {
    while (!stopping.signal.aborted) {
      await runWorkers().catch((err: unknown) => context.log.warn({ err }, 'job runner stopped'))
      await Promise.race([setTimeout(RESTART_MS, null, { ref: false }), stopped])
    }
  }

  const finished = superviseWorkers()
  const unlockTimer = setInterval(() => {
    unlockAbandonedJobs(pool).catch((err: unknown) =>
      context.log.warn({ err }, 'job unlock failed')
    )
  }, UNLOCK_INTERVAL_MS)
  return {
    stop() {
      clearInterval(unlockTimer)
      stopping.abort()
      return finished
    }
  }
}

/** Runs the jobs that are due, and those they queue, then returns. */
export function runDueJobs(context: Context, pool: Pool): Promise<void> {
  return runOnce(optionsFor(context, pool))
}
