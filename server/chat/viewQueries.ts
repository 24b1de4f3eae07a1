import { and, desc, eq, type SQL, sql } from 'drizzle-orm'

import type { Db } from '@/db/connection'
import { perDatabase } from '@/db/prepared'
import { conversation, message, participant, standing } from '@/db/schema/chat'
import { flatmateGroup } from '@/db/schema/group'
import { listing } from '@/db/schema/listing'
import { user } from '@/db/schema/user'
import type { Presence } from '@/domain/reveal'
import { photoIds } from '@/server/browse/cards'
import { messageColumns } from '@/server/chat/messages'
import type { ViewRow } from '@/server/chat/view'

type ViewQuery = { execute: (values: Record<string, unknown>) => Promise<ViewRow[]> }

const people = sql<Presence[]>`(select json_agg(json_build_object(
    'id', person.id, 'name', person.name, 'phone', person.phone, 'isOwner', place.is_owner,
    'replied', place.replied, 'introduced', place.introduced, 'numberShownTo', place.number_shown_to
  ) order by place.is_owner desc, person.id)
  from participant as place join "user" as person on person.id = place.user_id
  where place.conversation_id = ${conversation.id})`

/** One row for each participant that `which` picks, so a page is cut before anything is joined. */
function prepareViews(db: Db, name: string, which: SQL | undefined): ViewQuery {
  const viewer = db
    .select()
    .from(participant)
    .where(which)
    .orderBy(desc(participant.activeAt), desc(participant.conversationId))
    .limit(sql.placeholder('limit'))
    .as('viewer')
  const own = db
    .select()
    .from(standing)
    .where(
      and(eq(standing.conversationId, viewer.conversationId), eq(standing.userId, viewer.userId))
    )
    .limit(1)
    .as('own')

  return db
    .select({
      id: conversation.id,
      kind: conversation.kind,
      groupId: conversation.groupId,
      groupName: flatmateGroup.name,
      startedBy: conversation.startedBy,
      revealed: conversation.revealed,
      keptSummary: conversation.keptSummary,
      place: {
        id: listing.id,
        ownerId: listing.ownerId,
        ownerRole: listing.ownerRole,
        status: listing.status,
        type: listing.type,
        size: listing.size,
        locality: listing.locality,
        rent: listing.rent,
        lat: listing.trueLat,
        lng: listing.trueLng
      },
      photoIds,
      viewerId: viewer.userId,
      activeAt: viewer.activeAt,
      unread: viewer.unread,
      sawReveal: viewer.sawReveal,
      hearers: own.hearers,
      closedReason: own.closedReason,
      people,
      last: messageColumns
    })
    .from(viewer)
    .crossJoinLateral(own)
    .innerJoin(conversation, eq(conversation.id, viewer.conversationId))
    .leftJoin(listing, eq(listing.id, conversation.listingId))
    .leftJoin(flatmateGroup, eq(flatmateGroup.id, conversation.groupId))
    .leftJoin(
      message,
      and(eq(message.conversationId, viewer.conversationId), eq(message.seq, viewer.lastSeq))
    )
    .leftJoin(user, eq(user.id, message.senderId))
    .orderBy(desc(viewer.activeAt), desc(viewer.conversationId))
    .prepare(name)
}

const viewsWhere = (name: string, ...which: SQL[]): ((db: Db) => ViewQuery) =>
  perDatabase((db) => prepareViews(db, name, and(...which)))

const value = sql.placeholder
const mine = eq(participant.userId, value('userId'))
const here = eq(participant.conversationId, value('id'))
const keyed = sql`${participant.conversationId} =
  (select id from conversation where key = ${value('key')})`
const aboutListing = sql`${participant.conversationId} in
  (select id from conversation where listing_id = ${value('listingId')})`
const pastCursor = sql`(${participant.activeAt}, ${participant.conversationId})
  < (${value('activeAt')}, ${value('id')})`

export const views = {
  byId: viewsWhere('chat_by_id', mine, here),
  byKey: viewsWhere('chat_by_key', mine, keyed),
  forEveryone: viewsWhere('chat_for_everyone', here),
  inbox: viewsWhere('inbox', mine, pastCursor),
  listingInbox: viewsWhere('listing_inbox', mine, pastCursor, aboutListing)
}
