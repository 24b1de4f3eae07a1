import { index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core'

import { moment, randomId } from '@/db/columns'
import { user } from '@/db/schema/user'

export const block = pgTable(
  'block',
  {
    id: randomId(),
    blockerId: uuid()
      .notNull()
      .references(() => user.id, { onDelete: 'cascade' }),
    /** Null while the blocked number has no account. */
    blockedId: uuid().references(() => user.id, { onDelete: 'set null' }),
    blockedPhoneHash: text(),
    createdAt: moment().notNull()
  },
  (table) => [
    unique('block_pair').on(table.blockerId, table.blockedId),
    index('block_by_blocked').on(table.blockedId),
    index('block_by_phone_hash').on(table.blockedPhoneHash)
  ]
)

export const suspension = pgTable('suspension', {
  /** Not a foreign key: a suspension outlives its account. */
  userId: uuid().primaryKey(),
  phoneHash: text().unique('suspension_by_phone_hash'),
  reason: text().notNull(),
  createdAt: moment().notNull()
})
