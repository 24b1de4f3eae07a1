import { sql } from 'drizzle-orm'

import { AREAS } from '@/server/areas'
import type { Context } from '@/server/context'

/** 09:00 in Pune. `fill` catches up a run that was missed while every server was down. */
export const DAILY_SCHEDULE = '30 3 * * * daily ?fill=1d'

/** The queue keeps a job after its last attempt, and the payload may hold a name or device token. */
async function deleteFailedJobs({ db }: Context): Promise<void> {
  await db.execute(sql`select from graphile_worker.complete_jobs(array(
    select id from graphile_worker.jobs where attempts >= max_attempts))`)
}

/** Every area's daily work. Safe to run twice. */
export async function runDaily(context: Context): Promise<void> {
  for (const area of AREAS) await area.daily?.(context)
  await deleteFailedJobs(context)
  context.log.info('daily job finished')
}
