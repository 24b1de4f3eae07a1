import type { NumberShare } from '@/domain/contracts/chat'
import type { ChatSocket, OpenSocket } from '@/lib/interfaces/socket'
import { catchUp } from '@/store/chat/catchUp'
import { shareAnswered, shareRequested } from '@/store/chat/events'
import { createSocketListeners } from '@/store/chat/socketListeners'
import { selectOnline, serverReached } from '@/store/network'
import { selectMemberToken, sessionExpired } from '@/store/session/slice'
import { type AppStore, listen } from '@/store/store'
import { localFailure } from '@/utils/failure'

type Timer = ReturnType<typeof setTimeout> | undefined

const PATIENCE = { firstRetryMs: 1_000, longestRetryMs: 10_000, ackWithinMs: 10_000 }

/**
 * Keeps a socket open for whoever is signed in, and sends the outbox through it. Each new socket
 * starts again from the oldest queued message: the server knows a repeat by its client id.
 * Gives the function that stops it.
 */
export function keepConnected(
  { dispatch, getState, subscribe }: AppStore,
  openSocket: OpenSocket,
  { firstRetryMs, longestRetryMs, ackWithinMs } = PATIENCE
): () => void {
  const listeners = createSocketListeners({ dispatch, getState })
  let socket: ChatSocket | undefined
  let connected = false
  /** The client ids sent on this socket and not yet answered, oldest first. */
  let awaited: string[] = []
  let failures = 0
  let retry: Timer
  let ackDeadline: Timer

  function hangUp(): void {
    clearTimeout(retry)
    clearTimeout(ackDeadline)
    socket?.close()
    socket = undefined
    connected = false
    awaited = []
  }

  function dial(): void {
    hangUp()
    const token = selectMemberToken(getState())
    if (!token || !getState().network.connected) return
    socket = openSocket(token, {
      ...listeners,
      connect() {
        connected = true
        failures = 0
        dispatch(serverReached(true))
        sendQueued()
        void dispatch(catchUp())
      },
      end(refusal) {
        hangUp()
        // At random, so that a server's restart does not bring every phone back at once.
        const longest = Math.min(firstRetryMs * 2 ** failures++, longestRetryMs)
        retry = setTimeout(dial, longest * (0.5 + Math.random() / 2))
        if (refusal?.code === 'signed-out') dispatch(sessionExpired())
      }
    })
  }

  function sendQueued(): void {
    if (!connected) return
    const queued = getState().outbox.messages.filter(({ refusal }) => !refusal)
    const [sent, oldest] = [new Set(awaited), awaited[0]]
    awaited = queued.map(({ clientId }) => clientId)
    if (awaited[0] !== oldest) {
      // A socket can be dead for a long time before it says so.
      clearTimeout(ackDeadline)
      if (awaited.length) ackDeadline = setTimeout(dial, ackWithinMs)
    }
    for (const { conversationId, clientId, text } of queued) {
      if (!sent.has(clientId)) socket?.send({ conversationId, clientId, text })
    }
  }

  async function share(request: NumberShare): Promise<void> {
    const answer = connected
      ? await socket!.shareNumber(request).catch(() => ({ error: localFailure('slow') }))
      : { error: localFailure('offline') }
    dispatch(shareAnswered(answer))
  }

  let seen = getState()
  const unsubscribe = subscribe(() => {
    const [before, now] = [seen, getState()]
    seen = now
    if (
      selectMemberToken(now) !== selectMemberToken(before) ||
      now.network.connected !== before.network.connected ||
      (!socket && selectOnline(now) && !selectOnline(before))
    ) {
      dial()
    } else if (now.outbox.messages !== before.outbox.messages) {
      sendQueued()
    }
  })
  const stopSharing = dispatch(listen(shareRequested.match, ({ payload }) => void share(payload)))

  dial()
  return () => [unsubscribe, stopSharing, hangUp].forEach((stop) => stop())
}
