import type { ReactNode } from 'react'
import { Pressable, Text, View } from 'react-native'

import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast, { type ToastConfigParams } from 'react-native-toast-message'

import { Icon } from '@/components/common/Icon'
import { useAnnouncement } from '@/components/common/useAnnouncement'
import { COLOURS, type IconName, SOFT_SHADOW } from '@/constants/theme'
import type { ToastKind } from '@/utils/toast'

const GLYPHS: Record<ToastKind, { name: IconName; color: string }> = {
  success: { name: 'checkmark-circle', color: COLOURS.success },
  error: { name: 'alert-circle', color: COLOURS.danger },
  info: { name: 'notifications', color: COLOURS.ink }
}

function ToastCard({ type, text1, text2, onPress }: ToastConfigParams<unknown>): ReactNode {
  useAnnouncement([text1, text2].filter(Boolean).join('. '))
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

function renderToast(params: ToastConfigParams<unknown>): ReactNode {
  return params.isVisible && <ToastCard {...params} />
}

const TOAST_CONFIG = { success: renderToast, error: renderToast, info: renderToast }

export function Toasts(): ReactNode {
  return <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + 56} />
}
