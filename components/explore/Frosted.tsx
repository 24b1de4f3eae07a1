import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { BlurView } from 'expo-blur'

import { SOFT_SHADOW } from '@/constants/theme'

/** Android cannot blur a map, so more white keeps its lettering from showing through. */
const BACKGROUND = 'bg-white/80 android:bg-white/95'

export function Frosted({
  className = '',
  children
}: {
  className?: string
  children: ReactNode
}): ReactNode {
  return (
    <View style={SOFT_SHADOW} className={`overflow-hidden rounded-2xl ${className}`}>
      <BlurView tint="light" intensity={70} style={StyleSheet.absoluteFill} />
      <View className={`shrink ${BACKGROUND}`}>{children}</View>
    </View>
  )
}
