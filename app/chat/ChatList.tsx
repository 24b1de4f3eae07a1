import type { ReactElement, ReactNode } from 'react'

import { useNavigation } from '@react-navigation/native'

import { OrphanedMessages } from '@/app/chat/OrphanedMessages'
import { InboxRow } from '@/components/chat/InboxRow'
import { PagedList } from '@/components/common/PagedList'
import type { ConversationView } from '@/domain/contracts/chat'
import { useInbox } from '@/hooks/chat/useInbox'
import { useMe } from '@/hooks/session/useMe'
import { useAppSelector } from '@/hooks/useStore'
import { formatPreview } from '@/utils/chat/words'

function Row({ conversation }: { conversation: ConversationView }): ReactNode {
  const { id } = conversation
  const navigation = useNavigation()
  const me = useMe()
  const preview = useAppSelector(({ outbox }) =>
    formatPreview(conversation, me.id, {
      queued: outbox.messages.findLast(({ conversationId }) => conversationId === id),
      draft: outbox.drafts[id]
    })
  )
  return (
    <InboxRow
      conversation={conversation}
      preview={preview}
      onPress={() => navigation.navigate('Chat', { id })}
    />
  )
}

type Props = { listingId?: string; empty: ReactElement }

export function ChatList({ listingId, empty }: Props): ReactNode {
  return (
    <PagedList
      list={useInbox(listingId)}
      keyOf={({ id }) => id}
      renderItem={(conversation) => <Row conversation={conversation} />}
      header={listingId ? null : <OrphanedMessages />}
      empty={empty}
      gap={0}
    />
  )
}
