import type { OutgoingMessage, StoredMessage } from '@/domain/contracts/chat'

/** "Sending" until the server has it, or "Not sent" once it has a `refusal`. */
export type QueuedMessage = OutgoingMessage & { createdAt: string; refusal?: string }
export type ShownMessage = StoredMessage | QueuedMessage

/** A conversation's messages as a screen shows them. They are undefined until some are known. */
export type ShownThread = {
  messages: ShownMessage[] | undefined
  error: unknown
  retry: () => unknown
  hasOlder: boolean
  /** Gives the failure, if there is one. */
  loadOlder: () => Promise<unknown>
  loadingOlder: boolean
}

export type UnsentActions = Record<'onResend' | 'onDiscard', (message: QueuedMessage) => unknown>

export function isStored(message: ShownMessage): message is StoredMessage {
  return 'seq' in message
}

/** The message if someone else wrote it. */
export function asReceived(
  message: ShownMessage | undefined,
  myId: string
): StoredMessage | undefined {
  return message && isStored(message) && message.senderId !== myId ? message : undefined
}
