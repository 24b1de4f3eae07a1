import { sql } from 'drizzle-orm'
import { setTimeout } from 'node:timers/promises'
import type { Pool } from 'pg'

import type { Db } from '@/db/connection'
import type { Context } from '@/server/context'
import { runDueJobs } from '@/server/jobs/runner'
import { BULK } from '@/server/push/queue'

const POLL_INTERVAL_MS = 200
/** Long enough for a failing job's first three retries. */
const STALL_TIMEOUT_MS = 45_000

function countPendingNoticeJobs(db: Db): Promise<number> {
  return db.$count(
    sql`graphile_worker.jobs`,
    sql`task_identifier in ('push', 'push-batch') and priority = ${BULK}
      and (attempts < max_attempts or locked_at is not null)`
  )
}

/**
 * Runs jobs until every bulk notice is sent, including those that another process has locked or
 * that await a retry. Throws if their count does not change for `stallTimeoutMs`.
 */
export async function sendPendingNotices(
  context: Context,
  pool: Pool,
  stallTimeoutMs = STALL_TIMEOUT_MS
): Promise<void> {
  let previousCount = 0
  let deadline = Infinity
  while (true) {
    await runDueJobs(context, pool)
    const pendingCount = await countPendingNoticeJobs(context.db)
    if (pendingCount === 0) return
    if (pendingCount !== previousCount) deadline = Date.now() + stallTimeoutMs
    if (Date.now() >= deadline) {
      throw new Error(
        `${pendingCount} notice job(s) made no progress in ${stallTimeoutMs / 1000} s. ` +
          'They stay queued for a server to retry. Check the push gateway.'
      )
    }
    previousCount = pendingCount
    await setTimeout(POLL_INTERVAL_MS)
  }
}
