import { type ReactNode, useState } from 'react'
import { Pressable, ScrollView, StyleSheet, View } from 'react-native'

import { Image } from 'expo-image'

type Props = {
  urls: string[]
  width: number
  height: number
  onPress: () => void
  children: ReactNode
}

/** Loads the photo on show and the next, so that a long list does not fetch ten for each card. */
export function PhotoPager({ urls, width, height, onPress, children }: Props): ReactNode {
  const [page, setPage] = useState(0)
  return (
    <View style={{ height }} className="bg-gray-500">
      <ScrollView
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => setPage(Math.round(nativeEvent.contentOffset.x / width))}>
        {urls.map((url, at) => (
          <Pressable
            key={url}
            accessible={false}
            tabIndex={-1}
            onPress={onPress}
            style={{ width, height }}>
            {at <= page + 1 && (
              <Image
                source={url}
                accessibilityLabel={`Photo ${at + 1} of ${urls.length}`}
                style={StyleSheet.absoluteFill}
              />
            )}
          </Pressable>
        ))}
      </ScrollView>
      {children}
      {urls.length > 1 && (
        <View className="pointer-events-none absolute bottom-11 right-4 flex-row gap-1 rounded-full bg-black/50 px-2 py-1.5">
          {urls.map((url, at) => (
            <View
              key={url}
              className={`h-1.5 w-1.5 rounded-full ${at === page ? 'bg-white' : 'bg-white/40'}`}
            />
          ))}
        </View>
      )}
    </View>
  )
}
