import type { ConversationView, StoredMessage } from '@/domain/contracts/chat'
import { ME } from '@/test/support/appServices'

export const CHAT = '00000000-0000-4000-8000-0000000000c1'

export const chatPerson = (id, name, details = {}) => ({
  id,
  name,
  phone: null,
  isOwner: false,
  replied: false,
  blocked: false,
  ...details
})
export const OWNER = chatPerson('owner', 'Omkar Sample', { isOwner: true })
export const MYSELF = chatPerson(ME.id, ME.name)

/** A message from the owner, unless `details` says otherwise. */
export const sampleMessage = (seq, details = {}): StoredMessage => ({
  id: `message-${seq}`,
  conversationId: CHAT,
  seq,
  clientId: `client-${seq}`,
  senderId: OWNER.id,
  senderName: OWNER.name,
  text: `Message ${seq}`,
  createdAt: new Date(Date.UTC(2027, 0, 1, 6, 0, seq)).toISOString(),
  ...details
})

/** The signed-in seeker's new chat with an owner. */
export const sampleChat = (details = {}): ConversationView => ({
  id: CHAT,
  kind: 'listing',
  title: OWNER.name,
  listingId: 'listing',
  listing: {
    type: 'room',
    size: '2BHK',
    locality: 'wakad',
    rent: 12_000,
    status: 'active',
    isBroker: false,
    thumbUrl: null
  },
  groupId: null,
  participants: [OWNER, MYSELF],
  participantIds: [OWNER.id, ME.id],
  repliedBy: [],
  phoneRevealedBy: [],
  revealed: false,
  exactPin: null,
  shareWith: [OWNER.id],
  canDecline: false,
  closed: false,
  closedReason: null,
  lastMessage: null,
  unreadCount: 0,
  activeAt: '2027-01-01T06:00:00.000Z',
  ...details
})
