import type { ReactElement, ReactNode } from 'react'

import { useNavigation } from '@react-navigation/native'

import { IconButton } from '@/components/common/IconButton'
import { Page } from '@/components/common/Page'
import { PagedList } from '@/components/common/PagedList'
import { EmptyState } from '@/components/common/States'
import { TextField } from '@/components/common/TextField'
import { useAndroidBack } from '@/components/common/useAndroidBack'
import { OwnListingCard } from '@/components/properties/OwnListingCard'
import { PropertiesHeader } from '@/components/properties/PropertiesHeader'
import { FILTER_LABELS } from '@/components/properties/StatusFilter'
import { useListingActions } from '@/hooks/listings/useListingActions'
import { useOwnListings } from '@/hooks/listings/useOwnListings'
import { useSeenNews } from '@/hooks/matching/useSeenNews'
import { useAppSelector } from '@/hooks/useStore'
import { NEW_LISTING, selectDrafts } from '@/store/listings/draft'

const MIN_LISTINGS_FOR_SEARCH = 6

export function PropertiesScreen(): ReactNode {
  const navigation = useNavigation()
  const { list, totals, filter, setFilter, searchText, setSearchText } = useOwnListings()
  const { act, pending, confirmAll } = useListingActions()
  const drafts = useAppSelector(selectDrafts)
  const news = useSeenNews('owner')
  const hasDraft = Boolean(drafts[NEW_LISTING]?.changed)
  const hasNoListings = totals?.listingCount === 0
  const isSearching = searchText !== null
  const canSearch = isSearching || (totals?.listingCount ?? 0) >= MIN_LISTINGS_FOR_SEARCH
  const addAction = {
    label: hasDraft ? 'Finish your draft' : 'Add property',
    icon: hasDraft ? 'create-outline' : 'add',
    onPress: () => navigation.navigate('ListingEditor')
  } as const

  function toggleSearch(): void {
    setFilter(null)
    setSearchText(isSearching ? null : '')
  }

  useAndroidBack(toggleSearch, isSearching)

  function renderEmptyState(): ReactElement {
    if (isSearching || (filter && !hasNoListings)) {
      const { icon, label } = filter
        ? FILTER_LABELS[filter]
        : ({ icon: 'search', label: 'Matching' } as const)
      return (
        <EmptyState
          icon={icon}
          title={`No ${label.toLowerCase()} listings`}
          action={{
            label: 'Show all',
            onPress: isSearching ? toggleSearch : () => setFilter(null)
          }}
        />
      )
    }
    return (
      <EmptyState
        icon="business-outline"
        title={hasDraft ? 'Your listing is not published yet' : 'Have a place to let?'}
        message="List it for free and see who is looking for it. Your number stays private until you reply."
        action={addAction}
      />
    )
  }

  return (
    <Page
      title="My Properties"
      subtitle={
        totals && !hasNoListings ? `${totals.counts.active} of ${totals.cap} active` : undefined
      }
      actions={
        canSearch && (
          <IconButton
            icon={isSearching ? 'close' : 'search'}
            label={isSearching ? 'Close search' : 'Search my listings'}
            onPress={toggleSearch}
          />
        )
      }
      offlineNote="Changes need a connection">
      {isSearching && (
        <TextField
          autoFocus
          autoCorrect={false}
          enterKeyHint="search"
          icon="search"
          label="Area, size, rent or society"
          placeholder="Baner 2BHK"
          value={searchText}
          onChangeText={setSearchText}
          className="px-5 pb-3"
        />
      )}
      <PagedList
        // Remounting resets the scroll offset, so search results start at the top.
        key={String(isSearching)}
        list={list}
        keyOf={({ id }) => id}
        header={
          hasNoListings || isSearching ? null : (
            <PropertiesHeader
              filter={totals && { counts: totals.counts, value: filter, onChange: setFilter }}
              addAction={addAction}
              onConfirmAll={confirmAll}
            />
          )
        }
        empty={renderEmptyState()}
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
