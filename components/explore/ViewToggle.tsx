import type { ReactNode } from 'react'
import { ActivityIndicator, Pressable, Text } from 'react-native'

import { Icon } from '@/components/common/Icon'
import { COLOURS, SOFT_SHADOW } from '@/constants/theme'
import { shortNumber } from '@/utils/map/shortNumber'

type Props = { to: 'map' | 'list'; total?: number; loading?: boolean; onPress: () => void }

export function ViewToggle({ to, total, loading, onPress }: Props): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={`Show ${to}`}
      aria-busy={loading}
      onPress={onPress}
      style={SOFT_SHADOW}
      className="min-h-11 flex-row items-center gap-2 rounded-full border border-ink bg-white px-4 active:opacity-70">
      {loading ? (
        <ActivityIndicator aria-hidden color={COLOURS.ink} />
      ) : (
        <Icon name={to} color={COLOURS.ink} />
      )}
      <Text className="text-base font-semibold text-ink">{to === 'map' ? 'Map' : 'List'}</Text>
      {total ? <Text className="text-base text-gray-600">{shortNumber(total)}</Text> : null}
    </Pressable>
  )
}
