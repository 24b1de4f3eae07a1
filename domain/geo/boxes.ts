import type { Bbox } from '@/domain/contracts/browse'
import type { Point } from '@/domain/contracts/fields'

export function boxAround(points: Point[]): Bbox {
  const lats = points.map(({ lat }) => lat)
  const lngs = points.map(({ lng }) => lng)
  return [Math.min(...lngs), Math.min(...lats), Math.max(...lngs), Math.max(...lats)]
}

export function boxHolds([west, south, east, north]: Bbox, { lat, lng }: Point): boolean {
  return lng >= west && lng <= east && lat >= south && lat <= north
}

export function boxesMeet(a: Bbox, b: Bbox): boolean {
  return a[0] <= b[2] && b[0] <= a[2] && a[1] <= b[3] && b[1] <= a[3]
}

export function centreOf([west, south, east, north]: Bbox): Point {
  return { lat: (south + north) / 2, lng: (west + east) / 2 }
}
