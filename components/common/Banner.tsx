import type { ReactNode } from 'react'
import { Text, View } from 'react-native'

import { Icon } from '@/components/common/Icon'
import { type Tone, TONES } from '@/components/common/tones'
import { useAnnouncement } from '@/components/common/useAnnouncement'
import type { IconName } from '@/constants/theme'

type Props = {
  title?: string
  message?: string
  icon?: IconName
  tone?: Tone
  className?: string
  /** Buttons, under the text. */
  children?: ReactNode
}

export function Banner({
  title,
  message,
  icon = 'information-circle-outline',
  tone = 'info',
  className = '',
  children
}: Props): ReactNode {
  const { ground, color } = TONES[tone]
  const isAlert = tone === 'danger'
  useAnnouncement(isAlert ? (title ?? message) : undefined)
  return (
    <View
      role={isAlert ? 'alert' : 'status'}
      className={`flex-row gap-2.5 rounded-2xl p-3 ${ground} ${className}`}>
      <Icon name={icon} color={color} />
      <View className="flex-1 gap-1">
        {title ? (
          <Text style={{ color }} className="text-sm font-bold">
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text style={{ color }} className="text-sm">
            {message}
          </Text>
        ) : null}
        {children}
      </View>
    </View>
  )
}
