import { sql } from 'drizzle-orm'

import { message, participant } from '@/db/schema/chat'
import { user } from '@/db/schema/user'
import { DELETED_USER, type StoredMessage } from '@/domain/contracts/chat'

/** What to select from `message`, left joined to its sender in `user`. */
export const messageColumns = {
  id: message.id,
  conversationId: message.conversationId,
  seq: message.seq,
  clientId: message.clientId,
  senderId: message.senderId,
  senderName: user.name,
  text: message.text,
  createdAt: message.createdAt
}

/** Whether a row of `message` is there for a row of `participant` to read. */
export const reachesParticipant = sql`${message.conversationId} = ${participant.conversationId}
  and ${message.seq} > ${participant.joinedSeq}
  and ${participant.userId} <> all(${message.hiddenFrom})`

export type MessageRow = Omit<StoredMessage, 'senderName' | 'createdAt'> & {
  senderName: string | null
  createdAt: Date | string
}

export function toMessage(row: MessageRow): StoredMessage {
  return {
    id: row.id,
    conversationId: row.conversationId,
    seq: row.seq,
    clientId: row.clientId,
    senderId: row.senderId,
    senderName: row.senderName ?? DELETED_USER,
    text: row.text,
    createdAt: new Date(row.createdAt).toISOString()
  }
}
