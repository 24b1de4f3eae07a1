import type { Logger } from 'pino'
import type { Server } from 'socket.io'

import type { Db } from '@/db/connection'
import type { Gateways } from '@/server/gateways'
import type { PhotoStore } from '@/server/photos/store'
import type { Settings } from '@/server/settings'

/** What an entry point hands to the server. */
export type ServerServices = {
  settings: Settings
  gateways: Gateways
  photos: PhotoStore
  log: Logger
  now: () => Date
}

/** What every area of the server works with. */
export type Context = ServerServices & { db: Db; io: Server }
