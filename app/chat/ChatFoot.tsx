import type { ReactNode } from 'react'
import { Text, View } from 'react-native'

import { useNavigation } from '@react-navigation/native'

import { Composer } from '@/components/chat/Composer'
import { NumbersLine } from '@/components/chat/NumbersLine'
import { ActionButton } from '@/components/common/ActionButton'
import { Banner } from '@/components/common/Banner'
import { type ConversationView, WHY_CLOSED } from '@/domain/contracts/chat'
import { useChatChoices } from '@/hooks/chat/useChatChoices'
import { useComposer } from '@/hooks/chat/useComposer'
import { useMe } from '@/hooks/session/useMe'
import { isListingOwner } from '@/utils/chat/words'

type Props = { conversation: ConversationView; typing: boolean }

/** The field and what goes above it, or why there is no field. */
export function ChatFoot({ conversation, typing }: Props): ReactNode {
  const navigation = useNavigation()
  const me = useMe()
  const composer = useComposer(conversation.id)
  const choices = useChatChoices(conversation)

  if (conversation.closedReason) {
    return (
      <Banner
        tone="neutral"
        icon="lock-closed-outline"
        message={WHY_CLOSED[conversation.closedReason]}
        className="mx-4 mb-3 mt-1">
        {composer.text ? (
          <Text selectable numberOfLines={4} className="text-sm italic text-gray-700">
            {`You were writing: ${composer.text}`}
          </Text>
        ) : null}
        {conversation.listing && !isListingOwner(conversation, me.id) && (
          <ActionButton
            variant="link"
            label="Find another place"
            onPress={() => navigation.navigate('Home', { screen: 'Explore' }, { pop: true })}
            className="-my-2 self-start"
          />
        )}
      </Banner>
    )
  }

  return (
    <View className="border-t border-gray-200">
      <NumbersLine conversation={conversation} myId={me.id} typing={typing} {...choices} />
      <Composer {...composer} />
    </View>
  )
}
