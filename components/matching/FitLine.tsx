import type { ReactNode } from 'react'
import { Pressable, Text } from 'react-native'

import { explain, type Fit } from '@/utils/matching/matchWords'

type Props = { fit: Fit; onExplain: (fit: Fit) => void }

/** A match in words. A tap asks for its points. */
export function FitLine({ fit, onExplain }: Props): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={() => onExplain(fit)}
      className="min-h-11 flex-row items-center gap-3 py-2 active:opacity-60">
      <Text className="flex-1 text-sm text-gray-800">{explain(fit)}</Text>
      <Text className="text-sm font-semibold text-blue-700">Why {fit.score}%?</Text>
    </Pressable>
  )
}
