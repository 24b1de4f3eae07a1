import fc from 'fast-check'
import { persistStore } from 'redux-persist'
import { afterEach, beforeEach, expect, onTestFinished, test, vi } from 'vitest'

import { api } from '@/store/api'
import { keepConnected } from '@/store/chat/connection'
import { conversationRevealed, messageStored } from '@/store/chat/events'
import { draftTyped, messageQueued } from '@/store/chat/outbox'
import { forgetPerson, openSession } from '@/store/session/lifecycle'
import { createAppStore } from '@/store/store'
import { testServices } from '@/test/support/appServices'
import { CHAT, sampleChat, sampleMessage } from '@/test/support/chatSamples'
import { NO_THREAD, tailOf, withMessages, withPage } from '@/utils/chat/thread'

beforeEach(() => void vi.useFakeTimers())
afterEach(() => void vi.useRealTimers())

async function launch(phone = testServices()) {
  const store = createAppStore(phone.services)
  await new Promise<void>((resolve) => persistStore(store, null, resolve))
  onTestFinished(keepConnected(store, phone.services.openSocket))
  return {
    ...phone,
    ...store,
    signIn: (userId) =>
      store.dispatch(
        openSession({ token: `token-${userId}`, userId, isNew: false, needsBirthDate: false })
      ),
    write: (text) =>
      store.dispatch(messageQueued({ conversationId: CHAT, clientId: text, text, createdAt: '' })),
    textsSent: () => phone.socket.heard('message:send').map(({ text }) => text)
  }
}

test("after A signs out with a message queued, nothing of A's is left for B", async () => {
  const app = await launch()
  await app.signIn('a')
  app.write('private and queued')
  app.dispatch(draftTyped({ conversationId: CHAT, text: 'private and typed' }))
  app.dispatch(messageStored(sampleMessage(1, { text: 'private and received' })))
  await vi.advanceTimersByTimeAsync(1_000)
  for (const text of ['queued', 'typed', 'received']) {
    expect([...app.stored.values()].join()).toContain(`private and ${text}`)
  }

  await app.dispatch(forgetPerson())
  expect(app.socket.isOpen()).toBe(false)
  await app.signIn('b')
  app.socket.emit('connect')
  await vi.advanceTimersByTimeAsync(1_000)
  expect(app.socket.tokens).toEqual(['token-a', 'token-b'])
  expect(JSON.stringify([app.getState(), [...app.stored], app.textsSent()])).not.toContain(
    'private'
  )
})

test.each([
  ['the same person', 'a', ['Hello', 'Hello']],
  ['someone else', 'b', ['Hello']]
])('an expired session keeps the outbox only for its writer: %s returns', async (_, next, sent) => {
  const app = await launch()
  await app.signIn('a')
  app.socket.emit('connect')
  app.write('Hello')
  app.socket.emit('message:ack', { clientId: 'Hello', error: { code: 'signed-out' } })
  expect(app.getState().session.stage).toBe('signed-out')
  await app.signIn(next)
  app.socket.emit('connect')
  expect(app.textsSent()).toEqual(sent)
})

test('a silent socket and a refused handshake are both followed by a new one', async () => {
  const app = await launch()
  await app.signIn('a')
  app.socket.emit('connect')
  ;['refused', 'one', 'two'].forEach(app.write)
  app.socket.emit('message:ack', { clientId: 'refused', error: { code: 'blocked', message: 'No' } })
  await vi.advanceTimersByTimeAsync(10_000)
  app.socket.emit('end', { code: 'unavailable' })
  await vi.advanceTimersByTimeAsync(1_000)
  app.socket.emit('connect')
  expect(app.socket.tokens).toHaveLength(3)
  expect(app.textsSent()).toEqual(['refused', 'one', 'two', 'one', 'two'])

  app.socket.emit('end', { code: 'signed-out' })
  await vi.advanceTimersByTimeAsync(60_000)
  expect([app.getState().session.stage, app.socket.tokens.length]).toEqual(['signed-out', 3])
})

test('returning to the foreground reconnects without waiting for the backoff', async () => {
  const app = await launch()
  await app.signIn('a')
  app.dispatch(api.internalActions.onFocusLost())
  app.socket.emit('end')
  expect(app.socket.isOpen()).toBe(false)
  app.dispatch(api.internalActions.onFocus())
  expect(app.socket.isOpen()).toBe(true)
})

test("many long chats stay under Android's cap on an entry, and the outbox survives beside them", async () => {
  const phone = testServices()
  const app = await launch(phone)
  await app.signIn('a')
  const text = 'ख'.repeat(2_000)
  for (let chat = 0; chat < 80; chat++) {
    const messages = Array.from({ length: 12 }, (_, index) =>
      sampleMessage(chat * 12 + index, { conversationId: `chat-${chat}`, text })
    )
    messages.forEach((message) => app.dispatch(messageStored(message)))
    app.dispatch(
      conversationRevealed(sampleChat({ id: `chat-${chat}`, lastMessage: messages[11] }))
    )
  }
  app.write('Queued')
  await vi.advanceTimersByTimeAsync(1_000)
  expect(Buffer.byteLength(phone.stored.get('kholi:chats'))).toBeLessThan(1_500_000)

  const { outbox, chats } = (await launch(phone)).getState()
  expect(outbox.messages).toMatchObject([{ text: 'Queued' }])
  expect(chats.conversations[0].id).toBe('chat-79')
  expect(chats.threads['chat-79']).toMatchObject({ hasOlder: true })
})

test('whatever is missed, repeated or trimmed, catching up and paging back give every message', () => {
  const act = fc.constantFrom(
    'heard',
    'heard',
    'missed',
    'missed',
    'hidden',
    'newest',
    'gap',
    'older',
    'trim'
  )
  const property = fc.property(fc.array(act, { maxLength: 60, size: 'max' }), (acts) => {
    const onServer = []
    let thread = NO_THREAD
    function fetchPage(stretch) {
      const { after = 0, before = Infinity } = stretch
      const found = onServer.filter(({ seq }) => seq > after && seq < before).reverse()
      thread = withPage(thread, stretch, {
        items: found.slice(0, 3),
        next: found[3] ? 'more' : null
      })
    }
    const fetchOlder = () => fetchPage({ before: thread.messages[0]?.seq })

    for (const [index, step] of acts.entries()) {
      if (step === 'heard' || step === 'missed') {
        onServer.push(
          sampleMessage((onServer.at(-1)?.seq ?? 0) + (acts[index - 1] === 'hidden' ? 2 : 1))
        )
      }
      if (step === 'heard') thread = withMessages(thread, onServer.slice(-1))
      if (step === 'newest') fetchPage({})
      if (step === 'gap') fetchPage({ after: thread.syncedTo })
      if (step === 'older' && thread.hasOlder) fetchOlder()
      if (step === 'trim') thread = tailOf(thread, (index % 3) * 300)
    }
    fetchPage({})
    for (let pages = 0; thread.hasOlder && pages < 30; pages++) fetchOlder()
    expect(thread).toMatchObject({ messages: onServer, hasOlder: false })
  })
  fc.assert(property, { seed: 5, numRuns: 500 })
})
