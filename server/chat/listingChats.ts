import { type SQL, sql } from 'drizzle-orm'

import type { Viewer } from '@/server/browse/visibility'
import { notBlocked } from '@/server/trust/blockRule'

// Each of these is an expression over `listing`. The viewer is nested, because Drizzle drops the
// table's name from a column at the top of a selection.

const placesInItsChats = (viewer: Viewer): SQL => sql`from conversation as chat
  join participant as place on place.conversation_id = chat.id and place.user_id = ${viewer}
  where chat.listing_id = listing.id`

/** How many messages about this listing the viewer has yet to read. */
export function unreadCount(viewer: Viewer): SQL<number> {
  return sql<number>`(select coalesce(sum(place.unread), 0)::int ${placesInItsChats(viewer)})`
}

/** Whether a chat has revealed this listing's true pin to the viewer. */
export function seesExactPin(viewer: Viewer): SQL<boolean> {
  return sql<boolean>`(exists (select ${placesInItsChats(viewer)} and place.saw_reveal)
    and ${notBlocked(viewer, sql`listing.owner_id`)})`
}

/** The id of the seeker's own chat about this listing, once either side has written in it. */
export function conversationWith(seeker: Viewer): SQL<string | null> {
  return sql<string | null>`(select chat.id from conversation as chat
    where chat.key = listing.id || ':' || ${sql`${seeker}`}::uuid
    and exists (select from message where message.conversation_id = chat.id))`
}
