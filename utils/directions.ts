import type { Point } from '@/domain/contracts/fields'

/** Opens in the Google Maps app where it is installed, and otherwise in the browser. */
export function directionsUrl({ lat, lng }: Point): string {
  return `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`
}
