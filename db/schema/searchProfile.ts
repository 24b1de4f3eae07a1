import { type SQL, sql, type SQLWrapper } from 'drizzle-orm'
import { boolean, date, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core'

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

/** A preference list as `search_by_choices` holds it: an empty one has the single entry `any`. */
export const orAny = (list: SQLWrapper): SQL => sql`coalesce(nullif(${list}, '{}'), '{any}')`

/** A move-in date as `search_by_change` holds it. */
export const orEarliest = (day: SQLWrapper): SQL => sql`coalesce(${day}, '-infinity')`

const scoredColumns = () => ({
  budgetMax: integer().notNull(),
  /** Null means now. */
  moveIn: date(),
  food: text({ enum: FOODS }).notNull().default('any'),
  gender: text({ enum: GENDER_PREFERENCES }).notNull().default('any'),
  /** A copy of the user's stated gender, so that ranking reads one table. */
  ownGender: text({ enum: GENDERS }),
  types: text({ enum: LISTING_TYPES }).array().notNull().default([]),
  sizes: text({ enum: SIZES }).array().notNull().default([]),
  furnishing: text({ enum: FURNISHINGS }).array().notNull().default([]),
  localities: text({ enum: LOCALITIES }).array().notNull().default([])
})

export const searchProfile = pgTable(
  'search_profile',
  {
    userId: uuid()
      .primaryKey()
      .references(() => user.id, { onDelete: 'cascade' }),
    /** The last save that bears on the match score. */
    scoreChangedAt: moment().notNull(),
    budgetMin: integer().notNull().default(0),
    active: boolean().notNull().default(true),
    wantsFlatmate: boolean().notNull().default(false),
    ...scoredColumns(),
    flatmateNote: text().notNull().default('')
  },
  (table) => [
    index('search_by_choices')
      .using('gin', orAny(table.localities), orAny(table.types), orAny(table.sizes))
      .with({ fastupdate: false })
      .where(sql`active`),
    index('search_by_change')
      .on(table.scoreChangedAt, table.userId, table.budgetMax, orEarliest(table.moveIn))
      .where(sql`active`)
  ]
)

/** What a search asked for before a change, which tells a new match from one that it already had. */
export const formerSearch = pgTable(
  'former_search',
  {
    id: uuid()
      .notNull()
      .references(() => searchProfile.userId, { onDelete: 'cascade' }),
    heldFrom: moment().notNull(),
    heldUntil: moment().notNull(),
    ...scoredColumns()
  },
  (table) => [primaryKey({ columns: [table.id, table.heldFrom] })]
)
