import type { HasDefault, IsPrimaryKey, NotNull } from 'drizzle-orm'
import {
  type PgTimestampBuilderInitial,
  type PgUUIDBuilderInitial,
  timestamp,
  uuid
} from 'drizzle-orm/pg-core'

export const randomId = (): HasDefault<IsPrimaryKey<NotNull<PgUUIDBuilderInitial<''>>>> =>
  uuid().primaryKey().defaultRandom()

/** Instants have no default: they come from the server's clock, never the database's. */
export const moment = (): PgTimestampBuilderInitial<''> => timestamp({ withTimezone: true })
