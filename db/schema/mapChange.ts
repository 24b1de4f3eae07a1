import { bigint, pgTable, uuid } from 'drizzle-orm/pg-core'

/**
 * Which listings have changed on the map, numbered without gaps in the order of their commits.
 * A trigger on `listing` writes it, so changes made from the database console count too.
 */
export const mapChange = pgTable('map_change', {
  version: bigint({ mode: 'number' }).primaryKey(),
  listingId: uuid().notNull()
})
