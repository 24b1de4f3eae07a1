import { subMinutes } from 'date-fns/subMinutes'
import { and, gte, sql } from 'drizzle-orm'

import { session } from '@/db/schema/auth'
import { participant } from '@/db/schema/chat'
import type { Actor } from '@/server/auth/sessions'
import type { Context } from '@/server/context'
import { sessionRoom, userRoom } from '@/server/socket/rooms'

/** Covers clock skew between servers, and the delay from a message's timestamp to its commit. */
const OVERLAP_MINUTES = 1

async function disconnectEndedSessions({ db, io }: Context, actors: Actor[]): Promise<void> {
  const sessionHashes = sql.param(actors.map(({ sessionHash }) => sessionHash))
  const { rows } = await db.execute<{ hash: string }>(sql`
    select hash from unnest(${sessionHashes}::text[]) as hash
    where not exists (select from ${session} where ${session.tokenHash} = hash)`)
  for (const { hash } of rows) io.local.in(sessionRoom(hash)).disconnectSockets()
}

async function announceChangedConversations(
  { db, io }: Context,
  actors: Actor[],
  since: Date
): Promise<void> {
  const userIds = sql.param(actors.map(({ id }) => id))
  const rows = await db
    .select({ userId: participant.userId, conversationId: participant.conversationId })
    .from(participant)
    .where(and(sql`${participant.userId} = any(${userIds})`, gte(participant.activeAt, since)))
  for (const { userId, conversationId } of rows) {
    io.local.to(userRoom(userId)).emit('conversation:changed', { conversationId })
  }
}

/**
 * Updates this server's sockets after a relay outage that began at `outageStart`. PostgreSQL does
 * not replay the sign-outs and messages that other servers announced in the meantime.
 */
export async function resyncSockets(context: Context, outageStart: Date): Promise<void> {
  const actors = [...context.io.sockets.sockets.values()].map<Actor>(({ data }) => data.actor)
  await disconnectEndedSessions(context, actors)
  await announceChangedConversations(context, actors, subMinutes(outageStart, OVERLAP_MINUTES))
}
