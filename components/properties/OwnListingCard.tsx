import { type ComponentProps, type ReactNode, useState } from 'react'

import { Tag } from '@/components/common/Tag'
import type { Tone } from '@/components/common/tones'
import { ListingTile } from '@/components/listings/ListingTile'
import { NextSteps } from '@/components/properties/NextSteps'
import { SwipeActions } from '@/components/properties/SwipeActions'
import { STATUS_LABELS } from '@/constants/labels'
import { expiresSoon } from '@/domain/freshness'
import { actionsFor } from '@/domain/listingStates'
import { listingHeadline } from '@/domain/listingWords'
import { counted } from '@/domain/plural'
import type { ListingStatus } from '@/domain/vocabulary'
import { formatCount } from '@/utils/counts'

const STATUS_TONES: Record<ListingStatus, Tone> = {
  active: 'success',
  draft: 'light',
  paused: 'warning',
  expired: 'danger',
  let: 'ink'
}

type Props = ComponentProps<typeof NextSteps> & {
  hasUnsavedEdits: boolean
  newSeekers?: number
  onOpen: () => void
}

export function OwnListingCard(props: Props): ReactNode {
  const { listing, hasUnsavedEdits, newSeekers = 0, pending, onAction, onOpen } = props
  const { status, daysLeft } = listing
  const [areActionsOpen, setActionsOpen] = useState(false)
  return (
    <SwipeActions
      isOpen={areActionsOpen}
      onOpenChange={setActionsOpen}
      subject={listingHeadline(listing)}
      actions={actionsFor(status)}
      onAction={onAction}>
      <ListingTile
        // Brokers need no Broker tag on their own cards.
        listing={{ ...listing, isBroker: false }}
        onPress={() => {
          // The pointer release that ends a swipe can also be reported as a press.
          if (!areActionsOpen) onOpen()
        }}
        footer={<NextSteps {...props} />}
        tags={
          <>
            <Tag tone={STATUS_TONES[status]} {...STATUS_LABELS[status]} />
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
