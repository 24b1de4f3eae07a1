import { sql } from 'drizzle-orm'

import type { Db } from '@/db/connection'
import { perDatabase } from '@/db/prepared'
import { message, participant } from '@/db/schema/chat'
import type { ConversationView } from '@/domain/contracts/chat'
import { Refusal } from '@/domain/errors'
import type { Actor } from '@/server/auth/sessions'
import { placeOf, withConversationHeld } from '@/server/chat/hold'
import { readConversation } from '@/server/chat/inbox'
import { reachesParticipant } from '@/server/chat/messages'
import { refusalFor } from '@/server/chat/refusals'
import type { Context } from '@/server/context'

/**
 * Subtracts only the messages that this statement can see, so it needs no lock on the conversation:
 * one that commits meanwhile stays unread.
 */
const advanceReadMark = perDatabase((db) => {
  const value = sql.placeholder
  const newlyRead = sql`from ${message} where ${reachesParticipant}
    and ${message.seq} > ${participant.readSeq}
    and ${message.seq} <= least(${value('upTo')}::int, ${participant.lastSeq})`
  return db
    .update(participant)
    .set({
      unread: sql`${participant.unread} - (select count(*) ${newlyRead}
        and ${message.senderId} is distinct from ${participant.userId})`,
      readSeq: sql`coalesce((select max(${message.seq}) ${newlyRead}), ${participant.readSeq})`,
      pushedAt: null
    })
    .where(placeOf(value('id'), value('userId')))
    .returning({ unreadCount: participant.unread })
    .prepare('chat_mark_read')
})

export async function markRead(
  { db }: Context,
  actor: Actor,
  id: string,
  upTo: number | null = null
): Promise<{ unreadCount: number }> {
  const [left] = await advanceReadMark(db).execute({ id, userId: actor.id, upTo })
  if (!left) throw refusalFor('stranger')
  return left
}

async function setDeclined(tx: Db, actor: Actor, id: string, activeAt: Date | null): Promise<void> {
  await tx.update(participant).set({ declined: !activeAt, activeAt }).where(placeOf(id, actor.id))
  await tx.execute(sql`select announce_chat_change(${id}, ${actor.id})`)
}

/** Closes the chat for everyone and takes it out of the recipient's inbox. Nothing is revealed. */
export async function decline(
  context: Context,
  actor: Actor,
  id: string
): Promise<ConversationView> {
  await withConversationHeld(context, actor, id, async (tx, view) => {
    if (view.closedReason === 'declined') return
    if (view.closedReason) throw refusalFor(view.closedReason)
    if (!view.canDecline) {
      throw new Refusal('not-allowed', 'You can decline only a chat that you have not answered.')
    }
    await markRead({ ...context, db: tx }, actor, id)
    await setDeclined(tx, actor, id, null)
  })
  return readConversation(context, actor, id)
}

/** Puts a chat in the inbox of someone who asked for it, and so takes back their own declining. */
export async function bringToInbox(
  context: Context,
  actor: Actor,
  id: string
): Promise<ConversationView> {
  await withConversationHeld(context, actor, id, (tx) => setDeclined(tx, actor, id, context.now()))
  return readConversation(context, actor, id)
}
