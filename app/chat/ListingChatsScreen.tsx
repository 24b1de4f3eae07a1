import type { ReactNode } from 'react'

import { ChatList } from '@/app/chat/ChatList'
import type { ScreenProps } from '@/app/navigation/routes'
import { Page } from '@/components/common/Page'
import { EmptyState } from '@/components/common/States'

export function ListingChatsScreen({ route, navigation }: ScreenProps<'ListingChats'>): ReactNode {
  const { listingId } = route.params
  return (
    <Page title="Chats about this place" offlineNote="Showing your recent chats">
      <ChatList
        listingId={listingId}
        empty={
          <EmptyState
            icon="chatbubbles-outline"
            title="No chats yet."
            message="Nobody has written about this place. You can write first to the seekers who match it."
            action={{
              label: 'See matches',
              onPress: () => navigation.navigate('ListingMatches', { listingId })
            }}
          />
        }
      />
    </Page>
  )
}
