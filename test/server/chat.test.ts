import { randomUUID } from 'node:crypto'
import { describe, expect, test } from 'vitest'

import { revealedChat, say, shareNumber, socketOf, startChat, trySaying } from '@/test/support/chat'
import { listingChat, phoneIn, seenBy } from '@/test/support/chatScenes'
import { publish } from '@/test/support/listings'
import { saveSearch } from '@/test/support/search'
import { sharedWorld } from '@/test/support/sharedWorld'

const world = sharedWorld()
const inboxOf = async (person, query = '') => (await person.ok.get(`/conversations${query}`)).items
const history = (person, id, query = '') => person.ok.get(`/conversations/${id}/messages${query}`)
const codeOf = async (reply) => (await reply).body.error?.code

describe('starting', () => {
  test('either side gets the same conversation, also when they race', async () => {
    const [owner, seeker] = [await world.join({ role: 'owner' }), await world.join()]
    const { id: listingId } = await publish(owner)
    await saveSearch(seeker)
    const started = await Promise.all([
      startChat(seeker, { listingId }),
      startChat(owner, { listingId, userId: seeker.id }),
      startChat(seeker, { listingId })
    ])
    expect(new Set(started.map(({ id }) => id)).size).toBe(1)
  })

  test('an owner or a flatmate may write only to someone they match', async () => {
    const { owner, seeker, listing } = await listingChat(world)
    const [asha, meera] = [
      await world.join({ gender: 'female' }),
      await world.join({ gender: 'female', name: 'Meera Sample' })
    ]
    const target = { listingId: listing.id, userId: asha.id }
    expect(await codeOf(owner.post('/conversations', target))).toBe('not-matched')
    expect(await codeOf(seeker.post('/conversations', target))).toBe('not-allowed')
    expect(await codeOf(owner.post('/conversations', { listingId: listing.id }))).toBe(
      'not-allowed'
    )
    expect(await codeOf(asha.post('/conversations', { userId: meera.id }))).toBe('not-matched')
    expect(await codeOf(asha.post('/conversations', { groupId: randomUUID() }))).toBe('not-found')
    expect(await codeOf(asha.post('/conversations', {}))).toBe('invalid-input')

    for (const person of [asha, meera]) await saveSearch(person, { wantsFlatmate: true })
    expect(await codeOf(asha.post('/conversations', { userId: asha.id }))).toBe('not-matched')
    const chat = await startChat(asha, { userId: meera.id })
    expect(chat).toMatchObject({ kind: 'flatmates', title: 'Meera', listing: null })
    expect((await startChat(meera, { userId: asha.id })).id).toBe(chat.id)
  })

  test('twenty a Pune day, also in parallel, and starting again is free', async () => {
    const [broker, seeker] = [await world.join({ role: 'broker' }), await world.join()]
    const listings = await Promise.all(Array.from({ length: 23 }, () => publish(broker)))
    world.setClock(`${world.day()}T23:58:00+05:30`)
    const startAll = async () => {
      const replies = listings.map(({ id }) => seeker.post('/conversations', { listingId: id }))
      return (await Promise.all(replies)).map(({ status }) => status)
    }
    const first = await startAll()
    expect(first.toSorted()).toEqual([...Array(20).fill(200), 429, 429, 429])
    expect(await startAll()).toEqual(first)

    await saveSearch(seeker)
    await startChat(broker, { listingId: listings[first.indexOf(429)].id, userId: seeker.id })
    await world.advance({ minutes: 3 })
    expect(await startAll()).toEqual(Array(23).fill(200))

    const page = await seeker.ok.get('/conversations?limit=15')
    const rest = await seeker.ok.get(`/conversations?limit=15&cursor=${page.next}`)
    expect(new Set([...page.items, ...rest.items].map(({ id }) => id)).size).toBe(23)
    expect(rest.next).toBeNull()
    expect(await inboxOf(seeker, `?listingId=${listings[3].id}`)).toMatchObject([
      { listingId: listings[3].id }
    ])
  })

  test('an empty chat is hidden from its recipient, and the seeker is an initial', async () => {
    const { owner, seeker, id } = await listingChat(world, { name: 'प्रिया नमुना' })
    expect(await inboxOf(owner)).toEqual([])
    expect(await inboxOf(seeker)).toMatchObject([{ id, title: owner.name, lastMessage: null }])
    expect(JSON.stringify(await seenBy(owner, id))).not.toContain('प्रिया')
    expect((await seenBy(owner, id)).title).toBe('प्रि')
    await say(seeker, id, 'Namaskar')
    expect(await inboxOf(owner)).toMatchObject([
      { title: 'प्रिया नमुना', unreadCount: 1, lastMessage: { text: 'Namaskar' } }
    ])
  })

  test('a stranger can neither see nor touch a conversation', async () => {
    const { id, seeker } = await listingChat(world)
    const stranger = await world.join()
    const socket = await socketOf(stranger)
    await say(seeker, id)
    for (const path of ['', '/messages']) {
      expect((await stranger.get(`/conversations/${id}${path}`)).status).toBe(404)
    }
    for (const path of ['/read', '/decline']) {
      expect((await stranger.post(`/conversations/${id}${path}`)).status).toBe(404)
    }
    expect((await trySaying(stranger, id)).error.code).toBe('not-found')
    expect((await shareNumber(stranger, id)).error.code).toBe('not-found')
    expect(socket.heard('message:new')).toEqual([])
  })
})

describe('reading', () => {
  test('history pages newest first, and gives what was missed', async () => {
    const { owner, seeker, id } = await listingChat(world)
    expect(await history(owner, id)).toEqual({ items: [], next: null })
    const sent = await Promise.all([...'abcde'].map((text) => say(seeker, id, text)))
    const texts = ({ items }) => items.map(({ text }) => text).join('')
    const first = await history(owner, id, '?limit=3')
    expect(first.items[0]).toEqual(sent[4])
    expect(texts(first) + texts(await history(owner, id, `?cursor=${first.next}`))).toBe('edcba')
    expect(texts(await history(owner, id, `?after=${sent[2].seq}`))).toBe('ed')
    expect(texts(await history(owner, id, `?before=${sent[2].seq}`))).toBe('ba')
    expect((await owner.get(`/conversations/${id}/messages?cursor=x`)).status).toBe(400)
  })

  test('a read mark covers only what was seen, and never goes back', async () => {
    const { owner, seeker, id } = await listingChat(world)
    const sent = await Promise.all([...'abc'].map((text) => say(seeker, id, text)))
    const read = (body?) => owner.ok.post(`/conversations/${id}/read`, body)
    expect(await owner.ok.get('/conversations/unread')).toEqual({ total: 3 })
    expect(await read({ upTo: sent[1].seq })).toEqual({ unreadCount: 1 })
    expect(await read({ upTo: sent[0].seq })).toEqual({ unreadCount: 1 })
    expect(await read({ upTo: 1000 })).toEqual({ unreadCount: 0 })
    await say(seeker, id)
    expect((await owner.ok.get('/me/listings')).items[0].unreadCount).toBe(1)
    expect(await seeker.ok.get('/conversations/unread')).toEqual({ total: 0 })

    const racing = async (step) => {
      for (let round = 0; round < 40; round++) await step()
    }
    await Promise.all([racing(() => say(seeker, id)), racing(read), racing(read)])
    expect(await read()).toEqual({ unreadCount: 0 })
  })
})

describe('numbers and the pin', () => {
  test('both appear once both have written, and each hears of it once', async () => {
    const { owner, seeker, listing, id } = await listingChat(world)
    await say(seeker, id)
    await say(seeker, id)
    for (const person of [owner, seeker]) {
      expect(await seenBy(person, id)).toMatchObject({ revealed: false, exactPin: null })
      expect(JSON.stringify(await seenBy(person, id))).not.toContain('+91')
    }
    await say(owner, id)
    await say(owner, id)
    for (const [person, other] of [
      [owner, seeker],
      [seeker, owner]
    ]) {
      const socket = await socketOf(person)
      await expect.poll(() => socket.heard('conversation:revealed')).toHaveLength(1)
      for (const view of [socket.heard('conversation:revealed')[0], await seenBy(person, id)]) {
        expect(phoneIn(view, other)).toBe(other.phone)
        expect(view).toMatchObject({
          revealed: true,
          exactPin: { lat: listing.lat, lng: listing.lng }
        })
      }
    }
  })

  test('sharing shows one number, is not a reply, and the pin waits for both', async () => {
    const { owner, seeker, id } = await listingChat(world)
    await say(seeker, id)
    expect(await shareNumber(owner, id)).toEqual({})
    const view = await seenBy(seeker, id)
    expect(view).toMatchObject({ revealed: true, exactPin: null, repliedBy: [seeker.id] })
    expect(phoneIn(view, owner)).toBe(owner.phone)
    expect(phoneIn(await seenBy(owner, id), seeker)).toBeNull()
    await shareNumber(seeker, id)
    expect((await seenBy(seeker, id)).exactPin).not.toBeNull()
  })

  test('a block stops messages and hides both, until it is undone', async () => {
    const { owner, seeker, listing, id } = await listingChat(world)
    await revealedChat(seeker, owner, listing.id)
    await owner.ok.put(`/blocks/${seeker.id}`)
    for (const [person, other] of [
      [owner, seeker],
      [seeker, owner]
    ]) {
      const view = await seenBy(person, id)
      expect([phoneIn(view, other), view.exactPin, view.closed]).toEqual([null, null, true])
      expect((await trySaying(person, id)).error.code).toBe('blocked')
      expect((await shareNumber(person, id)).error.code).toBe('blocked')
    }
    expect(await codeOf(seeker.post('/conversations', { listingId: listing.id }))).toBe('blocked')
    const socket = await socketOf(seeker)
    await expect
      .poll(() => socket.heard('conversation:changed'))
      .toContainEqual({ conversationId: id })

    await owner.ok.delete(`/blocks/${seeker.id}`)
    expect(phoneIn(await seenBy(seeker, id), owner)).toBe(owner.phone)
    await say(seeker, id)
  })
})

describe('closing', () => {
  test('a chat outlives a pause, and turns read-only when the listing is let or deleted', async () => {
    const { owner, seeker, listing, id } = await listingChat(world)
    await owner.ok.patch(`/listings/${listing.id}`, { status: 'paused' })
    await say(seeker, id)
    const latecomer = await world.join()
    expect(await codeOf(latecomer.post('/conversations', { listingId: listing.id }))).toBe(
      'listing-gone'
    )

    const endings = { let: `update listing set status = 'let'`, deleted: 'delete from listing' }
    for (const [status, statement] of Object.entries(endings)) {
      await world.query(`${statement} where id = $1`, [listing.id])
      expect((await trySaying(owner, id)).error.code).toBe('chat-closed')
      expect((await shareNumber(owner, id)).error.code).toBe('chat-closed')
      expect(await seenBy(seeker, id)).toMatchObject({
        closed: true,
        closedReason: status,
        revealed: false,
        listing: { status, rent: 12_000, type: 'room', locality: 'wakad' }
      })
      expect((await history(seeker, id)).items).toHaveLength(1)
    }
  })

  test('a recipient declines without revealing anything, and may think again', async () => {
    const { owner, seeker, listing, id } = await listingChat(world)
    await saveSearch(seeker)
    await say(seeker, id)
    expect(await codeOf(seeker.post(`/conversations/${id}/decline`))).toBe('not-allowed')
    await owner.ok.post(`/conversations/${id}/decline`)
    expect(await startChat(seeker, { listingId: listing.id })).toMatchObject({
      closedReason: 'declined',
      revealed: false
    })
    expect((await trySaying(seeker, id)).error.code).toBe('chat-closed')
    expect(await inboxOf(owner)).toEqual([])
    expect(await owner.ok.get('/conversations/unread')).toEqual({ total: 0 })

    const reopened = await startChat(owner, { listingId: listing.id, userId: seeker.id })
    expect(reopened).toMatchObject({ id, closed: false })
  })

  test.each(['seeker', 'owner'])(
    'a deleted %s leaves messages, but no name or number',
    async (who) => {
      const { owner, seeker, listing, id } = await listingChat(world)
      await revealedChat(seeker, owner, listing.id)
      const [leaver, stayer] = who === 'owner' ? [owner, seeker] : [seeker, owner]
      await world.query('delete from "user" where id = $1', [leaver.id])

      const [view, { items }] = [await seenBy(stayer, id), await history(stayer, id)]
      expect(view).toMatchObject({ title: 'Deleted user', closed: true, listing: { rent: 12_000 } })
      expect(items.map(({ senderName }) => senderName).sort()).toEqual(
        ['Deleted user', stayer.name].sort()
      )
      for (const trace of [leaver.phone, leaver.name, leaver.id]) {
        expect(JSON.stringify([view, items])).not.toContain(trace)
      }
      await world.query('delete from "user" where id = $1', [stayer.id])
      expect(await world.query('select from message where conversation_id = $1', [id])).toEqual([])
    }
  )
})
