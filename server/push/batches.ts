import { inArray, sql } from 'drizzle-orm'

import type { Db } from '@/db/connection'
import { user } from '@/db/schema/user'
import type { Context } from '@/server/context'
import { callGateway } from '@/server/gatewayCall'
import { jobCall, queueJob } from '@/server/jobs/queue'
import { BULK, type Push } from '@/server/push/queue'
import { userRoom } from '@/server/socket/rooms'

/** `again` marks the part of a batch that the gateway failed. */
export type PushBatch = { pushes: Push[]; again?: true }

/** So many room names still fit in one NOTIFY of the socket relay. */
const BATCH_SIZE = 100

/** Like `queuePushes`, for thousands of people. */
export async function queuePushBatches(tx: Db, pushes: Push[]): Promise<void> {
  if (!pushes.length) return
  const batches: PushBatch[] = []
  for (let start = 0; start < pushes.length; start += BATCH_SIZE) {
    batches.push({ pushes: pushes.slice(start, start + BATCH_SIZE) })
  }
  await tx.execute(
    sql`select count(${jobCall('push-batch', sql`batch`, { priority: BULK })})
      from json_array_elements(${JSON.stringify(batches)}) as batch`
  )
}

/** People who get the same words share one event. */
function tellOpenApps({ io }: Context, pushes: Push[]): void {
  const audiences = new Map<string, string[]>()
  for (const { userId, ...notice } of pushes) {
    const words = JSON.stringify(notice)
    audiences.set(words, [...(audiences.get(words) ?? []), userRoom(userId)])
  }
  for (const [words, rooms] of audiences) io.to(rooms).emit('notice', JSON.parse(words))
}

/** Nobody whose push went is sent it again because another's failed. */
export async function deliverBatch(
  context: Context,
  batch: PushBatch,
  attempt: number
): Promise<void> {
  const { db, gateways } = context
  const userIds = batch.pushes.map(({ userId }) => userId)
  const people = await db
    .select({ id: user.id, muted: user.mutedPushes })
    .from(user)
    .where(inArray(user.id, userIds))
  const mutedBy = new Map(people.map(({ id, muted }) => [id, muted]))
  const pushes = batch.pushes.filter(
    ({ userId, data }) => mutedBy.get(userId)?.includes(data.kind) === false
  )
  if (attempt === 1 && !batch.again) tellOpenApps(context, pushes)

  const sends = pushes.map(({ userId, title, body, data }) =>
    callGateway('push.send', () => gateways.push.send(userId, title, body, data))
  )
  const results = await Promise.allSettled(sends)
  const rest: PushBatch = {
    pushes: pushes.filter((_, index) => results[index].status === 'rejected'),
    again: true
  }
  // When every one failed, so does this job, and the queue waits before it tries again.
  if (rest.pushes.length === pushes.length) await sends[0]
  else if (rest.pushes.length) await queueJob(db, 'push-batch', rest, { priority: BULK })
}
