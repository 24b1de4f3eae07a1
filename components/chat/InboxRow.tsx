import type { ReactNode } from 'react'
import { Pressable, Text, View } from 'react-native'

import { Avatar } from '@/components/common/Avatar'
import { CountBadge } from '@/components/common/CountBadge'
import type { ConversationView } from '@/domain/contracts/chat'
import { listingHeadline } from '@/domain/listingWords'
import { formatRupees } from '@/domain/rupees'
import { dotted } from '@/utils/cardWords'
import { isGroupChat } from '@/utils/chat/words'
import { formatMoment } from '@/utils/dates'

type Props = { conversation: ConversationView; preview: string; onPress: () => void }

function formatTopic({ kind, listing, closed }: ConversationView): string {
  const topic = listing
    ? [kind === 'group-listing' && 'Group', formatRupees(listing.rent), listingHeadline(listing)]
    : [kind === 'group' ? 'Your group' : 'Flatmate']
  return dotted(closed ? ['Closed', ...topic] : topic)
}

export function InboxRow({ conversation, preview, onPress }: Props): ReactNode {
  const { title, unreadCount, activeAt, participants } = conversation
  const topic = formatTopic(conversation)
  const time = activeAt && formatMoment(activeAt)
  const emphasis = unreadCount ? 'font-semibold text-ink' : 'text-gray-600'
  const nobody = participants.length === 1 ? 'person' : undefined
  const spoken = [title, unreadCount && `${unreadCount} unread`, preview, topic, time]

  return (
    <Pressable
      role="button"
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={onPress}
      className="flex-row items-center gap-3 border-b border-gray-200 py-3.5 active:opacity-60">
      <Avatar name={title} icon={isGroupChat(conversation) ? 'people' : nobody} size={52} />
      <View className="flex-1">
        <View className="flex-row items-baseline gap-2">
          <Text numberOfLines={1} className="flex-1 text-lg font-semibold text-gray-800">
            {title}
          </Text>
          <Text maxFontSizeMultiplier={1.2} className={`text-sm ${emphasis}`}>
            {time}
          </Text>
        </View>
        <View className="flex-row items-center gap-2">
          <Text numberOfLines={1} className={`flex-1 text-base ${emphasis}`}>
            {preview}
          </Text>
          <CountBadge count={unreadCount} />
        </View>
        <Text numberOfLines={1} className="text-sm text-gray-600">
          {topic}
        </Text>
      </View>
    </Pressable>
  )
}
