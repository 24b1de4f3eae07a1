import { eq, sql } from 'drizzle-orm'

import { message, participant } from '@/db/schema/chat'
import { user } from '@/db/schema/user'
import { messageColumns, reachesParticipant, toMessage } from '@/server/chat/messages'
import type { Delivery } from '@/server/chat/store'
import type { Context } from '@/server/context'
import { userRoom } from '@/server/socket/rooms'

type Pointer = [conversationId: string, seq: number]

/** This many pointers fit in one NOTIFY. A larger payload could be overtaken by a later one. */
export const MOST_PER_RELAY = 128

/**
 * Gives the function that sends committed messages to their hearers. Other servers are told only
 * where the messages are, once per batch, and read them from the database.
 */
export function messageFanOut({ db, io, log }: Context): (deliveries: Delivery[]) => void {
  const pointedAt = db
    .select({
      ...messageColumns,
      hearers: sql<string[]>`array(
        select ${participant.userId} from ${participant} where ${reachesParticipant})`
    })
    .from(message)
    .leftJoin(user, eq(user.id, message.senderId))
    .where(
      sql`(${message.conversationId}, ${message.seq}) in
        (select * from unnest(${sql.placeholder('ids')}::uuid[], ${sql.placeholder('seqs')}::int[]))`
    )
    .orderBy(message.seq)
    .prepare('relayed_messages')

  function emitHere({ message: stored, hearers }: Delivery): void {
    // With no room named, Socket.IO would send to everyone.
    if (hearers.length) io.local.to(hearers.map(userRoom)).emit('message:new', stored)
  }

  const relayed: Pointer[] = []
  async function emitRelayed(): Promise<void> {
    const pointers = relayed.splice(0)
    if (!pointers.length) return
    const rows = await pointedAt.execute({
      ids: pointers.map(([id]) => id),
      seqs: pointers.map(([, seq]) => seq)
    })
    for (const row of rows) emitHere({ message: toMessage(row), hearers: row.hearers })
  }

  let turn = Promise.resolve()
  io.on('messages:stored', (pointers: Pointer[]) => {
    relayed.push(...pointers)
    turn = turn.then(emitRelayed).catch((err) => log.warn({ err }, 'relayed messages not read'))
  })

  return (deliveries) => {
    if (!deliveries.length) return
    deliveries.forEach(emitHere)
    const pointers = deliveries.map(({ message: stored }) => [stored.conversationId, stored.seq])
    io.serverSideEmit('messages:stored', pointers)
  }
}
