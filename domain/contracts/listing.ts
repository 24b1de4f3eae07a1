import { z } from 'zod'

import { calendarDay, choices, point, publicText, rupees } from '@/domain/contracts/fields'
import { listingCard } from '@/domain/contracts/listingCard'
import { pageOf, pageQuery } from '@/domain/contracts/paging'
import { LIMITS } from '@/domain/limits'
import {
  AMENITIES,
  FOODS,
  FURNISHINGS,
  GENDER_PREFERENCES,
  LISTING_STATUSES,
  LISTING_TYPES,
  MEAL_PLANS,
  SIZES
} from '@/domain/vocabulary'

const wholeNumber = (least: number, most: number, problem: string): z.ZodInt =>
  z.int(problem).min(least, problem).max(most, problem)

/** What an owner states about a place. `lat` and `lng` are the true pin. */
export const listingInput = z.object({
  type: z.enum(LISTING_TYPES, 'Choose what you are offering.'),
  size: z.enum(SIZES, 'Choose the size of the flat.'),
  ...point.shape,
  rent: rupees('Rent', LIMITS.rentMin, LIMITS.rentMax),
  deposit: rupees('The deposit', 0, LIMITS.depositMax),
  maintenance: rupees('Maintenance', 0, LIMITS.rentMax).nullish(),
  brokerage: rupees('Brokerage', 0, LIMITS.depositMax).nullish(),
  availableFrom: calendarDay,
  furnishing: z.enum(FURNISHINGS, 'Choose how it is furnished.'),
  food: z.enum(FOODS, 'Choose a food rule.'),
  gender: z.enum(GENDER_PREFERENCES, 'Choose who can live here.'),
  amenities: choices(AMENITIES).optional(),
  bedsPerRoom: wholeNumber(1, 12, 'A room has 1 to 12 beds.').nullish(),
  meals: z.enum(MEAL_PLANS, 'Choose the meals from the list.').nullish(),
  gateTime: z.iso.time({ precision: -1, error: 'Give the gate time like 22:30.' }).nullish(),
  noticeDays: wholeNumber(0, 180, 'A notice period is 0 to 180 days.').nullish(),
  description: publicText(LIMITS.descriptionLength).optional()
})
export type ListingInput = z.infer<typeof listingInput>

export const listingChange = listingInput.partial().extend({
  status: z.enum(LISTING_STATUSES, 'Set the status to active, paused or let.').optional()
})
export type ListingChange = z.infer<typeof listingChange>

const KEY_SHAPE = 'An Idempotency-Key has 1 to 200 characters.'
export const creationHeaders = z.looseObject({
  'idempotency-key': z.string().min(1, KEY_SHAPE).max(200, KEY_SHAPE).optional()
})

/** Everything that anyone may read about a listing. */
export const listingFacts = listingCard.extend({
  description: z.string(),
  maintenance: z.number().nullable(),
  brokerage: z.number().nullable(),
  amenities: z.array(z.enum(AMENITIES)),
  /** When a PG's gate closes, as `HH:mm`. */
  gateTime: z.string().nullable(),
  noticeDays: z.number().nullable()
})
export type ListingFacts = z.infer<typeof listingFacts>

/** A listing as its owner sees it. `lat` and `lng` are the true pin. */
export const ownListing = listingFacts.extend({
  photoIds: z.array(z.string()),
  matchCount: z.number(),
  unreadCount: z.number(),
  /** Until it expires. Null unless it is active. */
  daysLeft: z.number().nullable()
})
export type OwnListing = z.infer<typeof ownListing>

export const ownListingsQuery = pageQuery.extend({
  status: z.enum(LISTING_STATUSES, 'That is not a status that a listing has.').optional()
})
export type OwnListingsQuery = z.infer<typeof ownListingsQuery>

export const ownListingsPage = pageOf(ownListing).extend({
  /** Over all of this person's listings, whatever the filter. */
  counts: z.record(z.enum(LISTING_STATUSES), z.number()),
  /** How many may be active at once. */
  cap: z.number()
})
export type OwnListingsPage = z.infer<typeof ownListingsPage>

export const confirmedListings = z.object({ confirmed: z.number() })
