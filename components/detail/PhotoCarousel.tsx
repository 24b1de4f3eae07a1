import { type ReactElement, type ReactNode, useRef, useState } from 'react'
import { Text, View } from 'react-native'

import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef
} from 'react-native-reanimated-carousel'

import { IconButton } from '@/components/common/IconButton'

const DRAG_THRESHOLD_PX = 10
/**
 * How far ahead a release is projected at its velocity. The default `snapMode`, "page", reverts a
 * drag that ends at rest, however long it was.
 */
const SNAP_MOMENTUM_SECONDS = 0.12

/** Leaves vertical drags to the page. */
const restrictToHorizontal = (pan: CarouselPanGesture): void =>
  void pan.activeOffsetX([-DRAG_THRESHOLD_PX, DRAG_THRESHOLD_PX])

type Props = {
  urls: string[]
  initialIndex?: number
  renderPhoto: (index: number, label: string) => ReactElement
  /** Called on a tap on the photo or on the expand button, which shows only with this prop. */
  onExpand?: (index: number) => void
}

/** Fills its parent with photos that page sideways, with arrows and a counter. */
export function PhotoCarousel({ urls, initialIndex = 0, renderPhoto, onExpand }: Props): ReactNode {
  const carousel = useRef<CarouselRef>(null)
  const [currentIndex, setCurrentIndex] = useState(initialIndex)
  const photoCount = urls.length
  const expandPhoto = (): void => onExpand?.(currentIndex)
  const tap = Gesture.Tap().maxDistance(DRAG_THRESHOLD_PX).runOnJS(true).onStart(expandPhoto)

  return (
    <View className="flex-1 justify-center">
      <GestureDetector gesture={tap}>
        <View collapsable={false} className="flex-1">
          <Carousel
            ref={carousel}
            data={urls}
            defaultIndex={initialIndex}
            loop={false}
            snapMode="nearest"
            snapMomentum={SNAP_MOMENTUM_SECONDS}
            renderWindowSize={3}
            style={{ flex: 1 }}
            onSnapToItem={setCurrentIndex}
            onConfigurePanGesture={restrictToHorizontal}
            renderItem={({ index }) => renderPhoto(index, `Photo ${index + 1} of ${photoCount}`)}
          />
        </View>
      </GestureDetector>
      {onExpand && (
        <IconButton
          variant="floating"
          icon="expand-outline"
          label="View full screen"
          onPress={expandPhoto}
          className="absolute bottom-3 left-3"
        />
      )}
      {currentIndex > 0 && (
        <IconButton
          variant="floating"
          icon="chevron-back"
          label="Previous photo"
          onPress={() => carousel.current?.prev()}
          className="absolute left-3"
        />
      )}
      {currentIndex < photoCount - 1 && (
        <IconButton
          variant="floating"
          icon="chevron-forward"
          label="Next photo"
          onPress={() => carousel.current?.next()}
          className="absolute right-3"
        />
      )}
      {photoCount > 1 && (
        <View className="pointer-events-none absolute bottom-3 right-3 rounded-full bg-black/60 px-3 py-1">
          <Text className="text-xs font-semibold text-white">
            {currentIndex + 1} / {photoCount}
          </Text>
        </View>
      )}
    </View>
  )
}
