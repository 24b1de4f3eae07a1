import { sql } from 'drizzle-orm'

import { perDatabase } from '@/db/prepared'
import type { OutgoingMessage, StoredMessage } from '@/domain/contracts/chat'
import type { ErrorBody } from '@/domain/errors'
import { type MessageRow, toMessage } from '@/server/chat/messages'
import { type Obstacle, refusalFor } from '@/server/chat/refusals'
import type { Context } from '@/server/context'

/** While earlier messages are unread, a chat pushes no more often than this. */
const PUSH_PAUSE = '1 minute'

export type SentMessage = OutgoingMessage & { senderId: string; sessionHash: string }
export type Delivery = { message: StoredMessage; hearers: string[] }
/** Null when another transaction holds the conversation, and the message must be tried again. */
export type Outcome = Delivery | { error: ErrorBody } | null

type Report = {
  revealed: string[]
  outcomes: {
    verdict: Obstacle | 'busy' | null
    hearers: string[] | null
    stored: Omit<MessageRow, 'senderId' | 'clientId'> | null
  }[]
}

const storeCall = perDatabase((db) =>
  db
    .select({ report: sql<Report>`report` })
    .from(
      sql`store_messages(${sql.placeholder('batch')}, ${sql.placeholder('now')}, ${PUSH_PAUSE}) as report`
    )
    .prepare('store_messages')
)

function toOutcome(sent: SentMessage, reported: Report['outcomes'][number]): Outcome {
  const { verdict, stored, hearers } = reported
  if (stored && verdict !== 'signed-out') {
    const message = toMessage({ ...stored, senderId: sent.senderId, clientId: sent.clientId })
    return { message, hearers: hearers ?? [] }
  }
  return verdict && verdict !== 'busy' ? { error: refusalFor(verdict).body } : null
}

/** Commits messages in the order given. A repeat gets its first copy, and has no hearers. */
export async function storeMessages(
  { db, now }: Pick<Context, 'db' | 'now'>,
  batch: SentMessage[]
): Promise<{ outcomes: Outcome[]; revealed: string[] }> {
  const [{ report }] = await storeCall(db).execute({ batch: JSON.stringify(batch), now: now() })
  const outcomes = batch.map((sent, index) => toOutcome(sent, report.outcomes[index]))
  return { outcomes, revealed: report.revealed }
}
