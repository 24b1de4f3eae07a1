import { type ReactNode, useState } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { Image } from 'expo-image'

import { Icon } from '@/components/common/Icon'
import { PhotoCarousel } from '@/components/detail/PhotoCarousel'
import { PhotoViewer } from '@/components/detail/PhotoViewer'
import { COLOURS } from '@/constants/theme'

const MAX_HEIGHT = 300
/** The largest share of the window's height, so that the rent is visible on a short screen. */
const MAX_HEIGHT_RATIO = 0.36

type Props = { photoUrls: string[]; thumbUrls: string[] }

/** Extends edge to edge inside a scrolling `Page`. */
export function Gallery({ photoUrls, thumbUrls }: Props): ReactNode {
  const [viewerIndex, setViewerIndex] = useState<number | null>(null)
  const height = Math.min(MAX_HEIGHT, useWindowDimensions().height * MAX_HEIGHT_RATIO)
  if (photoUrls.length === 0) return null

  return (
    <View style={{ height }} className="-mx-5 -mt-2 bg-gray-200">
      <PhotoCarousel
        urls={photoUrls}
        onExpand={setViewerIndex}
        renderPhoto={(index, label) => (
          <GalleryPhoto url={photoUrls[index]} thumbUrl={thumbUrls[index]} label={label} />
        )}
      />
      {viewerIndex !== null && (
        <PhotoViewer
          urls={photoUrls}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </View>
  )
}

type PhotoProps = { url: string; thumbUrl: string; label: string }

/** A portrait photo is letterboxed, because filling the frame would crop most of it. */
function GalleryPhoto({ url, thumbUrl, label }: PhotoProps): ReactNode {
  const [isPortrait, setPortrait] = useState(false)
  return (
    <View className="flex-1 items-center justify-center">
      <Icon name="image-outline" size={40} color={COLOURS.placeholder} />
      <Image
        source={url}
        placeholder={{ uri: thumbUrl }}
        placeholderContentFit="cover"
        contentFit={isPortrait ? 'contain' : 'cover'}
        onLoad={({ source }) => setPortrait(source.height > source.width)}
        accessibilityLabel={label}
        draggable={false}
        style={StyleSheet.absoluteFill}
      />
    </View>
  )
}
