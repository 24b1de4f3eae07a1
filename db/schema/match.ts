import { sql } from 'drizzle-orm'
import { index, pgTable, primaryKey, smallint, uuid } from 'drizzle-orm/pg-core'

import { moment } from '@/db/columns'
import { listing } from '@/db/schema/listing'
import { user } from '@/db/schema/user'

const DISMISSED = sql`dismissed_by <> '{}'`

/** Matches are ranked on reading. A pair has a row once it is pushed on its own, or dismissed. */
export const match = pgTable(
  'match',
  {
    listingId: uuid()
      .notNull()
      .references(() => listing.id, { onDelete: 'cascade' }),
    seekerId: uuid()
      .notNull()
      .references(() => user.id, { onDelete: 'cascade' }),
    createdAt: moment().notNull(),
    score: smallint().notNull(),
    dismissedBy: uuid().array().notNull().default([])
  },
  (table) => [
    primaryKey({ columns: [table.listingId, table.seekerId] }),
    index('match_by_seeker').on(table.seekerId),
    index('dismissal_by_seeker').on(table.seekerId).where(DISMISSED),
    index('dismissal_by_listing').on(table.listingId).where(DISMISSED)
  ]
)
