import type {
  ConversationView,
  MessageAck,
  NumberShare,
  OutgoingMessage,
  ShareAnswer,
  StoredMessage
} from '@/domain/contracts/chat'
import type { Notice } from '@/domain/contracts/push'
import type { ErrorBody } from '@/domain/errors'

export type SocketListeners = {
  connect: () => void
  /** The socket did not connect, or has dropped. A refused handshake gives its reason. */
  end: (refusal?: ErrorBody) => void
  'message:ack': (ack: MessageAck) => void
  'message:new': (message: StoredMessage) => void
  'conversation:revealed': (conversation: ConversationView) => void
  'conversation:changed': (change: { conversationId: string }) => void
  notice: (notice: Notice) => void
}

/** One connection of one person. It never reconnects, and holds nothing back for later. */
export type ChatSocket = {
  send: (message: OutgoingMessage) => void
  /** Rejects when no answer comes. */
  shareNumber: (share: NumberShare) => Promise<ShareAnswer>
  /** No listener is called after this. */
  close: () => void
}

export type OpenSocket = (token: string, listeners: SocketListeners) => ChatSocket
