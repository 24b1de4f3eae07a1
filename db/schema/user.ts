import { date, index, jsonb, pgTable, text, unique } from 'drizzle-orm/pg-core'

import { moment, randomId } from '@/db/columns'
import type { Workplace } from '@/domain/contracts/account'
import { GENDERS, LOCALITIES, PUSH_KINDS, ROLES } from '@/domain/vocabulary'

export const user = pgTable(
  'user',
  {
    id: randomId(),
    /** Null once a carrier has given the number to someone else. */
    phone: text().unique(),
    /** Keyed hash of `phone`. Blocks and suspensions outlive an account through it. */
    phoneHash: text(),
    name: text().notNull().default(''),
    /** Null until onboarding is complete. */
    dob: date(),
    role: text({ enum: ROLES }).notNull().default('seeker'),
    gender: text({ enum: GENDERS }),
    locality: text({ enum: LOCALITIES }),
    workplace: jsonb().$type<Workplace>(),
    mutedPushes: text({ enum: PUSH_KINDS }).array().notNull().default([]),
    lastActiveAt: moment().notNull(),
    createdAt: moment().notNull()
  },
  (table) => [
    unique('user_id_role').on(table.id, table.role),
    index('user_by_phone_hash').on(table.phoneHash)
  ]
)
