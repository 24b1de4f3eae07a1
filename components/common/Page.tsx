import { type ReactNode, type Ref, useState } from 'react'
import { type ScrollView, View } from 'react-native'

import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView
} from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { OfflineBanner } from '@/components/common/OfflineBanner'
import { PageHeader, type PageHeaderProps } from '@/components/common/PageHeader'
import { useTabBarSpace } from '@/components/common/surroundings'

/** Keeps the rest of the field, and its error, in view under the caret. */
const BELOW_CARET_PX = 56

type Props = PageHeaderProps & {
  /** Pads the children, spaces them and scrolls them. Leave it off around a list. */
  scroll?: boolean
  scrollRef?: Ref<ScrollView>
  /** Stays at the foot, above the keyboard. */
  footer?: ReactNode
  /** What the Offline banner says on this screen. */
  offlineNote?: string
  children: ReactNode
}

/** A screen's frame: safe areas, header, Offline banner, keyboard and footer. */
export function Page({
  scroll = false,
  scrollRef,
  footer,
  offlineNote,
  children,
  ...header
}: Props): ReactNode {
  const insets = useSafeAreaInsets()
  const tabBarSpace = useTabBarSpace()
  const [footerHeight, setFooterHeight] = useState(0)
  const isTab = tabBarSpace > 0
  const paddingBottom = isTab ? 0 : insets.bottom

  return (
    <KeyboardAvoidingView
      // Tabs stay mounted under other screens, and would be laid out on every keyboard frame.
      enabled={!scroll && !isTab}
      behavior="padding"
      keyboardVerticalOffset={-paddingBottom}
      style={{ flex: 1 }}>
      <View style={{ paddingTop: insets.top, paddingBottom }} className="flex-1 bg-white">
        <PageHeader onBack={isTab ? null : undefined} {...header} />
        <OfflineBanner note={offlineNote} className="mb-2" />
        {scroll ? (
          <KeyboardAwareScrollView
            ref={scrollRef as Ref<KeyboardAwareScrollViewRef>}
            tabIndex={0}
            bottomOffset={footerHeight + BELOW_CARET_PX}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ flexGrow: 1, paddingBottom: footer ? 0 : tabBarSpace }}>
            <View className="grow gap-5 px-5 pb-6 pt-2">{children}</View>
          </KeyboardAwareScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
        {footer ? (
          <KeyboardStickyView enabled={scroll} offset={{ opened: paddingBottom + tabBarSpace }}>
            <View
              onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
              style={{ marginBottom: tabBarSpace }}
              className="gap-2 border-t border-gray-200 bg-white px-5 py-3">
              {footer}
            </View>
          </KeyboardStickyView>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  )
}
