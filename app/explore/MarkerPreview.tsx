import type { ReactNode } from 'react'
import { View } from 'react-native'

import { useNavigation } from '@react-navigation/native'

import { ActionButton } from '@/components/common/ActionButton'
import { Sheet } from '@/components/common/Sheet'
import { SaveHeart } from '@/components/detail/SaveHeart'
import { MapNotice } from '@/components/explore/MapNotice'
import { ListingTile } from '@/components/listings/ListingTile'
import { SOFT_SHADOW, TYPE_GLYPHS } from '@/constants/theme'
import type { FeedCard } from '@/domain/contracts/browse'
import { LISTING_GONE } from '@/domain/errors'
import { counted } from '@/domain/plural'
import { useSaved } from '@/hooks/detail/useSaved'
import { useMe } from '@/hooks/session/useMe'
import { pinWords } from '@/utils/cardWords'
import { failureOf } from '@/utils/failure'
import type { Cluster } from '@/utils/map/clusters'
import type { Paged } from '@/utils/paged'

type Props = { cluster: Cluster; cards: Paged<FeedCard>; hasMore: boolean; onClose: () => void }

/** A pin's card, or a list when several listings share the point. */
export function MarkerPreview({
  cluster: { pin, count },
  cards,
  hasMore,
  onClose
}: Props): ReactNode {
  const { navigate } = useNavigation()
  const { workplace } = useMe()
  const { isSaved, toggle } = useSaved()
  const { items, error } = cards
  const title = pin ? pinWords(pin) : `${counted(count, 'place')} here`

  if (!items?.length) {
    const waiting = error ? failureOf(error).message : 'Loading the details…'
    return (
      <MapNotice
        icon={pin ? TYPE_GLYPHS[pin.type] : 'business'}
        title={title}
        message={items ? LISTING_GONE : waiting}
        action={error ? { label: 'Try again', onPress: cards.refresh } : undefined}
      />
    )
  }

  const tiles = items.map((listing) => (
    <ListingTile
      compact
      key={listing.id}
      listing={listing}
      workplace={workplace}
      corner={
        <SaveHeart floating saved={isSaved(listing.id)} onToggle={() => toggle(listing.id)} />
      }
      onPress={() => navigate('ListingDetail', { id: listing.id })}
    />
  ))

  return items.length === 1 ? (
    <View style={SOFT_SHADOW} className="rounded-2xl">
      {tiles}
    </View>
  ) : (
    <Sheet visible title={title} onClose={onClose}>
      {tiles}
      {hasMore && (
        <ActionButton
          variant="secondary"
          label="Show more"
          busy={cards.loadingMore}
          onPress={() => cards.loadMore?.()}
        />
      )}
    </Sheet>
  )
}
