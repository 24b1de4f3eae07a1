import { ZOOM } from '@/constants/map'
import type { Bbox } from '@/domain/contracts/browse'
import type { Point } from '@/domain/contracts/fields'
import type { Place } from '@/domain/contracts/geo'
import { boxHolds } from '@/domain/geo/boxes'
import { localityAt } from '@/domain/geo/coverage'
import { LOCALITY_NAMES } from '@/domain/vocabulary'
import type { Camera } from '@/lib/interfaces/map'

export type Frame = { width: number; height: number }

/** The box that a map of this size shows. At a city's scale the Earth may be taken as flat. */
export function boxInView({ lat, lng, zoom }: Camera, { width, height }: Frame): Bbox {
  const degreesPerPoint = 360 / (256 * 2 ** zoom)
  const across = (degreesPerPoint * width) / 2
  const up = (degreesPerPoint * height * Math.cos((lat * Math.PI) / 180)) / 2
  return [Math.max(lng - across, -180), lat - up, Math.min(lng + across, 180), lat + up]
}

/** A map reports its centre rounded to its pixels, which is not a move. */
export function isCentredOn(camera: Camera, point: Point): boolean {
  return boxHolds(boxInView(camera, { width: 4, height: 4 }), point)
}

export function cameraOn({ lat, lng, kind }: Place): Camera {
  return { lat, lng, zoom: kind === 'locality' || kind === 'area' ? ZOOM.locality : ZOOM.landmark }
}

export function nameOfView(camera: Camera): string {
  const locality = localityAt(camera)
  if (!locality) return 'Choose an area'
  return camera.zoom < ZOOM.district ? 'West Pune' : LOCALITY_NAMES[locality]
}
