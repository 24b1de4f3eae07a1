import type { ReactNode } from 'react'
import { Pressable, Text, View } from 'react-native'

import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast, { type ToastConfigParams } from 'react-native-toast-message'

import { Icon } from '@/components/common/Icon'
import { COLOURS, type IconName, SOFT_SHADOW } from '@/constants/theme'
import type { ToastKind } from '@/utils/toast'

const GLYPHS: Record<ToastKind, { name: IconName; color: string }> = {
  success: { name: 'checkmark-circle', color: COLOURS.success },
  error: { name: 'alert-circle', color: COLOURS.danger },
  info: { name: 'notifications', color: COLOURS.ink }
}

function card({ type, text1, text2, isVisible, onPress }: ToastConfigParams<unknown>): ReactNode {
  if (!isVisible) return null
  return (
    <View role="status" className="w-full px-4">
      <Pressable
        role="button"
        onPress={onPress}
        style={SOFT_SHADOW}
        className="min-h-14 flex-row items-center gap-3 rounded-2xl bg-gray-50 px-4 py-3 active:bg-gray-200">
        <Icon {...GLYPHS[type as ToastKind]} size={24} />
        <View className="flex-1">
          <Text className="text-base font-semibold text-gray-800">{text1}</Text>
          {text2 ? (
            <Text numberOfLines={2} className="text-sm text-gray-600">
              {text2}
            </Text>
          ) : null}
        </View>
      </Pressable>
    </View>
  )
}

const CARDS = { success: card, error: card, info: card }

export function Toasts(): ReactNode {
  return <Toast config={CARDS} topOffset={useSafeAreaInsets().top + 56} />
}
