import type { ReactNode } from 'react'
import { Text, View } from 'react-native'

import { ActionButton } from '@/components/common/ActionButton'
import { Icon } from '@/components/common/Icon'
import { SOFT_SHADOW } from '@/constants/theme'
import type { Advice } from '@/utils/explore/advice'

export function MapNotice({ icon, title, message, action }: Advice): ReactNode {
  return (
    <View style={SOFT_SHADOW} className="gap-3 rounded-2xl bg-white p-4">
      <View role="status" className="flex-row items-center gap-3">
        <View className="h-11 w-11 items-center justify-center rounded-full bg-gray-100">
          <Icon name={icon} size={22} />
        </View>
        <View className="flex-1">
          <Text className="text-base font-bold text-gray-800">{title}</Text>
          <Text className="text-sm text-gray-600">{message}</Text>
        </View>
      </View>
      {action && <ActionButton compact {...action} />}
    </View>
  )
}
