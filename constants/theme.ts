import type Ionicons from '@expo/vector-icons/Ionicons'

import type { ListingType } from '@/domain/vocabulary'

export type IconName = keyof typeof Ionicons.glyphMap

/** For props that take a colour. All but `ink` are the Tailwind shades named beside them. */
export const COLOURS = {
  ink: '#353949',
  white: '#ffffff',
  secondary: '#4b5563', // gray-600
  placeholder: '#6b7280', // gray-500
  line: '#d1d5db', // gray-300
  link: '#1d4ed8', // blue-700
  danger: '#b91c1c', // red-700
  success: '#166534', // green-800
  warning: '#78350f' // amber-900
} as const

/** Each carries white text at 4.5:1 or better. As classes: `bg-room`, `text-pg`. */
export const TYPE_COLOURS: Record<ListingType, string> = {
  room: '#0f766e',
  pg: '#c2410c',
  flat: '#4338ca',
  shared: '#be185d'
}

export const TYPE_GLYPHS: Record<ListingType, IconName> = {
  room: 'key',
  pg: 'bed',
  flat: 'home',
  shared: 'people'
}

export const SOFT_SHADOW = { boxShadow: '0 2px 14px rgba(53, 57, 73, 0.18)' } as const
