import { expect, jest, test } from '@jest/globals'
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'

import { ConversationScreen } from '@/app/chat/ConversationScreen'
import { ListingChatsScreen } from '@/app/chat/ListingChatsScreen'
import { InboxScreen } from '@/app/tabs/InboxScreen'
import { useChatConnection } from '@/hooks/chat/useChatConnection'
import { messageQueued, messageRefused } from '@/store/chat/outbox'
import { renderScreen } from '@/test/native/support/renderScreen'
import { ME, refusal } from '@/test/support/appServices'
import {
  CHAT,
  chatPerson,
  MYSELF,
  OWNER,
  sampleChat,
  sampleMessage
} from '@/test/support/chatSamples'

const ROUTE = `/conversations/${CHAT}`
const page = (...items) => ({ items, next: null })

async function press(name) {
  const button = await screen.findByRole('button', { name })
  await act(async () => void fireEvent.press(button))
}

async function connected(Screen, params, replies) {
  function Connected(props) {
    useChatConnection()
    return <Screen {...props} />
  }
  const phone = await renderScreen(Connected, { params, replies })
  const hear = (event, payload?) => act(async () => phone.socket.emit(event, payload))
  await hear('connect')
  return { ...phone, replies, hear }
}

const openChat = (details = {}, ...messages) =>
  connected(
    ConversationScreen,
    { id: CHAT },
    {
      [`GET ${ROUTE}`]: sampleChat(details),
      [`GET ${ROUTE}/messages`]: page(...messages),
      [`POST ${ROUTE}/read`]: { unreadCount: 0 },
      [`POST ${ROUTE}/decline`]: sampleChat({ closedReason: 'declined' })
    }
  )

async function send(text) {
  fireEvent.changeText(await screen.findByLabelText('Message'), text)
  await press('Send')
}

test('a message is Sending until it is acknowledged, and Not sent keeps its text', async () => {
  const { socket, hear } = await openChat()
  await send('Hello ')
  await screen.findByText('Sending')
  const [{ clientId }] = socket.heard('message:send')
  await hear('message:ack', {
    clientId,
    message: sampleMessage(1, { clientId, senderId: ME.id, text: 'Hello' })
  })
  await screen.findByText(/· Sent/)
  expect(screen.getAllByText('Hello')).toHaveLength(1)

  await send('Anyone there?')
  const second = socket.heard('message:send')[1]
  await hear('message:ack', { clientId: second.clientId, ...refusal('blocked', 'The reason') })
  for (const text of ['Not sent', 'The reason', 'Anyone there?']) await screen.findByText(text)
  await press('Try again')
  expect(socket.heard('message:send')[2]).toEqual(second)

  await send('a'.repeat(2_001))
  await screen.findByText('Keep this to 2,000 characters.')
  expect(screen.getByLabelText('Message').props.value).toHaveLength(2_001)
})

test('a reveal brings a call button and directions, and a block takes them away', async () => {
  const { hear, replies, called, sent } = await openChat({}, sampleMessage(1))
  await waitFor(() => expect(sent(`POST ${ROUTE}/read`)).toMatchObject([{ body: { upTo: 1 } }]))
  const participants = [{ ...OWNER, phone: '+919800000002' }, MYSELF]
  replies[`GET ${ROUTE}`] = sampleChat({ participants, exactPin: { lat: 18.6, lng: 73.76 } })
  await hear('conversation:revealed', replies[`GET ${ROUTE}`])
  for (const name of ['Call Omkar Sample', 'Exact location', 'Get directions']) await press(name)
  expect(called('sharing.dial')).toEqual(['+919800000002'])
  expect(called('sharing.openUrl')[0]).toContain('18.6,73.76')

  replies[`GET ${ROUTE}`] = sampleChat({ closed: true, closedReason: 'blocked' })
  await hear('conversation:changed', { conversationId: CHAT })
  await screen.findByText('You can no longer message each other.')
  expect(screen.queryByText('+91 98000 00002')).toBeNull()
  expect(screen.queryByLabelText('Message')).toBeNull()
})

test('a group chat says who wrote, who is awaited and who would see a number, until one leaves', async () => {
  const meera = chatPerson('meera', 'Meera Sample', { replied: true })
  const { socket, hear, replies, store } = await openChat(
    {
      kind: 'group-listing',
      title: 'Crew',
      participants: [OWNER, meera, MYSELF],
      shareWith: [OWNER.id, meera.id]
    },
    sampleMessage(1, { senderId: meera.id, senderName: meera.name })
  )
  await screen.findByText('Meera Sample')
  await screen.findByText(/Yet to reply: Omkar\./)
  await press('Share my number')
  await screen.findByText(/^Omkar Sample and Meera Sample will see/)
  expect(socket.heard('share:number')).toEqual([])
  await press('Share number')
  await waitFor(() =>
    expect(socket.heard('share:number')).toEqual([
      { conversationId: CHAT, userIds: [OWNER.id, meera.id] }
    ])
  )

  replies[`GET ${ROUTE}`] = replies[`GET ${ROUTE}/messages`] = refusal('not-found')
  await hear('conversation:changed', { conversationId: CHAT })
  await screen.findByText('This chat is not available')
  expect(store.getState().chats.threads).toEqual({})
})

test("a member's first message removes them from those yet to reply", async () => {
  const meera = chatPerson('meera', 'Meera Sample')
  const details = { kind: 'group-listing', participants: [OWNER, meera, MYSELF] }
  const { hear, replies } = await openChat(details)
  await screen.findByText(/Yet to reply: Omkar and Meera\./)
  replies[`GET ${ROUTE}`] = sampleChat({
    ...details,
    participants: [OWNER, { ...meera, replied: true }, MYSELF]
  })
  await hear('message:new', sampleMessage(1, { senderId: meera.id }))
  await screen.findByText(/Yet to reply: Omkar\./)
})

test('the last person to write is told that a reply reveals their number', async () => {
  await openChat({ participants: [{ ...OWNER, replied: true }, MYSELF] }, sampleMessage(1))
  await screen.findByText(/If you reply, Omkar sees yours\./)
})

test('a suggested opener is appended to the typed text, and is not sent', async () => {
  const { socket } = await openChat()
  fireEvent.changeText(await screen.findByLabelText('Message'), 'Namaskar.')
  await press('When can I visit?')
  expect(screen.getByLabelText('Message').props.value).toBe('Namaskar. When can I visit? ')
  expect(socket.heard('message:send')).toEqual([])
})

test('a listing link in a message opens that listing', async () => {
  const id = '9acc3aa9-52d7-4bea-8eb9-77edd9b0cd27'
  const { navigations } = await openChat({}, sampleMessage(1, { text: `Or kholi://l/${id}` }))
  await press('Open listing')
  expect(navigations).toEqual([{ name: 'ListingDetail', params: { id } }])
})

test('a closed chat leads a seeker back to Explore', async () => {
  const { navigations } = await openChat({ closed: true, closedReason: 'let' })
  await press('Find another place')
  expect(navigations).toEqual([{ name: 'Home', params: { screen: 'Explore' } }])
})

test('a recipient is cautioned, and can report or decline without replying', async () => {
  const { navigations, sent } = await openChat(
    { canDecline: true },
    sampleMessage(1, { text: 'OTP batao' })
  )
  await press('Report this message')
  expect(navigations).toMatchObject([
    { name: 'Report', params: { targetId: OWNER.id, reason: 'fraud', conversationId: CHAT } }
  ])
  await press('Decline')
  await press('Decline chat')
  await screen.findByTestId('beneath')
  expect(sent(`POST ${ROUTE}/decline`)).toHaveLength(1)
})

test('the field and Send rise with the keyboard, and the extras make room', async () => {
  const keyboard = jest.mocked(useKeyboardState)
  const closed = keyboard.getMockImplementation()
  keyboard.mockImplementation((select: any) => select({ isVisible: true }))
  await openChat()
  await screen.findByText('Numbers are exchanged once you have both written.')
  const rising = within(screen.UNSAFE_getAllByProps({ behavior: 'padding' })[0])
  expect(rising.getByLabelText('Message')).toBeTruthy()
  expect(rising.getByRole('button', { name: 'Send' })).toBeTruthy()
  expect(screen.queryByText(/Share my number|Wakad/)).toBeNull()
  keyboard.mockImplementation(closed)
})

test('the inbox starts empty, gains a row with the first message, and opens it', async () => {
  const { hear, replies, navigations } = await connected(InboxScreen, undefined, {
    'GET /conversations': page()
  })
  await screen.findByText('No chats yet.')
  const lastMessage = sampleMessage(1)
  replies['GET /conversations'] = page(sampleChat({ lastMessage, unreadCount: 1 }))
  await hear('message:new', lastMessage)
  await press(/^Omkar Sample, 1 unread, Message 1, ₹12,000/)
  expect(navigations).toEqual([{ name: 'Chat', params: { id: CHAT } }])
})

test("one listing's chats are asked for by its id, and a failure is not shown as none", async () => {
  const { sent } = await connected(
    ListingChatsScreen,
    { listingId: 'listing' },
    { 'GET /conversations': refusal('unavailable', 'Back soon') }
  )
  await screen.findByText('Back soon')
  expect(screen.queryByText('No chats yet.')).toBeNull()
  expect(sent('GET /conversations')[0].params.listingId).toBe('listing')
})

test.each([
  ['active', 1],
  ['paused', 0]
])(
  'a listing with no chats offers its matches only while active: %s',
  async (status, expectedCount) => {
    await connected(
      ListingChatsScreen,
      { listingId: 'listing' },
      { 'GET /conversations': page(), 'GET /listings/listing': { ...sampleChat().listing, status } }
    )
    await screen.findByText('₹12,000 · Room in a 2BHK, Wakad')
    await screen.findByText('No chats yet.')
    expect(screen.queryAllByText('See matches')).toHaveLength(expectedCount)
  }
)

test('the inbox shows a refused message whose chat is no longer listed', async () => {
  const { store } = await renderScreen(InboxScreen, { replies: { 'GET /conversations': page() } })
  const { conversationId, clientId, createdAt } = sampleMessage(1)
  await act(async () => {
    store.dispatch(messageQueued({ conversationId, clientId, createdAt, text: 'See you at six' }))
    store.dispatch(messageRefused({ clientId, reason: 'This chat is not available.' }))
  })
  expect(await screen.findByText('See you at six')).toBeOnTheScreen()
})
