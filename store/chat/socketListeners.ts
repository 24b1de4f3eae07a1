import type { ConversationView, StoredMessage } from '@/domain/contracts/chat'
import type { SocketListeners } from '@/lib/interfaces/socket'
import { api } from '@/store/api'
import { fillGap } from '@/store/chat/catchUp'
import { conversationRevealed, messageStored } from '@/store/chat/events'
import { messageRefused } from '@/store/chat/outbox'
import { noticeReceived } from '@/store/notices'
import { sessionExpired } from '@/store/session/slice'
import type { AppStore } from '@/store/store'

/** Messages that arrive within this delay share one refetch of the inbox and the unread counts. */
const INVALIDATION_DELAY_MS = 300

/** Maps each server event to store actions and cache invalidations. */
export function createSocketListeners({
  dispatch,
  getState
}: Pick<AppStore, 'dispatch' | 'getState'>): Omit<SocketListeners, 'connect' | 'end'> {
  let invalidationTimer: ReturnType<typeof setTimeout> | undefined

  function findCachedView(id: string): ConversationView | undefined {
    return getState().chats.conversations.find((view) => view.id === id)
  }

  function handleMessage(message: StoredMessage): void {
    const { conversationId: id, senderId, seq } = message
    dispatch(messageStored(message))
    dispatch(fillGap(id, seq))
    // A sender's first message changes `repliedBy`, `canDecline` and the sender's displayed name.
    if (senderId && !findCachedView(id)?.repliedBy.includes(senderId)) {
      dispatch(api.util.invalidateTags([{ type: 'Conversation', id }]))
    }
    if (seq === 1) dispatch(api.util.invalidateTags(['Listing', 'ListingMatches']))
    scheduleInboxInvalidation()
  }

  function scheduleInboxInvalidation(): void {
    invalidationTimer ??= setTimeout(() => {
      invalidationTimer = undefined
      dispatch(api.util.invalidateTags(['Conversations', 'MyListings']))
    }, INVALIDATION_DELAY_MS)
  }

  function invalidateConversation(id: string): void {
    const tags = [
      { type: 'Conversation', id },
      { type: 'Messages', id }
    ] as const
    dispatch(api.util.invalidateTags([...tags, 'Conversations', 'Listing']))
  }

  return {
    'message:new': handleMessage,
    'message:ack'(ack) {
      if ('message' in ack) handleMessage(ack.message)
      // The message stays queued, in case the same person signs in again.
      else if (ack.error.code === 'signed-out') dispatch(sessionExpired())
      else dispatch(messageRefused({ clientId: ack.clientId, reason: ack.error.message }))
    },
    'conversation:revealed'(conversation) {
      dispatch(conversationRevealed(conversation))
      // An in-flight response that predates the reveal would overwrite `conversation`.
      invalidateConversation(conversation.id)
    },
    'conversation:changed'({ conversationId }) {
      // A rename or a member's departure sends no notice, only this event.
      if (findCachedView(conversationId)?.groupId) {
        dispatch(api.util.invalidateTags(['Groups', 'Group']))
      }
      invalidateConversation(conversationId)
    },
    notice(notice) {
      dispatch(noticeReceived(notice))
      const { conversationId: id } = notice.data
      if (!id) return
      // The push job commits with the message, so the notice arrives even if `message:new` is lost.
      dispatch(fillGap(id, Infinity))
      scheduleInboxInvalidation()
    }
  }
}
