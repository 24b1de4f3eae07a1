import { describe, expect, jest, test } from '@jest/globals'
import { act, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native'

import { ListingEditorScreen } from '@/app/listings/ListingEditorScreen'
import { PropertiesScreen } from '@/app/tabs/PropertiesScreen'
import { LOCALITY_CENTRES } from '@/domain/geo/coverage'
import { draftStarted, NEW_LISTING } from '@/store/listings/draft'
import { renderScreen } from '@/test/native/support/renderScreen'
import { ME, refusal } from '@/test/support/appServices'
import { createListingForm } from '@/utils/listings/form'

// Metro reads this module's source. Jest would take its CommonJS build, which loses its worklets.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable')
)

const ROOM = {
  ...createListingForm(undefined, '2027-06-01'),
  ...LOCALITY_CENTRES.wakad,
  id: 'room',
  ownerId: ME.id,
  status: 'active',
  type: 'room',
  size: '2BHK',
  furnishing: 'semi',
  locality: 'wakad',
  rent: 12_000,
  deposit: 24_000,
  photoIds: ['cover'],
  photoUrls: ['https://kholi.test/cover.jpg'],
  thumbUrls: ['https://kholi.test/cover-thumb.jpg'],
  lastConfirmedAt: ME.createdAt,
  matchCount: 100,
  unreadCount: 2,
  daysLeft: 1
}

const pageOf = (items, cap = 5) => ({ items, next: null, cap, counts: { active: items.length } })
const button = (name) => screen.findByRole('button', { name })
const press = async (name) => fireEventAsync.press(await button(name))

describe('My Properties', () => {
  test('shows counts and the warning, and opens matches and chats', async () => {
    const { navigations } = await renderScreen(PropertiesScreen, {
      replies: { 'GET /me/listings': pageOf([ROOM]) }
    })
    expect(await screen.findByText('Expires tomorrow unless you confirm it.')).toBeOnTheScreen()
    await press('99+ matches')
    await press('Chats, 2 unread')
    expect(navigations).toEqual([
      { name: 'ListingMatches', params: { listingId: 'room' } },
      { name: 'ListingChats', params: { listingId: 'room' } }
    ])
  })

  test('counts and filters expiring listings that are not on the first page', async () => {
    const freshListing = { ...ROOM, id: 'fresh', rent: 9_000, daysLeft: 21 }
    const activePage = pageOf([freshListing, ROOM])
    await renderScreen(PropertiesScreen, {
      replies: {
        'GET /me/listings': ({ params }) =>
          params.status ? activePage : { ...activePage, items: [freshListing] }
      }
    })
    await press('1 listing expires soon')
    await screen.findByText('₹12,000')
    expect(screen.queryByText('₹9,000')).toBeNull()
  })

  test('a search finds a listing on a later page', async () => {
    const counts = { active: 1, let: 30 }
    const letListing = { ...ROOM, id: 'let', status: 'let', locality: 'baner', daysLeft: null }
    await renderScreen(PropertiesScreen, {
      replies: {
        'GET /me/listings': ({ params }) =>
          params.cursor
            ? { ...pageOf([letListing]), counts }
            : { ...pageOf([ROOM]), counts, next: 'cursor' }
      }
    })
    await press('Search my listings')
    await fireEventAsync.changeText(screen.getByLabelText('Area, size, rent or society'), 'baner')
    await screen.findByText('Room in a 2BHK, Baner')
    expect(screen.queryByText('Room in a 2BHK, Wakad')).toBeNull()
  })

  test('recovers from a failed load, and shows why an action was refused', async () => {
    const replies = {
      'GET /me/listings': refusal('unavailable') as object,
      'PATCH /listings/room': refusal('listing-cap', 'You can have 5 active listings at a time.')
    }
    await renderScreen(PropertiesScreen, { replies })
    await button('Try again')
    replies['GET /me/listings'] = pageOf([{ ...ROOM, status: 'paused', daysLeft: null }])
    await press('Try again')
    await press('Resume')
    expect(await screen.findByText('You can have 5 active listings at a time.')).toBeOnTheScreen()
  })
})

describe('Listing Editor', () => {
  function renderDraft(step, options) {
    const draft = {
      creationKey: 'key',
      publishes: true,
      changed: true,
      step,
      form: createListingForm(ROOM as any, ''),
      photos: []
    }
    return renderScreen(ListingEditorScreen, {
      ...options,
      actions: [draftStarted({ slot: NEW_LISTING, draft })]
    })
  }

  test('warns of the cap and of a duplicate before any photo is chosen', async () => {
    const { sent } = await renderDraft('facts', {
      replies: { 'GET /me/listings': pageOf([ROOM], 1) }
    })
    expect(await screen.findByText('You are at your limit')).toBeOnTheScreen()
    await press('Continue')
    expect(await screen.findByText('You already have this listing.')).toBeOnTheScreen()
    fireEvent.changeText(screen.getByLabelText('Monthly rent'), '13k')
    await press('Continue')
    expect(await button('Add photos')).toBeOnTheScreen()
    expect(sent('POST /listings')).toEqual([])
  })

  test('explains refused photo access, holds ten photos, and does not publish offline', async () => {
    const pick = jest
      .fn<any>()
      .mockResolvedValueOnce('refused')
      .mockResolvedValue(Array(12).fill('file:///room.jpg'))
    const { called, setConnected } = await renderDraft('photos', { services: { photos: { pick } } })
    await press('Add photos')
    await press('Open Settings')
    expect(called('sharing.openSettings')).toHaveLength(1)

    await press('Add photos')
    expect(await screen.findByText('2 photos left out')).toBeOnTheScreen()
    await button('Make cover: photo 10')
    expect(screen.queryByRole('button', { name: /Add photos|Open Settings/ })).toBeNull()
    expect(await button('Publish')).toBeEnabled()
    await act(async () => setConnected(false))
    expect(await button('Publish')).toBeDisabled()
  })

  test('a deposit shortcut fills in that many months of rent', async () => {
    await renderDraft('facts', {})
    await fireEventAsync.press(await screen.findByRole('radio', { name: '3 months' }))
    expect(screen.getByLabelText('Deposit')).toHaveDisplayValue('36,000')
  })

  test('a failed save shows the reason and keeps the edit', async () => {
    await renderScreen(ListingEditorScreen, {
      params: { id: 'room' },
      replies: {
        'GET /me/listings': pageOf([ROOM]),
        'GET /listings/room': ROOM,
        'PATCH /listings/room': refusal('unavailable', 'Back soon')
      }
    })
    fireEvent.changeText(await screen.findByDisplayValue('12,000'), '13k')
    await press('Save')
    expect(await screen.findByText('Back soon')).toBeOnTheScreen()
    expect(screen.getByLabelText('Monthly rent')).toHaveDisplayValue('13k')
  })

  test('Save opens the photos step when the edit has no photo left', async () => {
    const { sent } = await renderScreen(ListingEditorScreen, {
      params: { id: 'room' },
      replies: { 'GET /me/listings': pageOf([ROOM]), 'GET /listings/room': ROOM }
    })
    for (const name of ['Photos', 'Remove photo 1', 'Back', 'Save']) await press(name)
    expect(await button('Add photos')).toBeOnTheScreen()
    expect(sent('PATCH /listings/room')).toEqual([])
  })

  test('saves an edit with the date as picked, and forgets its draft', async () => {
    const { sent, store } = await renderScreen(ListingEditorScreen, {
      params: { id: 'room' },
      replies: {
        'GET /me/listings': pageOf([ROOM]),
        'GET /listings/room': ROOM,
        'PATCH /listings/room': ROOM,
        'PUT /listings/room/photos/order': {}
      }
    })
    fireEvent(await screen.findByLabelText('Available from'), 'change', '2031-06-01')
    expect(screen.getByText('1 Jun 2031')).toBeOnTheScreen()
    await press('Save')
    await waitFor(() => expect(store.getState().draft.slots).toEqual({}))
    expect(sent('PATCH /listings/room')).toMatchObject([{ body: { availableFrom: '2031-06-01' } }])
    expect(await screen.findByTestId('beneath')).toBeOnTheScreen()
  })
})
