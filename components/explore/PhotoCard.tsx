import type { ReactNode } from 'react'
import { Pressable, StyleSheet, Text, View } from 'react-native'

import { LinearGradient } from 'expo-linear-gradient'

import { Tag } from '@/components/common/Tag'
import { PhotoPager } from '@/components/explore/PhotoPager'
import { CardNotes } from '@/components/listings/CardNotes'
import { ScoreTag } from '@/components/matching/ScoreTag'
import { ROLE_LABELS } from '@/constants/labels'
import type { FeedCard } from '@/domain/contracts/browse'
import type { Point } from '@/domain/contracts/fields'
import { listingHeadline, RENT_BASIS } from '@/domain/listingWords'
import { formatRupees } from '@/domain/rupees'
import { formatCardFacts } from '@/utils/cardWords'

const SHADE = ['#0000', '#0009', '#000c'] as const
/** Low enough for two cards to share a screen. */
const PHOTO_SHAPE = 0.56

type Props = {
  listing: FeedCard
  width: number
  workplace: Point | null
  corner: ReactNode
  onPress: () => void
}

export function PhotoCard({ listing, width, workplace, corner, onPress }: Props): ReactNode {
  const [rent, basis] = [formatRupees(listing.rent), RENT_BASIS[listing.type]]
  const headline = listingHeadline(listing)
  const facts = formatCardFacts(listing)
  return (
    <View role="article">
      <PhotoPager
        key={listing.id}
        urls={listing.thumbUrls}
        width={width}
        height={Math.round(width * PHOTO_SHAPE)}
        onPress={onPress}>
        <View
          aria-hidden
          className="pointer-events-none absolute inset-x-0 bottom-0 px-4 pb-3 pt-10">
          <LinearGradient colors={SHADE} style={StyleSheet.absoluteFill} />
          <Text className="text-sm text-white">
            <Text className="text-2xl font-bold">{rent}</Text> {basis}
          </Text>
          <Text numberOfLines={2} className="text-base font-semibold text-white">
            {headline}
          </Text>
        </View>
        <View className="pointer-events-none absolute left-4 top-3 flex-row gap-1.5">
          {listing.score !== undefined && <ScoreTag score={listing.score} />}
          {listing.isBroker && <Tag {...ROLE_LABELS.broker} />}
        </View>
      </PhotoPager>
      <Pressable
        role="button"
        aria-label={`${rent} ${basis}, ${headline}, ${facts}`}
        onPress={onPress}
        className="gap-1 px-4 py-2.5 active:opacity-60">
        <Text className="text-sm font-medium text-gray-800">{facts}</Text>
        <CardNotes listing={listing} workplace={workplace} />
      </Pressable>
      <View className="absolute right-3 top-3">{corner}</View>
    </View>
  )
}
