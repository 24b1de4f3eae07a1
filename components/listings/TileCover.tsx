import type { ReactNode } from 'react'
import { StyleSheet, Text, View } from 'react-native'

import { Image } from 'expo-image'

import { Icon } from '@/components/common/Icon'
import { COLOURS, TYPE_GLYPHS } from '@/constants/theme'
import type { ListingCard } from '@/domain/contracts/listingCard'

type Props = { listing: ListingCard; faded: boolean; className: string }

export function TileCover({ listing, faded, className }: Props): ReactNode {
  const [cover] = listing.thumbUrls
  return (
    <View aria-hidden className={`items-center justify-center bg-gray-200 ${className}`}>
      <Icon name={TYPE_GLYPHS[listing.type]} size={32} color={COLOURS.placeholder} />
      {cover ? (
        <>
          <Image
            source={cover}
            recyclingKey={cover}
            accessibilityLabel="Cover photo"
            style={StyleSheet.absoluteFill}
          />
          <View className="absolute bottom-2 right-2 flex-row items-center gap-1 rounded-lg bg-white/80 px-2 py-1">
            <Icon name="images-outline" size={12} />
            <Text className="text-xs font-semibold text-ink">{listing.thumbUrls.length}</Text>
          </View>
        </>
      ) : null}
      {faded && <View className="absolute inset-0 bg-gray-100/70" />}
    </View>
  )
}
