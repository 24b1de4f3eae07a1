import type { ReactNode } from 'react'
import { Pressable, Text, View } from 'react-native'

import { Image } from 'expo-image'

import { Icon } from '@/components/common/Icon'
import { Tag } from '@/components/common/Tag'
import { COLOURS, TYPE_GLYPHS } from '@/constants/theme'
import type { ConversationView } from '@/domain/contracts/chat'
import { listingHeadline, RENT_BASIS } from '@/domain/listingWords'
import { formatRupees } from '@/domain/rupees'

type Props = {
  listing: NonNullable<ConversationView['listing']>
  /** Left out when the listing is not there to be opened. */
  onPress?: () => void
}

const NOT_ACTIVE: Partial<Record<Props['listing']['status'], string>> = {
  paused: 'Paused',
  expired: 'Expired',
  let: 'Let',
  deleted: 'Removed'
}

export function ListingStrip({ listing, onPress }: Props): ReactNode {
  const status = NOT_ACTIVE[listing.status]
  const frame = 'flex-row items-center gap-3 border-y border-gray-200 bg-gray-50 px-4 py-2'
  const content = (
    <>
      <View
        aria-hidden
        className="h-10 w-10 items-center justify-center overflow-hidden rounded-lg bg-gray-200">
        {listing.thumbUrl ? (
          <Image source={listing.thumbUrl} alt="" style={{ width: 40, height: 40 }} />
        ) : (
          <Icon name={TYPE_GLYPHS[listing.type]} color={COLOURS.secondary} />
        )}
      </View>
      <View className="flex-1">
        <Text
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          className="text-base font-semibold text-ink">
          {listingHeadline(listing)}
        </Text>
        <Text numberOfLines={1} maxFontSizeMultiplier={1.3} className="text-sm text-gray-600">
          {`${formatRupees(listing.rent)} ${RENT_BASIS[listing.type]}`}
        </Text>
      </View>
      {status ? <Tag tone="neutral" label={status} /> : null}
    </>
  )

  if (!onPress) return <View className={frame}>{content}</View>
  return (
    <Pressable role="button" onPress={onPress} className={`${frame} active:bg-gray-200`}>
      {content}
      <Icon name="chevron-forward" color={COLOURS.secondary} />
    </Pressable>
  )
}
