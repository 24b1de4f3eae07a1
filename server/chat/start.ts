import { and, eq, gte } from 'drizzle-orm'

import type { Db } from '@/db/connection'
import { takeTurn } from '@/db/lock'
import { conversation, participant } from '@/db/schema/chat'
import { dayInPune, midnightInPune } from '@/domain/calendar'
import type { ChatTarget, ConversationView } from '@/domain/contracts/chat'
import { Refusal } from '@/domain/errors'
import { LIMITS } from '@/domain/limits'
import type { Actor } from '@/server/auth/sessions'
import { bringToInbox } from '@/server/chat/marks'
import { keyOf, openingFor } from '@/server/chat/openings'
import { refusalFor } from '@/server/chat/refusals'
import { toView } from '@/server/chat/view'
import { views } from '@/server/chat/viewQueries'
import type { Context } from '@/server/context'

const DAILY_LIMIT = `You can start ${LIMITS.newConversationsPerDay} new chats a day. Carry on with the ones you have, or try again tomorrow.`
const JOINED_LATER = 'Your group wrote to this owner before you joined. Write as yourself instead.'

/** Does nothing if another request has created it meanwhile. */
async function create(tx: Db, startedBy: string, target: ChatTarget, now: Date): Promise<void> {
  const today = dayInPune(now)
  await takeTurn(tx, `new-chat:${startedBy}`)
  const { kind, seekerIds, ownerId } = await openingFor(tx, startedBy, target, today)
  const { listingId, groupId } = target
  const [created] = await tx
    .insert(conversation)
    .values({ kind, key: keyOf(startedBy, target), listingId, groupId, startedBy, createdAt: now })
    .onConflictDoNothing()
    .returning({ id: conversation.id })
  if (!created) return

  const startedToday = await tx.$count(
    conversation,
    and(eq(conversation.startedBy, startedBy), gte(conversation.createdAt, midnightInPune(today)))
  )
  if (startedToday > LIMITS.newConversationsPerDay) throw new Refusal('too-many-chats', DAILY_LIMIT)

  await tx.insert(participant).values(
    seekerIds.concat(ownerId ?? []).map((userId) => ({
      conversationId: created.id,
      userId,
      isOwner: userId === ownerId,
      activeAt: userId === startedBy ? now : null
    }))
  )
}

/** Starting a conversation that exists gives it back, and costs nothing. */
export async function startConversation(
  context: Context,
  actor: Actor,
  target: ChatTarget
): Promise<ConversationView> {
  const { db, settings, now } = context
  const wanted = { userId: actor.id, key: keyOf(actor.id, target), limit: 1 }
  let [row] = await views.byKey(db).execute(wanted)
  if (!row) {
    await db.transaction((tx) => create(tx, actor.id, target, now()))
    ;[row] = await views.byKey(db).execute(wanted)
  }
  if (!row) throw new Refusal('not-allowed', JOINED_LATER)
  if (row.closedReason === 'blocked') throw refusalFor('blocked')
  return row.activeAt ? toView(settings, row) : bringToInbox(context, actor, row.id)
}
