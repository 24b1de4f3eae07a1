import { distance } from '@turf/distance'

import type { Point } from '@/domain/contracts/fields'

/** In a straight line, not by road. */
export function metresBetween(from: Point, to: Point): number {
  return distance([from.lng, from.lat], [to.lng, to.lat], { units: 'meters' })
}
