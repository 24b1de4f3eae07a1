import type { ReactNode } from 'react'
import { Text, View } from 'react-native'

import type { ListingInput } from '@/domain/contracts/listing'
import { localityAt } from '@/domain/geo/coverage'
import { listingHeadline, RENT_BASIS } from '@/domain/listingWords'
import { formatRupees } from '@/domain/rupees'
import { dotted, formatDeposit } from '@/utils/cardWords'

type Props = { input: ListingInput }

/** Shows the parsed facts before publishing, so that a mistyped amount is noticed. */
export function DraftSummary({ input }: Props): ReactNode {
  const { type, rent, deposit } = input
  return (
    <View className="gap-0.5 rounded-2xl bg-gray-100 px-4 py-3">
      <Text className="text-base font-semibold text-gray-800">
        {listingHeadline({ ...input, locality: localityAt(input)! })}
      </Text>
      <Text className="text-sm text-gray-700">
        {dotted([`${formatRupees(rent)} ${RENT_BASIS[type]}`, formatDeposit(deposit)])}
      </Text>
    </View>
  )
}
