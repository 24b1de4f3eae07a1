import { Switch } from 'react-native'

import { expect, test } from '@jest/globals'
import { act, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native'

import { BlockedScreen } from '@/app/account/BlockedScreen'
import { DeleteAccountScreen } from '@/app/account/DeleteAccountScreen'
import { EditProfileScreen } from '@/app/account/EditProfileScreen'
import { HouseRulesScreen } from '@/app/account/HouseRulesScreen'
import { NotificationSettingsScreen } from '@/app/account/NotificationSettingsScreen'
import { PrivacyScreen } from '@/app/account/PrivacyScreen'
import { ReportScreen } from '@/app/account/ReportScreen'
import { OnboardingScreen } from '@/app/auth/OnboardingScreen'
import { ProfileScreen } from '@/app/tabs/ProfileScreen'
import { searchForm } from '@/domain/contracts/searchProfile'
import { renderScreen } from '@/test/native/support/renderScreen'
import { ME, refusal } from '@/test/support/appServices'

/** Does not wait for the handler, which may itself be waiting for an answer in a sheet. */
async function press(name, role: any = 'button') {
  const control = await screen.findByRole(role, { name })
  await act(async () => void fireEvent.press(control))
}

const ALL_ON = { match: true, message: true, expiry: true, invite: true }

test('Profile resumes the search, exports a file, writes to the operator and signs out', async () => {
  const paused = searchForm.parse({ budgetMax: 15_000, active: false })
  const { sent, called, store } = await renderScreen(ProfileScreen, {
    replies: {
      'GET /me/search-profile': paused,
      'PUT /me/search-profile': ({ body }) => body,
      'GET /me/export': { profile: ME }
    }
  })
  await press(/Resume my search/)
  await screen.findByText('Search resumed')
  expect(sent('PUT /me/search-profile')[0].body).toEqual({ ...paused, active: true })

  await press(/Export my data/)
  await screen.findByText('Your data is exported')
  expect(JSON.parse(called('sharing.shareFile')[0].text)).toEqual({ profile: ME })

  await press(/Contact us/)
  expect(called('sharing.openUrl')).toEqual(['mailto:help@kholi.test'])
  await press('Sign out')
  expect(store.getState().session.stage).toBe('signed-out')
})

test('Edit profile shows a refusal beside its field, and keeps what was typed', async () => {
  const replies: any = { 'PATCH /me': refusal('listing-cap', 'Pause 1 first.', 'role') }
  const { store } = await renderScreen(EditProfileScreen, { replies, me: { role: 'broker' } })
  await fireEventAsync.changeText(screen.getByLabelText('Name'), " D'Souza ")
  await press('Owner', 'radio')
  await press('Save')
  await screen.findByText('Pause 1 first.')

  replies['PATCH /me'] = ({ body }) => ({ ...ME, ...body })
  await press('Save')
  await screen.findByTestId('beneath')
  expect(store.getState().session.me).toMatchObject({ name: "D'Souza", role: 'owner' })
})

test('Edit profile shows a refusal of a field that has no error line', async () => {
  const replies = {
    'PATCH /me': refusal('invalid-input', 'Choose another workplace.', 'workplace')
  }
  await renderScreen(EditProfileScreen, { replies })
  await press('Save')
  expect(await screen.findByText('Choose another workplace.')).toBeOnTheScreen()
})

test('a refused permission leads to the settings, and a failed toggle springs back', async () => {
  const { called } = await renderScreen(NotificationSettingsScreen, {
    replies: {
      'GET /me/notifications': ALL_ON,
      'PATCH /me/notifications': refusal('unavailable', 'Try again shortly.')
    }
  })
  await press('Open phone settings')
  expect(called('sharing.openSettings')).toHaveLength(1)

  await fireEventAsync(await screen.findByLabelText('Messages'), 'valueChange', false)
  await screen.findByText('Try again shortly.')
  const switches = () => screen.UNSAFE_getAllByType(Switch).map(({ props }) => props.value)
  await waitFor(() => expect(switches()).toEqual([true, true, true, true]))
})

test('a report that fails keeps its note, and then goes with a block', async () => {
  const target = { targetType: 'listing', targetId: crypto.randomUUID() }
  const replies: any = { 'POST /reports': refusal('slow', 'Too slow.'), 'PUT /blocks/omkar': {} }
  const params = { ...target, userId: 'omkar', name: 'this owner' }
  const { sent } = await renderScreen(ReportScreen, { params, replies })
  await press('Already let', 'radio')
  await fireEventAsync.changeText(screen.getByLabelText(/What happened/), 'It went last month')
  await fireEventAsync(screen.getByLabelText('Also block this owner'), 'valueChange', true)
  await press('Report and block')
  await screen.findByText('Too slow.')

  replies['POST /reports'] = {}
  await press('Report and block')
  await screen.findByTestId('beneath')
  const said = { reason: 'already-let', note: 'It went last month' }
  expect(sent('POST /reports')[1].body).toEqual({ ...target, ...said })
  expect(sent('PUT /blocks/omkar')).toHaveLength(1)
})

test('Blocked people tells a failure from an empty list', async () => {
  const replies: any = { 'GET /blocks': refusal('unavailable') }
  await renderScreen(BlockedScreen, { replies })
  await screen.findByText('That did not load')

  replies['GET /blocks'] = { items: [], next: null }
  await press('Try again')
  expect(await screen.findByText('You have blocked nobody')).toBeOnTheScreen()
})

test('the phone forgets a person only once the server has deleted them', async () => {
  const replies: any = { 'DELETE /me': refusal('unavailable', 'Try again shortly.') }
  const { store, keychain } = await renderScreen(DeleteAccountScreen, { replies })
  keychain.token = 'a-token'
  await press('Delete my account')
  await press('Delete for good')
  await screen.findByText('Try again shortly.')
  expect(store.getState().session.userId).toBe(ME.id)

  replies['DELETE /me'] = { ok: true }
  await press('Delete my account')
  await press('Delete for good')
  await screen.findByText('Your account is deleted')
  expect([store.getState().session.userId, keychain.token]).toEqual([null, null])
})

test.each([
  ['Privacy', PrivacyScreen, /OpenStreetMap contributors/],
  ['House rules', HouseRulesScreen, /18 or older/]
])('%s needs no server', async (_, Screen, words) => {
  await renderScreen(Screen)
  expect(screen.getByText(words)).toBeOnTheScreen()
})

test('Back on the first onboarding step asks before it discards input', async () => {
  await renderScreen(OnboardingScreen)
  await fireEventAsync.changeText(screen.getByLabelText('Name'), 'प्रिया')
  await press('Back')
  await press('Keep going')
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('प्रिया')
})
