import type { TaskList } from 'graphile-worker'

import type { Context } from '@/server/context'
import type { Api } from '@/server/http/api'

/** One part of the product, as the server plugs it in. */
export type Area = {
  routes?: (api: Api, context: Context) => void | Promise<void>
  /** Runs once, to listen on `context.io`. */
  sockets?: (context: Context) => void
  tasks?: (context: Context) => TaskList
  /** Its share of the daily job, which may run twice or late. */
  daily?: (context: Context) => Promise<void>
}
