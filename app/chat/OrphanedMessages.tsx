import type { ReactNode } from 'react'
import { Text } from 'react-native'

import { ActionButton } from '@/components/common/ActionButton'
import { Banner } from '@/components/common/Banner'
import { useUnsent } from '@/hooks/chat/useUnsent'
import { useAppSelector } from '@/hooks/useStore'

/** Refused messages whose conversation the user can no longer open, as after removal from a group. */
export function OrphanedMessages(): ReactNode {
  const outboxMessages = useAppSelector(({ outbox }) => outbox.messages)
  const conversations = useAppSelector(({ chats }) => chats.conversations)
  const { onDiscard } = useUnsent()
  const orphanedMessages = outboxMessages.filter(
    ({ refusal, conversationId }) =>
      refusal && !conversations.some(({ id }) => id === conversationId)
  )

  return orphanedMessages.map((message) => (
    <Banner
      key={message.clientId}
      tone="warning"
      icon="alert-circle-outline"
      title="Not sent"
      message={message.refusal}
      className="mb-2">
      <Text selectable className="text-base text-gray-800">
        {message.text}
      </Text>
      <ActionButton
        variant="link"
        label="Delete"
        aria-label="Delete the unsent message"
        onPress={() => onDiscard(message)}
        className="-my-2 self-start"
      />
    </Banner>
  ))
}
