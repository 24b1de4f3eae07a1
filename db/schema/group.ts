import { foreignKey, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core'

import { moment, randomId } from '@/db/columns'
import { user } from '@/db/schema/user'

export const flatmateGroup = pgTable('flatmate_group', {
  id: randomId(),
  name: text().notNull(),
  /** The total for the home. */
  budgetMax: integer().notNull(),
  /** Always a member: a trigger on `group_member` passes it on, so it needs no foreign key. */
  createdBy: uuid().notNull(),
  /** The first creator's id and Idempotency-Key, hashed because a group can outlive that account. */
  creationKey: text().unique('group_creation_key'),
  createdAt: moment().notNull()
})

const aGroup = () => uuid().references(() => flatmateGroup.id, { onDelete: 'cascade' })
const aUser = () => uuid().references(() => user.id, { onDelete: 'cascade' })

export const groupMember = pgTable(
  'group_member',
  { groupId: aGroup().notNull(), userId: aUser().notNull(), joinedAt: moment().notNull() },
  (table) => [
    primaryKey({ columns: [table.groupId, table.userId] }),
    index('group_member_by_user').on(table.userId)
  ]
)

/** Someone who is invited and has yet to accept, or has asked and is yet to be approved. */
export const groupCandidate = pgTable(
  'group_candidate',
  {
    groupId: aGroup().notNull(),
    userId: aUser().notNull(),
    /** Null for someone who asked by link. Only an invite holds a place. */
    invitedBy: aUser(),
    createdAt: moment().notNull()
  },
  (table) => [
    primaryKey({ columns: [table.groupId, table.userId] }),
    index('group_candidate_by_user').on(table.userId),
    index('group_candidate_by_inviter').on(table.invitedBy)
  ]
)

export const groupLink = pgTable(
  'group_link',
  {
    tokenHash: text().primaryKey(),
    groupId: uuid().notNull(),
    sharedBy: uuid().notNull(),
    expiresAt: moment().notNull()
  },
  (table) => [
    foreignKey({
      name: 'group_link_member_fk',
      columns: [table.groupId, table.sharedBy],
      foreignColumns: [groupMember.groupId, groupMember.userId]
    }).onDelete('cascade'),
    index('group_link_by_member').on(table.groupId, table.sharedBy)
  ]
)

export const flatmateDismissal = pgTable(
  'flatmate_dismissal',
  { userId: aUser().notNull(), dismissedId: aUser().notNull() },
  (table) => [
    primaryKey({ columns: [table.userId, table.dismissedId] }),
    index('flatmate_dismissal_by_dismissed').on(table.dismissedId)
  ]
)
