import { describe, expect, test } from '@jest/globals'
import { fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native'

import { ListingMatchesScreen } from '@/app/matching/ListingMatchesScreen'
import { SearchScreen } from '@/app/matching/SearchScreen'
import { MatchesScreen } from '@/app/tabs/MatchesScreen'
import { shiftDay } from '@/domain/calendar'
import { searchForm } from '@/domain/contracts/searchProfile'
import { WEIGHTS } from '@/domain/scoreWeights'
import { renderScreen } from '@/test/native/support/renderScreen'
import { ME, refusal } from '@/test/support/appServices'
import { today } from '@/utils/dates'
import { explain } from '@/utils/matching/matchWords'

const SEARCH = searchForm.parse({ budgetMax: 15_000, localities: ['wakad'] })
const LISTING = {
  ...{ id: 'place', status: 'active', type: 'room', size: '2BHK', locality: 'wakad' },
  ...{ rent: 16_500, furnishing: 'semi', food: 'any', gender: 'any', availableFrom: '2020-01-01' },
  ...{ photoUrls: [], thumbUrls: [], alsoListed: 0, lastConfirmedAt: ME.createdAt }
}
const MATCH = { id: 'pair', score: 85, breakdown: { ...WEIGHTS, budget: 15 } }
const pageOf = (...items) => ({ items, next: null })
const press = async (name, role = 'button') =>
  fireEventAsync.press(await screen.findByRole(role, { name }))

test.each([
  [-9, null, {}, 'Within budget · free now'],
  [1, -9, {}, 'Within budget · free in 1 day'],
  [5, 5, {}, 'Within budget · free the day you move'],
  [-9, 3, { locality: 0 }, 'Within budget · free 3 days before you move · outside your areas'],
  [9, 5, { size: 0 }, 'Within budget · free 4 days after you move · not the size you chose']
])('free in %s days for a move in %s reads well', (free, moving, lost, words) => {
  const fit = { side: 'seeker', score: 0, rent: 15_000, budgetMax: 15_000 } as const
  const dates = {
    availableFrom: shiftDay(today(), free),
    moveIn: moving && shiftDay(today(), moving)
  }
  expect(explain({ ...fit, ...dates, breakdown: { ...WEIGHTS, ...lost } })).toBe(words)
})

describe('Matches', () => {
  const open = (replies = {}) =>
    renderScreen(MatchesScreen, {
      replies: {
        'GET /me/search-profile': SEARCH,
        'GET /matches': pageOf({ ...MATCH, listing: LISTING }),
        ...replies
      }
    })

  test('explains a match, marks the news as seen, and opens the listing', async () => {
    const { sent, navigations } = await open({
      'GET /matches/news': { places: 100, placesSince: ME.createdAt, seekers: [] }
    })
    await screen.findByText('99+ new since you last looked')
    await press(/Room in a 2BHK, Wakad/)
    expect(navigations).toEqual([{ name: 'ListingDetail', params: { id: 'place' } }])
    await press(/₹1,500 over budget · free now/)
    await screen.findByText('15 of 30')
    expect(sent('POST /matches/seen')).toMatchObject([{ body: { side: 'seeker' } }])
  })

  test('brings a match back when its dismissal fails', async () => {
    await open({ 'POST /matches/pair/dismiss': refusal('unavailable', 'Try again soon.') })
    await press('Dismiss')
    await screen.findByText('Try again soon.')
    expect(screen.getByText('85% match')).toBeTruthy()
  })

  test('shows a failure as a failure, not as an empty list', async () => {
    await open({ 'GET /matches': refusal('offline') })
    await screen.findByText('No connection')
    expect(screen.queryByText(/No matches yet/)).toBeNull()
  })

  test('a suggestion changes that one field', async () => {
    const { sent } = await open({
      'GET /matches': pageOf(),
      'GET /matches/suggestion': { suggestion: { change: { budgetMax: 19_000 }, adds: 7 } }
    })
    await press('Raise budget to ₹19,000')
    await waitFor(() =>
      expect(sent('PUT /me/search-profile')).toMatchObject([
        { body: { ...SEARCH, budgetMax: 19_000 } }
      ])
    )
  })
})

describe('Listing Matches', () => {
  const open = (listing, ...seekers) =>
    renderScreen(ListingMatchesScreen, {
      params: { listingId: 'place' },
      replies: {
        'GET /listings/place': listing,
        'GET /matches': pageOf(...seekers),
        'POST /conversations': refusal('too-many-chats', 'That is 20 today.')
      }
    })

  test('asks for a chat with the seeker, and gives the reason for a refusal', async () => {
    const { sent } = await open(LISTING, {
      ...MATCH,
      ...SEARCH,
      seekerId: 'her',
      initial: 'प्रि',
      conversationId: null
    })
    await press('Message')
    await screen.findByText('That is 20 today.')
    expect(sent('POST /conversations')).toMatchObject([
      { body: { listingId: 'place', userId: 'her' } }
    ])
  })

  test('says why a paused listing has none', async () => {
    await open({ ...LISTING, status: 'paused' })
    expect(await screen.findByText('This listing is not active')).toBeTruthy()
  })
})

test('a first search starts from onboarding, and states a gender before opting in', async () => {
  const { sent } = await renderScreen(SearchScreen, {
    params: { firstTime: true },
    me: { gender: null },
    replies: { 'PATCH /me': ME, 'PUT /me/search-profile': ({ body }) => body }
  })
  fireEvent.changeText(screen.getByLabelText('Maximum budget'), '₹१२०००/-')
  fireEvent(screen.getByLabelText('Look for flatmates'), 'valueChange', true)
  const note = screen.getByLabelText('A note about you (optional)')
  fireEvent.changeText(note, 'call 91234 56780')
  await press('Save search')
  await screen.findByText('Choose your gender to look for flatmates.')
  await press('Female', 'radio')
  await screen.findByText(/^Remove the phone number/)
  expect(sent('PUT /me/search-profile')).toEqual([])

  fireEvent.changeText(note, 'Early riser')
  await press('Save search')
  await screen.findByTestId('beneath')
  expect(sent('PATCH /me')).toMatchObject([{ body: { gender: 'female' } }])
  expect(sent('PUT /me/search-profile')[0].body).toEqual({
    ...SEARCH,
    budgetMax: 12_000,
    wantsFlatmate: true,
    flatmateNote: 'Early riser'
  })
})
