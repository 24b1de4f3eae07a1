import { type ReactNode, useRef, useState } from 'react'
import { Text, View } from 'react-native'

import { Image } from 'expo-image'
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef
} from 'react-native-reanimated-carousel'

import { IconButton } from '@/components/common/IconButton'

const HEIGHT = 300
const FILL = { width: '100%', height: HEIGHT } as const

/** Leaves up-and-down drags to the page. */
const sidewaysOnly = (pan: CarouselPanGesture): void => void pan.activeOffsetX([-10, 10])

type Props = { photoUrls: string[]; thumbUrls: string[] }

export function Gallery({ photoUrls, thumbUrls }: Props): ReactNode {
  const carousel = useRef<CarouselRef>(null)
  const [shown, setShown] = useState(0)
  const count = photoUrls.length

  return (
    <View style={FILL} className="justify-center bg-gray-200">
      <Carousel
        ref={carousel}
        data={photoUrls}
        loop={false}
        renderWindowSize={3}
        style={FILL}
        onSnapToItem={setShown}
        onConfigurePanGesture={sidewaysOnly}
        renderItem={({ item, index }) => (
          <GalleryPhoto
            url={item}
            thumbUrl={thumbUrls[index]}
            label={`Photo ${index + 1} of ${count}`}
          />
        )}
      />
      {shown > 0 && (
        <IconButton
          variant="floating"
          icon="chevron-back"
          label="Previous photo"
          onPress={() => carousel.current?.prev()}
          className="absolute left-3"
        />
      )}
      {shown < count - 1 && (
        <IconButton
          variant="floating"
          icon="chevron-forward"
          label="Next photo"
          onPress={() => carousel.current?.next()}
          className="absolute right-3"
        />
      )}
      {count > 1 && (
        <View className="absolute bottom-3 right-3 rounded-full bg-black/60 px-3 py-1">
          <Text className="text-xs font-semibold text-white">
            {shown + 1} / {count}
          </Text>
        </View>
      )}
    </View>
  )
}

type PhotoProps = { url: string; thumbUrl: string; label: string }

/** Owners often shoot upright, and filling the frame would crop away most of such a photo. */
function GalleryPhoto({ url, thumbUrl, label }: PhotoProps): ReactNode {
  const [upright, setUpright] = useState(false)
  return (
    <Image
      source={url}
      placeholder={{ uri: thumbUrl }}
      placeholderContentFit="cover"
      contentFit={upright ? 'contain' : 'cover'}
      onLoad={({ source }) => setUpright(source.height > source.width)}
      accessibilityLabel={label}
      draggable={false}
      style={FILL}
    />
  )
}
