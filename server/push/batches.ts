import { and, arrayContains, inArray, not, sql } from 'drizzle-orm'

import type { Db } from '@/db/connection'
import { user } from '@/db/schema/user'
import type { Notice } from '@/domain/contracts/push'
import type { Context } from '@/server/context'
import { callGateway } from '@/server/gatewayCall'
import { jobCall, queueJob } from '@/server/jobs/queue'
import { BULK, type Push } from '@/server/push/queue'
import { userRoom } from '@/server/socket/rooms'

/** One notice for many people. `again` marks the part of a batch that the gateway failed. */
export type PushBatch = { notice: Notice; userIds: string[]; again?: true }

/** So many room names still fit in one NOTIFY of the socket relay. */
const BATCH_SIZE = 100

/** Like `queuePushes`, for thousands of people of whom many get the same words. */
export async function queuePushBatches(tx: Db, pushes: Push[]): Promise<void> {
  const batches: PushBatch[] = []
  const filling = new Map<string, PushBatch>()
  for (const { userId, ...notice } of pushes) {
    const words = JSON.stringify(notice)
    let batch = filling.get(words)
    if (!batch || batch.userIds.length === BATCH_SIZE) {
      batch = { notice, userIds: [] }
      batches.push(batch)
      filling.set(words, batch)
    }
    batch.userIds.push(userId)
  }
  if (!batches.length) return
  await tx.execute(
    sql`select count(${jobCall('push-batch', sql`batch`, { priority: BULK })})
      from json_array_elements(${JSON.stringify(batches)}) as batch`
  )
}

/** Nobody whose push went is sent it again because another's failed. */
export async function deliverBatch(
  { db, io, gateways }: Context,
  { notice, userIds, again }: PushBatch,
  attempt: number
): Promise<void> {
  const { title, body, data } = notice
  const people = await db
    .select({ id: user.id })
    .from(user)
    .where(and(inArray(user.id, userIds), not(arrayContains(user.mutedPushes, [data.kind]))))
  if (!people.length) return
  const ids = people.map(({ id }) => id)
  if (attempt === 1 && !again) io.to(ids.map(userRoom)).emit('notice', notice)

  const sends = ids.map((id) =>
    callGateway('push.send', () => gateways.push.send(id, title, body, data))
  )
  const results = await Promise.allSettled(sends)
  const failed = ids.filter((_, index) => results[index].status === 'rejected')
  if (failed.length === ids.length) return sends[0]
  if (failed.length) {
    const rest: PushBatch = { notice, userIds: failed, again: true }
    await queueJob(db, 'push-batch', rest, { priority: BULK })
  }
}
