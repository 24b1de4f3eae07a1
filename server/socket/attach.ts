import type { Server as HttpServer } from 'node:http'

import { LIMITS } from '@/domain/limits'
import { AREAS } from '@/server/areas'
import { sessionReader } from '@/server/auth/sessions'
import type { Context } from '@/server/context'
import { explain } from '@/server/http/errors'
import { sessionRoom, userRoom } from '@/server/socket/rooms'

/**
 * Serves Socket.IO to signed-in people. A connected socket has its Actor at `data.actor`, and a
 * refused handshake has the usual `{code, message}` as its error's `data`.
 */
export function attachSockets(context: Context, server: HttpServer): void {
  const { io } = context
  const actorOf = sessionReader(context)

  io.use((socket, next) => {
    actorOf(socket.handshake.auth.token, 'member').then(
      (actor) => {
        socket.data.actor = actor
        next()
      },
      (error: unknown) => {
        const data = explain(error)
        next(Object.assign(new Error(data.message), { data }))
      }
    )
  })
  io.on('connection', (socket) => {
    const { id, sessionHash } = socket.data.actor
    void socket.join([userRoom(id), sessionRoom(sessionHash)])
  })
  for (const area of AREAS) area.sockets?.(context)

  io.attach(server, { maxHttpBufferSize: LIMITS.jsonBodyBytes, cors: { origin: '*' } })
}
