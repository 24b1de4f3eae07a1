import type { ReactNode } from 'react'
import { Text, View } from 'react-native'

import { formatCount } from '@/utils/counts'

type Props = { count: number; className?: string }

export function CountBadge({ count, className = '' }: Props): ReactNode {
  if (count === 0) return null
  return (
    <View
      className={`min-h-5 min-w-5 items-center justify-center rounded-full bg-red-700 px-1.5 ${className}`}>
      <Text maxFontSizeMultiplier={1.3} numberOfLines={1} className="text-xs font-bold text-white">
        {formatCount(count)}
      </Text>
    </View>
  )
}
