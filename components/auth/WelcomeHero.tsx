import type { ReactNode } from 'react'
import { Text, View } from 'react-native'

import { Image } from 'expo-image'

import welcome from '@/assets/images/welcome.png'
import wordmark from '@/assets/images/wordmark.png'

export function WelcomeHero(): ReactNode {
  return (
    <View className="grow gap-3 px-5 pb-2 pt-4">
      <Image
        source={wordmark}
        accessible
        accessibilityLabel="Kholi"
        contentFit="contain"
        style={{ width: 95, height: 40 }}
      />
      <View aria-hidden className="grow">
        <Image source={welcome} accessibilityLabel="" contentFit="contain" style={{ flex: 1 }} />
      </View>
      <Text role="heading" className="text-3xl font-bold text-ink min-[360px]:text-4xl">
        Find your room in west Pune
      </Text>
      <Text className="text-base text-gray-600">
        Rooms, PGs, flats and flatmates. Kholi is free, and never posts your number.
      </Text>
    </View>
  )
}
