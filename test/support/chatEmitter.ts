import type { OpenSocket, SocketListeners } from '@/lib/interfaces/socket'

/** A socket in memory, with the server's events. The test plays the server. */
export function chatEmitter() {
  let current: SocketListeners | undefined
  const emitted = []

  const openSocket: OpenSocket = (token, listeners) => {
    current = listeners
    emitter.tokens.push(token)
    return {
      send: (payload) => void emitted.push({ event: 'message:send', payload }),
      async shareNumber(payload) {
        emitted.push({ event: 'share:number', payload })
        return emitter.shareAnswer
      },
      close() {
        if (current === listeners) current = undefined
      }
    }
  }

  const emitter = {
    openSocket,
    /** The token of each socket that the app has opened. */
    tokens: [],
    shareAnswer: {},
    isOpen: () => current !== undefined,
    /** Sends the app an event. Start with `connect`. */
    emit: (event: keyof SocketListeners, payload?) => current?.[event](payload),
    /** The payloads of this event that the app has sent. */
    heard: (event) => emitted.filter((sent) => sent.event === event).map(({ payload }) => payload)
  }
  return emitter
}
