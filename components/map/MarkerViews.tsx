import { memo, type ReactNode } from 'react'
import { Text, View } from 'react-native'

import { Icon } from '@/components/common/Icon'
import { COLOURS, type IconName, TYPE_COLOURS, TYPE_GLYPHS } from '@/constants/theme'
import type { ListingType } from '@/domain/vocabulary'
import { shortNumber } from '@/utils/map/shortNumber'

/** Each frame leaves room for its view's shadow, and its text does not grow with the system's. */
export const FRAMES = {
  price: { width: 84, height: 44 },
  count: { width: 58, height: 58 },
  spot: { width: 44, height: 44 }
} as const

const LIFT = { boxShadow: '0 1px 3px rgba(17, 24, 39, 0.35)' }
const CENTRED = 'flex-1 items-center justify-center'

type PriceProps = { type: ListingType; rent: number; chosen: boolean }

export const PricePin = memo(function PricePin({ type, rent, chosen }: PriceProps): ReactNode {
  const [ground, color] = chosen
    ? [COLOURS.white, TYPE_COLOURS[type]]
    : [TYPE_COLOURS[type], COLOURS.white]
  return (
    <View className={CENTRED}>
      <View
        style={[LIFT, { backgroundColor: ground, borderColor: color }]}
        className={`flex-row items-center gap-1 rounded-full border-2 px-1.5 ${chosen ? 'h-9' : 'h-7'}`}>
        <Icon name={TYPE_GLYPHS[type]} size={12} color={color} />
        <Text allowFontScaling={false} style={{ color }} className="text-xs font-bold">
          ₹{shortNumber(rent)}
        </Text>
      </View>
    </View>
  )
})

export const CountBubble = memo(function CountBubble({ count }: { count: number }): ReactNode {
  const size = count < 10 ? 'h-8 w-8' : count < 100 ? 'h-10 w-10' : 'h-12 w-12'
  return (
    <View className={CENTRED}>
      <View className="rounded-full bg-ink/15 p-1">
        <View
          className={`items-center justify-center rounded-full border-2 border-white bg-ink ${size}`}>
          <Text allowFontScaling={false} className="text-[13px] font-bold text-white">
            {shortNumber(count)}
          </Text>
        </View>
      </View>
    </View>
  )
})

export function SpotBadge({ icon }: { icon: IconName }): ReactNode {
  return (
    <View className={CENTRED}>
      <View
        style={LIFT}
        className="h-9 w-9 items-center justify-center rounded-xl border-2 border-white bg-blue-700">
        <Icon name={icon} size={18} color={COLOURS.white} />
      </View>
    </View>
  )
}

export function HereDot(): ReactNode {
  return (
    <View className={`${CENTRED} rounded-full bg-blue-700/15`}>
      <View style={LIFT} className="h-5 w-5 rounded-full border-[3px] border-white bg-blue-700" />
    </View>
  )
}
