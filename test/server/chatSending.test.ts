import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'

import { startServer } from '@/server/runtime'
import { say, sendOn, shareNumber, socketOf, startChat, trySaying } from '@/test/support/chat'
import { listingChat, seenBy } from '@/test/support/chatScenes'
import { publish } from '@/test/support/listings'
import { sharedWorld } from '@/test/support/sharedWorld'

const world = sharedWorld()
const numbered = (count, prefix = '') => Array.from({ length: count }, (_, n) => prefix + n)
const textsOf = (messages) => messages.map(({ text }) => text)
const stored = async (id) =>
  textsOf(
    await world.query('select text from message where conversation_id = $1 order by seq', [id])
  )

test('text arrives as typed, and what cannot be stored is refused with the reason', async () => {
  const { owner, seeker, id } = await listingChat(world)
  const listening = await socketOf(owner)
  const text = `<b>"खोली"</b> \\ {a,b} 'x' 🏠\ncall 91234 56780`
  const message = await say(seeker, id, `  ${text}\n`)
  expect(message).toMatchObject({ text, senderId: seeker.id, senderName: seeker.name })
  await expect.poll(() => listening.heard('message:new')).toEqual([message])

  await say(seeker, id, '🏠'.repeat(2_000))
  for (const bad of [' ', 'a'.repeat(2_001), 'a\0b', '\ud83c', 7, null]) {
    expect((await trySaying(seeker, id, bad as any)).error.code).toBe('invalid-input')
  }
  expect((await trySaying(seeker, 'nonsense')).error.code).toBe('invalid-input')
  expect((await trySaying(seeker, id, 'Hello', 'not-a-uuid')).error.code).toBe('invalid-input')
  const socket = await socketOf(seeker)
  for (const payload of [undefined, null, 'text', []]) {
    socket.emit('message:send', payload).emit('share:number', payload)
  }
  expect((await shareNumber(seeker, 7)).error.code).toBe('invalid-input')
  expect(await stored(id)).toHaveLength(2)
})

test('a message sent again has one copy, one unread and one push', async () => {
  const { owner, seeker, listing, id } = await listingChat(world)
  const listening = await socketOf(owner)
  const clientId = randomUUID()
  const sockets = [await seeker.connect(), await seeker.connect()]
  const acks = await Promise.all(
    [...sockets, ...sockets].map((socket) => sendOn(socket, id, 'Hello', clientId))
  )
  await world.advance({ minutes: 5 })
  acks.push(await trySaying(seeker, id, 'Hello', clientId))
  await owner.ok.patch(`/listings/${listing.id}`, { status: 'let' })
  acks.push(await trySaying(seeker, id, 'Hello', clientId))

  expect(acks).toEqual(Array(6).fill({ clientId, message: acks[0].message }))
  expect(await stored(id)).toEqual(['Hello'])
  expect((await seenBy(owner, id)).unreadCount).toBe(1)
  expect(await world.pushesTo(owner, 'message')).toHaveLength(1)
  expect(listening.heard('message:new')).toHaveLength(1)
})

test('a burst pushes once, and again after reading or a quiet spell, never with the text', async () => {
  const { owner, seeker, id } = await listingChat(world)
  const pushesAfterOneMore = async () => {
    await say(seeker, id, 'A secret')
    return (await world.pushesTo(owner, 'message')).length
  }
  expect([await pushesAfterOneMore(), await pushesAfterOneMore()]).toEqual([1, 1])
  await owner.ok.post(`/conversations/${id}/read`)
  expect([await pushesAfterOneMore(), await pushesAfterOneMore()]).toEqual([2, 2])
  await world.advance({ minutes: 1 })
  expect(await pushesAfterOneMore()).toBe(3)

  expect((await world.pushesTo(owner, 'message'))[0]).toEqual({
    userId: owner.id,
    title: seeker.name,
    body: 'New message: Room in a 2BHK, Wakad',
    data: { kind: 'message', conversationId: id }
  })
  expect(await world.pushesTo(seeker, 'message')).toEqual([])
})

test('a passing fault gives no acknowledgement, keeps the order and stops nobody else', async () => {
  const [troubled, calm] = [await listingChat(world), await listingChat(world)]
  const socket = await socketOf(troubled.seeker)
  await world.query(`alter table message add constraint fault check (text <> 'unlucky')`)
  const acks = ['unlucky', 'later'].map((text) => sendOn(socket, troubled.id, text))
  await say(calm.seeker, calm.id)
  await expect.poll(() => world.logLines.join()).toContain('messages not stored')
  acks.push(sendOn(socket, troubled.id, 'last'))
  await say(calm.seeker, calm.id)
  expect([socket.heard('message:ack'), await stored(troubled.id)]).toEqual([[], []])

  await world.query('alter table message drop constraint fault')
  await Promise.all(acks)
  expect(await stored(troubled.id)).toEqual(['unlucky', 'later', 'last'])
  expect(world.logLines.join()).not.toContain('unlucky')
})

test('a locked conversation holds up only its own senders, whose order stands', async () => {
  const { owner, seeker, id } = await listingChat(world)
  const other = await startChat(seeker, { listingId: (await publish(owner)).id })
  const moderator = await world.pool.connect()
  await moderator.query(`begin; select from conversation where id = '${id}' for update`)
  const socket = await socketOf(seeker)
  const acks = [sendOn(socket, id, 'first'), sendOn(socket, other.id, 'second')]
  await say(owner, other.id, 'unhindered')
  expect(await stored(other.id)).toEqual(['unhindered'])

  await moderator.query('commit')
  moderator.release()
  await Promise.all(acks)
  expect(socket.heard('message:ack').map((ack) => ack.message.text)).toEqual(['first', 'second'])
})

test('a socket whose session is gone cannot send or share, even before it is closed', async () => {
  const { seeker, id } = await listingChat(world)
  await socketOf(seeker)
  await world.query(`do $$ begin
    alter table session disable trigger queue_socket_closing;
    delete from session where user_id = '${seeker.id}';
    alter table session enable trigger queue_socket_closing; end $$`)
  expect((await trySaying(seeker, id)).error.code).toBe('signed-out')
  expect((await shareNumber(seeker, id)).error.code).toBe('signed-out')
  expect(await stored(id)).toEqual([])
})

test('bursts from two servers are stored and heard in the order each was sent', async () => {
  const { owner, seeker, id } = await listingChat(world)
  const second = await startServer(world.context)
  try {
    const sockets = { a: await seeker.connect(), b: await owner.connect(second.url) }
    const padding = 'ख'.repeat(300)
    const bursts = Object.entries(sockets).flatMap(([name, socket]) =>
      numbered(300, name + padding).map((text) => sendOn(socket, id, text))
    )
    await Promise.all(bursts)
    const records = [await stored(id)]
    for (const socket of Object.values(sockets)) {
      await expect.poll(() => socket.heard('message:new').length).toBe(600)
      records.push(textsOf(socket.heard('message:new')))
      await expect.poll(() => socket.heard('conversation:revealed').length).toBe(1)
    }
    for (const texts of records) {
      for (const name of Object.keys(sockets)) {
        expect(texts.filter((text) => text.startsWith(name))).toEqual(numbered(300, name + padding))
      }
    }
    expect((await seenBy(owner, id)).unreadCount).toBe(300)
  } finally {
    await second.close()
  }
})
