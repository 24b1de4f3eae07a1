import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres'
import type { PgDatabase } from 'drizzle-orm/pg-core'
import { Pool, type PoolConfig } from 'pg'

/** The database, or a transaction on it. */
export type Db = PgDatabase<NodePgQueryResultHKT>

/** A pool whose dropped connections go to `onError`, where pg would end the process. */
export function openPool(config: PoolConfig, onError: (error: Error) => void): Pool {
  const pool = new Pool({ connectionTimeoutMillis: 5_000, keepAlive: true, ...config })
  pool.on('error', onError)
  pool.on('connect', (client) => client.on('error', onError))
  return pool
}

export function drizzleOn(pool: Pool): Db {
  return drizzle(pool, { casing: 'snake_case' })
}
