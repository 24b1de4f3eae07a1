import { AppState } from 'react-native'

import { afterEach, expect, jest, test } from '@jest/globals'
import { act, fireEvent, renderAsync, screen, waitFor } from '@testing-library/react-native'

import { createApp } from '@/app/createApp'
import { DateInput } from '@/test/native/support/renderScreen'
import { ME, refusal, testServices } from '@/test/support/appServices'

const SIGN_IN = { token: 'a-token', userId: ME.id, isNew: false, needsBirthDate: false }
const NOTICE = {
  title: 'Omkar Sample',
  body: 'New message',
  data: { kind: 'message', conversationId: 'chat-1' }
}

const press = (name) => act(async () => void fireEvent.press(screen.getByRole('button', { name })))
const type = (label, text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text))
const pickBirthDate = async (day) => {
  const field = await screen.findByLabelText('Date of birth')
  await act(async () => fireEvent(field, 'change', day))
}
const home = () => screen.findByRole('tab', { name: /My Properties/, selected: true })

async function launch(changes = {}, services = {}, leftoverToken = null) {
  const replies = {
    'GET /health': {},
    'POST /auth/otp/request': { ok: true },
    'POST /auth/otp/verify': SIGN_IN,
    'POST /auth/sign-out': { ok: true },
    'GET /me': { ...ME, role: 'owner' },
    ...changes
  }
  const phone = testServices(replies, { views: { DateInput }, ...services } as any)
  phone.keychain.token = leftoverToken
  const Kholi = createApp(phone.services)
  await renderAsync(<Kholi />)
  await screen.findByLabelText('Mobile number')
  await type('Mobile number', '+91 91234 56780')
  return { ...phone, replies }
}

async function signIn() {
  await press('Continue')
  await type('Code', '042917')
}

afterEach(() => void (AppState.currentState = 'active'))

test('a reinstall starts signed out, and ends the session that the keychain kept', async () => {
  const { keychain, sent, called } = await launch({}, {}, 'old-token')

  await waitFor(() => expect(keychain.token).toBeNull())
  expect(sent('POST /auth/sign-out')[0].headers).toEqual({ Authorization: 'Bearer old-token' })
  expect(sent('GET /me')).toEqual([])
  expect(called('splash.hide')).toHaveLength(1)
})

test('a slow server gets a retry, an autofilled code is sent once, and a new one can be asked for', async () => {
  const { replies, sent } = await launch({
    'POST /auth/otp/request': refusal('slow', 'Too slow.'),
    'POST /auth/otp/verify': refusal('wrong-code', 'Wrong code. 4 tries left.')
  })
  await press('Continue')
  expect(screen.getByText('Too slow.')).toBeOnTheScreen()
  replies['POST /auth/otp/request'] = { ok: true }
  await screen.findByText('Try again')
  await press('Try again')

  for (const filled of ['042917', '042917', '042 917']) await type('Code', filled)
  expect(screen.getByText('Wrong code. 4 tries left.')).toBeOnTheScreen()
  expect(sent('POST /auth/otp/verify').map(({ body }) => body)).toEqual([
    { phone: '+919123456780', code: '042917' }
  ])

  expect(screen.queryByText('Send a new code')).toBeNull()
  await act(() => jest.advanceTimersByTimeAsync(31_000))
  await press('Send a new code')
  expect(sent('POST /auth/otp/request')).toHaveLength(3)
  expect(screen.getByLabelText('Code')).toHaveDisplayValue('')
  expect(screen.getByText(/Ask again in 30 seconds/)).toBeOnTheScreen()
})

test('a new holder of a dormant number onboards, and their role picks the first tab', async () => {
  const { sent } = await launch({
    'POST /auth/otp/verify': { ...SIGN_IN, userId: null, needsBirthDate: true },
    'POST /auth/birth-date': refusal('wrong-birth-date', 'That is not the date we have.'),
    'POST /auth/start-afresh': { ...SIGN_IN, token: 'new-token', isNew: true },
    'POST /me': ({ body }) => ({ ...ME, ...body })
  })
  await signIn()
  await pickBirthDate('1980-06-01')
  await press('Open my account')
  expect(screen.getByText('That is not the date we have.')).toBeOnTheScreen()
  await press('Start a new account')
  await press('Start a new account')

  await pickBirthDate('1980-06-01')
  await type('Name', '  anil  ')
  fireEvent.press(screen.getByText('I have a place to let'))
  await press('Continue')
  fireEvent.press(screen.getByText('Ravet'))
  await press('Use my location')
  expect(screen.getByText(/the map will open on Ravet/)).toBeOnTheScreen()
  fireEvent.press(screen.getByText('I accept the house rules'))
  await press('Start using Kholi')

  await home()
  expect(sent('POST /me')).toMatchObject([
    {
      headers: { Authorization: 'Bearer new-token' },
      body: { name: 'anil', dob: '1980-06-01', role: 'owner', locality: 'ravet', gender: null }
    }
  ])
})

test('with no push service, sign-in completes and notices still reach the person', async () => {
  const notifications = {
    permission: async () => 'granted',
    device: () => Promise.reject(new Error('Default FirebaseApp is not initialized'))
  }
  const { sent, called, socket, tapNotification } = await launch(
    { 'GET /conversations/unread': { total: 2 } },
    { notifications }
  )
  await signIn()
  await screen.findByRole('tab', { name: 'Inbox, 2 new' })
  expect(called('notifications.setBadge').at(-1)).toBe(2)
  expect(sent('PUT /me/device')).toEqual([])

  AppState.currentState = 'background'
  await act(async () => socket.emit('notice', NOTICE))
  expect(called('notifications.present')).toEqual([NOTICE])

  AppState.currentState = 'active'
  await act(async () => tapNotification(NOTICE.data))
  await act(async () => tapNotification(NOTICE.data))
  await waitFor(() => expect(sent('GET /conversations/chat-1')).not.toEqual([]))
  await act(async () => socket.emit('notice', NOTICE))
  expect(screen.queryByText('New message')).toBeNull()

  await press('Back')
  await home()
  await act(async () => socket.emit('notice', NOTICE))
  expect(screen.getByText('New message')).toBeOnTheScreen()
})

test('a link opened while signed out waits for a returning person, with Home beneath it', async () => {
  let answer
  const { openLink } = await launch({
    'GET /me': () => new Promise((resolve) => (answer = resolve)),
    'GET /listings/abc': refusal('listing-gone', 'Listing no longer available')
  })
  await act(async () => openLink('https://kholi.test/l/abc'))
  await signIn()
  await screen.findByLabelText('Signing in')
  await act(async () => answer({ ...ME, role: 'owner' }))

  await screen.findByText('Listing no longer available')
  await press('Back')
  await home()
})

test('a screen that crashes is reported, and there is a way back', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {})
  const fault = new Error('The map broke')
  const MapSurface = () => {
    throw fault
  }
  const { called } = await launch({}, { views: { MapSurface } })
  await signIn()
  fireEvent.press(await screen.findByRole('tab', { name: 'Explore' }))

  await screen.findByText('Something went wrong')
  expect(called('crashes.report')).toEqual([fault])
  await press('Back to Kholi')
  await home()
  logged.mockRestore()
})
