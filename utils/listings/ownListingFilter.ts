import type { OwnListing } from '@/domain/contracts/listing'
import { withPlainDigits } from '@/domain/digits'
import { expiresSoon } from '@/domain/freshness'
import { listingHeadline } from '@/domain/listingWords'
import { readRupees } from '@/domain/rupees'
import type { ListingStatus } from '@/domain/vocabulary'

/** `expiring` selects the active listings that have reached the expiry warning. */
export type OwnListingFilter = ListingStatus | 'expiring'

export function isExpiring({ daysLeft }: OwnListing): boolean {
  return daysLeft !== null && expiresSoon(daysLeft)
}

function normalizeText(text: string): string {
  return withPlainDigits(text)
    .toLowerCase()
    .replace(/(\d\+?)[\s-]*(bhk|rk)/g, '$1$2')
    .replace(/\bph(?:ase)?[\s-]*(\d)/g, 'phase$1')
    .replace(/(₹|\brs\b\.?)\s*/g, '')
}

/** True if every term of `query` is the rent, or starts a word of the headline, rent or description. */
export function matchesQuery(listing: OwnListing, query: string): boolean {
  const splitWords = (text: string): string[] => text.match(/[\p{L}\p{M}\p{N}]+/gu) ?? []
  const words = splitWords(
    normalizeText(`${listingHeadline(listing)} ${listing.rent} ${listing.description}`)
  )
  const startsAnyWord = (prefix: string): boolean => words.some((word) => word.startsWith(prefix))
  return normalizeText(query)
    .replace(/(\d),(?=\d)/g, '$1')
    .split(/\s+/)
    .every((term) => readRupees(term) === listing.rent || splitWords(term).every(startsAnyWord))
}
