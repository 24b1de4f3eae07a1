import { expect, test } from 'vitest'

import { destinationOfLink, destinationOfPush } from '@/utils/destinations'

const listing = { name: 'ListingDetail', params: { id: '3f2a-77' } }

test.each([
  ['https://kholi.test/l/3f2a-77', listing],
  ['https://kholi.test/l/3f2a-77/?fbclid=x#top', listing],
  ['https://kholi.test/l/3f2a-77.', listing],
  ['kholi://l/3f2a-77', listing],
  ['kholi:///l/3f2a-77', listing],
  ['kholi://g/Ab_c-9', { name: 'JoinGroup', params: { token: 'Ab_c-9' } }],
  ['kholi://l/../me', null],
  ['https://kholi.test/', null],
  ['kholi://expo-development-client/?url=http://kholi.test/l/1', null]
])('the link %s', (url, destination) => {
  expect(destinationOfLink(url)).toEqual(destination)
})

test.each([
  [{ kind: 'message', conversationId: 'c' }, 'Chat', { id: 'c' }],
  [{ kind: 'match', side: 'seeker', listingId: 'l' }, 'ListingDetail', { id: 'l' }],
  [{ kind: 'match', side: 'seeker' }, 'Home', { screen: 'Matches' }],
  [{ kind: 'match', side: 'owner', listingId: 'l' }, 'ListingMatches', { listingId: 'l' }],
  [{ kind: 'match', side: 'owner' }, 'Home', { screen: 'Properties' }],
  [{ kind: 'expiry', listingId: 'l' }, 'Home', { screen: 'Properties' }],
  [{ kind: 'invite', groupId: 'g' }, 'Group', { id: 'g' }]
] as const)('the push %j opens %s', (data, name, params) => {
  expect(destinationOfPush(data)).toMatchObject({ name, params })
})
