import { boolean, index, pgTable, smallint, text, uuid } from 'drizzle-orm/pg-core'

import { moment, randomId } from '@/db/columns'
import { user } from '@/db/schema/user'

export const signInCode = pgTable(
  'sign_in_code',
  {
    id: randomId(),
    phoneHash: text().notNull(),
    addressHash: text().notNull(),
    codeHash: text().notNull(),
    tries: smallint().notNull().default(0),
    used: boolean().notNull().default(false),
    /** A newer code was sent to this number. */
    replaced: boolean().notNull().default(false),
    createdAt: moment().notNull()
  },
  (table) => [
    index('sign_in_code_by_phone').on(table.phoneHash, table.createdAt),
    index('sign_in_code_by_address').on(table.addressHash, table.createdAt)
  ]
)

export const session = pgTable(
  'session',
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => user.id, { onDelete: 'cascade' }),
    awaitsBirthDate: boolean().notNull().default(false),
    renewedAt: moment().notNull()
  },
  (table) => [index('session_by_user').on(table.userId)]
)

/** Wrong birth dates given for a dormant account, over all of its sign-ins. */
export const birthDateTry = pgTable('birth_date_try', {
  userId: uuid()
    .primaryKey()
    .references(() => user.id, { onDelete: 'cascade' }),
  tries: smallint().notNull()
})

/** A device token lives as long as the session that registered it. */
export const deviceToken = pgTable('device_token', {
  value: text().primaryKey(),
  platform: text({ enum: ['ios', 'android', 'web'] }).notNull(),
  userId: uuid().notNull(),
  sessionHash: text()
    .notNull()
    .unique('device_token_by_session')
    .references(() => session.tokenHash, { onDelete: 'cascade' })
})
