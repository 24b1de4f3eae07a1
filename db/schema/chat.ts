import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  pgView,
  primaryKey,
  text,
  unique,
  uuid
} from 'drizzle-orm/pg-core'

import { moment, randomId } from '@/db/columns'
import { flatmateGroup } from '@/db/schema/group'
import { listing } from '@/db/schema/listing'
import { user } from '@/db/schema/user'
import { type ClosedReason, CONVERSATION_KINDS, type ListingSummary } from '@/domain/contracts/chat'

/** Whoever changes a conversation's people or messages locks its row first. */
export const conversation = pgTable(
  'conversation',
  {
    id: randomId(),
    kind: text({ enum: CONVERSATION_KINDS }).notNull(),
    /** The ids of what it joins, with colons between. Starting it again finds it by this. */
    key: text().notNull().unique('conversation_once'),
    listingId: uuid().references(() => listing.id, { onDelete: 'set null' }),
    groupId: uuid().references(() => flatmateGroup.id, { onDelete: 'set null' }),
    /** Who was charged for it. Nobody is, for a group's own chat. */
    startedBy: uuid().references(() => user.id, { onDelete: 'set null' }),
    revealed: boolean().notNull().default(false),
    /** A trigger on `listing` writes these two. */
    listingEnd: text({ enum: ['let', 'deleted'] }),
    keptSummary: jsonb().$type<ListingSummary>(),
    createdAt: moment().notNull()
  },
  (table) => [
    index('conversation_by_listing').on(table.listingId),
    index('conversation_by_group').on(table.groupId),
    index('conversation_by_starter').on(table.startedBy, table.createdAt)
  ]
)

export const participant = pgTable(
  'participant',
  {
    conversationId: uuid()
      .notNull()
      .references(() => conversation.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => user.id, { onDelete: 'cascade' }),
    /** Orders this person's inbox, and null leaves it out. Unindexed, to keep sending cheap. */
    activeAt: moment(),
    /** The last push about messages that are still unread. */
    pushedAt: moment(),
    /** Messages up to this one came before this person did. */
    joinedSeq: integer().notNull().default(0),
    readSeq: integer().notNull().default(0),
    /** The last message that this person got or sent. */
    lastSeq: integer().notNull().default(0),
    unread: integer().notNull().default(0),
    isOwner: boolean().notNull().default(false),
    declined: boolean().notNull().default(false),
    /** Has ever written or shared here, and so goes by their full name. */
    introduced: boolean().notNull().default(false),
    /** Counts towards the reveal. Cleared when someone leaves before it. */
    replied: boolean().notNull().default(false),
    /** Was here at a moment when all had written, or all had shared. */
    sawReveal: boolean().notNull().default(false),
    numberShownTo: uuid().array().notNull().default([])
  },
  (table) => [
    primaryKey({ columns: [table.conversationId, table.userId] }),
    index('participant_by_user').on(table.userId)
  ]
)

export const message = pgTable(
  'message',
  {
    id: uuid().notNull().defaultRandom(),
    conversationId: uuid()
      .notNull()
      .references(() => conversation.id, { onDelete: 'cascade' }),
    senderId: uuid().references(() => user.id, { onDelete: 'set null' }),
    clientId: uuid().notNull(),
    createdAt: moment().notNull(),
    seq: integer().notNull(),
    /** Those who had a block with the sender when it was sent. */
    hiddenFrom: uuid().array().notNull().default([]),
    text: text().notNull()
  },
  (table) => [
    primaryKey({ columns: [table.conversationId, table.seq] }),
    unique('message_once').on(table.senderId, table.clientId)
  ]
)

/** Where each participant stands: who hears them, and why they cannot write, if they cannot. */
export const standing = pgView('standing', {
  conversationId: uuid('conversation_id').notNull(),
  userId: uuid('user_id').notNull(),
  /** Themselves, and everyone here with whom they have no block. */
  hearers: uuid('hearers').array().notNull(),
  closedReason: text('closed_reason').$type<ClosedReason>()
}).existing()
