import { date, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core'

import { moment } from '@/db/columns'
import { listing } from '@/db/schema/listing'
import { user } from '@/db/schema/user'
import type { Side } from '@/domain/contracts/match'

const hearer = () => ({
  userId: uuid()
    .notNull()
    .references(() => user.id, { onDelete: 'cascade' }),
  side: text().$type<Side>().notNull()
})

/** The hour after a close match was pushed at once. The row goes when the hour is summed up. */
export const quietHour = pgTable(
  'quiet_hour',
  {
    ...hearer(),
    /** The listing or seeker of that push, which the summary leaves out. */
    pushedId: uuid().notNull(),
    announcedUpTo: moment().notNull(),
    endsAt: moment().notNull()
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.side] }),
    index('quiet_hour_by_end').on(table.endsAt)
  ]
)

/** How far the daily push has told a person of their matches, and how far they have looked. */
export const newsMark = pgTable(
  'news_mark',
  { ...hearer(), announcedUpTo: moment(), seenUpTo: moment() },
  (table) => [primaryKey({ columns: [table.userId, table.side] })]
)

/** What a listing offered before a change, which tells a new match from one that it already had. */
export const formerListing = pgTable(
  'former_listing',
  {
    id: uuid()
      .notNull()
      .references(() => listing.id, { onDelete: 'cascade' }),
    heldFrom: moment().notNull(),
    heldUntil: moment().notNull(),
    rent: integer().notNull(),
    availableFrom: date().notNull(),
    locality: text().notNull(),
    type: text().notNull(),
    size: text().notNull(),
    furnishing: text().notNull(),
    food: text().notNull(),
    gender: text().notNull()
  },
  (table) => [
    primaryKey({ columns: [table.id, table.heldFrom] }),
    index('former_listing_by_rent').on(table.rent, table.heldFrom)
  ]
)
