import type { ReactNode } from 'react'

import Ionicons from '@expo/vector-icons/Ionicons'

import { COLOURS, type IconName } from '@/constants/theme'

type Props = { name: IconName; size?: number; color?: string }

/** Decoration: whatever holds it carries the label. */
export function Icon({ name, size = 20, color = COLOURS.ink }: Props): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={color} />
}
