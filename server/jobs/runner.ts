import { Logger, run, type Runner, type RunnerOptions, runOnce, type Task } from 'graphile-worker'
import type { Pool } from 'pg'

import { AREAS } from '@/server/areas'
import type { Context } from '@/server/context'
import { DAILY_SCHEDULE, runDaily } from '@/server/jobs/daily'
import { describeError } from '@/server/log'

const CONCURRENCY = 8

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
    taskList: Object.fromEntries(tasks.map(([name, task]) => [name, discreet(task!)])),
    logger: new Logger(() => (level, message) => {
      context.log[level === 'error' ? 'error' : 'debug'](message)
    })
  }
}

export function startJobs(context: Context, pool: Pool): Promise<Runner> {
  return run({ ...optionsFor(context, pool), crontab: DAILY_SCHEDULE })
}

/** Runs the jobs that are due, and those they queue, then returns. */
export function runDueJobs(context: Context, pool: Pool): Promise<void> {
  return runOnce(optionsFor(context, pool))
}
