import type { ReactNode } from 'react'
import { Pressable, StyleSheet, Text, View } from 'react-native'

import { BlurView } from 'expo-blur'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { CountBadge } from '@/components/common/CountBadge'
import { Icon } from '@/components/common/Icon'
import { COLOURS, type IconName, SOFT_SHADOW } from '@/constants/theme'
import { formatCount } from '@/utils/counts'

export type TabLook = { label: string; icon: IconName; activeIcon: IconName }
type Tab = TabLook & { selected: boolean; count: number; onPress: () => void }

type Props = { tabs: Tab[]; onHeight?: (height: number) => void }

export function FloatingTabBar({ tabs, onHeight }: Props): ReactNode {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, 8)
  return (
    <View
      onLayout={({ nativeEvent }) => onHeight?.(nativeEvent.layout.height)}
      style={{ paddingBottom }}
      className="absolute inset-x-2 bottom-0">
      <View style={SOFT_SHADOW} className="overflow-hidden rounded-[30px]">
        <BlurView tint="light" intensity={50} style={StyleSheet.absoluteFill} />
        {/* Android draws no blur here, so its overlay is more opaque. */}
        <View
          role="tablist"
          aria-label="Main"
          className="android:bg-white/95 flex-row bg-white/80 px-1.5">
          {tabs.map(({ label, icon, activeIcon, selected, count, onPress }) => (
            <Pressable
              key={label}
              role="tab"
              aria-selected={selected}
              aria-label={count ? `${label}, ${formatCount(count)} new` : label}
              onPress={onPress}
              className="h-[72px] flex-auto items-center justify-center gap-1 active:opacity-60">
              <Icon
                name={selected ? activeIcon : icon}
                size={24}
                color={selected ? COLOURS.ink : COLOURS.secondary}
              />
              <Text
                numberOfLines={1}
                maxFontSizeMultiplier={1.15}
                className={`text-xs font-medium ${selected ? 'text-ink' : 'text-gray-600'}`}>
                {label}
              </Text>
              <CountBadge count={count} className="absolute left-1/2 top-1.5 ml-1" />
            </Pressable>
          ))}
        </View>
      </View>
    </View>
  )
}
