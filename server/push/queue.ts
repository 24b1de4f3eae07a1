import { sql } from 'drizzle-orm'

import type { Db } from '@/db/connection'
import type { Notice } from '@/domain/contracts/push'
import { jobCall } from '@/server/jobs/queue'

export type Push = Notice & { userId: string }

/** Bulk notices wait behind everything that someone is waiting for. */
export const BULK = 10

/** Queues pushes in one statement. They are sent only if the transaction commits. */
export async function queuePushes(tx: Db, pushes: Push[], priority = 0): Promise<void> {
  if (!pushes.length) return
  await tx.execute(
    sql`select count(${jobCall('push', sql`push`, { priority })})
      from json_array_elements(${JSON.stringify(pushes)}) as push`
  )
}
