import { type ReactNode, useEffect } from 'react'
import { Keyboard, Pressable, ScrollView, Text, View } from 'react-native'

import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { IconButton } from '@/components/common/IconButton'
import { OverTheApp } from '@/components/common/SheetHost'
import { useAndroidBack } from '@/components/common/useAndroidBack'

const RISE_PX = 160

type Props = {
  visible: boolean
  title: string
  onClose: () => void
  footer?: ReactNode
  children: ReactNode
}

export function Sheet({ visible, ...panel }: Props): ReactNode {
  return (
    visible && (
      <OverTheApp>
        <Panel {...panel} />
      </OverTheApp>
    )
  )
}

function Panel({ title, onClose, footer, children }: Omit<Props, 'visible'>): ReactNode {
  const insets = useSafeAreaInsets()
  const drop = useSharedValue(RISE_PX)
  const rising = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }))
  useAndroidBack(onClose)

  useEffect(() => {
    Keyboard.dismiss()
    drop.set(withTiming(0, { duration: 180 }))
  }, [drop])

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={{ flex: 1 }}>
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        className="flex-1 bg-black/40">
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => onClose()}
          style={{ minHeight: insets.top + 24 }}
          className="grow"
        />
        <Animated.View style={[{ flexShrink: 1 }, rising]}>
          <View
            style={{ paddingBottom: insets.bottom + 12 }}
            className="shrink rounded-t-3xl bg-white">
            <View className="flex-row items-center gap-2 pb-1 pl-5 pr-3 pt-3">
              <Text
                role="heading"
                aria-level={2}
                className="flex-1 text-xl font-bold text-gray-800">
                {title}
              </Text>
              <IconButton icon="close" label="Close" onPress={onClose} />
            </View>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerClassName="gap-4 px-5 pb-3 pt-1">
              {children}
            </ScrollView>
            {footer ? <View className="gap-2 px-5 pt-2">{footer}</View> : null}
          </View>
        </Animated.View>
      </View>
    </KeyboardAvoidingView>
  )
}
