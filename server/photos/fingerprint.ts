import type { Sharp } from 'sharp'

import { FINGERPRINT_BITS } from '@/db/schema/photo'

const SIDE = 32
const STEPS = Array.from({ length: SIDE }, (_, step) => step)
const WAVES = STEPS.map((k) => STEPS.map((n) => Math.cos((Math.PI * k * (n + 0.5)) / SIDE)))

/** The coarsest patterns of the cosine transform, less the first, which is only brightness. */
const PATTERNS = STEPS.flatMap((across) => STEPS.map((down) => [across, down]))
  .sort(([a, b], [c, d]) => a * a + b * b - c * c - d * d)
  .slice(1, FINGERPRINT_BITS + 1)

const LEAST_DETAIL = 60

const median = (values: number[]): number => [...values].sort((a, b) => a - b)[values.length / 2]

/** A perceptual hash as a string of bits, or null for a picture too plain to recognise. */
export async function fingerprintOf(picture: Sharp): Promise<string | null> {
  const greys = await picture.resize(SIDE, SIDE, { fit: 'fill' }).greyscale().raw().toBuffer()
  const strengths = PATTERNS.map(([across, down]) =>
    greys.reduce(
      (sum, grey, at) => sum + grey * WAVES[across][at % SIDE] * WAVES[down][Math.floor(at / SIDE)],
      0
    )
  )
  if (median(strengths.map(Math.abs)) < LEAST_DETAIL) return null
  const middle = median(strengths)
  return strengths.map((strength) => (strength < middle ? 0 : 1)).join('')
}
