import { and, desc, eq, ne } from 'drizzle-orm'

import type { Db } from '@/db/connection'
import { message, participant } from '@/db/schema/chat'
import { listing } from '@/db/schema/listing'
import { searchProfile } from '@/db/schema/searchProfile'
import { user } from '@/db/schema/user'
import type { ListingFacts } from '@/domain/contracts/listing'
import type { ReportForm } from '@/domain/contracts/trust'
import { LISTING_GONE, Refusal } from '@/domain/errors'
import type { Actor } from '@/server/auth/sessions'
import { reachesParticipant } from '@/server/chat/messages'
import type { Context } from '@/server/context'
import { factColumns, toFacts } from '@/server/listings/facts'

const MESSAGES_KEPT = 50

type Evidence = { reportedUserId: string; reportedPhoneHash: string | null; snapshot: object }

async function listingAsShown(
  { db, settings }: Context,
  actor: Actor,
  id: string
): Promise<ListingFacts> {
  const [row] = await db
    .select(factColumns(actor.id))
    .from(listing)
    .where(and(eq(listing.id, id), ne(listing.status, 'draft')))
  if (!row) throw new Refusal('listing-gone', LISTING_GONE)
  return toFacts(settings, row)
}

/** Only messages that reached the reporter, so a chat that they are not in gives none. */
async function messagesReceived(
  db: Db,
  actor: Actor,
  conversationId: string,
  senderId: string
): Promise<{ text: string; createdAt: Date }[]> {
  const latest = await db
    .select({ text: message.text, createdAt: message.createdAt })
    .from(message)
    .innerJoin(participant, reachesParticipant)
    .where(
      and(
        eq(message.conversationId, conversationId),
        eq(message.senderId, senderId),
        eq(participant.userId, actor.id)
      )
    )
    .orderBy(desc(message.seq))
    .limit(MESSAGES_KEPT)
  return latest.reverse()
}

/** What a moderator needs to judge a report, copied now so that no edit or deletion hides it. */
export async function gatherEvidence(
  context: Context,
  actor: Actor,
  { targetType, targetId, conversationId }: ReportForm
): Promise<Evidence> {
  const place =
    targetType === 'listing' ? await listingAsShown(context, actor, targetId) : undefined
  const reportedUserId = place?.ownerId ?? targetId
  if (reportedUserId === actor.id) {
    throw new Refusal('not-allowed', 'You cannot report yourself or your own listing.')
  }
  const { name, role, phoneHash } = user
  const [found] = await context.db
    .select({ phoneHash, name, role, flatmateNote: searchProfile.flatmateNote })
    .from(user)
    .leftJoin(searchProfile, eq(searchProfile.userId, user.id))
    .where(eq(user.id, reportedUserId))
  if (!found) throw new Refusal('not-found', 'This person is no longer on Kholi.')

  const { phoneHash: reportedPhoneHash, ...person } = found
  const messages = conversationId
    ? await messagesReceived(context.db, actor, conversationId, reportedUserId)
    : undefined
  return { reportedUserId, reportedPhoneHash, snapshot: { user: person, listing: place, messages } }
}
