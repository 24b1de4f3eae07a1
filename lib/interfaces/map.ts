import type { ReactElement } from 'react'

import type { Point } from '@/domain/contracts/fields'

/** `zoom` is the web map scale, at which the world is 256 × 2^zoom points wide. */
export type Camera = Point & { zoom: number }

/** A view of a fixed size, centred on its point. It is redrawn when `label` or `raised` changes. */
export type MapMarker = Point & {
  id: string
  label: string
  width: number
  height: number
  view: ReactElement
  raised?: boolean
  onPress?: () => void
}

export type MapSurfaceProps = {
  label: string
  /** Where the map starts. It moves again each time this is a new object. */
  target: Camera
  markers?: MapMarker[]
  outlines?: Point[][]
  circle?: Point & { metres: number }
  /** Points at the top and the bottom that controls cover. The map's credit stays clear of them. */
  inset?: number
  /** A picture of a map, which ignores gestures. */
  still?: boolean
  /** The map has come to rest, after a gesture or a new target. */
  onSettle?: (camera: Camera) => void
  onPress?: (point: Point) => void
}
