import type { ReactNode } from 'react'
import { Text, TextInput, View } from 'react-native'

import { FieldError } from '@/components/common/Field'
import { IconButton } from '@/components/common/IconButton'
import { COLOURS } from '@/constants/theme'

type Props = {
  text: string
  error?: string
  onChangeText: (text: string) => void
  onSend: () => void
}

const LINES = 'px-4 py-2.5 text-base'

export function Composer({ text, error, onChangeText, onSend }: Props): ReactNode {
  return (
    <View className="gap-1 px-3 py-2">
      <View className="flex-row items-end gap-2">
        <View className="max-h-36 flex-1 overflow-hidden rounded-3xl bg-gray-100">
          {/* An unseen copy gives the field its height, so it shrinks in the frame that empties it. */}
          <Text aria-hidden className={`${LINES} text-transparent`}>{`${text} `}</Text>
          <TextInput
            aria-label="Message"
            placeholder="Message"
            placeholderTextColor={COLOURS.secondary}
            multiline
            textAlignVertical="top"
            value={text}
            onChangeText={onChangeText}
            className={`${LINES} absolute inset-0 rounded-3xl text-ink`}
          />
        </View>
        <IconButton
          icon="arrow-up"
          label="Send"
          variant="ink"
          disabled={!text.trim()}
          onPress={onSend}
        />
      </View>
      <FieldError message={error} />
    </View>
  )
}
