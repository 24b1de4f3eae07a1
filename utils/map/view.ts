import { ZOOM, ZOOM_STEP } from '@/constants/map'
import type { Bbox } from '@/domain/contracts/browse'
import type { Point } from '@/domain/contracts/fields'
import type { Place } from '@/domain/contracts/geo'
import { boxHolds, centreOf } from '@/domain/geo/boxes'
import { localityAt, OUTLINES, touchesCoverage } from '@/domain/geo/coverage'
import { type Locality, LOCALITY_NAMES } from '@/domain/vocabulary'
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

/** `camera` panned until `point` is `minOffsetPx` above the bottom edge. Null if it already is. */
export function getCameraToReveal(
  point: Point,
  camera: Camera,
  bbox: Bbox,
  minOffsetPx: number
): Camera | null {
  const [, offsetSouth, , offsetNorth] = boxInView(camera, { width: 0, height: minOffsetPx })
  const [, south] = bbox
  const latShift = south + (offsetNorth - offsetSouth) - point.lat
  return latShift > 0 ? { lat: camera.lat - latShift, lng: camera.lng, zoom: camera.zoom } : null
}

export function cameraOn({ lat, lng, kind }: Place): Camera {
  return { lat, lng, zoom: kind === 'locality' || kind === 'area' ? ZOOM.locality : ZOOM.landmark }
}

/** Shows the whole of a locality, so that its list leaves none of it out. */
export function cameraOver(locality: Locality, frame: Frame): Camera {
  const { bounds } = OUTLINES.find(({ id }) => id === locality)!
  const camera: Camera = { ...centreOf(bounds), zoom: ZOOM.locality }
  const corner = { lng: bounds[0], lat: bounds[1] }
  while (camera.zoom > ZOOM.widest && !boxHolds(boxInView(camera, frame), corner)) {
    camera.zoom -= ZOOM_STEP
  }
  return camera
}

export function nameOfView(camera: Camera, bbox: Bbox): string {
  const locality = localityAt(camera)
  if (locality && camera.zoom >= ZOOM.district) return LOCALITY_NAMES[locality]
  return touchesCoverage(bbox) ? 'West Pune' : 'Choose an area'
}
