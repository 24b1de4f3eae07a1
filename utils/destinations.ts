import type { PushData } from '@/domain/contracts/push'

/** A screen that something outside the navigator asks for. It is plain data, so it can be stored. */
export type Destination =
  | { name: 'ListingDetail' | 'Chat' | 'Group'; params: { id: string } }
  | { name: 'ListingMatches'; params: { listingId: string } }
  | { name: 'JoinGroup'; params: { token: string } }
  | { name: 'Search'; params: { firstTime: true } }
  | {
      name: 'Home'
      params:
        | { screen: 'Inbox' | 'Properties' }
        | { screen: 'Matches'; params: { pane: 'places' | 'flatmates' } }
    }

/** What follows the id is ignored: chat apps add tracking queries, and sentences add full stops. */
const LINK = /^(?:https?:\/\/[^/]+\/|kholi:\/{2,3})([lg])\/([\w-]+)/i

export function destinationOfLink(url: string): Destination | null {
  const [, kind, key] = LINK.exec(url) ?? []
  if (!key) return null
  return kind.toLowerCase() === 'l'
    ? { name: 'ListingDetail', params: { id: key } }
    : { name: 'JoinGroup', params: { token: key } }
}

const PROPERTIES: Destination = { name: 'Home', params: { screen: 'Properties' } }

function matchesTab(pane: 'places' | 'flatmates'): Destination {
  return { name: 'Home', params: { screen: 'Matches', params: { pane } } }
}

export function destinationOfPush({
  kind,
  side,
  listingId,
  conversationId,
  groupId
}: PushData): Destination {
  if (kind === 'expiry') return PROPERTIES
  if (kind === 'invite')
    return groupId ? { name: 'Group', params: { id: groupId } } : matchesTab('flatmates')
  if (kind === 'match' && side === 'owner')
    return listingId ? { name: 'ListingMatches', params: { listingId } } : PROPERTIES
  if (kind === 'match')
    return listingId ? { name: 'ListingDetail', params: { id: listingId } } : matchesTab('places')
  return conversationId
    ? { name: 'Chat', params: { id: conversationId } }
    : { name: 'Home', params: { screen: 'Inbox' } }
}
