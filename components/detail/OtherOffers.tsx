import type { ReactNode } from 'react'
import { View } from 'react-native'

import { ListRow } from '@/components/common/ListRow'
import { Section } from '@/components/common/Section'
import { PosterTag } from '@/components/detail/PosterTag'
import type { Offer } from '@/domain/contracts/detail'
import { formatRupees } from '@/domain/rupees'
import { dotted } from '@/utils/cardWords'

type Props = { offers: Offer[]; onOpen: (id: string) => void }

function terms({ isBroker, brokerage, deposit }: Offer): string {
  return dotted([
    deposit ? `Deposit ${formatRupees(deposit)}` : 'No deposit',
    brokerage
      ? `Brokerage ${formatRupees(brokerage)}`
      : (!isBroker || brokerage === 0) && 'No brokerage'
  ])
}

export function OtherOffers({ offers, onOpen }: Props): ReactNode {
  if (!offers.length) return null
  return (
    <Section title="Other offers for this place" hint="These listings show the same photos.">
      <View>
        {offers.map((offer) => (
          <ListRow
            key={offer.id}
            leading={<PosterTag isBroker={offer.isBroker} />}
            label={`${formatRupees(offer.rent)} a month`}
            detail={terms(offer)}
            onPress={() => onOpen(offer.id)}
          />
        ))}
      </View>
    </Section>
  )
}
