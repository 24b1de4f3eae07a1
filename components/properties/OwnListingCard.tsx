import type { ReactNode } from 'react'
import { Text, View } from 'react-native'

import { ActionButton } from '@/components/common/ActionButton'
import { CountBadge } from '@/components/common/CountBadge'
import { Tag } from '@/components/common/Tag'
import type { Tone } from '@/components/common/tones'
import { ListingTile } from '@/components/listings/ListingTile'
import { ACTION_LOOKS } from '@/components/properties/actionLooks'
import { SwipeActions } from '@/components/properties/SwipeActions'
import { STATUS_LABELS } from '@/constants/labels'
import type { OwnListing } from '@/domain/contracts/listing'
import { expiresSoon, EXPIRY_DAY, whenItExpires } from '@/domain/freshness'
import { actionsFor, type ListingAction } from '@/domain/listingStates'
import { listingHeadline } from '@/domain/listingWords'
import { counted } from '@/domain/plural'
import type { ListingStatus } from '@/domain/vocabulary'
import { formatCount } from '@/utils/counts'

const STANDING: Record<ListingStatus, { tone: Tone; note?: string }> = {
  active: { tone: 'success' },
  draft: { tone: 'light', note: 'Only you can see it.' },
  paused: { tone: 'warning', note: 'Off the map. Its chats stay open.' },
  expired: { tone: 'danger', note: `Off the map, as it went unconfirmed for ${EXPIRY_DAY} days.` },
  let: { tone: 'ink', note: 'Off the map. Its chats are closed.' }
}

type Props = {
  listing: OwnListing
  hasUnsavedEdits: boolean
  newSeekers?: number
  pending?: ListingAction
  onAction: (action: ListingAction) => void
  onOpen: () => void
  onMatches: () => void
  onChats: () => void
}

function Footer({ listing, pending, onAction, onMatches, onChats }: Props): ReactNode {
  const { status, daysLeft, matchCount, unreadCount } = listing
  const warning =
    expiresSoon(daysLeft) && `Expires ${whenItExpires(daysLeft ?? 0)} unless you confirm it.`
  const note = warning || STANDING[status].note
  const [nextStep] = actionsFor(status)
  return (
    <View className="gap-2">
      {note && (
        <>
          <Text className={`text-sm ${warning ? 'font-semibold text-amber-900' : 'text-gray-700'}`}>
            {note}
          </Text>
          <ActionButton
            compact
            label={ACTION_LOOKS[nextStep].label}
            icon={ACTION_LOOKS[nextStep].icon}
            busy={pending === nextStep}
            onPress={() => onAction(nextStep)}
          />
        </>
      )}
      {status !== 'draft' && (
        <View className="flex-row flex-wrap gap-2">
          {status === 'active' && (
            <ActionButton
              compact
              variant="secondary"
              icon="sparkles-outline"
              label={`${formatCount(matchCount)} ${matchCount === 1 ? 'match' : 'matches'}`}
              onPress={onMatches}
              className="grow"
            />
          )}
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
        </View>
      )}
    </View>
  )
}

export function OwnListingCard(props: Props): ReactNode {
  const { listing, hasUnsavedEdits, newSeekers = 0, pending, onAction, onOpen } = props
  const { status, daysLeft } = listing
  return (
    // The list recycles cards, and the next listing must not inherit an open one.
    <SwipeActions
      key={listing.id}
      subject={listingHeadline(listing)}
      actions={actionsFor(status)}
      onAction={onAction}>
      <ListingTile
        listing={listing}
        onPress={onOpen}
        footer={<Footer {...props} />}
        tags={
          <>
            <Tag tone={STANDING[status].tone} {...STATUS_LABELS[status]} />
            {daysLeft !== null && (
              <Tag
                tone={expiresSoon(daysLeft) ? 'warning' : 'light'}
                label={`${counted(daysLeft, 'day')} left`}
              />
            )}
            {newSeekers > 0 && status === 'active' && (
              <Tag
                tone="info"
                label={`${formatCount(newSeekers)} new ${newSeekers === 1 ? 'seeker' : 'seekers'}`}
              />
            )}
            {hasUnsavedEdits && <Tag tone="info" label="Unsaved edits" />}
            {pending && <Tag tone="light" label="Updating…" />}
          </>
        }
      />
    </SwipeActions>
  )
}
