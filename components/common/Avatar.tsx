import type { ReactNode } from 'react'
import { Text, View } from 'react-native'

import { Icon } from '@/components/common/Icon'
import { COLOURS, type IconName } from '@/constants/theme'
import { initialOf } from '@/domain/names'

type Props = { name?: string; icon?: IconName; size?: number }

/** A person's initial, or an icon for a group. */
export function Avatar({ name = '', icon, size = 48 }: Props): ReactNode {
  return (
    <View
      aria-hidden
      style={{ width: size, height: size }}
      className="items-center justify-center rounded-full bg-ink">
      {icon ? (
        <Icon name={icon} size={size / 2} color={COLOURS.white} />
      ) : (
        <Text
          allowFontScaling={false}
          style={{ fontSize: size * 0.4 }}
          className="font-bold text-white">
          {initialOf(name)}
        </Text>
      )}
    </View>
  )
}
