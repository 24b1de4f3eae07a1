import { io } from 'socket.io-client'

import type { ErrorBody } from '@/domain/errors'
import type { OpenSocket } from '@/lib/interfaces/socket'

const ANSWER_WITHIN_MS = 15_000

export function socketOpener(apiUrl: string): OpenSocket {
  return (token, { end, ...listeners }) => {
    const socket = io(apiUrl, {
      auth: { token },
      transports: ['websocket'],
      timeout: ANSWER_WITHIN_MS,
      forceNew: true,
      reconnection: false
    })
    for (const [event, listener] of Object.entries(listeners)) socket.on(event, listener)
    socket.on('connect_error', (error: Error & { data?: ErrorBody }) => end(error.data))
    socket.on('disconnect', () => end())

    return {
      send: (message) => void (socket.connected && socket.emit('message:send', message)),
      shareNumber: (share) => socket.timeout(ANSWER_WITHIN_MS).emitWithAck('share:number', share),
      close: () => void socket.off().close()
    }
  }
}
