import { recordId } from '@/domain/contracts/fields'
import type { ListingCard } from '@/domain/contracts/listingCard'
import { listingHeadline } from '@/domain/listingWords'
import { formatRupees } from '@/domain/rupees'
import { destinationOfLink } from '@/utils/destinations'

/** A URL with its query string, and one trailing full stop or comma. */
const LINK_WITH_SEPARATOR = /(?:https?|kholi):\/\/[\w.:-]*\/[\w/-]+(?:\?\w+=[\w=&%-]*)?[.,]?/gi

/** The message text with which a member proposes `listing` to their group. */
export function formatListingSuggestion(listing: ListingCard): string {
  const summary = `${listingHeadline(listing)}, ${formatRupees(listing.rent)}`
  return `How about this one? ${summary} kholi://l/${listing.id}`
}

/** Returns the id in the first listing link in `text`, and `text` without a `kholi://` link. */
export function extractListingLink(text: string): { text: string; listingId?: string } {
  for (const link of text.match(LINK_WITH_SEPARATOR) ?? []) {
    const destination = destinationOfLink(link)
    if (destination?.name !== 'ListingDetail') continue
    const { data: listingId } = recordId.safeParse(destination.params.id)
    if (!listingId) continue
    // A web URL may belong to another site, so it stays visible.
    if (/^http/i.test(link)) return { listingId, text }
    const linkIndex = text.indexOf(link)
    const textBefore = text.slice(0, linkIndex).trimEnd()
    const textAfter = text.slice(linkIndex + link.length).trimStart()
    return { listingId, text: `${textBefore} ${textAfter}`.trim() || 'A listing' }
  }
  return { text }
}
