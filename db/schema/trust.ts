import { sql } from 'drizzle-orm'
import { index, jsonb, pgTable, text, unique, uniqueIndex, uuid } from 'drizzle-orm/pg-core'

import { moment, randomId } from '@/db/columns'
import { user } from '@/db/schema/user'
import { REPORT_REASONS } from '@/domain/vocabulary'

export const block = pgTable(
  'block',
  {
    id: randomId(),
    blockerId: uuid()
      .notNull()
      .references(() => user.id, { onDelete: 'cascade' }),
    /** Whom the block applies to now. Null while the blocked number has no account. */
    blockedId: uuid().references(() => user.id, { onDelete: 'set null' }),
    blockedPhoneHash: text(),
    /** The id and name that the blocker knew. They never follow the number to a new account. */
    knownId: uuid().notNull(),
    knownName: text().notNull(),
    createdAt: moment().notNull()
  },
  (table) => [
    unique('block_once').on(table.blockerId, table.knownId),
    index('block_pair').on(table.blockerId, table.blockedId),
    index('block_by_blocked').on(table.blockedId, table.blockerId),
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

export const report = pgTable(
  'report',
  {
    id: randomId(),
    reporterId: uuid().references(() => user.id, { onDelete: 'set null' }),
    targetType: text({ enum: ['listing', 'user'] }).notNull(),
    /** Not a foreign key, nor is `reportedUserId`: a report outlives what it is about. */
    targetId: uuid().notNull(),
    /** The person reported, or the listing's owner. */
    reportedUserId: uuid().notNull(),
    /** Lets a moderator suspend someone who deletes their account before the report is read. */
    reportedPhoneHash: text(),
    reason: text({ enum: REPORT_REASONS }).notNull(),
    note: text().notNull(),
    snapshot: jsonb().notNull(),
    /** The latest repeat that said something new: its reason, note and snapshot. */
    followUp: jsonb(),
    createdAt: moment().notNull(),
    closedAt: moment(),
    outcome: text()
  },
  (table) => [
    uniqueIndex('report_open_once')
      .on(table.targetId, table.reporterId)
      .where(sql`closed_at is null`),
    index('report_by_reporter').on(table.reporterId),
    index('report_by_reported_user').on(table.reportedUserId)
  ]
)
