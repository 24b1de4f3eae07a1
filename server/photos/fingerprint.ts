import type { Sharp } from 'sharp'

import { FINGERPRINT_BITS } from '@/db/schema/photo'

/** Fingerprints of one picture differ in at most a fifth of their bits, unrelated ones in half. */
export const SAME_PICTURE_BITS = Math.round(FINGERPRINT_BITS / 5)

const SIDE = 64
const STEPS = Array.from({ length: SIDE }, (_, step) => step)
const WAVES = STEPS.map((k) => STEPS.map((n) => Math.cos((Math.PI * k * (n + 0.5)) / SIDE)))

/** The coarsest patterns of the cosine transform, less the first, which is only brightness. */
const PATTERNS = STEPS.flatMap((across) => STEPS.map((down) => [across, down]))
  .sort(([a, b], [c, d]) => a * a + b * b - c * c - d * d)
  .slice(1, FINGERPRINT_BITS + 1)

/** In a blank wall, a dark frame or a smooth shade, most patterns are weaker than this. */
const LEAST_DETAIL = 30

const median = (values: number[]): number => [...values].sort((a, b) => a - b)[values.length / 2]

function strengthOf(wave: number[], values: ArrayLike<number>): number {
  let sum = 0
  for (let at = 0; at < SIDE; at++) sum += wave[at] * values[at]
  return sum
}

/** A perceptual hash (pHash) as a string of bits, or null for a picture too plain to recognise. */
export async function fingerprintOf(picture: Sharp): Promise<string | null> {
  const greys = await picture.resize(SIDE, SIDE, { fit: 'fill' }).greyscale().raw().toBuffer()
  const rows = STEPS.map((y) => greys.subarray(y * SIDE))
  const alongRows = WAVES.map((wave) => rows.map((row) => strengthOf(wave, row)))
  const strengths = PATTERNS.map(([across, down]) => strengthOf(WAVES[down], alongRows[across]))
  if (median(strengths.map(Math.abs)) < LEAST_DETAIL) return null
  const middle = median(strengths)
  return strengths.map((strength) => (strength < middle ? 0 : 1)).join('')
}

export function isSamePicture(one: string | null, other: string | null): boolean {
  if (!one || !other) return false
  if (one === other) return true
  let differing = 0
  for (let at = 0; at < FINGERPRINT_BITS && differing <= SAME_PICTURE_BITS; at++) {
    differing += one.charCodeAt(at) ^ other.charCodeAt(at)
  }
  return differing <= SAME_PICTURE_BITS
}
