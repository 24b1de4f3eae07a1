import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres'
import type { PgDatabase } from 'drizzle-orm/pg-core'
import { Pool, type PoolClient, type PoolConfig } from 'pg'

import { isDeadlock, isOutage } from '@/db/faults'

/** The database, or a transaction on it. */
export type Db = PgDatabase<NodePgQueryResultHKT>

const DRIZZLE_CONFIG = { casing: 'snake_case' } as const
const MAX_TRANSACTION_ATTEMPTS = 3

const POOL_DEFAULTS: PoolConfig = {
  connectionTimeoutMillis: 5_000,
  keepAlive: true,
  // The operating system's default leaves a dead LISTEN connection undetected for two hours.
  keepAliveInitialDelayMillis: 10_000
}

/** Opens a pool that passes connection errors to `onError`. Unhandled, they would end the process. */
export function openPool(config: PoolConfig, onError: (error: Error) => void): Pool {
  const pool = new Pool({ ...POOL_DEFAULTS, ...config })
  pool.on('error', onError)
  pool.on('connect', (client) => client.on('error', onError))
  return pool
}

/**
 * Wraps `pool` in Drizzle, with a `transaction` that retries a deadlock and destroys its connection
 * after an outage. Drizzle's own never releases a connection whose BEGIN failed, and returns one whose
 * ROLLBACK timed out to the pool, where later statements run in the open transaction and never commit.
 */
export function drizzleOn(pool: Pool): Db {
  const db: Db = drizzle(pool, DRIZZLE_CONFIG)
  const dbByClient = new WeakMap<PoolClient, Db>()

  const runTransaction: Db['transaction'] = async (callback, config) => {
    const client = await pool.connect()
    if (!dbByClient.has(client)) dbByClient.set(client, drizzle(client, DRIZZLE_CONFIG))
    try {
      const result = await dbByClient.get(client)!.transaction(callback, config)
      client.release()
      return result
    } catch (error) {
      const destroyConnection = isOutage(error)
      client.release(destroyConnection)
      throw error
    }
  }

  db.transaction = async (callback, config) => {
    for (let attempt = 1; ; attempt++) {
      try {
        return await runTransaction(callback, config)
      } catch (error) {
        if (!isDeadlock(error) || attempt === MAX_TRANSACTION_ATTEMPTS) throw error
      }
    }
  }
  return db
}
