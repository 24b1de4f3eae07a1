import { expect, jest, test } from '@jest/globals'
import { fireEventAsync, screen } from '@testing-library/react-native'

import { ListingDetailScreen } from '@/app/listings/ListingDetailScreen'
import { SavedScreen } from '@/app/listings/SavedScreen'
import { renderScreen } from '@/test/native/support/renderScreen'
import { ME, refusal } from '@/test/support/appServices'

const PLACE = {
  id: 'room',
  ownerId: 'someone',
  isBroker: false,
  status: 'active',
  type: 'room',
  size: '2BHK',
  locality: 'wakad',
  rent: 12_000,
  deposit: 24_000,
  furnishing: 'semi',
  food: 'veg',
  gender: 'any',
  availableFrom: '2020-01-01',
  lastConfirmedAt: new Date().toISOString(),
  lat: 18.6,
  lng: 73.76,
  pinIsExact: false,
  photoUrls: ['https://kholi.test/a'],
  thumbUrls: ['https://kholi.test/a-thumb'],
  shareUrl: 'https://kholi.test/l/room',
  amenities: [],
  offers: []
}

async function open(changes = {}, replies = {}) {
  const MapSurface = jest.fn(() => null)
  const sharing = { shareText: jest.fn(async () => {}), openUrl: jest.fn(async () => {}) }
  const shown = await renderScreen(ListingDetailScreen, {
    params: { id: 'room' },
    services: { sharing, views: { MapSurface } },
    replies: {
      'GET /listings/room': { ...PLACE, ...changes },
      'GET /rents': { spread: null },
      'GET /saved/ids': { ids: [] },
      'GET /groups': { items: [], next: null },
      ...replies
    }
  })
  return { ...shown, sharing, mapProps: () => MapSurface.mock.lastCall[0] }
}
const press = async (name) => fireEventAsync.press(await screen.findByRole('button', { name }))

test('a seeker sees a circle, shares the https link and opens the chat', async () => {
  const { sharing, mapProps, navigations } = await open(
    {},
    { 'POST /conversations': { id: 'chat', participants: [] } }
  )
  await press('Share')
  expect(sharing.shareText).toHaveBeenCalledWith(
    'Room in a 2BHK, Wakad, ₹12,000 a month, on Kholi: https://kholi.test/l/room'
  )
  expect(screen.getByText('₹36,000')).toBeOnTheScreen()
  expect(mapProps()).toMatchObject({ circle: { metres: 200 }, markers: undefined })
  await press('Message')
  expect(navigations).toEqual([{ name: 'Chat', params: { id: 'chat' } }])
})

test('a revealed pin comes with directions', async () => {
  const { sharing } = await open({ pinIsExact: true })
  await press('Get directions')
  expect(sharing.openUrl).toHaveBeenCalledWith(expect.stringMatching(/18\.6.+73\.76/))
})

test('a save that is refused says why, and leaves the heart empty', async () => {
  await open({}, { 'PUT /saved/room': refusal('not-allowed', 'You can save 500 places.') })
  await press('Save')
  expect(await screen.findByText('You can save 500 places.')).toBeOnTheScreen()
  expect(await screen.findByRole('button', { name: 'Save' })).toBeOnTheScreen()
})

test('its owner can edit a paused listing, and cannot share it', async () => {
  const { navigations } = await open({ ownerId: ME.id, status: 'paused' })
  await press('Edit')
  expect(navigations).toEqual([{ name: 'ListingEditor', params: { id: 'room' } }])
  expect(screen.queryByRole('button', { name: 'Share' })).toBeNull()
})

test('Saved marks a place that has gone', async () => {
  const items = [{ ...PLACE, available: false }]
  await renderScreen(SavedScreen, {
    replies: { 'GET /saved': { items, next: null }, 'GET /saved/ids': { ids: ['room'] } }
  })
  expect(await screen.findByText('No longer available')).toBeOnTheScreen()
})
