import { io } from 'socket.io-client'

import type { OpenSocket } from '@/lib/interfaces/socket'

export function socketOpener(apiUrl: string): OpenSocket {
  return (token) => io(apiUrl, { auth: { token }, transports: ['websocket'], forceNew: true })
}
