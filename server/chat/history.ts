import { and, desc, eq, gt, lte, sql } from 'drizzle-orm'
import { z } from 'zod'

import { perDatabase } from '@/db/prepared'
import { message, participant } from '@/db/schema/chat'
import { user } from '@/db/schema/user'
import type { HistoryQuery, StoredMessage } from '@/domain/contracts/chat'
import type { Page } from '@/domain/contracts/paging'
import type { Actor } from '@/server/auth/sessions'
import { placeOf } from '@/server/chat/hold'
import { messageColumns, reachesParticipant, toMessage } from '@/server/chat/messages'
import { refusalFor } from '@/server/chat/refusals'
import type { Context } from '@/server/context'
import { readCursor, toPage } from '@/server/paging'

/** Gives a stranger no row, and a participant with nothing to read one row without a message. */
const historyPage = perDatabase((db) => {
  const value = sql.placeholder
  const page = db
    .select(messageColumns)
    .from(message)
    .leftJoin(user, eq(user.id, message.senderId))
    .where(
      and(
        reachesParticipant,
        gt(message.seq, value('after')),
        lte(message.seq, sql`least(${value('before')}::int - 1, ${participant.lastSeq})`)
      )
    )
    .orderBy(desc(message.seq))
    .limit(value('limit'))
    .as('page')
  const { id, conversationId, seq, clientId, senderId, senderName, text, createdAt } = page
  return db
    .select({ found: { id, conversationId, seq, clientId, senderId, senderName, text, createdAt } })
    .from(participant)
    .leftJoinLateral(page, sql`true`)
    .where(placeOf(value('id'), value('userId')))
    .orderBy(desc(seq))
    .prepare('chat_history')
})

/** Newest first. `after` gives what a reader has missed, and `before` what came earlier. */
export async function listMessages(
  { db }: Context,
  actor: Actor,
  id: string,
  { cursor, limit, after = 0, before }: HistoryQuery
): Promise<Page<StoredMessage>> {
  const rows = await historyPage(db).execute({
    id,
    userId: actor.id,
    after,
    before: readCursor(cursor, z.int32().positive()) ?? before ?? null,
    limit: limit + 1
  })
  if (!rows.length) throw refusalFor('stranger')
  const messages = rows.flatMap(({ found }) => found ?? [])
  return toPage(messages, limit, ({ seq }) => seq, toMessage)
}
