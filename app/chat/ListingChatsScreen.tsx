import type { ReactNode } from 'react'

import { ChatList } from '@/app/chat/ChatList'
import type { ScreenProps } from '@/app/navigation/routes'
import { Page } from '@/components/common/Page'
import { EmptyState } from '@/components/common/States'
import { listingHeadline } from '@/domain/listingWords'
import { formatRupees } from '@/domain/rupees'
import { useListingDetail } from '@/hooks/detail/useListingDetail'
import { dotted } from '@/utils/cardWords'

export function ListingChatsScreen({ route, navigation }: ScreenProps<'ListingChats'>): ReactNode {
  const { listingId } = route.params
  const { listing } = useListingDetail(listingId)
  // Only an active listing has matches.
  const emptyState =
    listing?.status === 'active'
      ? {
          message: 'You can write first to the seekers who match this place.',
          action: {
            label: 'See matches',
            onPress: () => navigation.navigate('ListingMatches', { listingId })
          }
        }
      : { message: 'Seekers can write about a place while it is on the map.' }

  return (
    <Page
      title="Chats"
      subtitle={listing && dotted([formatRupees(listing.rent), listingHeadline(listing)])}
      offlineNote="Showing your recent chats">
      <ChatList
        listingId={listingId}
        empty={<EmptyState icon="chatbubbles-outline" title="No chats yet." {...emptyState} />}
      />
    </Page>
  )
}
