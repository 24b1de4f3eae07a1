import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { afterAll, beforeAll, expect, test } from 'vitest'

import { say, sendOn, startChat } from '@/test/support/chat'
import { cuttableLinkTo } from '@/test/support/cuttableLink'
import { draftWithPhoto, listingBody, publish } from '@/test/support/listings'
import { callerAt, nextPhone } from '@/test/support/people'
import { saveSearch } from '@/test/support/search'
import { startDeployment } from '@/test/support/serverProcess'

let deployment, link, one, two
const via = (server, person) => callerAt(server.url, person.token)
const startLinked = () => deployment.startProcess({ DATABASE_URL: link.url })

beforeAll(async () => {
  deployment = await startDeployment({ migrated: false })
  link = await cuttableLinkTo(deployment.database.url)
  ;[one, two] = await Promise.all([deployment.startProcess(), startLinked()])
})
afterAll(() => deployment.close())

async function chatScene() {
  const [seeker, owner] = [await one.join(), await one.join({ role: 'owner' })]
  const place = await publish(owner)
  return { seeker, owner, place, chat: await startChat(seeker, { listingId: place.id }) }
}

async function textsIn(person, chat) {
  const { items } = await person.ok.get(`/conversations/${chat.id}/messages?limit=100`)
  return items.map(({ text }) => text).reverse()
}

test('two servers that start together on an empty database both come up', async () => {
  for (const server of [one, two]) expect((await server.visitor.get('/health')).status).toBe(200)
})

test('what is published on one is on the map of the other, with its photo and one push', async () => {
  const [seeker, owner] = [await two.join(), await one.join({ role: 'owner' })]
  await saveSearch(seeker)
  const place = await publish(owner)
  expect((await seeker.ok.get('/listings')).pins).toMatchObject([{ id: place.id }])
  expect((await two.visitor.get(new URL(place.photoUrls[0]).pathname)).status).toBe(200)

  const pushes = () => deployment.pushes.filter(({ userId }) => userId === seeker.id)
  await expect.poll(pushes).toHaveLength(1)
  await owner.ok.patch(`/listings/${place.id}`, { status: 'let' })
  expect((await seeker.ok.get('/listings')).pins).toEqual([])
  expect(pushes()).toHaveLength(1)
})

test('the limits on codes, listings and new chats are shared', async () => {
  const statuses = async (calls) => (await Promise.all(calls)).map(({ status }) => status).sort()
  const phone = nextPhone()
  expect(
    await statuses([one, two].map(({ visitor }) => visitor.post('/auth/otp/request', { phone })))
  ).toEqual([200, 429])

  const [owner, broker, seeker] = await Promise.all(
    ['owner', 'broker', 'seeker'].map((role) => one.join({ role }))
  )
  const either = (person, turn) => via([one, two][turn % 2], person)
  const drafts = await Promise.all(Array.from({ length: 6 }, () => draftWithPhoto(owner)))
  const publishing = drafts.map(({ id }, turn) =>
    either(owner, turn).patch(`/listings/${id}`, { status: 'active' })
  )
  expect(await statuses(publishing)).toEqual([...Array(5).fill(200), 403])

  const places = await Promise.all(Array.from({ length: 22 }, () => publish(broker)))
  const starting = places.map(({ id }, turn) =>
    either(seeker, turn).post('/conversations', { listingId: id })
  )
  expect(await statuses(starting)).toEqual([...Array(20).fill(200), 429, 429])
})

test('messages of any size, and a sign-out, reach a socket on the other server', async () => {
  const { seeker, owner, chat } = await chatScene()
  const far = await owner.connect(two.url)
  const texts = ['Hello', 'खो'.repeat(2000)]
  for (const text of texts) await say(seeker, chat.id, text)
  await expect.poll(() => far.heard('message:new').map(({ text }) => text)).toEqual(texts)
  await owner.ok.post('/auth/sign-out')
  await expect.poll(() => far.connected).toBe(false)
})

test('without its database a server answers 503, acknowledges nothing, and recovers unaided', async () => {
  const { seeker, owner, chat } = await chatScene()
  const socket = await seeker.connect(two.url)
  const sent = []
  for (const round of [1, 2]) {
    sent.push((await sendOn(socket, chat.id, `before ${round}`)).message.text)
    link.cut()
    const queued = { conversationId: chat.id, clientId: randomUUID(), text: `during ${round}` }
    socket.emit('message:send', queued)
    const cutOff = via(two, owner)
    for (const reply of [
      await cutOff.get('/health'),
      await cutOff.get('/listings'),
      await cutOff.post('/listings', listingBody())
    ]) {
      expect([reply.status, reply.body.error.code]).toEqual([503, 'unavailable'])
    }
    expect(socket.heard('message:ack').map(({ clientId }) => clientId)).not.toContain(
      queued.clientId
    )

    link.mend()
    await expect.poll(async () => (await cutOff.get('/listings')).status).toBe(200)
    sent.push((await sendOn(socket, chat.id, queued.text, queued.clientId)).message.text)
  }
  expect(await textsIn(owner, chat)).toEqual(sent)

  await expect
    .poll(
      async () => {
        await say(owner, chat.id, 'from the other server')
        return socket.heard('message:new').some(({ senderId }) => senderId === owner.id)
      },
      { interval: 300 }
    )
    .toBe(true)
})

test.each([
  ['SIGTERM', 0],
  ['SIGKILL', null]
])('%s under load loses nothing that was acknowledged', async (signal, exitCode) => {
  const { seeker, owner, chat } = await chatScene()
  const socket = await seeker.connect(two.url)
  const dropped = once(socket, 'disconnect')
  const texts = Array.from({ length: 90 }, (_, index) => [`message ${index}`, randomUUID()])
  const drafts = []
  const drafting = (async () => {
    while (drafts.length < 25)
      drafts.push(await via(two, owner).ok.post('/listings', listingBody()))
  })().catch(() => {})

  let [acknowledged, exited] = [0, undefined]
  for (const [text, clientId] of texts) {
    const acknowledgement = sendOn(socket, chat.id, text, clientId)
    if (acknowledged === 20) exited = two.kill(signal)
    if (!(await Promise.race([acknowledgement, dropped])).message) break
    acknowledged++
  }
  expect(await exited).toBe(exitCode)
  expect((await dropped)[0]).toMatch(/^transport/)
  await drafting

  const all = texts.map(([text]) => text)
  expect((await textsIn(owner, chat)).slice(0, acknowledged)).toEqual(all.slice(0, acknowledged))
  for (const { id } of drafts) expect((await owner.get(`/listings/${id}`)).status).toBe(200)

  const survivor = await seeker.connect(one.url)
  for (const [text, clientId] of texts.slice(acknowledged))
    await sendOn(survivor, chat.id, text, clientId)
  expect(await textsIn(owner, chat)).toEqual(all)
  if (signal === 'SIGTERM') two = await startLinked()
})
