import { sql } from 'drizzle-orm'

import type { Db } from '@/db/connection'

/** Makes transactions that name the same key take turns, on every server. */
export async function takeTurn(tx: Db, key: string): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`)
}
