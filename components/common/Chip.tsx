import type { ReactNode } from 'react'
import { Pressable, Text } from 'react-native'

import { Icon } from '@/components/common/Icon'
import { COLOURS, type IconName } from '@/constants/theme'

type Props = {
  label: string
  onPress: () => void
  selected?: boolean
  icon?: IconName
  role?: 'checkbox' | 'radio' | 'button'
}

export function Chip({
  label,
  onPress,
  selected = false,
  icon,
  role = 'checkbox'
}: Props): ReactNode {
  return (
    <Pressable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={() => onPress()}
      className={`min-h-11 max-w-full flex-row items-center gap-1.5 rounded-2xl border border-ink px-3.5 py-1.5 active:opacity-70 ${selected ? 'bg-ink' : 'bg-white'}`}>
      {icon && <Icon name={icon} size={16} color={selected ? COLOURS.white : COLOURS.ink} />}
      <Text className={`shrink text-base font-medium ${selected ? 'text-white' : 'text-ink'}`}>
        {label}
      </Text>
    </Pressable>
  )
}
