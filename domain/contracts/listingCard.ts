import { z } from 'zod'

import { instant } from '@/domain/contracts/fields'
import {
  FOODS,
  FURNISHINGS,
  GENDER_PREFERENCES,
  LISTING_STATUSES,
  LISTING_TYPES,
  LOCALITIES,
  MEAL_PLANS,
  SIZES
} from '@/domain/vocabulary'

/** A listing as any list shows it. `lat` and `lng` are the public pin. */
export const listingCard = z.object({
  id: z.string(),
  ownerId: z.string(),
  isBroker: z.boolean(),
  status: z.enum(LISTING_STATUSES),
  type: z.enum(LISTING_TYPES),
  rent: z.number(),
  deposit: z.number(),
  size: z.enum(SIZES),
  furnishing: z.enum(FURNISHINGS),
  food: z.enum(FOODS),
  gender: z.enum(GENDER_PREFERENCES),
  /** Null unless a PG states it, as is `meals`. */
  bedsPerRoom: z.number().nullable(),
  meals: z.enum(MEAL_PLANS).nullable(),
  availableFrom: z.string(),
  locality: z.enum(LOCALITIES),
  lat: z.number(),
  lng: z.number(),
  photoUrls: z.array(z.string()),
  thumbUrls: z.array(z.string()),
  /** How many other people offer this same flat. */
  alsoListed: z.number(),
  /** Whether one of those others is an owner and not a broker. */
  ownerAlsoOffers: z.boolean(),
  lastConfirmedAt: instant,
  createdAt: instant
})
export type ListingCard = z.infer<typeof listingCard>
