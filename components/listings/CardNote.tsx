import type { ReactNode } from 'react'
import { Text, View } from 'react-native'

import { Icon } from '@/components/common/Icon'
import { COLOURS, type IconName } from '@/constants/theme'

type Props = { icon: IconName; text: string | false | null | undefined }

export function CardNote({ icon, text }: Props): ReactNode {
  if (!text) return null
  return (
    <View className="max-w-full flex-row items-center gap-1">
      <Icon name={icon} size={14} color={COLOURS.secondary} />
      <Text className="shrink text-xs text-gray-600">{text}</Text>
    </View>
  )
}
