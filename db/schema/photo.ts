import { index, integer, pgTable, uuid } from 'drizzle-orm/pg-core'

import { moment, randomId } from '@/db/columns'
import { listing } from '@/db/schema/listing'

export const photo = pgTable(
  'photo',
  {
    /** Random, so it also serves as the address that nobody can guess. */
    id: randomId(),
    listingId: uuid()
      .notNull()
      .references(() => listing.id, { onDelete: 'cascade' }),
    position: integer().notNull(),
    createdAt: moment().notNull()
  },
  (table) => [index('photo_by_listing').on(table.listingId, table.position, table.id)]
)
