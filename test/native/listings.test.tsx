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

const buildPage = (items, cap = 5) => ({ items, next: null, cap, counts: { active: items.length } })
const findButton = (name) => screen.findByRole('button', { name })
const pressButton = async (name) => fireEventAsync.press(await findButton(name))

describe('My Properties', () => {
  const renderProperties = (listing, replies = {}) =>
    renderScreen(PropertiesScreen, {
      replies: { 'GET /me/listings': buildPage([listing]), ...replies }
    })

  test('warns that a listing expires soon', async () => {
    await renderProperties(ROOM)
    expect(await screen.findByText('Expires tomorrow unless you confirm it.')).toBeOnTheScreen()
  })

  test.each([
    ['99+ matches', 'ListingMatches'],
    ['Chats, 2 unread', 'ListingChats']
  ])('"%s" opens %s', async (label, routeName) => {
    const { navigations } = await renderProperties(ROOM)
    await pressButton(label)
    expect(navigations).toEqual([{ name: routeName, params: { listingId: 'room' } }])
  })

  test('counts and filters expiring listings that are not on the first page', async () => {
    const freshListing = { ...ROOM, id: 'fresh', rent: 9_000, daysLeft: 21 }
    const activePage = buildPage([freshListing, ROOM])
    await renderScreen(PropertiesScreen, {
      replies: {
        'GET /me/listings': ({ params }) =>
          params.status ? activePage : { ...activePage, items: [freshListing] }
      }
    })
    await pressButton('1 listing expires soon')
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
            ? { ...buildPage([letListing]), counts }
            : { ...buildPage([ROOM]), counts, next: 'cursor' }
      }
    })
    await pressButton('Search my listings')
    await fireEventAsync.changeText(screen.getByLabelText('Area, size, rent or society'), 'baner')
    await screen.findByText('Room in a 2BHK, Baner')
    expect(screen.queryByText('Room in a 2BHK, Wakad')).toBeNull()
  })

  test('recovers from a failed load', async () => {
    const replies = { 'GET /me/listings': refusal('unavailable') as object }
    await renderScreen(PropertiesScreen, { replies })
    await findButton('Try again')
    replies['GET /me/listings'] = buildPage([ROOM])
    await pressButton('Try again')
    expect(await screen.findByText('Room in a 2BHK, Wakad')).toBeOnTheScreen()
  })

  test('shows why an action was refused', async () => {
    const message = 'You can have 5 active listings at a time.'
    await renderProperties(
      { ...ROOM, status: 'paused', daysLeft: null },
      { 'PATCH /listings/room': refusal('listing-cap', message) }
    )
    await pressButton('Resume')
    expect(await screen.findByText(message)).toBeOnTheScreen()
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

  const renderPhotosStep = (pick, replies = {}) =>
    renderDraft('photos', { services: { photos: { pick } }, replies })
  const pickOnePhoto = async () => ['file:///room.jpg']

  test('warns of the cap before any photo is chosen', async () => {
    await renderDraft('facts', { replies: { 'GET /me/listings': buildPage([ROOM], 1) } })
    expect(await screen.findByText('You are at your limit')).toBeOnTheScreen()
  })

  test('refuses a duplicate on the device until its rent changes', async () => {
    const { sent } = await renderDraft('facts', {
      replies: { 'GET /me/listings': buildPage([ROOM], 1) }
    })
    // The cap warning shows that the owner's listings have loaded.
    await screen.findByText('You are at your limit')
    await pressButton('Continue')
    expect(await screen.findByText('You already have this listing.')).toBeOnTheScreen()
    fireEvent.changeText(screen.getByLabelText('Monthly rent'), '13k')
    await pressButton('Continue')
    expect(await findButton('Add photos')).toBeOnTheScreen()
    expect(sent('POST /listings')).toEqual([])
  })

  test('offers the system settings while photo access is refused', async () => {
    const pick = jest.fn<any>(pickOnePhoto).mockResolvedValueOnce('refused')
    const { called } = await renderPhotosStep(pick)
    await pressButton('Add photos')
    await pressButton('Open Settings')
    expect(called('sharing.openSettings')).toHaveLength(1)

    await pressButton('Add photos')
    await findButton('Remove photo 1')
    expect(screen.queryByRole('button', { name: 'Open Settings' })).toBeNull()
  })

  test('keeps at most ten photos', async () => {
    await renderPhotosStep(async () => Array(12).fill('file:///room.jpg'))
    await pressButton('Add photos')
    expect(await screen.findByText('2 photos left out')).toBeOnTheScreen()
    await findButton('Make cover: photo 10')
    expect(screen.queryByRole('button', { name: 'Add photos' })).toBeNull()
  })

  test('disables Publish while offline', async () => {
    const { setConnected } = await renderPhotosStep(pickOnePhoto)
    await pressButton('Add photos')
    expect(await findButton('Publish')).toBeEnabled()
    await act(async () => setConnected(false))
    expect(await findButton('Publish')).toBeDisabled()
  })

  test.each([
    ['publishes after the upload', [], 1],
    ['does not publish after Stop during the upload', ['Stop'], 0],
    ['does not publish after Back during the upload', ['Back'], 0]
  ])('%s', async (_title, buttonNames, expectedCount) => {
    let finishUpload
    const { sent } = await renderPhotosStep(pickOnePhoto, {
      'POST /listings': { ...ROOM, status: 'draft', photoIds: [] },
      'POST /listings/room/photos': () => new Promise((resolve) => (finishUpload = resolve)),
      'PUT /listings/room/photos/order': {},
      'PATCH /listings/room': ROOM
    })
    await pressButton('Add photos')
    // `pressButton` would wait for the upload.
    fireEvent.press(await findButton('Publish'))
    await waitFor(() => expect(finishUpload).toBeDefined())
    for (const name of buttonNames) await pressButton(name)
    await act(async () => {
      finishUpload({ id: 'cover' })
      await jest.advanceTimersByTimeAsync(1_000)
    })
    expect(sent('PATCH /listings/room')).toHaveLength(expectedCount)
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
        'GET /me/listings': buildPage([ROOM]),
        'GET /listings/room': ROOM,
        'PATCH /listings/room': refusal('unavailable', 'Back soon')
      }
    })
    fireEvent.changeText(await screen.findByDisplayValue('12,000'), '13k')
    await pressButton('Save')
    expect(await screen.findByText('Back soon')).toBeOnTheScreen()
    expect(screen.getByLabelText('Monthly rent')).toHaveDisplayValue('13k')
  })

  test('Save opens the photos step when the edit has no photo left', async () => {
    const { sent } = await renderScreen(ListingEditorScreen, {
      params: { id: 'room' },
      replies: { 'GET /me/listings': buildPage([ROOM]), 'GET /listings/room': ROOM }
    })
    for (const name of ['Photos', 'Remove photo 1', 'Back', 'Save']) await pressButton(name)
    expect(await findButton('Add photos')).toBeOnTheScreen()
    expect(sent('PATCH /listings/room')).toEqual([])
  })

  test('saves an edit with the date as picked, and forgets its draft', async () => {
    const { sent, store } = await renderScreen(ListingEditorScreen, {
      params: { id: 'room' },
      replies: {
        'GET /me/listings': buildPage([ROOM]),
        'GET /listings/room': ROOM,
        'PATCH /listings/room': ROOM,
        'PUT /listings/room/photos/order': {}
      }
    })
    fireEvent(await screen.findByLabelText('Available from'), 'change', '2031-06-01')
    expect(screen.getByText('1 Jun 2031')).toBeOnTheScreen()
    await pressButton('Save')
    await waitFor(() => expect(store.getState().draft.slots).toEqual({}))
    expect(sent('PATCH /listings/room')).toMatchObject([{ body: { availableFrom: '2031-06-01' } }])
    expect(await screen.findByTestId('beneath')).toBeOnTheScreen()
  })
})
