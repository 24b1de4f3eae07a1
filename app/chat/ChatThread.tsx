import { type ReactNode, useCallback } from 'react'
import { Text, View } from 'react-native'

import { useNavigation } from '@react-navigation/native'

import { ThreadList } from '@/components/chat/ThreadList'
import type { ConversationView, StoredMessage } from '@/domain/contracts/chat'
import { useReadMark } from '@/hooks/chat/useReadMark'
import { useThread } from '@/hooks/chat/useThread'
import { useUnsent } from '@/hooks/chat/useUnsent'
import { useMe } from '@/hooks/session/useMe'
import { isGroupChat } from '@/utils/chat/words'

type Props = { conversation: ConversationView }

function opener({ listing, participants }: ConversationView, myId: string): string {
  if (!listing) return 'Say hello, and what kind of home you have in mind.'
  return participants.some(({ id, isOwner }) => id === myId && isOwner)
    ? 'Say hello, and when the place can be seen.'
    : 'Say who is moving in and when, and ask for a time to visit.'
}

export function ChatThread({ conversation }: Props): ReactNode {
  const { id, closed, participants } = conversation
  const navigation = useNavigation()
  const me = useMe()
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

  return (
    <View className="flex-1 overflow-hidden">
      <ThreadList
        thread={useThread(id)}
        myId={me.id}
        named={isGroupChat(conversation) || participants.length === 1}
        closed={closed}
        onReportFraud={reportFraud}
        {...useUnsent()}
        empty={
          <View className="flex-1 justify-center gap-1 px-10">
            <Text className="text-center text-lg font-bold text-gray-800">No messages yet</Text>
            {!closed && (
              <Text className="text-center text-base text-gray-600">
                {opener(conversation, me.id)}
              </Text>
            )}
          </View>
        }
      />
    </View>
  )
}
