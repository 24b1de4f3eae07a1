import type { ReactNode } from 'react'
import { Text, View } from 'react-native'

import { ActionButton } from '@/components/common/ActionButton'
import { Avatar } from '@/components/common/Avatar'
import { IconButton } from '@/components/common/IconButton'
import { Tag } from '@/components/common/Tag'
import { FitLine } from '@/components/matching/FitLine'
import { ScoreTag } from '@/components/matching/ScoreTag'
import { COLOURS } from '@/constants/theme'
import type { ListingCard } from '@/domain/contracts/listingCard'
import type { SeekerMatch } from '@/domain/contracts/match'
import type { Fit } from '@/utils/matching/matchWords'
import { budgetWords, moveInWords } from '@/utils/matching/searchWords'

type Props = {
  match: SeekerMatch
  listing: ListingCard
  onMessage: () => unknown
  onExplain: (fit: Fit) => void
  onDismiss: () => unknown
}

export function SeekerRow({ match, listing, onMessage, onExplain, onDismiss }: Props): ReactNode {
  const messaged = match.conversationId !== null
  return (
    <View
      role="group"
      aria-label={`Seeker ${match.initial}`}
      className="gap-1 border-b border-gray-200 py-4">
      <View className="flex-row items-start gap-3">
        <Avatar name={match.initial} />
        <View className="flex-1 gap-1">
          <Text className="text-base font-semibold text-gray-800">{budgetWords(match)}</Text>
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <ScoreTag score={match.score} />
            <Text className="text-sm text-gray-600">{moveInWords(match.moveIn)}</Text>
            {messaged && <Tag icon="checkmark" label="Already messaged" tone="success" />}
          </View>
        </View>
        <IconButton
          icon="close"
          label="Dismiss"
          color={COLOURS.secondary}
          onPress={onDismiss}
          className="-mr-2.5 -mt-2.5"
        />
      </View>
      <FitLine fit={{ ...listing, ...match, side: 'owner' }} onExplain={onExplain} />
      <ActionButton
        compact
        variant="secondary"
        icon={messaged ? 'chatbubbles-outline' : 'chatbubble-outline'}
        label={messaged ? 'Open chat' : 'Message'}
        onPress={onMessage}
      />
    </View>
  )
}
