import { expect, test } from 'vitest'

import { messageQueued } from '@/store/chat/outbox'
import { destinationHeld } from '@/store/destination'
import { draftStarted } from '@/store/listings/draft'
import { sessionApi } from '@/store/session/endpoints'
import { openSession, restore, revokeLeftoverToken } from '@/store/session/lifecycle'
import { personForgotten } from '@/store/session/slice'
import { createAppStore } from '@/store/store'
import { ME, refusal, testServices } from '@/test/support/appServices'

const signIn = (userId, token = `token-of-${userId}`) =>
  openSession({ token, userId, isNew: false, needsBirthDate: false })
const readProfile = () =>
  sessionApi.endpoints.sessionProfile.initiate(undefined, { forceRefetch: true })
const everythingOn = (phone) => [...phone.stored.values()].join()

async function start(phone) {
  const store = createAppStore(phone.services)
  await restore(store)
  return store
}

async function withUnsentWork() {
  const replies: any = { 'GET /me': ME, 'POST /auth/sign-out': { ok: true } }
  const phone = testServices(replies)
  const store = await start(phone)
  await store.dispatch(signIn(ME.id, 'first-token'))
  await store.dispatch(readProfile())
  store.dispatch(
    messageQueued({ clientId: 'c1', conversationId: 'chat', text: 'unsent words' } as any)
  )
  store.dispatch(
    draftStarted({ slot: 'new', draft: { changed: true, form: 'unfinished flat' } } as any)
  )
  for (const kept of ['unsent words', 'unfinished flat', ME.name]) {
    await expect.poll(() => everythingOn(phone)).toContain(kept)
  }
  return { replies, phone, store }
}

test('a restart needs no network, and the token is kept only in the keychain', async () => {
  const { phone } = await withUnsentWork()
  const { session, outbox } = (await start(phone)).getState()

  expect(session).toMatchObject({ stage: 'member', token: 'first-token', me: ME })
  expect(outbox.messages).toHaveLength(1)
  expect(phone.sent('GET /me')).toHaveLength(1)
  expect(everythingOn(phone)).not.toContain('first-token')
})

test('an entry that is unreadable, or of another version, is lost alone', async () => {
  const { phone } = await withUnsentWork()
  const { getItem } = phone.services.storage
  phone.services.storage.getItem = (key) =>
    key === 'kholi:mapCache' ? Promise.reject(new Error('Row too big')) : getItem(key)
  phone.stored.set(
    'kholi:draft',
    phone.stored.get('kholi:draft').replace(/version\\":\d+/, 'version\\":0')
  )

  const { outbox, draft } = (await start(phone)).getState()
  expect(outbox.messages).toHaveLength(1)
  expect(draft.slots).toEqual({})
})

test.each([
  ['keeps unsent work for the same person', ME.id, 1],
  ['drops unsent work for anyone else', 'someone-else', 0]
])('an expired session %s', async (_, returning, kept) => {
  const { replies, phone, store } = await withUnsentWork()
  replies['GET /me'] = refusal('signed-out')
  await store.dispatch(readProfile())
  await expect.poll(() => everythingOn(phone)).not.toContain(ME.name)

  const later = await start(phone)
  expect(later.getState().session.stage).toBe('signed-out')
  await later.dispatch(
    openSession({ token: 'dormant', userId: null, isNew: false, needsBirthDate: true })
  )
  later.dispatch(destinationHeld({ name: 'JoinGroup', params: { token: 'abc' } }))
  await later.dispatch(signIn(returning))

  const { outbox, draft, destination } = later.getState()
  expect(outbox.messages).toHaveLength(kept)
  expect(Object.keys(draft.slots)).toHaveLength(kept)
  expect(destination.held.name).toBe('JoinGroup')
})

test('signing out empties memory, storage, the keychain and the shelved photos', async () => {
  const { phone, store } = await withUnsentWork()
  store.dispatch(personForgotten())
  await store.dispatch(revokeLeftoverToken())

  const traces = new RegExp(`${ME.id}|${ME.name}|first-token|unsent words|unfinished flat`)
  expect(JSON.stringify(store.getState())).not.toMatch(traces)
  await expect.poll(() => everythingOn(phone)).not.toMatch(traces)
  expect(phone.keychain.token).toBeNull()
  expect(phone.called('photos.keepOnly')).toEqual([[]])
})

test.each([
  ['profile', ME],
  ['refusal', refusal('signed-out')]
])("one person's late %s does not reach the next", async (_, reply) => {
  const { replies, store } = await withUnsentWork()
  let answer
  replies['GET /me'] = () => new Promise((resolve) => (answer = resolve))
  const asked = store.dispatch(readProfile())
  await expect.poll(() => answer).toBeDefined()

  store.dispatch(personForgotten())
  await store.dispatch(signIn('next'))
  answer(reply)
  await asked

  expect(store.getState().session).toMatchObject({ stage: 'member', userId: 'next', me: null })
})
