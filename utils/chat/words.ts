import {
  type ChatPerson,
  type ConversationKind,
  type ConversationView,
  DELETED_USER
} from '@/domain/contracts/chat'
import { firstNameOf } from '@/domain/names'
import { extractListingLink } from '@/utils/chat/listingLinks'
import type { QueuedMessage } from '@/utils/chat/shown'

export function isGroupChat({ kind }: ConversationView): boolean {
  return kind === 'group' || kind === 'group-listing'
}

export function isListingOwner({ participants }: ConversationView, userId: string): boolean {
  return participants.some(({ id, isOwner }) => id === userId && isOwner)
}

export function othersIn({ participants }: ConversationView, myId: string): ChatPerson[] {
  return participants.filter(({ id }) => id !== myId)
}

function listed(names: string[]): string {
  return [names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(' and ')
}

/** "Asha Rao, Meera and P". */
export function namesOf(people: ChatPerson[]): string {
  return listed(people.map(({ name }) => name))
}

const firstNamesOf = (people: ChatPerson[]): string[] => people.map(({ name }) => firstNameOf(name))

const SEEKER_ROLES: Partial<Record<ConversationKind, string>> = {
  listing: 'Seeker',
  flatmates: 'Wants a flatmate'
}

/** A group's members need no label. */
export function roleOf(
  { kind, listing }: ConversationView,
  person: ChatPerson
): string | undefined {
  if (!person.isOwner) return SEEKER_ROLES[kind]
  return listing?.isBroker ? 'Broker' : 'Owner'
}

export function formatSubtitle(conversation: ConversationView, myId: string): string | undefined {
  const others = othersIn(conversation, myId)
  if (!isGroupChat(conversation)) return others[0] && roleOf(conversation, others[0])
  const owner = others.find(({ isOwner }) => isOwner)
  const memberNames = firstNamesOf(others.filter((person) => person !== owner))
  if (!owner) return memberNames.length ? listed([...memberNames, 'you']) : 'Only you'
  // The title is the owner's name, so the subtitle starts with their role.
  return `${roleOf(conversation, owner)} · with ${listed([...memberNames, 'you'])}`
}

/** The reveal notice above the composer. Undefined once no further reveal is pending. */
export function formatRevealNotice(
  conversation: ConversationView,
  myId: string
): string | undefined {
  const others = othersIn(conversation, myId)
  const pendingNames = listed(firstNamesOf(others.filter(({ replied }) => !replied)))
  const hasWritten = conversation.repliedBy.includes(myId)
  const isExchanged =
    !conversation.shareWith.length && others.every(({ phone, blocked }) => phone || blocked)
  if (isExchanged || (hasWritten && !pendingNames)) return undefined
  if (isGroupChat(conversation)) {
    const rule = 'Numbers are exchanged once everyone has written.'
    return `${rule} ${pendingNames ? `Yet to reply: ${pendingNames}.` : 'Only you have yet to reply.'}`
  }
  if (hasWritten) return `Numbers are exchanged once ${pendingNames} replies.`
  const rule = 'Numbers are exchanged once you have both written.'
  const revealsOnReply = !pendingNames && conversation.shareWith.length > 0
  return revealsOnReply ? `${rule} If you reply, ${firstNamesOf(others)[0]} sees yours.` : rule
}

/** An inbox row's second line. A `queued` message or a `draft` takes priority over `lastMessage`. */
export function formatPreview(
  conversation: ConversationView,
  myId: string,
  { queued, draft }: { queued?: QueuedMessage; draft?: string }
): string {
  const { lastMessage } = conversation
  const stripLink = (text: string): string => extractListingLink(text).text
  if (queued) return `${queued.refusal ? 'Not sent' : 'Sending'}: ${stripLink(queued.text)}`
  if (draft?.trim() && !conversation.unreadCount) return `Draft: ${stripLink(draft)}`
  if (!lastMessage) return 'No messages yet'
  const { senderId, senderName } = lastMessage
  const text = stripLink(lastMessage.text)
  if (senderId === myId) return `You: ${text}`
  if (!isGroupChat(conversation)) return text
  return `${senderId ? firstNameOf(senderName) : DELETED_USER}: ${text}`
}
