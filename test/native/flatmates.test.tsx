import { BackHandler, Platform } from 'react-native'

import { describe, expect, jest, test } from '@jest/globals'
import { act, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native'

import { GroupFormScreen } from '@/app/flatmates/GroupFormScreen'
import { GroupInviteScreen } from '@/app/flatmates/GroupInviteScreen'
import { GroupScreen } from '@/app/flatmates/GroupScreen'
import { JoinGroupScreen } from '@/app/flatmates/JoinGroupScreen'
import { MatchesScreen } from '@/app/tabs/MatchesScreen'
import { searchForm } from '@/domain/contracts/searchProfile'
import { groupsApi } from '@/store/flatmates/groupsApi'
import { aGroup, BINA, member } from '@/test/native/support/flatmates'
import { renderScreen } from '@/test/native/support/renderScreen'
import { ME, refusal } from '@/test/support/appServices'

const page = (...items) => ({ items, next: null })
const search = searchForm.parse({ budgetMax: 15_000, wantsFlatmate: true })

async function press(name) {
  const button = await screen.findByRole('button', { name })
  await act(async () => void fireEvent.press(button))
}

function open(Screen, replies = {}, params: object = { id: 'g' }) {
  const usual = {
    'GET /me/search-profile': search,
    'GET /flatmates': page(BINA),
    'GET /groups': page(aGroup()),
    'GET /groups/g': aGroup(),
    'GET /groups/g/flats': page()
  }
  return renderScreen(Screen, { params, replies: { ...usual, ...replies } })
}

const openFlatmatesPane = (replies = {}) => open(MatchesScreen, replies, { pane: 'flatmates' })

describe('the flatmate list', () => {
  test('shows what each person wants, and invites them to a chosen group', async () => {
    const { sent } = await openFlatmatesPane({ 'POST /groups/g/invites': aGroup() })
    await screen.findByText('₹12,000 to ₹18,000 · Moving now · Baner, Aundh · Veg only')
    screen.getByText('Same date')
    await press('Invite Bina')
    await press(/2 places free/)
    await screen.findByText('Invited Bina to Wakad Three')
    expect(sent('POST /groups/g/invites')).toMatchObject([{ body: { userId: 'bina' } }])
  })

  test.each([
    ['hides the person', { ok: true }, 'Dismissed Bina', 0],
    ['that fails brings them back', refusal('internal', 'It broke.'), 'It broke.', 1]
  ])('a dismissal %s', async (_, reply, said, left) => {
    await openFlatmatesPane({ 'POST /flatmates/bina/dismiss': reply })
    await press('Dismiss, block or report Bina')
    await press(/^Dismiss/)
    await screen.findByText(said)
    await waitFor(() => expect(screen.queryAllByText('Early riser')).toHaveLength(left))
  })

  test('an unsaved note survives a switch to Places', async () => {
    await openFlatmatesPane()
    await press('My card')
    fireEvent.changeText(screen.getByLabelText('A note about you (optional)'), 'Night shifts')
    await fireEventAsync.press(screen.getByText('Places'))
    expect(screen.queryByDisplayValue('Night shifts')).toBeNull()
    await fireEventAsync.press(screen.getByText('Flatmates'))
    expect(await screen.findByDisplayValue('Night shifts')).toBeOnTheScreen()
  })

  test('groups stay in view when an unsaved opt-in is reopened', async () => {
    await openFlatmatesPane({ 'GET /me/search-profile': { ...search, wantsFlatmate: false } })
    fireEvent(await screen.findByLabelText('Look for flatmates'), 'valueChange', true)
    await fireEventAsync.press(screen.getByText('Places'))
    await fireEventAsync.press(screen.getByText('Flatmates'))
    expect(await screen.findByText('You and Chitra')).toBeOnTheScreen()
  })

  if (Platform.OS === 'android') {
    test("an unsaved note survives Android's Back", async () => {
      const addBackListener = jest.spyOn(BackHandler, 'addEventListener')
      await openFlatmatesPane()
      await press('My card')
      fireEvent.changeText(screen.getByLabelText('A note about you (optional)'), 'Night shifts')
      await act(async () => addBackListener.mock.lastCall[1]())
      await press('My card')
      expect(screen.getByDisplayValue('Night shifts')).toBeOnTheScreen()
    })
  }

  test('opting out keeps the rest of the search', async () => {
    const { sent } = await openFlatmatesPane({ 'PUT /me/search-profile': ({ body }) => body })
    await press('My card')
    fireEvent(screen.getByLabelText('Look for flatmates'), 'valueChange', false)
    await press('Save')
    expect(sent('PUT /me/search-profile')[0].body).toEqual({ ...search, wantsFlatmate: false })
  })

  test.each([
    ['Set up my search', refusal('not-found')],
    ['Open my search', { ...search, active: false }]
  ])('keeps groups in view beside "%s"', async (label, saved) => {
    const { navigations } = await openFlatmatesPane({ 'GET /me/search-profile': saved })
    await screen.findByText('You and Chitra')
    await press(label)
    expect(navigations).toMatchObject([{ name: 'Search' }])
  })
})

test('the group form names each fault, and keeps what was typed when saving fails', async () => {
  const { sent } = await open(
    GroupFormScreen,
    { 'POST /groups': refusal('internal', 'It broke.') },
    {}
  )
  await press('Create group')
  await screen.findByText('Give the group a name.')
  screen.getByText(/^Enter an amount/)
  await fireEventAsync.changeText(screen.getByLabelText('Group name'), ' Wakad Three ')
  await fireEventAsync.changeText(screen.getByLabelText('Budget for the whole home'), '₹45,000/-')
  await press('Create group')
  await screen.findByText('It broke.')
  screen.getByDisplayValue('₹45,000/-')
  expect(sent('POST /groups')[0].body).toEqual({ name: 'Wakad Three', budgetMax: 45_000 })
})

describe("the group's page", () => {
  test('asks before a member is removed', async () => {
    const removal = 'DELETE /groups/g/members/chitra'
    const { sent } = await open(GroupScreen, { [removal]: { ok: true } })
    await press('Remove Chitra')
    expect(sent(removal)).toHaveLength(0)
    await press('Remove')
    expect(sent(removal)).toHaveLength(1)
  })

  test('removes a left group from the cached list before the refetch completes', async () => {
    const getGroups = jest.fn().mockReturnValueOnce(page(aGroup()))
    getGroups.mockReturnValue(new Promise(() => {}))
    const { store } = await open(GroupScreen, {
      'GET /groups': getGroups,
      [`DELETE /groups/g/members/${ME.id}`]: { ok: true }
    })
    await act(() => store.dispatch(groupsApi.endpoints.myGroups.initiate()))
    for (const name of ['Group options', 'Leave group', 'Leave']) await press(name)
    await screen.findByTestId('beneath')
    expect(groupsApi.endpoints.myGroups.select()(store.getState()).data.items).toEqual([])
  })

  test('requests only flats of the selected size', async () => {
    const { sent } = await open(GroupScreen)
    await fireEventAsync.press(await screen.findByRole('radio', { name: '3BHK' }))
    await screen.findByText(/^No 3BHK flat/)
    expect(sent('GET /groups/g/flats').at(-1).params.size).toBe('3BHK')
  })

  test('offers a member only what they may do', async () => {
    const group = aGroup({
      members: [member('Chitra'), member('Asha', ME.id)],
      invites: [
        { ...member('Bina'), invitedBy: 'chitra' },
        { ...member('Esha'), invitedBy: ME.id }
      ]
    })
    await open(GroupScreen, { 'GET /groups/g': group })
    await screen.findByRole('button', { name: 'Withdraw the invite to Esha' })
    expect(screen.getAllByRole('button', { name: /^(Remove|Withdraw)/ })).toHaveLength(1)
    await press('Group options')
    expect(screen.queryByText('Change name or budget')).toBeNull()
  })

  test('lets an invited person decline', async () => {
    const invites = [{ ...member('Asha', ME.id), invitedBy: 'chitra' }]
    await open(GroupScreen, {
      'GET /groups/g': aGroup({ members: [member('Chitra')], standing: 'invited', invites }),
      [`DELETE /groups/g/invites/${ME.id}`]: { ok: true }
    })
    await press('Decline')
    expect(await screen.findByTestId('beneath')).toBeTruthy()
  })
})

test('a join link goes to the share sheet with its last day', async () => {
  const link = { url: 'https://kholi.test/g/abc', expiresAt: '2027-01-13T20:00:00Z' }
  const { called } = await open(GroupInviteScreen, { 'POST /groups/g/links': link })
  await press('Share a join link')
  expect(called('sharing.shareText')[0]).toMatch(
    /Wakad Three.*14 Jan.*https:\/\/kholi.test\/g\/abc$/
  )
})

describe('a join link', () => {
  const follow = (reply) => open(JoinGroupScreen, { 'GET /group-links/t': reply }, { token: 't' })
  const outside = (overrides) =>
    aGroup({ members: [member('Chitra')], standing: 'visitor', ...overrides })

  test.each([
    ['has expired', refusal('link-expired'), 'Link no longer works'],
    ['cannot be checked', refusal('offline'), 'No connection'],
    ['leads to a full group', outside({ freePlaces: 0 }), /This group is full/],
    ['was used already', outside({ standing: 'asked' }), 'Waiting for Chitra to approve']
  ])('that %s says so', async (_, reply, words) => {
    await follow(reply)
    await screen.findByText(words)
    expect(screen.queryByRole('button', { name: 'Ask to join' })).toBeNull()
  })

  test("takes a member to the group's page", async () => {
    const { navigations } = await follow(aGroup())
    await waitFor(() => expect(navigations).toEqual([{ name: 'Group', params: { id: 'g' } }]))
  })
})
