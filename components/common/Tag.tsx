import type { ReactNode } from 'react'
import { Text, View } from 'react-native'

import { Icon } from '@/components/common/Icon'
import { type Tone, TONES } from '@/components/common/tones'
import type { IconName } from '@/constants/theme'

type Props = { label: string; icon?: IconName; tone?: Tone }

export function Tag({ label, icon, tone = 'ink' }: Props): ReactNode {
  const { ground, color } = TONES[tone]
  return (
    <View className={`max-w-full flex-row items-center gap-1 rounded-lg px-2 py-1 ${ground}`}>
      {icon && <Icon name={icon} size={12} color={color} />}
      <Text style={{ color }} className="shrink text-xs font-semibold">
        {label}
      </Text>
    </View>
  )
}
