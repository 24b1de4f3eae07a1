import { z } from 'zod'

import { freeText, instant, point } from '@/domain/contracts/fields'
import { LIMITS } from '@/domain/limits'
import { LOCALITIES } from '@/domain/vocabulary'

export const placeQuery = z.object({ q: freeText(LIMITS.nameLength).default('') })

/** A `locality` is one that Kholi covers, and an `area` is another part of Pune. */
export const place = point.extend({
  name: z.string(),
  kind: z.enum(['locality', 'area', 'work', 'college', 'station', 'landmark']),
  covered: z.boolean(),
  locality: z.enum(LOCALITIES).nullable()
})
export type Place = z.infer<typeof place>

export const newAreaRequest = point.extend({
  name: freeText(LIMITS.nameLength).min(1, 'Enter the name of the area.'),
  note: freeText(LIMITS.noteLength).nullish()
})
export type NewAreaRequest = z.infer<typeof newAreaRequest>

export const sentAreaRequest = point.extend({
  id: z.string(),
  userId: z.string(),
  name: z.string(),
  note: z.string(),
  createdAt: instant
})
export type SentAreaRequest = z.infer<typeof sentAreaRequest>
