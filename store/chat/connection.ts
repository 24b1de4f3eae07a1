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

const DEFAULT_TIMEOUTS = { initialRetryMs: 1_000, maxRetryMs: 10_000, ackTimeoutMs: 10_000 }

/**
 * Keeps a socket open for the signed-in user, and sends the outbox through it. Each new socket
 * resends from the oldest queued message; the server deduplicates by `clientId`.
 * Returns the cleanup function.
 */
export function keepConnected(
  { dispatch, getState, subscribe }: AppStore,
  openSocket: OpenSocket,
  { initialRetryMs, maxRetryMs, ackTimeoutMs } = DEFAULT_TIMEOUTS
): () => void {
  const listeners = createSocketListeners({ dispatch, getState })
  let socket: ChatSocket | undefined
  let isConnected = false
  /** The client ids sent on this socket and not yet acknowledged, oldest first. */
  let pendingIds: string[] = []
  let failureCount = 0
  let retryTimer: Timer
  let ackTimer: Timer

  function closeSocket(): void {
    clearTimeout(retryTimer)
    clearTimeout(ackTimer)
    socket?.close()
    socket = undefined
    isConnected = false
    pendingIds = []
  }

  function reopenSocket(): void {
    closeSocket()
    const token = selectMemberToken(getState())
    if (!token || !getState().network.connected) return
    socket = openSocket(token, {
      ...listeners,
      connect() {
        isConnected = true
        failureCount = 0
        dispatch(serverReached(true))
        sendQueued()
        void dispatch(catchUp())
      },
      end(refusal) {
        closeSocket()
        // Jitter keeps clients from reconnecting simultaneously after a server restart.
        const backoffMs = Math.min(initialRetryMs * 2 ** failureCount++, maxRetryMs)
        retryTimer = setTimeout(reopenSocket, backoffMs * (0.5 + Math.random() / 2))
        if (refusal?.code === 'signed-out') dispatch(sessionExpired())
      }
    })
  }

  function sendQueued(): void {
    if (!isConnected) return
    const queued = getState().outbox.messages.filter(({ refusal }) => !refusal)
    const sentIds = new Set(pendingIds)
    const oldestId = pendingIds[0]
    pendingIds = queued.map(({ clientId }) => clientId)
    if (pendingIds[0] !== oldestId) {
      // A half-open socket emits no error, so a missing ack triggers the reconnect.
      clearTimeout(ackTimer)
      if (pendingIds.length) ackTimer = setTimeout(reopenSocket, ackTimeoutMs)
    }
    for (const { conversationId, clientId, text } of queued) {
      if (!sentIds.has(clientId)) socket?.send({ conversationId, clientId, text })
    }
  }

  async function shareNumber(request: NumberShare): Promise<void> {
    const answer = isConnected
      ? await socket!.shareNumber(request).catch(() => ({ error: localFailure('slow') }))
      : { error: localFailure('offline') }
    dispatch(shareAnswered(answer))
  }

  let latestState = getState()
  const unsubscribe = subscribe(() => {
    const previous = latestState
    const current = getState()
    latestState = current
    if (
      selectMemberToken(current) !== selectMemberToken(previous) ||
      current.network.connected !== previous.network.connected ||
      (!socket && selectOnline(current) && !selectOnline(previous)) ||
      (!socket && current.api.config.focused && !previous.api.config.focused)
    ) {
      reopenSocket()
    } else if (current.outbox.messages !== previous.outbox.messages) {
      sendQueued()
    }
  })
  const stopSharing = dispatch(
    listen(shareRequested.match, ({ payload }) => void shareNumber(payload))
  )

  reopenSocket()
  return () => {
    unsubscribe()
    stopSharing()
    closeSocket()
  }
}
