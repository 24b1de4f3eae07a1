import { boolean, date, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core'

import { moment } from '@/db/columns'
import { user } from '@/db/schema/user'
import {
  FOODS,
  FURNISHINGS,
  GENDER_PREFERENCES,
  GENDERS,
  LISTING_TYPES,
  LOCALITIES,
  SIZES
} from '@/domain/vocabulary'

export const searchProfile = pgTable('search_profile', {
  userId: uuid()
    .primaryKey()
    .references(() => user.id, { onDelete: 'cascade' }),
  /** The last save that bears on the match score. */
  scoreChangedAt: moment().notNull(),
  budgetMin: integer().notNull().default(0),
  budgetMax: integer().notNull(),
  active: boolean().notNull().default(true),
  wantsFlatmate: boolean().notNull().default(false),
  /** Null means now. */
  moveIn: date(),
  food: text({ enum: FOODS }).notNull().default('any'),
  gender: text({ enum: GENDER_PREFERENCES }).notNull().default('any'),
  /** A copy of the user's stated gender, so that ranking reads one table. */
  ownGender: text({ enum: GENDERS }),
  types: text({ enum: LISTING_TYPES }).array().notNull().default([]),
  sizes: text({ enum: SIZES }).array().notNull().default([]),
  furnishing: text({ enum: FURNISHINGS }).array().notNull().default([]),
  localities: text({ enum: LOCALITIES }).array().notNull().default([]),
  flatmateNote: text().notNull().default('')
})
