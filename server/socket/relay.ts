import { createAdapter } from '@socket.io/postgres-adapter'
import { setTimeout } from 'node:timers/promises'
import type { PoolClient } from 'pg'

import { openPool } from '@/db/connection'
import type { Context } from '@/server/context'
import { resyncSockets } from '@/server/socket/resync'

const LISTEN_TIMEOUT_MS = 30_000
const PING_INTERVAL_MS = 20

/** Joins this server's sockets to the other servers'. Returns a function that closes the relay. */
export async function joinRelay(context: Context): Promise<() => Promise<void>> {
  const { io, log, settings, now } = context
  const errorHandler = (err: Error): void => log.warn({ err }, 'socket relay failed')
  // One connection listens. The other sends, so that events keep their order.
  const pool = openPool({ connectionString: settings.DATABASE_URL, max: 2 }, errorHandler)

  // The adapter never releases a LISTEN connection that has ended, which would exhaust the pool.
  const acquiredClients = new Set<PoolClient>()
  pool.on('acquire', (client) => acquiredClients.add(client))
  pool.on('release', (_error, client) => acquiredClients.delete(client))
  pool.on('connect', (client) => {
    client.once('end', () =>
      setImmediate(() => acquiredClients.has(client) && client.release(true))
    )
  })

  // The adapter sends a heartbeat every 5 s, so a new LISTEN connection soon gets a notification.
  let lastNotificationAt: Date | undefined
  pool.on('connect', (client) => {
    client.once('notification', () => {
      if (lastNotificationAt) resyncSockets(context, lastNotificationAt).catch(errorHandler)
    })
    client.on('notification', () => (lastNotificationAt = now()))
  })

  io.adapter(createAdapter(pool, { tableName: 'socket_attachment', errorHandler }))

  // The adapter has no ready event. Until it listens it misses events, and closing it never returns.
  const deadline = Date.now() + LISTEN_TIMEOUT_MS
  while (!lastNotificationAt) {
    if (Date.now() > deadline) {
      throw new Error(
        `LISTEN got no NOTIFY in ${LISTEN_TIMEOUT_MS} ms. DATABASE_URL must not be a transaction pooler.`
      )
    }
    io.serverSideEmit('relay:ping')
    await setTimeout(PING_INTERVAL_MS)
  }

  return async () => {
    // `pool.end` drops queued queries. This one runs after every event that is already queued.
    await pool.query('select').catch(errorHandler)
    await pool.end()
  }
}
