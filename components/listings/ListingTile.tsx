import type { ReactNode } from 'react'
import { Pressable, Text, View } from 'react-native'

import { Tag } from '@/components/common/Tag'
import { CardNotes } from '@/components/listings/CardNotes'
import { TileCover } from '@/components/listings/TileCover'
import { ROLE_LABELS } from '@/constants/labels'
import type { Point } from '@/domain/contracts/fields'
import type { ListingCard } from '@/domain/contracts/listingCard'
import { listingHeadline, RENT_BASIS } from '@/domain/listingWords'
import { formatRupees } from '@/domain/rupees'
import { formatCardFacts } from '@/utils/cardWords'

type Props = {
  listing: ListingCard
  onPress: () => void
  workplace?: Point | null
  /** Shown before the Broker tag, such as a score or a status. */
  tags?: ReactNode
  /** A button over the cover's top corner. */
  corner?: ReactNode
  /** Under the facts and outside the pressable part, so it may hold buttons. */
  footer?: ReactNode
  gone?: boolean
  /** Puts the cover beside the facts, where height is short. */
  compact?: boolean
}

export function ListingTile(props: Props): ReactNode {
  const { listing, onPress, workplace, tags, corner, footer, gone = false, compact } = props
  const live = !gone && listing.status === 'active'

  return (
    <View className="overflow-hidden rounded-2xl border border-gray-200 bg-gray-100">
      <Pressable
        role="button"
        onPress={() => onPress()}
        className={`active:opacity-70 ${compact ? 'flex-row' : ''}`}>
        <TileCover listing={listing} faded={gone} className={compact ? 'w-[32%]' : 'h-40'} />
        <View className={`gap-1 ${compact ? 'flex-1 p-3' : 'px-4 py-3'}`}>
          <View className="flex-row flex-wrap items-center gap-1.5">
            <Text className="mr-auto text-sm text-gray-600">
              <Text
                className={`text-xl font-bold ${gone ? 'text-gray-600 line-through' : 'text-ink'}`}>
                {formatRupees(listing.rent)}
              </Text>{' '}
              {RENT_BASIS[listing.type]}
            </Text>
            {gone && <Tag label="No longer available" tone="danger" />}
            {tags}
            {listing.isBroker && <Tag {...ROLE_LABELS.broker} />}
          </View>
          <Text className="text-base font-semibold text-gray-800">{listingHeadline(listing)}</Text>
          {!gone && <Text className="text-sm text-gray-600">{formatCardFacts(listing)}</Text>}
          {live && <CardNotes listing={listing} workplace={workplace} />}
        </View>
      </Pressable>
      {corner ? (
        <View className={`absolute top-2 ${compact ? 'left-2' : 'right-2'}`}>{corner}</View>
      ) : null}
      {footer ? <View className="gap-2 px-4 pb-3">{footer}</View> : null}
    </View>
  )
}
