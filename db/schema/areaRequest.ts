import { doublePrecision, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core'

import { moment, randomId } from '@/db/columns'
import { user } from '@/db/schema/user'

export const areaRequest = pgTable(
  'area_request',
  {
    id: randomId(),
    userId: uuid()
      .notNull()
      .references(() => user.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    note: text().notNull().default(''),
    createdAt: moment().notNull()
  },
  (table) => [unique('area_request_once').on(table.userId, table.name)]
)
