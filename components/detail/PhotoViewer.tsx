import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Image } from 'expo-image'
import { StatusBar } from 'expo-status-bar'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { IconButton } from '@/components/common/IconButton'
import { OverTheApp } from '@/components/common/SheetHost'
import { useAndroidBack } from '@/components/common/useAndroidBack'
import { PhotoCarousel } from '@/components/detail/PhotoCarousel'

type Props = { urls: string[]; initialIndex: number; onClose: () => void }

/** Shows photos uncropped, over the whole screen. */
export function PhotoViewer({ urls, initialIndex, onClose }: Props): ReactNode {
  const { top, bottom } = useSafeAreaInsets()
  useAndroidBack(onClose)

  return (
    <OverTheApp>
      <View
        role="dialog"
        aria-modal
        aria-label="Photos"
        onAccessibilityEscape={onClose}
        style={{ paddingTop: top, paddingBottom: bottom }}
        className="flex-1 bg-black">
        <StatusBar style="light" />
        <PhotoCarousel
          urls={urls}
          initialIndex={initialIndex}
          renderPhoto={(index, label) => (
            <Image
              source={urls[index]}
              contentFit="contain"
              accessibilityLabel={label}
              draggable={false}
              style={{ flex: 1 }}
            />
          )}
        />
        <View style={{ top }} className="absolute right-3 mt-2">
          <IconButton variant="floating" icon="close" label="Close" onPress={onClose} />
        </View>
      </View>
    </OverTheApp>
  )
}
