import type { ReactNode } from 'react'
import { Text, View } from 'react-native'

import { Sheet } from '@/components/common/Sheet'
import { SCORE_PARTS, type ScorePart, WEIGHTS } from '@/domain/scoreWeights'
import { capitalised, type Fit, reasons } from '@/utils/matching/matchWords'

const PART_NAMES: Record<ScorePart, string> = {
  budget: 'Budget',
  moveIn: 'Move-in date',
  locality: 'Area',
  type: 'Type',
  size: 'Size',
  furnishing: 'Furnishing',
  food: 'Food',
  gender: 'Gender'
}

type RowProps = { part: ScorePart; points: number; reason: string }

function PartRow({ part, points, reason }: RowProps): ReactNode {
  return (
    <View accessible role="listitem" className="flex-row items-center gap-3">
      <View className="flex-1">
        <Text className="text-base font-semibold text-gray-800">{PART_NAMES[part]}</Text>
        <Text className="text-sm text-gray-600">{capitalised(reason)}</Text>
      </View>
      <View className="items-end gap-1.5">
        <Text className="text-sm text-gray-600">
          <Text className="font-bold text-ink">{Number(points.toFixed(1))}</Text> of {WEIGHTS[part]}
        </Text>
        <View className="h-1.5 w-20 overflow-hidden rounded-full bg-gray-200">
          <View style={{ width: `${(100 * points) / WEIGHTS[part]}%` }} className="h-full bg-ink" />
        </View>
      </View>
    </View>
  )
}

type Props = { fit: Fit | null; onClose: () => void }

export function PointsSheet({ fit, onClose }: Props): ReactNode {
  if (!fit) return null
  const words = reasons(fit)
  return (
    <Sheet visible title={`Why ${fit.score}%?`} onClose={onClose}>
      <View role="list" tabIndex={0} className="gap-3">
        {SCORE_PARTS.map((part) => (
          <PartRow key={part} part={part} points={fit.breakdown[part]} reason={words[part]} />
        ))}
      </View>
    </Sheet>
  )
}
