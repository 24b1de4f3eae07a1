import type { ReactNode } from 'react'
import { Text, View } from 'react-native'

import { ActionButton } from '@/components/common/ActionButton'
import { Avatar } from '@/components/common/Avatar'

type Props = { name: string; busy: boolean; onApprove: () => unknown; onRefuse: () => unknown }

export function JoinRequest({ name, busy, onApprove, onRefuse }: Props): ReactNode {
  const answer = { compact: true, disabled: busy, className: 'flex-1' }
  return (
    <View className="gap-3 rounded-2xl bg-gray-100 p-4">
      <View className="flex-row items-center gap-3">
        <Avatar name={name} size={40} />
        <View className="flex-1">
          <Text className="text-lg font-semibold text-gray-800">{name}</Text>
          <Text className="text-sm text-gray-600">
            Asks to join by link. Approve only someone you know.
          </Text>
        </View>
      </View>
      <View className="flex-row gap-2">
        <ActionButton
          {...answer}
          variant="secondary"
          label="Refuse"
          aria-label={`Refuse ${name}`}
          onPress={onRefuse}
        />
        <ActionButton
          {...answer}
          label="Approve"
          aria-label={`Approve ${name}`}
          onPress={onApprove}
        />
      </View>
    </View>
  )
}
