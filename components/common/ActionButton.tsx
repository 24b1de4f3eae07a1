import type { ReactNode } from 'react'
import { ActivityIndicator, Pressable, Text } from 'react-native'

import { Icon } from '@/components/common/Icon'
import { COLOURS, type IconName } from '@/constants/theme'

const VARIANTS = {
  primary: { box: 'border-ink bg-ink', color: COLOURS.white },
  secondary: { box: 'border-ink bg-white', color: COLOURS.ink },
  danger: { box: 'border-red-700 bg-red-700', color: COLOURS.white },
  'danger-outline': { box: 'border-red-700 bg-white', color: COLOURS.danger },
  link: { box: 'border-transparent', color: COLOURS.link }
}

type Props = {
  label: string
  onPress: () => unknown
  variant?: keyof typeof VARIANTS
  icon?: IconName
  /** 44 px high, for cards and banners. */
  compact?: boolean
  busy?: boolean
  busyLabel?: string
  disabled?: boolean
  /** For layout, such as `flex-1` or `self-start`. */
  className?: string
  'aria-label'?: string
}

export function ActionButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  compact = variant === 'link',
  busy = false,
  busyLabel = label,
  disabled = false,
  className = '',
  'aria-label': ariaLabel
}: Props): ReactNode {
  const { box, color } = VARIANTS[variant]
  const size = compact ? 'min-h-11 py-1.5' : 'min-h-14 py-2'
  const sides = variant === 'link' ? '' : 'px-3'
  return (
    <Pressable
      role="button"
      aria-label={ariaLabel}
      // No `aria-busy`: Android keeps "busy" as an unlabelled view's description after it is cleared.
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-2xl border active:opacity-70 ${box} ${size} ${sides} ${disabled ? 'opacity-40' : ''} ${className}`}>
      {busy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        icon && <Icon name={icon} size={compact ? 18 : 20} color={color} />
      )}
      <Text
        style={{ color }}
        className={`shrink text-center ${compact ? 'text-base font-semibold' : 'text-lg font-bold'}`}>
        {busy ? busyLabel : label}
      </Text>
    </Pressable>
  )
}
