import type { Socket } from 'node:net'

import type { Context } from '@/server/context'
import type { Api } from '@/server/http/api'

const CLOSE_TIMEOUT_MS = 1_000

/**
 * Makes `api.close()` wait only for requests in flight. Node also waits for a connection that has
 * sent no request yet, and for a WebSocket whose peer is offline and never answers the close frame.
 */
export function closeConnectionsOnShutdown(api: Api, { io }: Context): void {
  const socketsWithoutRequest = new Set<Socket>()
  api.server.on('connection', (socket) => {
    socketsWithoutRequest.add(socket)
    socket.once('close', () => socketsWithoutRequest.delete(socket))
  })
  api.server.on('request', ({ socket }) => socketsWithoutRequest.delete(socket))
  api.server.on('upgrade', ({ socket }) => socketsWithoutRequest.add(socket))

  api.addHook('preClose', async () => {
    // A connection with a request in flight would otherwise be kept alive after its response.
    api.server.keepAliveTimeout = 1
    // Closing the transport, unlike a disconnect, makes each app reconnect to another server.
    io.engine.close()
    setTimeout(
      () => socketsWithoutRequest.forEach((socket) => socket.destroy()),
      CLOSE_TIMEOUT_MS
    ).unref()
  })
}
