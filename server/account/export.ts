import { and, arrayContains, eq, getTableColumns, inArray, isNotNull, or } from 'drizzle-orm'

import type { Db } from '@/db/connection'
import { areaRequest } from '@/db/schema/areaRequest'
import { deviceToken, session } from '@/db/schema/auth'
import { conversation, message, participant } from '@/db/schema/chat'
import { flatmateDismissal, flatmateGroup, groupCandidate, groupMember } from '@/db/schema/group'
import { listing } from '@/db/schema/listing'
import { match } from '@/db/schema/match'
import { formerListing } from '@/db/schema/matchNews'
import { saved } from '@/db/schema/saved'
import { formerSearch, searchProfile } from '@/db/schema/searchProfile'
import { block, report } from '@/db/schema/trust'
import { user } from '@/db/schema/user'
import type { DataExport } from '@/domain/contracts/account'
import { readProfile } from '@/server/account/profile'
import type { Actor } from '@/server/auth/sessions'
import { photoIds } from '@/server/browse/cards'
import type { Context } from '@/server/context'
import { photoAddresses } from '@/server/photos/addresses'

type Queries = Record<string, PromiseLike<unknown[]>>

function accountRecords(db: Db, me: string): Queries {
  const { targetType, targetId, reason, note, createdAt, closedAt } = report
  return {
    activity: db
      .select({ lastActiveAt: user.lastActiveAt, mutedPushes: user.mutedPushes })
      .from(user)
      .where(eq(user.id, me)),
    sessions: db
      .select({ renewedAt: session.renewedAt, pushPlatform: deviceToken.platform })
      .from(session)
      .leftJoin(deviceToken, eq(deviceToken.sessionHash, session.tokenHash))
      .where(eq(session.userId, me)),
    blocks: db
      .select({ userId: block.knownId, name: block.knownName, createdAt: block.createdAt })
      .from(block)
      .where(eq(block.blockerId, me)),
    // Without the snapshot, which holds the other person's full name.
    reports: db
      .select({ targetType, targetId, reason, note, createdAt, closedAt })
      .from(report)
      .where(eq(report.reporterId, me))
  }
}

function searchRecords(db: Db, me: string): Queries {
  const myListings = db.select({ id: listing.id }).from(listing).where(eq(listing.ownerId, me))
  const dismissedByMe = arrayContains(match.dismissedBy, [me])
  return {
    search: db.select().from(searchProfile).where(eq(searchProfile.userId, me)),
    formerSearches: db.select().from(formerSearch).where(eq(formerSearch.id, me)),
    formerListings: db.select().from(formerListing).where(inArray(formerListing.id, myListings)),
    saved: db
      .select({ listingId: saved.listingId, createdAt: saved.createdAt })
      .from(saved)
      .where(eq(saved.userId, me)),
    dismissedListings: db
      .select({ listingId: match.listingId })
      .from(match)
      .where(and(eq(match.seekerId, me), dismissedByMe)),
    dismissedSeekers: db
      .select({ listingId: match.listingId, seekerId: match.seekerId })
      .from(match)
      .where(and(inArray(match.listingId, myListings), dismissedByMe)),
    dismissedFlatmates: db.select().from(flatmateDismissal).where(eq(flatmateDismissal.userId, me)),
    areaRequests: db.select().from(areaRequest).where(eq(areaRequest.userId, me))
  }
}

function socialRecords(db: Db, me: string): Queries {
  const { id, kind, listingId, groupId, createdAt } = conversation
  const { declined, numberShownTo } = participant
  const { conversationId, text } = message
  // A chat that someone else opened and never wrote in stays hidden here too.
  const knownToMe = or(isNotNull(participant.activeAt), declined, eq(conversation.startedBy, me))
  return {
    conversations: db
      .select({ id, kind, listingId, groupId, createdAt, declined, numberShownTo })
      .from(participant)
      .innerJoin(conversation, eq(id, participant.conversationId))
      .where(and(eq(participant.userId, me), knownToMe)),
    // What others wrote is theirs, and may hold their number or address.
    messagesSent: db
      .select({ conversationId, text, createdAt: message.createdAt })
      .from(message)
      .where(eq(message.senderId, me))
      .orderBy(message.createdAt, message.seq),
    groups: db
      .select({ ...getTableColumns(flatmateGroup), joinedAt: groupMember.joinedAt })
      .from(groupMember)
      .innerJoin(flatmateGroup, eq(flatmateGroup.id, groupMember.groupId))
      .where(eq(groupMember.userId, me)),
    groupInvites: db
      .select()
      .from(groupCandidate)
      .where(or(eq(groupCandidate.userId, me), eq(groupCandidate.invitedBy, me)))
  }
}

async function listingRecords({ db, settings }: Context, me: string): Promise<unknown[]> {
  const { dedupHash, ...columns } = getTableColumns(listing)
  const rows = await db
    .select({ ...columns, photoIds })
    .from(listing)
    .where(eq(listing.ownerId, me))
    .orderBy(listing.createdAt)
  return rows.map((row) => ({ ...row, ...photoAddresses(settings.PUBLIC_URL, row.photoIds) }))
}

/** The queries run in turn, so that one export never holds the whole pool. */
export async function exportData(context: Context, actor: Actor): Promise<DataExport> {
  const profile = await readProfile(context, actor)
  const records: DataExport['records'] = { listings: await listingRecords(context, actor.id) }
  for (const queriesOf of [searchRecords, socialRecords, accountRecords]) {
    for (const [kind, query] of Object.entries(queriesOf(context.db, actor.id))) {
      records[kind] = await query
    }
  }
  return { exportedAt: context.now().toISOString(), profile, records }
}
