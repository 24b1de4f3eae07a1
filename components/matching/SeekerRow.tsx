import type { ReactNode } from 'react'
import { Text, View } from 'react-native'

import { ActionButton } from '@/components/common/ActionButton'
import { Avatar } from '@/components/common/Avatar'
import { IconButton } from '@/components/common/IconButton'
import { FitLine } from '@/components/matching/FitLine'
import { ScoreTag } from '@/components/matching/ScoreTag'
import { COLOURS } from '@/constants/theme'
import type { ListingCard } from '@/domain/contracts/listingCard'
import type { SeekerMatch } from '@/domain/contracts/match'
import { dotted } from '@/utils/cardWords'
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
      className="border-b border-gray-200 py-3">
      <View className="flex-row items-center gap-3">
        <Avatar name={match.initial} />
        <View className="flex-1">
          <Text className="text-base font-semibold text-gray-800">{budgetWords(match)}</Text>
          <Text className="text-sm text-gray-600">
            {dotted([moveInWords(match.moveIn), messaged && 'Already messaged'])}
          </Text>
        </View>
        <IconButton
          icon="close"
          label="Dismiss"
          color={COLOURS.secondary}
          onPress={onDismiss}
          className="-mr-2.5"
        />
      </View>
      <FitLine fit={{ ...listing, ...match, side: 'owner' }} onExplain={onExplain} />
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <ScoreTag score={match.score} />
        <ActionButton
          compact
          variant={messaged ? 'secondary' : 'primary'}
          icon={messaged ? 'checkmark-done' : 'chatbubble-outline'}
          label={messaged ? 'Open chat' : 'Message'}
          onPress={onMessage}
          className="min-w-36"
        />
      </View>
    </View>
  )
}
