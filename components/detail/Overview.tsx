import type { ReactNode } from 'react'
import { Text, View } from 'react-native'

import { Icon } from '@/components/common/Icon'
import { PosterTag } from '@/components/detail/PosterTag'
import { CardNotes } from '@/components/listings/CardNotes'
import {
  FOOD_LABELS,
  FURNISHING_LABELS,
  GENDER_PREFERENCE_LABELS,
  type Label,
  TYPE_LABELS
} from '@/constants/labels'
import type { Point } from '@/domain/contracts/fields'
import type { ListingCard } from '@/domain/contracts/listingCard'
import { RENT_BASIS, sizeLabel } from '@/domain/listingWords'
import { formatRupees } from '@/domain/rupees'
import { availability, ONLY_FOR } from '@/utils/cardWords'

type Props = { listing: ListingCard; workplace: Point | null }

function factsOf(listing: ListingCard): Required<Label>[] {
  const gender = GENDER_PREFERENCE_LABELS[listing.gender]
  return [
    TYPE_LABELS[listing.type],
    { label: sizeLabel(listing.size), icon: 'resize-outline' },
    FURNISHING_LABELS[listing.furnishing],
    { ...gender, label: ONLY_FOR[listing.gender] || gender.label },
    FOOD_LABELS[listing.food],
    { label: availability(listing), icon: 'calendar-outline' }
  ]
}

/** The rent, who is offering, and the facts that decide at a glance. */
export function Overview({ listing, workplace }: Props): ReactNode {
  return (
    <View className="gap-4">
      <View className="gap-1.5">
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text className="text-base text-gray-600">
            <Text className="text-3xl font-bold text-ink">{formatRupees(listing.rent)}</Text> a
            month, {RENT_BASIS[listing.type]}
          </Text>
          <PosterTag isBroker={listing.isBroker} />
        </View>
        {listing.status === 'active' && <CardNotes listing={listing} workplace={workplace} />}
      </View>
      <View className="flex-row flex-wrap gap-y-4 rounded-2xl border border-gray-200 py-4">
        {factsOf(listing).map(({ label, icon }) => (
          <View key={label} className="w-1/3 items-center gap-1 px-1">
            <Icon name={icon} size={22} />
            <Text className="text-center text-sm text-gray-700">{label}</Text>
          </View>
        ))}
      </View>
    </View>
  )
}
