import type { ListingInput } from '@/domain/contracts/listing'

export const DUPLICATE_LISTING = 'You already have this listing.'
export const OUTSIDE_COVERAGE =
  'Kholi does not cover this spot yet. Move the pin inside one of the outlined areas.'
export const PHOTO_NEEDED = 'Add at least one photo of the place.'

export function capReached(cap: number): string {
  return `You can have ${cap} active listings at a time. Pause one or mark it let to make room.`
}

export type DedupFacts = Pick<ListingInput, 'type' | 'rent' | 'lat' | 'lng'>

/** Two listings are duplicates when the SHA-256 of this text is the same for both. */
export function dedupText(ownerId: string, { type, rent, lat, lng }: DedupFacts): string {
  return [ownerId, type, rent, lat.toFixed(3), lng.toFixed(3)].join('|')
}
