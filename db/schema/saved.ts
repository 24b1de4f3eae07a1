import { index, jsonb, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core'

import { moment } from '@/db/columns'
import { user } from '@/db/schema/user'
import type { ListingCard } from '@/domain/contracts/listingCard'

export const saved = pgTable(
  'saved',
  {
    userId: uuid()
      .notNull()
      .references(() => user.id, { onDelete: 'cascade' }),
    /** Not a foreign key: a save outlives its listing, so that it can be marked as gone. */
    listingId: uuid().notNull(),
    /** It does not outlive the poster's account. */
    ownerId: uuid()
      .notNull()
      .references(() => user.id, { onDelete: 'cascade' }),
    /** The card as it was saved, shown once the listing has gone. */
    keepsake: jsonb().$type<ListingCard>().notNull(),
    createdAt: moment().notNull()
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.listingId] }),
    index('saved_by_owner').on(table.ownerId)
  ]
)
