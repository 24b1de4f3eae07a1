import { eq, type Placeholder, type SQL, sql } from 'drizzle-orm'

import type { Db } from '@/db/connection'
import { conversation, participant } from '@/db/schema/chat'
import type { ConversationView } from '@/domain/contracts/chat'
import type { Actor } from '@/server/auth/sessions'
import { readConversation } from '@/server/chat/inbox'
import type { Context } from '@/server/context'

/** Picks one person's row of `participant`. */
export function placeOf(id: string | Placeholder, userId: string | Placeholder): SQL {
  return sql`${participant.conversationId} = ${id} and ${participant.userId} = ${userId}`
}

/** Runs a change while the conversation cannot gain a message or a person, or lose one. */
export function withConversationHeld<Result>(
  context: Context,
  actor: Actor,
  id: string,
  change: (tx: Db, view: ConversationView) => Promise<Result>
): Promise<Result> {
  return context.db.transaction(async (tx) => {
    await tx
      .select({ id: conversation.id })
      .from(conversation)
      .where(eq(conversation.id, id))
      .for('no key update')
    return change(tx, await readConversation({ ...context, db: tx }, actor, id))
  })
}
