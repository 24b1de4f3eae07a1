import type { ReactNode } from 'react'
import { Text, useWindowDimensions, View } from 'react-native'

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
import { listingTitle, RENT_BASIS, sizeLabel } from '@/domain/listingWords'
import { formatRupees } from '@/domain/rupees'
import { LOCALITY_NAMES } from '@/domain/vocabulary'
import { availability, formatDeposit, ONLY_FOR } from '@/utils/cardWords'

/** Below this window width, in px at font scale 1, three columns would break "Unfurnished". */
const MIN_WIDTH_FOR_THREE_COLUMNS = 310

type Props = { listing: ListingCard; workplace: Point | null }

function getFacts(listing: ListingCard): Required<Label>[] {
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

/** A listing's title, rent, poster and main facts. */
export function Overview({ listing, workplace }: Props): ReactNode {
  const { width, fontScale } = useWindowDimensions()
  const columnWidth = width / fontScale < MIN_WIDTH_FOR_THREE_COLUMNS ? 'w-1/2' : 'w-1/3'
  return (
    <View className="gap-3">
      <View>
        <Text role="heading" aria-level={2} className="text-2xl font-bold text-gray-800">
          {listingTitle(listing)}
        </Text>
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text className="text-base text-gray-600">{LOCALITY_NAMES[listing.locality]}, Pune</Text>
          <PosterTag isBroker={listing.isBroker} />
        </View>
      </View>
      <View>
        <View accessible className="flex-row flex-wrap items-baseline gap-x-1.5">
          <Text className="text-3xl font-bold text-ink">{formatRupees(listing.rent)}</Text>
          <Text className="text-base text-gray-600">a month, {RENT_BASIS[listing.type]}</Text>
        </View>
        <Text className="pb-1 text-base text-gray-700">{formatDeposit(listing.deposit)}</Text>
        {listing.status === 'active' && <CardNotes listing={listing} workplace={workplace} />}
      </View>
      <View className="mt-1 flex-row flex-wrap gap-y-4 rounded-2xl border border-gray-200 py-4">
        {getFacts(listing).map(({ label, icon }) => (
          <View key={label} className={`items-center gap-1 px-1 ${columnWidth}`}>
            <Icon name={icon} size={22} />
            <Text className="text-center text-sm text-gray-700">{label}</Text>
          </View>
        ))}
      </View>
    </View>
  )
}
