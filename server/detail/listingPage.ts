import { and, eq, or, sql } from 'drizzle-orm'

import { listing } from '@/db/schema/listing'
import type { ListingDetail, Offer } from '@/domain/contracts/detail'
import { type Point, recordId } from '@/domain/contracts/fields'
import { LISTING_GONE, Refusal } from '@/domain/errors'
import type { Actor } from '@/server/auth/sessions'
import { otherOffers, twin, visibleTo } from '@/server/browse/visibility'
import { seesExactPin } from '@/server/chat/listingChats'
import type { Context } from '@/server/context'
import { listingUrl } from '@/server/links/pages'
import { factColumns, toFacts } from '@/server/listings/facts'
import { readOwnListing } from '@/server/listings/own'

const viewer = sql.placeholder('viewer')

/** The true pin leaves the database only for someone who may see it. */
const exactPin = sql`case when ${seesExactPin(viewer)}
  then json_build_object('lat', ${listing.trueLat}, 'lng', ${listing.trueLng}) end`

const offers = sql`to_json(array(
  select json_build_object('id', ${twin.id}, 'isBroker', ${twin.ownerRole} = 'broker',
    'rent', ${twin.rent}, 'deposit', ${twin.deposit},
    'brokerage', case when ${twin.ownerRole} = 'broker' then ${twin.brokerage} end)
  ${otherOffers} and ${visibleTo(viewer, twin)} order by ${twin.flatSince}, ${twin.id}))`

/** Reads one listing as this person may see it. */
export function detailReader(
  context: Context
): (actor: Actor, id: string) => Promise<ListingDetail> {
  const query = context.db
    .select({
      ...factColumns(viewer),
      exactPin: sql<Point | null>`${exactPin}`,
      offers: sql<Offer[]>`${offers}`
    })
    .from(listing)
    .where(
      and(eq(listing.id, sql.placeholder('id')), or(eq(listing.ownerId, viewer), visibleTo(viewer)))
    )
    .prepare('listing_detail')

  return async (actor, id) => {
    // A link that was cut short on its way is a listing that is not there, not bad input.
    const [row] = await query.execute({ viewer: actor.id, id: recordId.safeParse(id).data ?? null })
    if (!row) throw new Refusal('listing-gone', LISTING_GONE)
    const isOwn = row.ownerId === actor.id
    return {
      ...(isOwn ? await readOwnListing(context, actor, row.id) : toFacts(context.settings, row)),
      ...row.exactPin,
      pinIsExact: isOwn || !!row.exactPin,
      shareUrl: listingUrl(context.settings, row.id),
      offers: row.offers
    }
  }
}
