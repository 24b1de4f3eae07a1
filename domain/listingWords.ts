import { type ListingType, type Locality, LOCALITY_NAMES, type Size } from '@/domain/vocabulary'

type Kind = { type: ListingType; size: Size }

/** What one month's rent pays for. */
export const RENT_BASIS: Record<ListingType, string> = {
  room: 'per room',
  pg: 'per bed',
  shared: 'per bed',
  flat: 'whole flat'
}

export function sizeLabel(size: Size): string {
  return size === '4+' ? '4+ BHK' : size
}

/** "Room in a 2BHK", as cards, pushes and shared links all name it. */
export function listingTitle({ type, size }: Kind): string {
  const flat = sizeLabel(size)
  return {
    room: `Room in a ${flat}`,
    pg: `PG bed in a ${flat}`,
    shared: `Shared room in a ${flat}`,
    flat: `${flat} flat`
  }[type]
}

/** "Room in a 2BHK, Wakad". */
export function listingHeadline(listing: Kind & { locality: Locality }): string {
  return `${listingTitle(listing)}, ${LOCALITY_NAMES[listing.locality]}`
}
