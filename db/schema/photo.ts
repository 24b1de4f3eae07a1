import { bit, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core'

import { moment, randomId } from '@/db/columns'
import { listing } from '@/db/schema/listing'

export const FINGERPRINT_BITS = 1_024

export const photo = pgTable(
  'photo',
  {
    /** Random, so it also serves as the address that nobody can guess. */
    id: randomId(),
    listingId: uuid()
      .notNull()
      .references(() => listing.id, { onDelete: 'cascade' }),
    position: integer().notNull(),
    createdAt: moment().notNull(),
    /** When it was first on a live listing, which tells an original from its copies. */
    shownAt: moment(),
    /** A perceptual hash. Null for a picture too plain to recognise. */
    fingerprint: bit({ dimensions: FINGERPRINT_BITS }),
    /** What a retry of its upload has in common with the first try. */
    uploadHash: text()
  },
  (table) => [index('photo_by_listing').on(table.listingId, table.position, table.id)]
)
