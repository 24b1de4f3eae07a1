import {
  type ChatPerson,
  type ConversationKind,
  type ConversationView,
  DELETED_USER
} from '@/domain/contracts/chat'
import { firstNameOf } from '@/domain/names'
import type { QueuedMessage } from '@/utils/chat/shown'

export function isGroupChat({ kind }: ConversationView): boolean {
  return kind === 'group' || kind === 'group-listing'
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

export function subtitleOf(conversation: ConversationView, myId: string): string | undefined {
  const others = othersIn(conversation, myId)
  if (!isGroupChat(conversation)) return others[0] && roleOf(conversation, others[0])
  return others.length ? listed([...firstNamesOf(others), 'you']) : 'Only you'
}

/** What the line above the field says about numbers, for as long as there is something to say. */
export function numbersLine(conversation: ConversationView, myId: string): string | undefined {
  const others = othersIn(conversation, myId)
  const awaited = listed(firstNamesOf(others.filter(({ replied }) => !replied)))
  const written = conversation.repliedBy.includes(myId)
  const exchanged =
    !conversation.shareWith.length && others.every(({ phone, blocked }) => phone || blocked)
  if (exchanged || (written && !awaited)) return undefined
  if (isGroupChat(conversation)) {
    const rule = 'Numbers are exchanged once everyone has written.'
    return `${rule} ${awaited ? `Yet to reply: ${awaited}.` : 'Only you have yet to reply.'}`
  }
  return written
    ? `Numbers are exchanged once ${awaited} replies.`
    : 'Numbers are exchanged once you have both written.'
}

/** An inbox row's second line. What has yet to leave this phone comes first. */
export function previewOf(
  conversation: ConversationView,
  myId: string,
  { queued, draft }: { queued?: QueuedMessage; draft?: string }
): string {
  const { lastMessage } = conversation
  if (queued) return `${queued.refusal ? 'Not sent' : 'Sending'}: ${queued.text}`
  if (draft && !conversation.unreadCount) return `Draft: ${draft}`
  if (!lastMessage) return 'No messages yet'
  const { senderId, senderName, text } = lastMessage
  if (senderId === myId) return `You: ${text}`
  if (!isGroupChat(conversation)) return text
  return `${senderId ? firstNameOf(senderName) : DELETED_USER}: ${text}`
}
