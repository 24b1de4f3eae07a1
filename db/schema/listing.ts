import { sql } from 'drizzle-orm'
import {
  bigserial,
  date,
  doublePrecision,
  foreignKey,
  index,
  integer,
  pgTable,
  primaryKey,
  smallint,
  text,
  uniqueIndex,
  uuid
} from 'drizzle-orm/pg-core'

import { moment, randomId } from '@/db/columns'
import { user } from '@/db/schema/user'
import { LIMITS } from '@/domain/limits'
import {
  AMENITIES,
  FOODS,
  FURNISHINGS,
  GENDER_PREFERENCES,
  LISTING_STATUSES,
  LISTING_TYPES,
  LOCALITIES,
  MEAL_PLANS,
  ROLES,
  SIZES
} from '@/domain/vocabulary'

const ACTIVE = sql`status = 'active'`
const CAPS = ROLES.map((role) => `when '${role}' then ${LIMITS.activeListings[role]}`).join(' ')

export const listing = pgTable(
  'listing',
  {
    id: randomId(),
    ownerId: uuid().notNull(),
    publicLat: doublePrecision().notNull(),
    publicLng: doublePrecision().notNull(),
    trueLat: doublePrecision().notNull(),
    trueLng: doublePrecision().notNull(),
    createdAt: moment().notNull(),
    lastConfirmedAt: moment().notNull(),
    /** The last publish or edit that bears on the match score. */
    scoreChangedAt: moment().notNull(),
    rent: integer().notNull(),
    deposit: integer().notNull(),
    availableFrom: date().notNull(),
    status: text({ enum: LISTING_STATUSES }).notNull().default('draft'),
    type: text({ enum: LISTING_TYPES }).notNull(),
    size: text({ enum: SIZES }).notNull(),
    furnishing: text({ enum: FURNISHINGS }).notNull(),
    food: text({ enum: FOODS }).notNull(),
    gender: text({ enum: GENDER_PREFERENCES }).notNull(),
    locality: text({ enum: LOCALITIES }).notNull(),
    /** Follows the owner's role through the foreign key. */
    ownerRole: text({ enum: ROLES }).notNull(),
    /** How many active listings that role may have. The trigger `listing_cap` holds it. */
    ownerCap: smallint()
      .notNull()
      .generatedAlwaysAs(sql.raw(`case owner_role ${CAPS} end`)),
    /** Shared by different people's listings of one flat. Null for a listing that stands alone. */
    flatId: uuid(),
    /** Since when this listing has shown that flat. The earliest leads its card. */
    flatSince: moment(),
    maintenance: integer(),
    brokerage: integer(),
    bedsPerRoom: smallint(),
    noticeDays: smallint(),
    meals: text({ enum: MEAL_PLANS }),
    gateTime: text(),
    amenities: text({ enum: AMENITIES }).array().notNull().default([]),
    dedupHash: text().notNull(),
    /** The Idempotency-Key of the request that made it. */
    creationKey: text(),
    description: text().notNull().default('')
  },
  (table) => [
    foreignKey({
      name: 'listing_owner',
      columns: [table.ownerId, table.ownerRole],
      foreignColumns: [user.id, user.role]
    })
      .onUpdate('cascade')
      .onDelete('cascade'),
    index('listing_by_owner').on(table.ownerId, table.createdAt, table.id),
    index('listing_by_confirmation').on(table.lastConfirmedAt).where(ACTIVE),
    uniqueIndex('listing_no_duplicate').on(table.dedupHash).where(ACTIVE),
    index('listing_by_flat')
      .on(table.flatId)
      .where(sql`flat_id is not null`)
  ]
)

/** Every public pin drawn for an owner. It outlives its listings, so that a re-listing reuses it. */
export const publicPin = pgTable(
  'public_pin',
  {
    ownerId: uuid()
      .notNull()
      .references(() => user.id, { onDelete: 'cascade' }),
    serial: bigserial({ mode: 'number' }),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull()
  },
  (table) => [primaryKey({ columns: [table.ownerId, table.serial] })]
)

/** The confirmation that an owner was last warned about. Kept apart, so a warning is no map change. */
export const expiryWarning = pgTable('expiry_warning', {
  listingId: uuid()
    .primaryKey()
    .references(() => listing.id, { onDelete: 'cascade' }),
  confirmedAt: moment().notNull()
})
