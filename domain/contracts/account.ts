import { z } from 'zod'

import { calendarDay, freeText, instant, point, publicText } from '@/domain/contracts/fields'
import { LIMITS } from '@/domain/limits'
import { GENDERS, LOCALITIES, ROLES } from '@/domain/vocabulary'

const personName = publicText(LIMITS.nameLength).regex(/\p{L}/u, 'Enter your name.')

const workplace = point.extend({ name: freeText(LIMITS.nameLength).min(1) })
export type Workplace = z.infer<typeof workplace>

export const onboarding = z.object({
  name: personName,
  dob: calendarDay,
  role: z.enum(ROLES, 'Choose what brings you to Kholi.'),
  locality: z.enum(LOCALITIES, 'Choose an area from the list.').nullish(),
  gender: z.enum(GENDERS, 'Choose a gender from the list.').nullish()
})
export type Onboarding = z.infer<typeof onboarding>

export const profileChange = onboarding.partial().extend({ workplace: workplace.nullish() })
export type ProfileChange = z.infer<typeof profileChange>

export const me = z.object({
  id: z.string(),
  phone: z.string(),
  name: z.string(),
  dob: z.string(),
  role: z.enum(ROLES),
  gender: z.enum(GENDERS).nullable(),
  locality: z.enum(LOCALITIES).nullable(),
  workplace: workplace.nullable(),
  /** The ids of the users whom this user has blocked. */
  blocked: z.array(z.string()),
  createdAt: instant
})
export type Me = z.infer<typeof me>

/** `records` holds a list for each kind of thing that is stored about the person. */
export const dataExport = z.object({
  exportedAt: instant,
  profile: me,
  records: z.record(z.string(), z.array(z.unknown()))
})
export type DataExport = z.infer<typeof dataExport>
