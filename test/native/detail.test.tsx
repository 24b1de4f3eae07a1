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

test.each([
  ['male', 1],
  ['female', 0],
  ['any', 0]
])('a listing with gender %s shows a woman %i warnings', async (gender, expectedCount) => {
  await open({ gender })
  await screen.findByRole('button', { name: 'Message' })
  expect(screen.queryAllByText(/^This place takes only/)).toHaveLength(expectedCount)
})

test('offline, a listing from the cached list shows its card facts', async () => {
  const feedReceived = {
    type: 'api/executeQuery/fulfilled',
    payload: { pages: [{ items: [PLACE], next: null }] },
    meta: { requestId: 'feed', requestStatus: 'fulfilled', arg: { endpointName: 'feed' } }
  }
  await renderScreen(ListingDetailScreen, {
    params: { id: 'room' },
    actions: [feedReceived],
    replies: { 'GET /listings/room': refusal('offline'), 'GET /health': refusal('offline') }
  })
  expect(await screen.findByText('Deposit ₹24,000')).toBeOnTheScreen()
})

const renderSaved = (card) =>
  renderScreen(SavedScreen, {
    replies: {
      'GET /saved': { items: [{ ...PLACE, available: true, ...card }], next: null },
      'GET /saved/ids': { ids: ['room'] },
      'DELETE /saved/room': {},
      'PUT /saved/room': {}
    }
  })

test("a PG's card states its beds per room and meals", async () => {
  await renderSaved({ type: 'pg', bedsPerRoom: 2, meals: 'all' })
  expect(await screen.findByText(/^2 sharing · All meals · /)).toBeOnTheScreen()
})

test('a removal from Saved can be undone', async () => {
  const { sent } = await renderSaved({})
  await press('Remove from saved')
  await press(/Tap to undo/)
  expect(sent('PUT /saved/room')).toHaveLength(1)
})

test('Saved marks a place that has gone', async () => {
  await renderSaved({ available: false })
  expect(await screen.findByText('No longer available')).toBeOnTheScreen()
})
