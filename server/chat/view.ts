import {
  type ChatPerson,
  type ClosedReason,
  type ConversationKind,
  type ConversationView,
  DELETED_USER,
  type ListingSummary
} from '@/domain/contracts/chat'
import type { Point } from '@/domain/contracts/fields'
import { nameSeenBy, numberSeenBy, type Presence } from '@/domain/reveal'
import type { ListingStatus, Role } from '@/domain/vocabulary'
import { type MessageRow, toMessage } from '@/server/chat/messages'
import { photoAddresses } from '@/server/photos/addresses'
import type { Settings } from '@/server/settings'

/** All that is stored of a conversation, read for one of its people. */
export type ViewRow = {
  id: string
  kind: ConversationKind
  groupId: string | null
  groupName: string | null
  startedBy: string | null
  revealed: boolean
  keptSummary: ListingSummary | null
  place:
    | (ListingSummary &
        Point & { id: string; status: ListingStatus; ownerId: string; ownerRole: Role })
    | null
  photoIds: string[]
  viewerId: string
  activeAt: Date | null
  unread: number
  sawReveal: boolean
  hearers: string[]
  closedReason: ClosedReason | null
  people: Presence[]
  last: { [Field in keyof MessageRow]: MessageRow[Field] | null }
}

/** The other side's name: a person, or the group for its own chat and for the listing's owner. */
function getTitle({ kind, groupName }: ViewRow, others: ChatPerson[]): string {
  if (kind === 'listing' || kind === 'flatmates') return others[0]?.name ?? DELETED_USER
  return others.find(({ isOwner }) => isOwner)?.name ?? groupName ?? 'A former group'
}

function listingOf({ PUBLIC_URL }: Settings, row: ViewRow): ConversationView['listing'] {
  const { place, keptSummary } = row
  if (!place) {
    return keptSummary && { ...keptSummary, status: 'deleted', isBroker: false, thumbUrl: null }
  }
  const { type, size, locality, rent, status } = place
  const photoIds = row.hearers.includes(place.ownerId) ? row.photoIds.slice(0, 1) : []
  const [thumbUrl = null] = photoAddresses(PUBLIC_URL, photoIds).thumbUrls
  return { type, size, locality, rent, status, isBroker: place.ownerRole === 'broker', thumbUrl }
}

/** The only way from stored numbers, names and pins to what a person in a chat is shown. */
export function toView(settings: Settings, row: ViewRow): ConversationView {
  const { people, hearers, place, closedReason } = row
  const viewer = people.find(({ id }) => id === row.viewerId)!
  const participants = people.map((person) => ({
    id: person.id,
    name: nameSeenBy(viewer, person),
    phone: numberSeenBy(viewer, person, hearers),
    isOwner: person.isOwner,
    replied: person.replied,
    blocked: !hearers.includes(person.id)
  }))
  const idsOf = (chosen: ChatPerson[]): string[] => chosen.map(({ id }) => id)
  const others = participants.filter(({ id }) => id !== viewer.id)
  const seesPin = place && row.sawReveal && hearers.includes(place.ownerId)
  const lastMessage = row.last.id ? toMessage(row.last as MessageRow) : null
  const isRecipient = row.kind === 'group-listing' ? viewer.isOwner : row.kind !== 'group'
  const wasApproached = lastMessage !== null || row.startedBy !== viewer.id

  return {
    id: row.id,
    kind: row.kind,
    title: getTitle(row, others),
    listingId: place?.id ?? null,
    listing: listingOf(settings, row),
    groupId: row.groupId,
    participants,
    participantIds: idsOf(participants),
    repliedBy: idsOf(participants.filter(({ replied }) => replied)),
    phoneRevealedBy: idsOf(participants.filter(({ phone }) => phone)),
    revealed: row.revealed,
    exactPin: seesPin && closedReason !== 'blocked' ? { lat: place.lat, lng: place.lng } : null,
    shareWith: closedReason
      ? []
      : idsOf(others.filter(({ id, blocked }) => !blocked && !viewer.numberShownTo.includes(id))),
    canDecline: !closedReason && !viewer.introduced && isRecipient && wasApproached,
    closed: closedReason !== null,
    closedReason,
    lastMessage,
    unreadCount: row.unread,
    activeAt: row.activeAt?.toISOString() ?? null
  }
}
