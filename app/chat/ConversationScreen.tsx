import type { ReactNode } from 'react'

import { OpenChat } from '@/app/chat/OpenChat'
import type { ScreenProps } from '@/app/navigation/routes'
import { Page } from '@/components/common/Page'
import { EmptyState, ErrorState, LoadingState } from '@/components/common/States'
import { useConversation } from '@/hooks/chat/useConversation'

export function ConversationScreen({ route, navigation }: ScreenProps<'Chat'>): ReactNode {
  const { conversation, gone, error, retry } = useConversation(route.params.id)
  if (conversation) return <OpenChat key={conversation.id} conversation={conversation} />

  const waiting = error ? <ErrorState error={error} onRetry={retry} /> : <LoadingState />
  return (
    <Page title="Chat">
      {gone ? (
        <EmptyState
          icon="chatbubbles-outline"
          title="This chat is not available"
          message="A group’s chats are open only to its members."
          action={{
            label: 'Go to Inbox',
            onPress: () => navigation.popTo('Home', { screen: 'Inbox' })
          }}
        />
      ) : (
        waiting
      )}
    </Page>
  )
}
