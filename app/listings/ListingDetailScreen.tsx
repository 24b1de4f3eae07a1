import type { ReactNode } from 'react'
import { View } from 'react-native'

import { useNavigation } from '@react-navigation/native'

import { OwnerFooter, SeekerFooter } from '@/app/listings/DetailFooter'
import type { ScreenProps } from '@/app/navigation/routes'
import { Banner } from '@/components/common/Banner'
import { IconButton } from '@/components/common/IconButton'
import { ListRow } from '@/components/common/ListRow'
import { Page } from '@/components/common/Page'
import { EmptyState, ErrorState, LoadingState } from '@/components/common/States'
import { Gallery } from '@/components/detail/Gallery'
import { ListingBody } from '@/components/detail/ListingBody'
import { Overview } from '@/components/detail/Overview'
import { SaveHeart } from '@/components/detail/SaveHeart'
import { STATUS_LABELS, TYPE_LABELS } from '@/constants/labels'
import type { ListingDetail } from '@/domain/contracts/detail'
import type { ListingCard } from '@/domain/contracts/listingCard'
import { LISTING_GONE } from '@/domain/errors'
import { useListingDetail } from '@/hooks/detail/useListingDetail'
import { useRentSpread } from '@/hooks/detail/useRentSpread'
import { useSaved } from '@/hooks/detail/useSaved'
import { useShareListing } from '@/hooks/detail/useShareListing'
import { useMe } from '@/hooks/session/useMe'
import { useSafety } from '@/hooks/trust/useSafety'
import { useServices } from '@/hooks/useServices'
import { directionsUrl } from '@/utils/directions'
import { toast } from '@/utils/toast'

type Props = ScreenProps<'ListingDetail'>

function ListingPage({ listing }: { listing: ListingDetail }): ReactNode {
  const navigation = useNavigation<Props['navigation']>()
  const me = useMe()
  const { sharing } = useServices()
  const { isSaved, toggle } = useSaved()
  const { block, report } = useSafety()
  const share = useShareListing()
  const spread = useRentSpread(listing)
  const { id, status } = listing
  const isOwn = listing.ownerId === me.id
  const poster = { userId: listing.ownerId, name: listing.isBroker ? 'this broker' : 'this owner' }

  return (
    <Page
      scroll
      title={TYPE_LABELS[listing.type].label}
      actions={
        <>
          {status === 'active' && (
            <IconButton icon="share-social-outline" label="Share" onPress={() => share(listing)} />
          )}
          {!isOwn && <SaveHeart saved={isSaved(id)} onToggle={() => toggle(id)} />}
        </>
      }
      footer={isOwn ? <OwnerFooter listing={listing} /> : <SeekerFooter listing={listing} />}>
      {status !== 'active' && (
        <Banner
          tone="warning"
          icon={STATUS_LABELS[status].icon}
          title={STATUS_LABELS[status].label}
          message="Only you can see this listing."
        />
      )}
      <ListingBody
        listing={listing}
        isOwn={isOwn}
        spread={spread}
        workplace={me.workplace}
        onOpenOffer={(offerId) => navigation.push('ListingDetail', { id: offerId })}
        onDirections={() => sharing.openUrl(directionsUrl(listing)).catch(toast.failure)}
      />
      {!isOwn && (
        <View>
          <ListRow
            icon="flag-outline"
            label="Report this listing"
            onPress={() => report({ targetType: 'listing', targetId: id, ...poster })}
          />
          <ListRow
            destructive
            icon="ban-outline"
            label={`Block ${poster.name}`}
            trailing={null}
            onPress={async () => (await block(poster)) && navigation.goBack()}
          />
        </View>
      )}
    </Page>
  )
}

function CachedListingPage({ card }: { card: ListingCard }): ReactNode {
  const { workplace } = useMe()
  return (
    <Page
      scroll
      title={TYPE_LABELS[card.type].label}
      offlineNote="The rest loads when you are connected.">
      <Gallery photoUrls={card.thumbUrls} thumbUrls={card.thumbUrls} />
      <Overview listing={card} workplace={workplace} />
    </Page>
  )
}

export function ListingDetailScreen({ route, navigation }: Props): ReactNode {
  const { listing, cachedCard, gone, error, retry } = useListingDetail(route.params.id)
  if (listing) return <ListingPage key={listing.id} listing={listing} />
  if (cachedCard) return <CachedListingPage card={cachedCard} />

  const waiting = error ? <ErrorState error={error} onRetry={retry} /> : <LoadingState />
  const explore = (): void => navigation.popTo('Home', { screen: 'Explore' })
  return (
    <Page title="Listing">
      {gone ? (
        <EmptyState
          icon="home-outline"
          title={LISTING_GONE}
          message="It has been let or taken down."
          action={{ label: 'Explore other places', onPress: explore }}
        />
      ) : (
        waiting
      )}
    </Page>
  )
}
