import { sql } from 'drizzle-orm'

import type { Db } from '@/db/connection'
import { perDatabase } from '@/db/prepared'
import { listing } from '@/db/schema/listing'
import { isActive } from '@/server/browse/visibility'
import { SAME_PICTURE_BITS } from '@/server/photos/fingerprint'
import { type Offer, SAME_FLAT, type ShownPhoto } from '@/server/photos/likeness'

type Lookalike = Offer & { active: boolean; flatId: string | null; flatSince: Date | null }

/** At Pune's latitude a degree is over 100 km in either direction. */
const DEGREES = SAME_FLAT.metres / 100_000
const LOWEST_RENT = 1 - SAME_FLAT.rentPercent / 100

const shownPhotos = sql<ShownPhoto[]>`to_json(array(
  select json_build_object('fingerprint', fingerprint,
    'shownAt', floor(extract(epoch from coalesce(shown_at, photo.created_at)) * 1000))
  from photo where photo.listing_id = listing.id))`

const lookalikeIds = sql`
  with alike as (
    select id, flat_id from listing where id = ${sql.placeholder('listingId')}
    union
    select near.id, near.flat_id
    from listing as own
    join listing as near on near.status = 'active' and near.type = own.type and near.size = own.size
      and near.public_lat between own.public_lat - ${DEGREES} and own.public_lat + ${DEGREES}
      and near.public_lng between own.public_lng - ${DEGREES} and own.public_lng + ${DEGREES}
      and near.rent between floor(own.rent * ${LOWEST_RENT}::numeric)::int
        and ceil(own.rent / ${LOWEST_RENT}::numeric)::int
    where own.id = ${sql.placeholder('listingId')} and exists (
      select from photo as ours, photo as theirs
      where ours.listing_id = own.id and theirs.listing_id = near.id
        and bit_count(ours.fingerprint # theirs.fingerprint) <= ${SAME_PICTURE_BITS})
  )
  select id from alike union select listing.id from alike join listing using (flat_id)`

const getStatement = perDatabase((db) =>
  db
    .select({
      id: listing.id,
      ownerId: listing.ownerId,
      type: listing.type,
      size: listing.size,
      rent: listing.rent,
      lat: listing.publicLat,
      lng: listing.publicLng,
      photos: shownPhotos,
      active: isActive(),
      flatId: listing.flatId,
      flatSince: listing.flatSince
    })
    .from(listing)
    .where(sql`${listing.id} = any(array(${lookalikeIds}))`)
    .prepare('read_lookalikes')
)

/** The listing, the similar listings nearby that share a photo with it, and all in their flats. */
export function readLookalikes(tx: Db, listingId: string): Promise<Lookalike[]> {
  return getStatement(tx).execute({ listingId })
}
