import type { ReactNode } from 'react'
import { Text, View } from 'react-native'

import { ActionButton } from '@/components/common/ActionButton'
import { Icon } from '@/components/common/Icon'
import { COLOURS } from '@/constants/theme'
import type { ConversationView } from '@/domain/contracts/chat'
import { formatRevealNotice } from '@/utils/chat/words'

type Props = {
  conversation: ConversationView
  myId: string
  /** With the keyboard up, the buttons give their room to the messages. */
  typing: boolean
  sharing: boolean
  onShare: () => void
  onDecline: () => void
}

/** Above the field: when numbers are exchanged, and what a person can do besides replying. */
export function NumbersLine({
  conversation,
  myId,
  typing,
  sharing,
  onShare,
  onDecline
}: Props): ReactNode {
  const line = formatRevealNotice(conversation, myId)
  return (
    <View className="px-4">
      {line ? (
        <View className="flex-row gap-2 pt-2.5">
          <Icon name="lock-closed-outline" size={18} color={COLOURS.secondary} />
          <Text maxFontSizeMultiplier={1.3} className="flex-1 text-sm text-gray-600">
            {line}
          </Text>
        </View>
      ) : null}
      {!typing && conversation.shareWith.length > 0 && (
        <View className="-mb-2 flex-row flex-wrap justify-between gap-x-4">
          <ActionButton
            variant="link"
            icon="call-outline"
            label="Share my number"
            busy={sharing}
            onPress={onShare}
          />
          {conversation.canDecline && (
            <ActionButton variant="link" label="Decline" onPress={onDecline} />
          )}
        </View>
      )}
    </View>
  )
}
