import { COLOURS } from '@/constants/theme'
import type { Locality } from '@/domain/vocabulary'

export const DEFAULT_LOCALITY: Locality = 'hinjewadi-phase-1'

export const ZOOM = {
  widest: 10,
  district: 13,
  locality: 14,
  landmark: 15,
  street: 16,
  closest: 18
} as const

export const ZOOM_STEP = 0.25

export const OUTLINE_LOOK = { stroke: `${COLOURS.ink}99`, fill: `${COLOURS.ink}08`, width: 1.5 }
export const CIRCLE_LOOK = { stroke: COLOURS.ink, fill: `${COLOURS.ink}26`, width: 2 }
