import type { ReactNode } from 'react'
import { Pressable, Text, View } from 'react-native'

import { Icon } from '@/components/common/Icon'
import { Section } from '@/components/common/Section'
import { PosterTag } from '@/components/detail/PosterTag'
import { COLOURS } from '@/constants/theme'
import type { Offer } from '@/domain/contracts/detail'
import { formatRupees } from '@/domain/rupees'
import { dotted, formatDeposit } from '@/utils/cardWords'

type Props = { offers: Offer[]; onOpen: (id: string) => void }

function formatTerms({ isBroker, brokerage, deposit }: Offer): string {
  return dotted([
    formatDeposit(deposit),
    brokerage
      ? `Brokerage ${formatRupees(brokerage)}`
      : (!isBroker || brokerage === 0) && 'No brokerage'
  ])
}

export function OtherOffers({ offers, onOpen }: Props): ReactNode {
  if (!offers.length) return null
  return (
    <Section title="Other offers for this place" hint="These listings show the same photos.">
      <View className="gap-2">
        {offers.map((offer) => (
          <Pressable
            key={offer.id}
            role="button"
            onPress={() => onOpen(offer.id)}
            className="flex-row items-center gap-2 rounded-2xl border border-gray-300 py-3 pl-4 pr-2 active:opacity-60">
            <View className="flex-1 gap-0.5">
              <View className="flex-row flex-wrap items-center gap-x-2">
                <Text className="text-lg font-semibold text-gray-800">
                  {formatRupees(offer.rent)} a month
                </Text>
                <PosterTag isBroker={offer.isBroker} />
              </View>
              <Text className="text-sm text-gray-600">{formatTerms(offer)}</Text>
            </View>
            <Icon name="chevron-forward" color={COLOURS.placeholder} />
          </Pressable>
        ))}
      </View>
    </Section>
  )
}
