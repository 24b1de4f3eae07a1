import type { ReactNode } from 'react'
import { Text, View } from 'react-native'

import { Tag } from '@/components/common/Tag'
import type { Tone } from '@/components/common/tones'
import type { RentSpread } from '@/domain/contracts/detail'
import { barOf } from '@/domain/rentSpread'
import { formatRupees } from '@/domain/rupees'

const BAR_HEIGHT = { least: 4, most: 56 }

type Props = { spread: RentSpread; rent?: number | null }

function verdict({ usualFrom, usualTo }: RentSpread, rent: number): { label: string; tone: Tone } {
  const amount = formatRupees(rent)
  if (rent < usualFrom) return { label: `${amount} is lower than most`, tone: 'success' }
  if (rent > usualTo) return { label: `${amount} is higher than most`, tone: 'warning' }
  return { label: `${amount} is typical`, tone: 'ink' }
}

/** Where one rent sits among the rents of similar places. */
export function RentChart({ spread, rent }: Props): ReactNode {
  const { bars, from, step, listings, posters, usualFrom, usualTo } = spread
  const marked = rent ? barOf(spread, rent) : -1
  const scale = BAR_HEIGHT.most / Math.max(...bars)
  const usual = [...new Set([usualFrom, usualTo])].map(formatRupees).join(' to ')

  return (
    <View className="gap-3 rounded-2xl bg-gray-100 p-4">
      {rent ? (
        <View className="flex-row">
          <Tag {...verdict(spread, rent)} />
        </View>
      ) : null}
      <View aria-hidden className="gap-1">
        <View className="flex-row items-end gap-1">
          {bars.map((count, index) => (
            <View
              key={index}
              style={{ height: Math.max(BAR_HEIGHT.least, count * scale) }}
              className={`flex-1 rounded ${index === marked ? 'bg-ink' : 'bg-gray-300'}`}
            />
          ))}
        </View>
        <View className="flex-row justify-between">
          <Text className="text-xs text-gray-600">{formatRupees(from)}</Text>
          <Text className="text-xs text-gray-600">{formatRupees(from + step * bars.length)}</Text>
        </View>
      </View>
      <Text className="text-sm text-gray-700">
        The usual rent is <Text className="font-semibold">{usual}</Text>, going by {listings} live
        listings of this type, size and locality from {posters} people.
      </Text>
    </View>
  )
}
