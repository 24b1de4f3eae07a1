import type { ReactNode, Ref } from 'react'
import { Pressable, ScrollView, Text, View } from 'react-native'

import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { IconButton } from '@/components/common/IconButton'
import { useAndroidBack } from '@/components/common/useAndroidBack'
import { Frosted } from '@/components/explore/Frosted'

type Props = {
  title: string
  subtitle?: string
  /** Leads to the panel's previous step. */
  onBack?: () => void
  onClose: () => void
  scrollRef?: Ref<ScrollView>
  footer?: ReactNode
  children: ReactNode
}

/**
 * A translucent panel at the top of the map. Render the component that owns its fields' state inside
 * `OverTheApp`: state outside it arrives one commit late, and a native input then resets its text.
 */
export function DropPanel(props: Props): ReactNode {
  const { title, subtitle, onBack, onClose, scrollRef, footer, children } = props
  const { top, bottom } = useSafeAreaInsets()
  useAndroidBack(onBack ?? onClose)

  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={{ flex: 1 }}>
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={{ paddingTop: top + 8, paddingBottom: bottom + 8 }}
        className="flex-1 bg-black/20 px-2">
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => onClose()}
          className="absolute inset-0"
        />
        <Frosted className="shrink">
          <View className={`flex-row items-center py-2 pr-2 ${onBack ? 'pl-1' : 'pl-4'}`}>
            {onBack && <IconButton icon="chevron-back" label="Back" onPress={onBack} />}
            <View className="flex-1">
              <Text role="heading" aria-level={2} className="text-xl font-bold text-gray-800">
                {title}
              </Text>
              {subtitle ? <Text className="text-sm text-gray-700">{subtitle}</Text> : null}
            </View>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </View>
          <ScrollView
            key={title}
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="gap-4 px-4 pb-4 pt-1">
            {children}
          </ScrollView>
          {footer ? (
            <View className="gap-1 border-t border-gray-300 px-4 py-3">{footer}</View>
          ) : null}
        </Frosted>
      </View>
    </KeyboardAvoidingView>
  )
}
