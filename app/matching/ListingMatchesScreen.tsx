import { type ReactNode, useState } from 'react'
import { Text } from 'react-native'

import type { ScreenProps } from '@/app/navigation/routes'
import { Banner } from '@/components/common/Banner'
import { IconButton } from '@/components/common/IconButton'
import { Page } from '@/components/common/Page'
import { PagedList } from '@/components/common/PagedList'
import { EmptyState, ErrorState, LoadingState } from '@/components/common/States'
import { PointsSheet } from '@/components/matching/PointsSheet'
import { SeekerRow } from '@/components/matching/SeekerRow'
import { STATUS_LABELS } from '@/constants/labels'
import { listingHeadline } from '@/domain/listingWords'
import { formatRupees } from '@/domain/rupees'
import { useStartChat } from '@/hooks/chat/useStartChat'
import { useShareListing } from '@/hooks/detail/useShareListing'
import { useDismissal } from '@/hooks/matching/useDismissal'
import { usePaged } from '@/hooks/usePaged'
import { useListingDetailQuery } from '@/store/detail/endpoints'
import { matchesApi } from '@/store/matching/matchesApi'
import { dotted } from '@/utils/cardWords'
import type { Fit } from '@/utils/matching/matchWords'

const TITLE = 'Listing Matches'

export function ListingMatchesScreen({
  route,
  navigation
}: ScreenProps<'ListingMatches'>): ReactNode {
  const { listingId, justPublished } = route.params
  const { data: listing, error, refetch } = useListingDetailQuery(listingId)
  const seekers = matchesApi.useSeekerMatchesInfiniteQuery(listingId, {
    refetchOnMountOrArgChange: true
  })
  const { list, dismiss } = useDismissal(usePaged(seekers))
  const { start } = useStartChat()
  const share = useShareListing()
  const [explained, setExplained] = useState<Fit | null>(null)

  if (!listing) {
    return (
      <Page title={TITLE}>
        {error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />}
      </Page>
    )
  }

  const live = listing.status === 'active'
  const header = (
    <>
      {justPublished && live && (
        <Banner
          tone="success"
          icon="checkmark-circle"
          title="Your listing is live"
          message="It is on the map, and seekers it suits can write to you."
          className="my-2"
        />
      )}
      {list.items?.length ? (
        <Text className="pt-1 text-sm text-gray-600">
          Best fit first. Names show once they write to you.
        </Text>
      ) : null}
    </>
  )
  const empty = live ? (
    <EmptyState
      icon="people-outline"
      title="No seekers match yet"
      message="New seekers show here as soon as they fit. Meanwhile, send the listing to people you know."
      action={{ label: 'Share listing', onPress: () => share(listing) }}
    />
  ) : (
    <EmptyState
      icon={STATUS_LABELS[listing.status].icon}
      title="This listing is not active"
      message="Only an active listing is matched with seekers."
      action={{
        label: 'Go to My Properties',
        onPress: () => navigation.popTo('Home', { screen: 'Properties' })
      }}
    />
  )

  return (
    <Page
      title={TITLE}
      subtitle={dotted([formatRupees(listing.rent), listingHeadline(listing)])}
      actions={
        live && (
          <IconButton icon="share-social-outline" label="Share" onPress={() => share(listing)} />
        )
      }>
      <PagedList
        list={list}
        gap={0}
        keyOf={({ id }) => id}
        header={header}
        empty={empty}
        renderItem={(match) => (
          <SeekerRow
            match={match}
            listing={listing}
            onMessage={() => start({ listingId, userId: match.seekerId })}
            onExplain={setExplained}
            onDismiss={() => dismiss(match.id)}
          />
        )}
      />
      <PointsSheet fit={explained} onClose={() => setExplained(null)} />
    </Page>
  )
}
