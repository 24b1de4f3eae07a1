import type { ReactNode } from 'react'
import { Text, View } from 'react-native'

import { Icon } from '@/components/common/Icon'
import type { Statement } from '@/constants/policies'

export function Statements({ items }: { items: Statement[] }): ReactNode {
  return (
    <View role="list" className="gap-5">
      {items.map(({ icon, title, text }) => (
        <View key={title} role="listitem" className="flex-row gap-3">
          <View className="h-10 w-10 items-center justify-center rounded-full bg-gray-100">
            <Icon name={icon} />
          </View>
          <View className="flex-1 gap-0.5">
            <Text className="text-base font-bold text-gray-800">{title}</Text>
            <Text className="text-base text-gray-700">{text}</Text>
          </View>
        </View>
      ))}
    </View>
  )
}
