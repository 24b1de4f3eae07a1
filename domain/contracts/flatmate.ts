import { z } from 'zod'

import { recordId } from '@/domain/contracts/fields'
import { FOODS, GENDERS, LOCALITIES, SIZES } from '@/domain/vocabulary'

export const flatmateParams = z.object({ userId: recordId })

/** All that opting in shows of a person, and how well they fit the viewer. */
export const flatmate = z.object({
  userId: z.string(),
  score: z.number(),
  firstName: z.string(),
  age: z.number(),
  gender: z.enum(GENDERS),
  budgetMin: z.number(),
  budgetMax: z.number(),
  /** Null means now. */
  moveIn: z.string().nullable(),
  localities: z.array(z.enum(LOCALITIES)),
  food: z.enum(FOODS),
  note: z.string(),
  /** Null where the two have nothing in common. An empty list means that both take any. */
  inCommon: z.object({
    budget: z.object({ min: z.number(), max: z.number() }).nullable(),
    daysApart: z.number().nullable(),
    localities: z.array(z.enum(LOCALITIES)).nullable(),
    food: z.enum(FOODS).nullable(),
    sizes: z.array(z.enum(SIZES)).nullable()
  })
})
export type Flatmate = z.infer<typeof flatmate>
