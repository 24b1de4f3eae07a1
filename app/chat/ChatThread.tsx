import { type ReactNode, useCallback } from 'react'
import { View } from 'react-native'

import { useNavigation } from '@react-navigation/native'

import { EmptyThread } from '@/components/chat/EmptyThread'
import { ThreadList } from '@/components/chat/ThreadList'
import type { ConversationView, StoredMessage } from '@/domain/contracts/chat'
import { useReadMark } from '@/hooks/chat/useReadMark'
import { useThread } from '@/hooks/chat/useThread'
import { useUnsent } from '@/hooks/chat/useUnsent'
import { useMe } from '@/hooks/session/useMe'
import { useAppDispatch } from '@/hooks/useStore'
import { draftAppended } from '@/store/chat/outbox'
import { getOpeners } from '@/utils/chat/openers'
import { isGroupChat } from '@/utils/chat/words'

type Props = { conversation: ConversationView }

export function ChatThread({ conversation }: Props): ReactNode {
  const { id, closed, participants } = conversation
  const navigation = useNavigation()
  const dispatch = useAppDispatch()
  const me = useMe()
  const thread = useThread(id)
  const unsentActions = useUnsent()
  useReadMark(id)

  const reportFraud = useCallback(
    ({ senderId, senderName }: StoredMessage) =>
      navigation.navigate('Report', {
        targetType: 'user',
        targetId: senderId!,
        userId: senderId!,
        name: senderName,
        conversationId: id,
        reason: 'fraud'
      }),
    [navigation, id]
  )
  const openListing = useCallback(
    (listingId: string) => navigation.navigate('ListingDetail', { id: listingId }),
    [navigation]
  )

  return (
    <View className="flex-1 overflow-hidden">
      <ThreadList
        thread={thread}
        myId={me.id}
        named={isGroupChat(conversation) || participants.length === 1}
        closed={closed}
        onReportFraud={reportFraud}
        onOpenListing={openListing}
        {...unsentActions}
        empty={
          <EmptyThread
            openers={closed ? [] : getOpeners(conversation, me.id)}
            onSelectOpener={(text) => dispatch(draftAppended({ conversationId: id, text }))}
          />
        }
      />
    </View>
  )
}
