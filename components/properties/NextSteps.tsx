import type { ReactNode } from 'react'
import { Text, View } from 'react-native'

import { ActionButton } from '@/components/common/ActionButton'
import { CountBadge } from '@/components/common/CountBadge'
import { ACTION_LOOKS } from '@/components/properties/actionLooks'
import type { OwnListing } from '@/domain/contracts/listing'
import { expiresSoon, EXPIRY_DAY, whenItExpires } from '@/domain/freshness'
import { actionsFor, type ListingAction } from '@/domain/listingStates'
import type { ListingStatus } from '@/domain/vocabulary'
import { formatCount } from '@/utils/counts'

const STATUS_NOTES: Partial<Record<ListingStatus, string>> = {
  draft: 'Only you can see it.',
  paused: 'Off the map. Its chats stay open.',
  expired: `Off the map, as it went unconfirmed for ${EXPIRY_DAY} days.`,
  let: 'Off the map. Its chats are closed.'
}

type Props = {
  listing: OwnListing
  pending?: ListingAction
  onAction: (action: ListingAction) => void
  onMatches: () => void
  onChats: () => void
}

/** The footer of an owner's card: a note on `listing.status`, and the buttons for that status. */
export function NextSteps({ listing, pending, onAction, onMatches, onChats }: Props): ReactNode {
  const { status, daysLeft, matchCount, unreadCount } = listing
  const isExpiring = daysLeft !== null && expiresSoon(daysLeft)
  const note = isExpiring
    ? `Expires ${whenItExpires(daysLeft)} unless you confirm it.`
    : STATUS_NOTES[status]
  const [primaryAction] = actionsFor(status)
  return (
    <>
      {note && (
        <Text
          className={`text-sm ${isExpiring ? 'font-semibold text-amber-900' : 'text-gray-700'}`}>
          {note}
        </Text>
      )}
      <View className="flex-row flex-wrap gap-2">
        {note && (
          <ActionButton
            compact
            label={ACTION_LOOKS[primaryAction].label}
            icon={ACTION_LOOKS[primaryAction].icon}
            busy={pending === primaryAction}
            onPress={() => onAction(primaryAction)}
            className={isExpiring ? 'w-full' : 'max-w-full grow'}
          />
        )}
        {status === 'active' && (
          <ActionButton
            compact
            variant="secondary"
            icon="sparkles-outline"
            label={`${formatCount(matchCount)} ${matchCount === 1 ? 'match' : 'matches'}`}
            onPress={onMatches}
            className="max-w-full grow"
          />
        )}
        {status !== 'draft' && (
          <View className="grow">
            <ActionButton
              compact
              variant="secondary"
              icon="chatbubbles-outline"
              label="Chats"
              aria-label={unreadCount ? `Chats, ${formatCount(unreadCount)} unread` : undefined}
              onPress={onChats}
            />
            <CountBadge
              count={unreadCount}
              className="pointer-events-none absolute -right-1 -top-1.5"
            />
          </View>
        )}
      </View>
    </>
  )
}
