import { type SQL, sql, type SQLWrapper } from 'drizzle-orm'

import type { Db } from '@/db/connection'

type JobOptions = {
  /** While a job with this key waits, a new one replaces its payload and keeps its time. */
  key?: string | SQLWrapper
  delaySeconds?: number | SQLWrapper
  /** Lower runs first. */
  priority?: number
}

/** With the queue's growing pauses, twelve tries span about sixteen hours. */
const MAX_ATTEMPTS = 12

/** The SQL call that queues a job, for a statement that queues one per row. */
export function jobCall(task: string, payload: SQLWrapper, options: JobOptions = {}): SQL {
  const { key = null, delaySeconds = 0, priority = 0 } = options
  return sql`(graphile_worker.add_job(${task}, (${payload})::json,
    run_at := now() + make_interval(secs => ${delaySeconds}), max_attempts := ${MAX_ATTEMPTS},
    job_key := ${key}, job_key_mode := 'preserve_run_at', priority := ${priority})).id`
}

/** Queues a job that commits, or is forgotten, with the transaction. */
export async function queueJob(
  tx: Db,
  task: string,
  payload: object,
  options?: JobOptions
): Promise<void> {
  await tx.execute(sql`select ${jobCall(task, sql`${JSON.stringify(payload)}`, options)}`)
}
