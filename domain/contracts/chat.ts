import { z } from 'zod'

import { freeText, instant, point, recordId } from '@/domain/contracts/fields'
import { listingCard } from '@/domain/contracts/listingCard'
import { pageOf, pageQuery } from '@/domain/contracts/paging'
import type { ErrorBody } from '@/domain/errors'
import { LIMITS } from '@/domain/limits'

/** A seeker with an owner, two flatmates, a group with an owner, and a group by itself. */
export const CONVERSATION_KINDS = ['listing', 'flatmates', 'group-listing', 'group'] as const
export type ConversationKind = (typeof CONVERSATION_KINDS)[number]

const closedReason = z.enum(['let', 'deleted', 'declined', 'deserted', 'blocked'])
export type ClosedReason = z.infer<typeof closedReason>

export const WHY_CLOSED: Record<ClosedReason, string> = {
  let: 'This place has been let, so the chat is closed.',
  deleted: 'This listing was removed, so the chat is closed.',
  declined: 'This chat was declined, so it is closed.',
  deserted: 'Nobody else is in this chat any more.',
  blocked: 'You can no longer message each other.'
}

export const DELETED_USER = 'Deleted user'

const chatMessage = z.object({
  id: z.string(),
  conversationId: z.string(),
  /** Rises with each message of the conversation, in the order of their commits. */
  seq: z.number(),
  clientId: z.string(),
  senderId: z.string().nullable(),
  senderName: z.string(),
  text: z.string(),
  createdAt: instant
})
export type StoredMessage = z.infer<typeof chatMessage>
export const messagePage = pageOf(chatMessage)

const chatPerson = z.object({
  id: z.string(),
  name: z.string(),
  /** Your own number is here once someone else in the chat may see it. */
  phone: z.string().nullable(),
  isOwner: z.boolean(),
  replied: z.boolean(),
  /** There is a block between you and this person. */
  blocked: z.boolean()
})
export type ChatPerson = z.infer<typeof chatPerson>

const listingSummary = listingCard.pick({ type: true, size: true, locality: true, rent: true })
export type ListingSummary = z.infer<typeof listingSummary>

/** A conversation as one of its people may see it. */
export const conversationView = z.object({
  id: z.string(),
  kind: z.enum(CONVERSATION_KINDS),
  title: z.string(),
  /** Null once the listing is deleted. Its summary stays. */
  listingId: z.string().nullable(),
  listing: listingSummary
    .extend({
      status: z.enum([...listingCard.shape.status.options, 'deleted']),
      isBroker: z.boolean(),
      thumbUrl: z.string().nullable()
    })
    .nullable(),
  groupId: z.string().nullable(),
  participants: z.array(chatPerson),
  participantIds: z.array(z.string()),
  repliedBy: z.array(z.string()),
  phoneRevealedBy: z.array(z.string()),
  revealed: z.boolean(),
  exactPin: point.nullable(),
  /** Who would newly see your number if you shared it now. */
  shareWith: z.array(z.string()),
  canDecline: z.boolean(),
  closed: z.boolean(),
  closedReason: closedReason.nullable(),
  lastMessage: chatMessage.nullable(),
  unreadCount: z.number(),
  /** Its place in your inbox. Null while it is left out of it. */
  activeAt: instant.nullable()
})
export type ConversationView = z.infer<typeof conversationView>
export const inboxPage = pageOf(conversationView)

export const chatTarget = z
  .object({
    listingId: recordId.nullish(),
    userId: recordId.nullish(),
    groupId: recordId.nullish()
  })
  .refine(({ listingId, userId, groupId }) => listingId || userId || groupId, {
    error: 'Name a listing, a person or a group to write to.',
    path: ['listingId']
  })
  .refine(({ userId, groupId }) => !(userId && groupId), {
    error: 'Name a person or a group, not both.',
    path: ['groupId']
  })
export type ChatTarget = z.infer<typeof chatTarget>

export const inboxQuery = pageQuery.extend({ listingId: recordId.optional() })
export type InboxQuery = z.infer<typeof inboxQuery>

const SEQ = 'Give the seq of a message.'
const seq = z.coerce.number(SEQ).pipe(z.int32(SEQ).min(0, SEQ)).optional()

export const historyQuery = pageQuery.extend({ after: seq, before: seq })
export type HistoryQuery = z.infer<typeof historyQuery>

/** Without `upTo`, everything is read. */
export const readMark = z.object({ upTo: seq }).nullish()
export const unreadTotal = z.object({ total: z.number() })

const inConversation = z.object({ conversationId: recordId }, 'Name a conversation.')

/** `userIds` are the people whom the confirmation named. Anyone who has joined since is left out. */
export const numberShare = inConversation.extend({ userIds: z.array(recordId).optional() })
export type NumberShare = z.infer<typeof numberShare>

export const outgoingMessage = inConversation.extend({
  clientId: z.guid('Give each message a UUID as its clientId.'),
  text: freeText(LIMITS.messageLength).min(1, 'Type a message first.')
})
export type OutgoingMessage = z.infer<typeof outgoingMessage>

export type MessageAck = { clientId: string } & ({ message: StoredMessage } | { error: ErrorBody })
export type ShareAnswer = { error?: ErrorBody }
