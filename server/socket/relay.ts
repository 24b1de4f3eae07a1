import { createAdapter } from '@socket.io/postgres-adapter'
import type { PoolClient } from 'pg'

import { openPool } from '@/db/connection'
import type { Context } from '@/server/context'

/** Joins this server's sockets to the other servers'. Returns the way to leave. */
export function joinRelay({ io, log, settings }: Context): () => Promise<void> {
  const errorHandler = (err: Error): void => log.warn({ err }, 'socket relay failed')
  // One connection listens. The other sends, so that events keep their order.
  const pool = openPool({ connectionString: settings.DATABASE_URL, max: 2 }, errorHandler)

  // The adapter never gives back a listening connection that died, and the pool would run dry.
  const held = new Set<PoolClient>()
  pool.on('acquire', (client) => held.add(client))
  pool.on('release', (_error, client) => held.delete(client))
  pool.on('connect', (client) => {
    client.once('end', () => setImmediate(() => held.has(client) && client.release(true)))
  })

  io.adapter(createAdapter(pool, { tableName: 'socket_attachment', errorHandler }))
  return () => pool.end()
}
