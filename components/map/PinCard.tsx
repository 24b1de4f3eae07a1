import type { ReactNode } from 'react'
import { Text, View } from 'react-native'

import { ActionButton } from '@/components/common/ActionButton'
import { SOFT_SHADOW } from '@/constants/theme'
import { type Locality, LOCALITY_NAMES } from '@/domain/vocabulary'

type Props = {
  placed: boolean
  locality: Locality | null
  name?: string
  allowOutside: boolean
  onConfirm: () => void
}

function wordsFor({ placed, locality, name, allowOutside }: Props): [string, string] {
  if (!placed) return ['Place the pin', 'Search for a place, or drag the map under the pin.']
  if (locality) {
    const near = name && name !== LOCALITY_NAMES[locality] ? `Near ${name}. ` : ''
    const advice = allowOutside
      ? 'Kholi covers this spot.'
      : 'Drag the map until the pin is on the building.'
    return [LOCALITY_NAMES[locality], near + advice]
  }
  if (allowOutside) return [name ?? 'A new area', 'Kholi does not cover this spot yet.']
  return ['Outside the covered areas', 'Kholi covers the outlined areas. Move the pin into one.']
}

export function PinCard(props: Props): ReactNode {
  const { placed, locality, allowOutside, onConfirm } = props
  const refused = placed && !locality && !allowOutside
  const [title, advice] = wordsFor(props)

  return (
    <View style={SOFT_SHADOW} className="gap-3 rounded-2xl bg-white p-4">
      <View role="status" aria-live="polite">
        <Text className={`text-xl font-bold ${refused ? 'text-red-700' : 'text-gray-800'}`}>
          {title}
        </Text>
        <Text className="text-sm text-gray-600">{advice}</Text>
      </View>
      <ActionButton label="Confirm location" disabled={!placed || refused} onPress={onConfirm} />
    </View>
  )
}
