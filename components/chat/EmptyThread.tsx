import type { ReactNode } from 'react'
import { ScrollView, Text } from 'react-native'

import { Chip } from '@/components/common/Chip'

type Props = { openers: string[]; onSelectOpener: (text: string) => void }

/** A ScrollView, so that a tap dismisses the keyboard and large text stays reachable. */
export function EmptyThread({ openers, onSelectOpener }: Props): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow items-center justify-center gap-2 px-5 py-3">
      <Text className="text-center text-lg font-bold text-gray-800">No messages yet</Text>
      {openers.length > 0 && (
        <Text className="-mt-1 mb-1 text-center text-base text-gray-600">
          Write your own, or start with:
        </Text>
      )}
      {openers.map((text) => (
        <Chip key={text} role="button" label={text} onPress={() => onSelectOpener(text)} />
      ))}
    </ScrollView>
  )
}
