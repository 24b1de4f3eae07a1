import { INK, LAMPLIGHT } from '@/dev/brand/colours'

const penStrokes = (colour: string, path: string): string =>
  `<path d="${path}" fill="none" stroke="${colour}" stroke-width="13" stroke-linecap="round"/>`

/**
 * A k whose leg is a doorway with the light on. It hangs from a headline, as the letters of खोली
 * do. Drawn around the origin, within a radius of 60.
 */
export function mark(ink: string, light: string): string {
  return `<path fill="${light}" d="M-20 44.5V16a21 21 0 0 1 42 0V44.5Z"/>
    ${penStrokes(ink, 'M-36-38H36M-20-37V38M-20 16a21 21 0 0 1 42 0V38M-12-.5 20-20')}`
}

/** The name under the same headline, on a canvas of 284 by 120. */
export const WORDMARK = `<path fill="${LAMPLIGHT}" d="M90 108.5V76a20 20 0 0 1 40 0v32.5Z"/>
  ${penStrokes(INK, 'M9 17H275M28 18v84M64 54 29 82M44 72l22 30')}
  ${penStrokes(INK, 'M90 18v84M90 74a20 20 0 0 1 40 0v28')}
  ${penStrokes(INK, 'M178 53.5a24.5 24.5 0 0 0 0 49a24.5 24.5 0 0 0 0-49M226 18v84M256 58v44')}
  <circle cx="256" cy="37.5" r="7.5" fill="${INK}"/>`
