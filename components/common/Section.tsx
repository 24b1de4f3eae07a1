import type { ReactNode } from 'react'
import { Text, View } from 'react-native'

type Props = {
  title: string
  hint?: string
  ruled?: boolean
  action?: ReactNode
  children?: ReactNode
}

export function Section({ title, hint, ruled = false, action, children }: Props): ReactNode {
  return (
    <View className={`gap-4 ${ruled ? 'border-t border-gray-200 pt-5' : ''}`}>
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-0.5">
          <Text role="heading" aria-level={2} className="text-xl font-bold text-gray-800">
            {title}
          </Text>
          {hint ? <Text className="text-sm text-gray-600">{hint}</Text> : null}
        </View>
        {action}
      </View>
      {children}
    </View>
  )
}
