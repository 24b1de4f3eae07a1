import { booleanIntersects } from '@turf/boolean-intersects'
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon'
import type { Polygon } from 'geojson'

import type { Bbox } from '@/domain/contracts/browse'
import type { Point } from '@/domain/contracts/fields'
import { boxAround, boxesMeet, boxHolds, centreOf } from '@/domain/geo/boxes'
import drawn from '@/domain/geo/localities.json'
import type { Locality } from '@/domain/vocabulary'

type Outline = { id: Locality; centre: Point; corners: Point[]; bounds: Bbox; shape: Polygon }

export const OUTLINES: Outline[] = drawn.features.map(({ properties, geometry }) => {
  const corners = geometry.coordinates[0].map(([lng, lat]) => ({ lat, lng }))
  return {
    id: properties.id as Locality,
    centre: properties.centre,
    corners,
    bounds: boxAround(corners),
    shape: geometry as Polygon
  }
})

/** Where people would say each locality's middle is: its main chowk, not its centroid. */
export const LOCALITY_CENTRES = Object.fromEntries(
  OUTLINES.map(({ id, centre }) => [id, centre])
) as Record<Locality, Point>

/** Null outside coverage. A point on a shared border goes to the locality listed first. */
export function localityAt(point: Point): Locality | null {
  const outline = OUTLINES.find(
    ({ bounds, shape }) =>
      boxHolds(bounds, point) && booleanPointInPolygon([point.lng, point.lat], shape)
  )
  return outline?.id ?? null
}

function asPolygon([west, south, east, north]: Bbox): Polygon {
  const ring = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south]
  ]
  return { type: 'Polygon', coordinates: [ring] }
}

/** Every map request asks this, so the exact test is left for views that only graze an edge. */
export function touchesCoverage(bbox: Bbox): boolean {
  if (localityAt(centreOf(bbox))) return true
  const nearby = OUTLINES.filter(({ bounds }) => boxesMeet(bounds, bbox))
  return (
    nearby.some(({ corners }) => corners.some((corner) => boxHolds(bbox, corner))) ||
    nearby.some(({ shape }) => booleanIntersects(asPolygon(bbox), shape))
  )
}
