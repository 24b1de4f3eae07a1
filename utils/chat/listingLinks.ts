import { recordId } from '@/domain/contracts/fields'
import type { ListingCard } from '@/domain/contracts/listingCard'
import { listingHeadline } from '@/domain/listingWords'
import { formatRupees } from '@/domain/rupees'
import { destinationOfLink } from '@/utils/destinations'

/** The message text with which a member proposes `listing` to their group. */
export function formatListingSuggestion(listing: ListingCard): string {
  const summary = `${listingHeadline(listing)}, ${formatRupees(listing.rent)}`
  return `How about this one? ${summary} kholi://l/${listing.id}`
}

/** Finds the first listing link in `text`, and returns its id and the text without the link. */
export function extractListingLink(text: string): { text: string; listingId?: string } {
  for (const token of text.split(/\s+/)) {
    const destination = destinationOfLink(token)
    if (destination?.name !== 'ListingDetail') continue
    const { data: listingId } = recordId.safeParse(destination.params.id)
    if (listingId) return { listingId, text: text.replace(token, '').trim() || 'A listing' }
  }
  return { text }
}
