import { eq } from 'drizzle-orm'

import { user } from '@/db/schema/user'
import type { Context } from '@/server/context'
import { callGateway } from '@/server/gatewayCall'
import type { Push } from '@/server/push/queue'
import { userRoom } from '@/server/socket/rooms'

/**
 * Sends a push now, unless the person has gone or turned its kind off. Call it from a job, which
 * is tried again when the gateway fails. The open app hears of it on the first attempt alone.
 */
export async function deliverPush(
  { db, io, gateways }: Context,
  { userId, title, body, data }: Push,
  attempt: number
): Promise<void> {
  const [person] = await db
    .select({ muted: user.mutedPushes })
    .from(user)
    .where(eq(user.id, userId))
  if (!person || person.muted.includes(data.kind)) return
  if (attempt === 1) io.to(userRoom(userId)).emit('notice', { title, body, data })
  await callGateway('push.send', () => gateways.push.send(userId, title, body, data))
}
