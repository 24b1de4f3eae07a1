import type { Point } from '@/domain/contracts/fields'
import { metresBetween } from '@/domain/geo/distance'
import type { ListingType, Size } from '@/domain/vocabulary'
import { isSamePicture } from '@/server/photos/fingerprint'

export const SAME_FLAT = { metres: 500, rentPercent: 15 } as const

export type ShownPhoto = { fingerprint: string | null; shownAt: number }

/** What folding knows of a live listing. */
export type Offer = Point & {
  id: string
  ownerId: string
  type: ListingType
  size: Size
  rent: number
  photos: ShownPhoto[]
}

type Claim = { offer: Offer; since: number }

/** How two people's offers relate when they have pictures in common. */
export type Likeness = {
  /** Who showed those pictures first, and who later. */
  original: Claim
  copy: Claim
  /** The part of all their pictures that both show, up to 1. */
  share: number
  sameFlat: boolean
}

const alike = (one: ShownPhoto, other: ShownPhoto): boolean =>
  isSamePicture(one.fingerprint, other.fingerprint)

/** Oldest first. A picture that was uploaded twice counts once. */
export function distinctPictures(photos: ShownPhoto[]): ShownPhoto[] {
  return [...photos]
    .sort((a, b) => a.shownAt - b.shownAt)
    .filter((photo, at, all) => !all.slice(0, at).some((earlier) => alike(earlier, photo)))
}

const timesOfShared = (offer: Offer, other: Offer): number[] =>
  offer.photos
    .filter((photo) => other.photos.some((theirs) => alike(photo, theirs)))
    .map(({ shownAt }) => shownAt)

function factsAgree(original: Offer, copy: Offer): boolean {
  return (
    original.type === copy.type &&
    original.size === copy.size &&
    Math.abs(copy.rent - original.rent) * 100 <= original.rent * SAME_FLAT.rentPercent &&
    metresBetween(original, copy) <= SAME_FLAT.metres
  )
}

/** Takes offers whose photos are `distinctPictures`. Null means that they may never share a card. */
export function likenessOf(one: Offer, other: Offer): Likeness | null {
  if (one.ownerId === other.ownerId) return null
  const times = [timesOfShared(one, other), timesOfShared(other, one)]
  const shared = Math.min(times[0].length, times[1].length)
  const total = one.photos.length + other.photos.length
  const share = (2 * shared) / total
  // A single picture in common may be the facade that every flat in the tower shows.
  if (shared < 2 && share !== 1) return null

  const mostOfBoth = Math.floor(total / 4) + 1
  const allOfOne = Math.max(3, Math.min(one.photos.length, other.photos.length))
  const needed = Math.min(mostOfBoth, allOfOne)

  // A claim dates from the picture that made up the number, so an old facade gives no head start.
  const deciding = Math.min(Math.max(needed, 2), shared) - 1
  const [original, copy] = [one, other]
    .map((offer, side) => ({ offer, since: times[side][deciding] }))
    .sort((a, b) => a.since - b.since)
  const sameFlat = shared >= needed && factsAgree(original.offer, copy.offer)
  return { original, copy, share, sameFlat }
}
