import type { ReactNode } from 'react'
import { Pressable } from 'react-native'

import { Icon } from '@/components/common/Icon'
import { COLOURS, type IconName, SOFT_SHADOW } from '@/constants/theme'

const VARIANTS = {
  plain: { box: '', color: COLOURS.ink },
  floating: { box: 'bg-white/90', color: COLOURS.ink },
  ink: { box: 'bg-ink', color: COLOURS.white },
  danger: { box: 'bg-red-700', color: COLOURS.white }
}

type Props = {
  icon: IconName
  label: string
  onPress: () => unknown
  /** `floating` is for photos and the map. */
  variant?: keyof typeof VARIANTS
  color?: string
  disabled?: boolean
  className?: string
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = VARIANTS[variant].color,
  disabled = false,
  className = ''
}: Props): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={variant === 'floating' ? SOFT_SHADOW : undefined}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-60 ${VARIANTS[variant].box} ${disabled ? 'opacity-40' : ''} ${className}`}>
      <Icon name={icon} size={24} color={color} />
    </Pressable>
  )
}
