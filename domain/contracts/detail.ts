import { z } from 'zod'

import { listingFacts, ownListing } from '@/domain/contracts/listing'

/** Someone else's listing of the same flat. */
const offer = listingFacts.pick({
  id: true,
  isBroker: true,
  rent: true,
  deposit: true,
  brokerage: true
})
export type Offer = z.infer<typeof offer>

/** The fields that only the owner gets are optional. */
export const listingDetail = ownListing.partial().extend({
  ...listingFacts.shape,
  /** Whether `lat` and `lng` are the true pin. */
  pinIsExact: z.boolean(),
  shareUrl: z.string(),
  offers: z.array(offer)
})
export type ListingDetail = z.infer<typeof listingDetail>

export const rentKind = listingFacts.pick({ type: true, size: true, locality: true })
export type RentKind = z.infer<typeof rentKind>

const rentSpread = z.object({
  listings: z.number(),
  posters: z.number(),
  /** The middle half of the rents lies from `usualFrom` to `usualTo`. */
  usualFrom: z.number(),
  median: z.number(),
  usualTo: z.number(),
  /** Bar n counts the rents from `from + n × step`. The outer bars also take those beyond. */
  from: z.number(),
  step: z.number(),
  bars: z.array(z.number())
})
export type RentSpread = z.infer<typeof rentSpread>

/** Null when too few listings are there to compare. */
export const rentComparison = z.object({ spread: rentSpread.nullable() })
export type RentComparison = z.infer<typeof rentComparison>
