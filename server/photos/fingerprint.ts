import type { Sharp } from 'sharp'

import { FINGERPRINT_BITS } from '@/db/schema/photo'

/** Fingerprints of one picture differ in at most this many bits. Unrelated ones differ in half. */
export const SAME_PICTURE_BITS = 26

const SIDE = 32
const STEPS = Array.from({ length: SIDE }, (_, step) => step)
const WAVES = STEPS.map((k) => STEPS.map((n) => Math.cos((Math.PI * k * (n + 0.5)) / SIDE)))

/** The coarsest patterns of the cosine transform, less the first, which is only brightness. */
const PATTERNS = STEPS.flatMap((across) => STEPS.map((down) => [across, down]))
  .sort(([a, b], [c, d]) => a * a + b * b - c * c - d * d)
  .slice(1, FINGERPRINT_BITS + 1)

/** In a blank wall, a dark frame or a smooth shade, most patterns are weaker than this. */
const LEAST_DETAIL = 60

const median = (values: number[]): number => [...values].sort((a, b) => a - b)[values.length / 2]

function strengthOf(greys: Buffer, across: number[], down: number[]): number {
  let sum = 0
  for (let y = 0; y < SIDE; y++) {
    for (let x = 0; x < SIDE; x++) sum += greys[y * SIDE + x] * across[x] * down[y]
  }
  return sum
}

/** A perceptual hash (pHash) as a string of bits, or null for a picture too plain to recognise. */
export async function fingerprintOf(picture: Sharp): Promise<string | null> {
  const greys = await picture.resize(SIDE, SIDE, { fit: 'fill' }).greyscale().raw().toBuffer()
  const strengths = PATTERNS.map(([across, down]) => strengthOf(greys, WAVES[across], WAVES[down]))
  if (median(strengths.map(Math.abs)) < LEAST_DETAIL) return null
  const middle = median(strengths)
  return strengths.map((strength) => (strength < middle ? 0 : 1)).join('')
}

export function isSamePicture(one: string | null, other: string | null): boolean {
  if (!one || !other) return false
  let differing = 0
  for (let at = 0; at < FINGERPRINT_BITS; at++)
    differing += one.charCodeAt(at) ^ other.charCodeAt(at)
  return differing <= SAME_PICTURE_BITS
}
