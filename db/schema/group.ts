import { index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core'

import { moment, randomId } from '@/db/columns'
import { user } from '@/db/schema/user'

export const flatmateGroup = pgTable('flatmate_group', {
  id: randomId(),
  name: text().notNull(),
  /** The total for the home. */
  budgetMax: integer().notNull(),
  createdBy: uuid()
    .notNull()
    .references(() => user.id),
  createdAt: moment().notNull()
})

export const groupMember = pgTable(
  'group_member',
  {
    groupId: uuid()
      .notNull()
      .references(() => flatmateGroup.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => user.id, { onDelete: 'cascade' }),
    joinedAt: moment().notNull()
  },
  (table) => [
    primaryKey({ columns: [table.groupId, table.userId] }),
    index('group_member_by_user').on(table.userId)
  ]
)
