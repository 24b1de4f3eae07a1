import type { ReactNode } from 'react'
import { Pressable, Text, View } from 'react-native'

import { Icon } from '@/components/common/Icon'
import { COLOURS, type IconName } from '@/constants/theme'

const BODY = 'min-h-14 flex-1 flex-row items-center gap-3 py-3'

type Props = {
  label: string
  detail?: string
  icon?: IconName
  /** In place of the icon, such as an avatar. */
  leading?: ReactNode
  /** In place of the chevron, and outside the pressable part. Pass null for neither. */
  trailing?: ReactNode
  onPress?: () => unknown
  destructive?: boolean
}

export function ListRow({
  label,
  detail,
  icon,
  leading,
  trailing,
  onPress,
  destructive = false
}: Props): ReactNode {
  const content = (
    <>
      {icon ? (
        <Icon name={icon} size={22} color={destructive ? COLOURS.danger : COLOURS.ink} />
      ) : (
        leading
      )}
      <View className="flex-1">
        <Text className={`text-lg ${destructive ? 'text-red-700' : 'text-gray-800'}`}>{label}</Text>
        {detail ? <Text className="text-sm text-gray-600">{detail}</Text> : null}
      </View>
    </>
  )
  return (
    <View className="flex-row items-center gap-3 border-b border-gray-200">
      {onPress ? (
        <Pressable role="button" onPress={() => onPress()} className={`${BODY} active:opacity-60`}>
          {content}
          {trailing === undefined && <Icon name="chevron-forward" color={COLOURS.placeholder} />}
        </Pressable>
      ) : (
        <View className={BODY}>{content}</View>
      )}
      {trailing}
    </View>
  )
}
