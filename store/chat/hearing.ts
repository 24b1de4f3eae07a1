import type { StoredMessage } from '@/domain/contracts/chat'
import type { SocketListeners } from '@/lib/interfaces/socket'
import { api } from '@/store/api'
import { fillGap } from '@/store/chat/catchUp'
import { conversationRevealed, messageStored } from '@/store/chat/events'
import { messageRefused } from '@/store/chat/outbox'
import { noticeReceived } from '@/store/notices'
import { sessionExpired } from '@/store/session/slice'
import type { AppDispatch } from '@/store/store'

/** A burst of messages has the inbox and its counts read again just once. */
const RECOUNT_AFTER_MS = 300

/** What the store does with each of the server's events. */
export function hearing(dispatch: AppDispatch): Omit<SocketListeners, 'connect' | 'end'> {
  let recount: ReturnType<typeof setTimeout> | undefined

  function hearMessage(message: StoredMessage): void {
    dispatch(messageStored(message))
    dispatch(fillGap(message.conversationId, message.seq))
    if (message.seq === 1) dispatch(api.util.invalidateTags(['Listing', 'ListingMatches']))
    recountSoon()
  }

  function recountSoon(): void {
    recount ??= setTimeout(() => {
      recount = undefined
      dispatch(api.util.invalidateTags(['Conversations', 'MyListings']))
    }, RECOUNT_AFTER_MS)
  }

  function readAgain(id: string): void {
    const own = [
      { type: 'Conversation', id },
      { type: 'Messages', id }
    ] as const
    dispatch(api.util.invalidateTags([...own, 'Conversations', 'Listing']))
  }

  return {
    'message:new': hearMessage,
    'message:ack'(ack) {
      if ('message' in ack) hearMessage(ack.message)
      // The message stays queued, in case the same person signs in again.
      else if (ack.error.code === 'signed-out') dispatch(sessionExpired())
      else dispatch(messageRefused({ clientId: ack.clientId, reason: ack.error.message }))
    },
    'conversation:revealed'(conversation) {
      dispatch(conversationRevealed(conversation))
      // A reply from before the reveal may still be on its way, and would undo it.
      readAgain(conversation.id)
    },
    'conversation:changed': ({ conversationId }) => readAgain(conversationId),
    notice(notice) {
      dispatch(noticeReceived(notice))
      if (!notice.data.conversationId) return
      // Its push commits with a message, so it comes even if the sender's server then dies.
      dispatch(fillGap(notice.data.conversationId, Infinity))
      recountSoon()
    }
  }
}
