import { type SQL, sql } from 'drizzle-orm'

import { listing } from '@/db/schema/listing'
import type { ListingCard } from '@/domain/contracts/listingCard'
import type { Role } from '@/domain/vocabulary'
import { otherOffers, twin, type Viewer, visibleTo } from '@/server/browse/visibility'
import { photoAddresses } from '@/server/photos/addresses'
import type { Settings } from '@/server/settings'

const PUBLIC_COLUMNS = {
  id: listing.id,
  ownerId: listing.ownerId,
  ownerRole: listing.ownerRole,
  status: listing.status,
  type: listing.type,
  rent: listing.rent,
  deposit: listing.deposit,
  size: listing.size,
  furnishing: listing.furnishing,
  food: listing.food,
  gender: listing.gender,
  bedsPerRoom: listing.bedsPerRoom,
  meals: listing.meals,
  availableFrom: listing.availableFrom,
  locality: listing.locality,
  publicLat: listing.publicLat,
  publicLng: listing.publicLng,
  lastConfirmedAt: listing.lastConfirmedAt,
  createdAt: listing.createdAt
}

type CardColumns = typeof PUBLIC_COLUMNS & { photoIds: SQL<string[]>; otherRoles: SQL<Role[]> }
export type CardRow = Pick<typeof listing.$inferSelect, keyof typeof PUBLIC_COLUMNS> & {
  photoIds: string[]
  otherRoles: Role[]
}

/** The listing's photo ids, cover first. The driver parses JSON faster than a PostgreSQL array. */
export const photoIds = sql<string[]>`to_json(array(
  select photo.id from photo where photo.listing_id = listing.id order by photo.position, photo.id))`

/** What to select from `listing` for a card. It holds no true pin. */
export function cardColumns(viewer: Viewer): CardColumns {
  // Drizzle drops table names from a selection's own columns, but not from nested SQL.
  const roles = sql`case when ${listing.flatId} is null then '{}'
    else array(select ${twin.ownerRole} ${otherOffers} and ${visibleTo(viewer, twin)}) end`
  return { ...PUBLIC_COLUMNS, photoIds, otherRoles: sql<Role[]>`${roles}` }
}

export function toCard({ PUBLIC_URL }: Settings, row: CardRow): ListingCard {
  const { photoUrls, thumbUrls } = photoAddresses(PUBLIC_URL, row.photoIds)
  return {
    id: row.id,
    ownerId: row.ownerId,
    isBroker: row.ownerRole === 'broker',
    status: row.status,
    type: row.type,
    rent: row.rent,
    deposit: row.deposit,
    size: row.size,
    furnishing: row.furnishing,
    food: row.food,
    gender: row.gender,
    bedsPerRoom: row.bedsPerRoom,
    meals: row.meals,
    availableFrom: row.availableFrom,
    locality: row.locality,
    lat: row.publicLat,
    lng: row.publicLng,
    photoUrls,
    thumbUrls,
    alsoListed: row.otherRoles.length,
    ownerAlsoOffers: row.otherRoles.some((role) => role !== 'broker'),
    lastConfirmedAt: row.lastConfirmedAt.toISOString(),
    createdAt: row.createdAt.toISOString()
  }
}
