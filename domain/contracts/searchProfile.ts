import { z } from 'zod'

import { calendarDay, choices, publicText, rupees } from '@/domain/contracts/fields'
import { LIMITS } from '@/domain/limits'
import {
  FOODS,
  FURNISHINGS,
  GENDER_PREFERENCES,
  LISTING_TYPES,
  LOCALITIES,
  SIZES
} from '@/domain/vocabulary'

/** A whole search. Only `budgetMax` is needed: no date means now, and an empty list means any. */
export const searchForm = z
  .object({
    budgetMin: rupees('The lowest budget', 0, LIMITS.rentMax).default(0),
    budgetMax: rupees('Your budget', LIMITS.rentMin, LIMITS.rentMax),
    moveIn: calendarDay.nullable().default(null),
    types: choices(LISTING_TYPES).default([]),
    sizes: choices(SIZES).default([]),
    furnishing: choices(FURNISHINGS).default([]),
    localities: choices(LOCALITIES).default([]),
    food: z.enum(FOODS, 'Choose a food preference from the list.').default('any'),
    gender: z.enum(GENDER_PREFERENCES, 'Choose a gender from the list.').default('any'),
    wantsFlatmate: z.boolean().default(false),
    flatmateNote: publicText(LIMITS.noteLength).default(''),
    active: z.boolean().default(true)
  })
  .refine(({ budgetMin, budgetMax }) => budgetMin <= budgetMax, {
    path: ['budgetMin'],
    error: 'The lowest budget cannot be more than the highest.'
  })
export type SearchForm = z.input<typeof searchForm>
export type Search = z.output<typeof searchForm>

export const savedSearch = z.object({
  budgetMin: z.number(),
  budgetMax: z.number(),
  moveIn: z.string().nullable(),
  types: z.array(z.enum(LISTING_TYPES)),
  sizes: z.array(z.enum(SIZES)),
  furnishing: z.array(z.enum(FURNISHINGS)),
  localities: z.array(z.enum(LOCALITIES)),
  food: z.enum(FOODS),
  gender: z.enum(GENDER_PREFERENCES),
  wantsFlatmate: z.boolean(),
  flatmateNote: z.string(),
  active: z.boolean()
}) satisfies z.ZodType<Search>
