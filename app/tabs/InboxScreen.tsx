import type { ReactNode } from 'react'

import { useNavigation } from '@react-navigation/native'

import { ChatList } from '@/app/chat/ChatList'
import { Page } from '@/components/common/Page'
import { EmptyState } from '@/components/common/States'
import { useMe } from '@/hooks/session/useMe'

const FOR_SEEKERS = {
  message:
    'Message an owner from any listing. Your number stays private until you have both written.',
  label: 'Explore places',
  screen: 'Explore'
} as const

const FOR_OWNERS = {
  message:
    'Seekers who write about your places appear here. You can also write first to those who match.',
  label: 'See my properties',
  screen: 'Properties'
} as const

export function InboxScreen(): ReactNode {
  const navigation = useNavigation()
  const { message, label, screen } = useMe().role === 'seeker' ? FOR_SEEKERS : FOR_OWNERS
  return (
    <Page title="Inbox" offlineNote="Showing your recent chats">
      <ChatList
        empty={
          <EmptyState
            icon="chatbubbles-outline"
            title="No chats yet."
            message={message}
            action={{ label, onPress: () => navigation.navigate('Home', { screen }) }}
          />
        }
      />
    </Page>
  )
}
