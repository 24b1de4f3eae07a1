import type { ListingDetail } from '@/domain/contracts/detail'
import { listingHeadline } from '@/domain/listingWords'
import { formatRupees } from '@/domain/rupees'
import { useServices } from '@/hooks/useServices'
import { toast } from '@/utils/toast'

export function useShareListing(): (listing: ListingDetail) => Promise<void> {
  const { sharing } = useServices()
  return (listing) => {
    const summary = `${listingHeadline(listing)}, ${formatRupees(listing.rent)} a month`
    return sharing.shareText(`${summary}, on Kholi: ${listing.shareUrl}`).catch(toast.failure)
  }
}
