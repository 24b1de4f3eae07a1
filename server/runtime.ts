import type { Pool } from 'pg'
import { Server } from 'socket.io'

import { drizzleOn, openPool } from '@/db/connection'
import { migrateDatabase } from '@/db/migrate'
import type { Context, ServerServices } from '@/server/context'
import type { Api } from '@/server/http/api'
import { buildApi } from '@/server/http/build'
import { closeConnectionsOnShutdown } from '@/server/http/shutdown'
import { startJobs } from '@/server/jobs/runner'
import { attachSockets } from '@/server/socket/attach'
import { joinRelay } from '@/server/socket/relay'

export type Backend = { context: Context; pool: Pool; close: () => Promise<void> }
export type RunningServer = Backend & { api: Api; url: string }

/** Migrates and connects, without listening or taking jobs. */
export async function openBackend(services: ServerServices): Promise<Backend> {
  const { settings, log } = services
  await migrateDatabase(settings.DATABASE_URL)
  const pool = openPool(
    {
      connectionString: settings.DATABASE_URL,
      max: settings.DATABASE_POOL_SIZE,
      idleTimeoutMillis: 600_000,
      statement_timeout: 30_000,
      query_timeout: 35_000,
      // Releases the locks of a server that froze or lost its network inside a transaction.
      idle_in_transaction_session_timeout: 30_000,
      // Compiling a ranking query takes far longer than running it.
      options: '-c jit=off'
    },
    (err) => log.warn({ err }, 'database connection lost')
  )
  const context = { ...services, db: drizzleOn(pool), io: new Server({ serveClient: false }) }
  const closeRelay = await joinRelay(context)
  return {
    context,
    pool,
    async close() {
      await context.io.sockets.adapter.close()
      await Promise.all([closeRelay(), pool.end()])
    }
  }
}

/** Serves HTTP and sockets, and takes jobs. `close` waits for running requests and jobs. */
export async function startServer(services: ServerServices): Promise<RunningServer> {
  const backend = await openBackend(services)
  const { context, pool } = backend
  const api = await buildApi(context)
  attachSockets(context, api.server)
  closeConnectionsOnShutdown(api, context)

  const url = await api.listen({ host: services.settings.HOST, port: services.settings.PORT })
  const jobs = startJobs(context, pool)
  return {
    ...backend,
    api,
    url,
    async close() {
      await Promise.all([api.close(), jobs.stop()])
      await backend.close()
    }
  }
}
