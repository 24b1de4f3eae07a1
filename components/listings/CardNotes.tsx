import type { ReactNode } from 'react'
import { Text, View } from 'react-native'

import { Icon } from '@/components/common/Icon'
import { COLOURS, type IconName } from '@/constants/theme'
import type { Point } from '@/domain/contracts/fields'
import type { ListingCard } from '@/domain/contracts/listingCard'
import { distanceFromWork, freshness, otherOffers } from '@/utils/cardWords'

function Note({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <View className="max-w-full flex-row gap-1">
      <Icon name={icon} size={14} color={COLOURS.secondary} />
      <Text className="shrink text-xs text-gray-600">{text}</Text>
    </View>
  )
}

type Props = { listing: ListingCard; workplace?: Point | null }

export function CardNotes({ listing, workplace }: Props): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-1 pt-0.5">
      {workplace && <Note icon="navigate-outline" text={distanceFromWork(listing, workplace)} />}
      <Note icon="checkmark-circle-outline" text={freshness(listing)} />
      {listing.alsoListed > 0 && <Note icon="copy-outline" text={otherOffers(listing)} />}
    </View>
  )
}
