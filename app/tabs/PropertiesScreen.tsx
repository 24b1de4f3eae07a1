import type { ReactNode } from 'react'

import { useNavigation } from '@react-navigation/native'

import { Page } from '@/components/common/Page'
import { PagedList } from '@/components/common/PagedList'
import { EmptyState } from '@/components/common/States'
import { OwnListingCard } from '@/components/properties/OwnListingCard'
import { PropertiesHeader } from '@/components/properties/PropertiesHeader'
import { STATUS_LABELS } from '@/constants/labels'
import { useListingActions } from '@/hooks/listings/useListingActions'
import { useOwnListings } from '@/hooks/listings/useOwnListings'
import { useSeenNews } from '@/hooks/matching/useSeenNews'
import { useAppSelector } from '@/hooks/useStore'
import { NEW_LISTING, selectDrafts } from '@/store/listings/draft'

export function PropertiesScreen(): ReactNode {
  const navigation = useNavigation()
  const { list, totals, status, setStatus } = useOwnListings()
  const { act, pending, confirmAll } = useListingActions()
  const drafts = useAppSelector(selectDrafts)
  const news = useSeenNews('owner')
  const unfinished = Boolean(drafts[NEW_LISTING]?.changed)
  const hasNone = !status && list.items?.length === 0
  const add = {
    label: unfinished ? 'Finish your draft' : 'Add property',
    icon: unfinished ? 'create-outline' : 'add',
    onPress: () => navigation.navigate('ListingEditor')
  } as const

  return (
    <Page
      title="My Properties"
      subtitle={totals && !hasNone ? `${totals.counts.active} of ${totals.cap} active` : undefined}
      offlineNote="Changes need a connection">
      <PagedList
        list={list}
        keyOf={({ id }) => id}
        header={
          hasNone ? null : (
            <PropertiesHeader
              filter={totals && { counts: totals.counts, value: status, onChange: setStatus }}
              add={add}
              onConfirmAll={confirmAll}
            />
          )
        }
        empty={
          status ? (
            <EmptyState
              icon={STATUS_LABELS[status].icon}
              title={`No ${STATUS_LABELS[status].label.toLowerCase()} listings`}
              action={{ label: 'Show all', onPress: () => setStatus(null) }}
            />
          ) : (
            <EmptyState
              icon="business-outline"
              title={unfinished ? 'Your listing is not published yet' : 'Have a place to let?'}
              message="List it for free and see who is looking for it. Your number stays private until you reply."
              action={add}
            />
          )
        }
        renderItem={(listing) => (
          // FlashList recycles rows; the key resets the swipe state when `listing` changes.
          <OwnListingCard
            key={listing.id}
            listing={listing}
            hasUnsavedEdits={Boolean(drafts[listing.id]?.changed)}
            newSeekers={news?.seekers.find(({ listingId }) => listingId === listing.id)?.count}
            pending={pending[listing.id]}
            onAction={(action) => act(listing, action)}
            onOpen={() => navigation.navigate('ListingDetail', { id: listing.id })}
            onMatches={() => navigation.navigate('ListingMatches', { listingId: listing.id })}
            onChats={() => navigation.navigate('ListingChats', { listingId: listing.id })}
          />
        )}
      />
    </Page>
  )
}
