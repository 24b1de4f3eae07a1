import { and, eq, sql } from 'drizzle-orm'

import { session } from '@/db/schema/auth'
import { conversation, participant } from '@/db/schema/chat'
import type { NumberShare } from '@/domain/contracts/chat'
import type { Actor } from '@/server/auth/sessions'
import { placeOf, withConversationHeld } from '@/server/chat/hold'
import { refusalFor } from '@/server/chat/refusals'
import { toView } from '@/server/chat/view'
import { views } from '@/server/chat/viewQueries'
import type { Context } from '@/server/context'
import { userRoom } from '@/server/socket/rooms'

/** Sends each participant the conversation as they may now see it. */
export async function announceReveal({ db, io, settings }: Context, id: string): Promise<void> {
  for (const row of await views.forEveryone(db).execute({ id, limit: null })) {
    io.to(userRoom(row.viewerId)).emit('conversation:revealed', toView(settings, row))
  }
}

/** Shows the actor's number to those who are in the chat now. It is not a reply. */
export async function shareNumber(
  context: Context,
  actor: Actor,
  { conversationId: id, userIds }: NumberShare
): Promise<void> {
  await withConversationHeld(context, actor, id, async (tx, view) => {
    if (!(await tx.$count(session, eq(session.tokenHash, actor.sessionHash)))) {
      throw refusalFor('signed-out')
    }
    if (view.closedReason) throw refusalFor(view.closedReason)
    const chosen = view.shareWith.filter((userId) => userIds?.includes(userId) ?? true)
    if (!chosen.length) return

    const audience = sql.param([actor.id, ...chosen])
    await tx
      .update(participant)
      .set({
        introduced: true,
        numberShownTo: sql`array(select distinct unnest(number_shown_to || ${audience}::uuid[]))`
      })
      .where(placeOf(id, actor.id))
    await tx.update(conversation).set({ revealed: true }).where(eq(conversation.id, id))

    const allHaveShared = sql`(select bool_and(sharer.number_shown_to @> standing.hearers)
      from participant as sharer join standing using (conversation_id, user_id)
      where conversation_id = ${id})`
    await tx
      .update(participant)
      .set({ sawReveal: true })
      .where(and(eq(participant.conversationId, id), allHaveShared))
  })
  await announceReveal(context, id)
}
