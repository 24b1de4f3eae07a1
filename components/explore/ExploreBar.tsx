import { memo, type ReactNode } from 'react'
import { Pressable, Text, useWindowDimensions, View } from 'react-native'

import { Icon } from '@/components/common/Icon'
import { Frosted } from '@/components/explore/Frosted'

const CONTROL = 'min-h-12 flex-row items-center gap-2 px-3.5 active:opacity-60'

/** Below this window width, in px at font scale 1, the word "Filters" would truncate `area`. */
const MIN_WIDTH_FOR_LABEL = 360

type Props = { filterCount: number; area: string; onOpen: (panel: 'filters' | 'area') => void }

export const ExploreBar = memo(function ExploreBar({
  filterCount,
  area,
  onOpen
}: Props): ReactNode {
  const { width, fontScale } = useWindowDimensions()
  const showsLabel = width / fontScale >= MIN_WIDTH_FOR_LABEL
  return (
    <View className="flex-row gap-2 px-3">
      <Frosted>
        <Pressable
          role="button"
          aria-label={filterCount ? `Filters, ${filterCount} on` : 'Filters'}
          onPress={() => onOpen('filters')}
          className={CONTROL}>
          <Icon name="options-outline" />
          {showsLabel && <Text className="text-base font-semibold text-ink">Filters</Text>}
          {filterCount > 0 && (
            <View className="min-h-5 min-w-5 items-center justify-center rounded-full bg-ink px-1">
              <Text className="text-xs font-bold text-white">{filterCount}</Text>
            </View>
          )}
        </Pressable>
      </Frosted>
      <Frosted className="flex-1">
        <Pressable
          role="button"
          aria-label={`Location: ${area}`}
          onPress={() => onOpen('area')}
          className={CONTROL}>
          <Icon name="search" size={18} />
          <Text
            numberOfLines={1}
            ellipsizeMode="middle"
            className="flex-1 text-base font-semibold text-ink">
            {area}
          </Text>
        </Pressable>
      </Frosted>
    </View>
  )
})
