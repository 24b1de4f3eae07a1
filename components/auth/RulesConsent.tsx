import type { ReactNode } from 'react'
import { Pressable, Text, View } from 'react-native'

import { ActionButton } from '@/components/common/ActionButton'
import { FieldError } from '@/components/common/Field'
import { Icon } from '@/components/common/Icon'

type Props = {
  agreed: boolean
  error?: string
  onChange: (agreed: boolean) => void
  onRead: () => void
}

export function RulesConsent({ agreed, error, onChange, onRead }: Props): ReactNode {
  return (
    <View>
      <View className="flex-row items-center gap-2">
        <Pressable
          role="checkbox"
          aria-checked={agreed}
          onPress={() => onChange(!agreed)}
          className="min-h-11 flex-1 flex-row items-center gap-2 active:opacity-60">
          <Icon name={agreed ? 'checkbox' : 'square-outline'} size={26} />
          <Text className="flex-1 text-base text-gray-800">I accept the house rules</Text>
        </Pressable>
        <ActionButton
          variant="link"
          label="Read"
          aria-label="Read the house rules"
          onPress={onRead}
          className="min-w-11"
        />
      </View>
      <FieldError message={error} />
    </View>
  )
}
