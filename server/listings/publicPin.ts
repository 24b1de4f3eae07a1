import { destination } from '@turf/destination'
import { eq } from 'drizzle-orm'
import { randomInt } from 'node:crypto'

import type { Db } from '@/db/connection'
import { publicPin } from '@/db/schema/listing'
import type { Point } from '@/domain/contracts/fields'
import { metresBetween } from '@/domain/geo/distance'

const NEAREST_METRES = 80
const FARTHEST_METRES = 200
/** Rounding to five decimals moves a point by less than this. */
const ROUNDING_METRES = 1

const STEPS = 2 ** 32
const between = (least: number, most: number): number =>
  least + ((most - least) * randomInt(STEPS)) / STEPS

/** A point drawn evenly from the ring around the true pin. */
export function drawPublicPin(truePin: Point): Point {
  const [inner, outer] = [NEAREST_METRES + ROUNDING_METRES, FARTHEST_METRES - ROUNDING_METRES]
  const metres = Math.sqrt(between(inner ** 2, outer ** 2))
  const drawn = destination([truePin.lng, truePin.lat], metres, between(-180, 180), {
    units: 'metres'
  })
  const [lng, lat] = drawn.geometry.coordinates.map((degrees) => Number(degrees.toFixed(5)))
  return { lat, lng }
}

/**
 * The listing's `current` pin or the owner's earliest, if it is near enough, or else a new one.
 * Fresh draws around one home could be averaged to find it.
 */
export async function publicPinFor(
  tx: Db,
  ownerId: string,
  truePin: Point,
  current?: Point
): Promise<Point> {
  const serves = (pin: Point): boolean => metresBetween(pin, truePin) <= FARTHEST_METRES
  if (current && serves(current)) return current
  const earlier = await tx
    .select({ lat: publicPin.lat, lng: publicPin.lng })
    .from(publicPin)
    .where(eq(publicPin.ownerId, ownerId))
    .orderBy(publicPin.serial)
  const reused = earlier.find(serves)
  if (reused) return reused
  const drawn = drawPublicPin(truePin)
  await tx.insert(publicPin).values({ ownerId, ...drawn })
  return drawn
}
