import { eq, sql } from 'drizzle-orm'

import { perDatabase } from '@/db/prepared'
import { participant } from '@/db/schema/chat'
import type { ConversationView, InboxQuery } from '@/domain/contracts/chat'
import type { Page } from '@/domain/contracts/paging'
import type { Actor } from '@/server/auth/sessions'
import { refusalFor } from '@/server/chat/refusals'
import { toView } from '@/server/chat/view'
import { views } from '@/server/chat/viewQueries'
import type { Context } from '@/server/context'
import { readCursor, timestampCursorKey, toPage } from '@/server/paging'

export async function findConversation(
  { db, settings }: Context,
  userId: string,
  id: string
): Promise<ConversationView | undefined> {
  const [row] = await views.byId(db).execute({ userId, id, limit: 1 })
  return row && toView(settings, row)
}

export async function readConversation(
  context: Context,
  actor: Actor,
  id: string
): Promise<ConversationView> {
  const view = await findConversation(context, actor.id, id)
  if (!view) throw refusalFor('stranger')
  return view
}

export async function listInbox(
  { db, settings }: Context,
  actor: Actor,
  { cursor, limit, listingId }: InboxQuery
): Promise<Page<ConversationView>> {
  const [activeAt, id] = readCursor(cursor, timestampCursorKey) ?? ['infinity', null]
  const query = views[listingId ? 'listingInbox' : 'inbox'](db)
  const rows = await query.execute({ userId: actor.id, listingId, activeAt, id, limit: limit + 1 })
  return toPage(
    rows,
    limit,
    (row) => [row.activeAt, row.id],
    (row) => toView(settings, row)
  )
}

const unreadSum = perDatabase((db) =>
  db
    .select({ total: sql<number>`coalesce(sum(${participant.unread}), 0)::int` })
    .from(participant)
    .where(eq(participant.userId, sql.placeholder('userId')))
    .prepare('unread_total')
)

export async function countUnread({ db }: Context, actor: Actor): Promise<{ total: number }> {
  const [sum] = await unreadSum(db).execute({ userId: actor.id })
  return sum
}
