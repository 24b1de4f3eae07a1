import fc from 'fast-check'
import { expect, test } from 'vitest'

import { say, shareNumber, socketOf, startChat, trySaying } from '@/test/support/chat'
import { phoneIn, seenBy } from '@/test/support/chatScenes'
import { groupOf } from '@/test/support/flatmates'
import { publish } from '@/test/support/listings'
import { sharedWorld } from '@/test/support/sharedWorld'

const world = sharedWorld()
const people = (count) => Promise.all(Array.from({ length: count }, () => world.join()))
const leave = (group, person) =>
  world.query('delete from group_member where group_id = $1 and user_id = $2', [
    group.id,
    person.id
  ])
const join = (group, person) =>
  world.query('insert into group_member (group_id, user_id, joined_at) values ($1, $2, $3)', [
    group.id,
    person.id,
    world.now()
  ])
const textsFor = async (person, id) =>
  (await person.ok.get(`/conversations/${id}/messages`)).items.map(({ text }) => text).reverse()

async function groupChats(members, owner, listing?) {
  const group = await groupOf(members)
  const listingId = (listing ?? (await publish(owner))).id
  const own = await startChat(members[0], { groupId: group.id })
  const withOwner = await startChat(members[0], { groupId: group.id, listingId })
  return { group, listingId, own: own.id, withOwner: withOwner.id }
}

test("a group's own chat follows its members, and its chat with an owner does not grow", async () => {
  const [owner, asha, meera, latecomer] = await people(4)
  const { group, listingId, own, withOwner } = await groupChats([asha, meera], owner)
  expect((await startChat(meera, { groupId: group.id, listingId })).id).toBe(withOwner)
  await say(asha, own, 'before')
  await join(group, latecomer)
  await say(asha, own, 'after')
  expect(await textsFor(latecomer, own)).toEqual(['after'])
  expect((await latecomer.get(`/conversations/${withOwner}`)).status).toBe(404)
  expect((await latecomer.post('/conversations', { groupId: group.id, listingId })).status).toBe(
    403
  )

  const socket = await socketOf(meera)
  await leave(group, meera)
  for (const conversationId of [own, withOwner]) {
    expect((await meera.get(`/conversations/${conversationId}/messages`)).status).toBe(404)
    expect((await trySaying(meera, conversationId)).error.code).toBe('not-found')
    await expect.poll(() => socket.heard('conversation:changed')).toContainEqual({ conversationId })
  }

  await say(asha, withOwner)
  await world.query('delete from "user" where id = $1', [asha.id])
  await leave(group, latecomer)
  expect(await seenBy(owner, withOwner)).toMatchObject({ closedReason: 'deserted' })
  expect(await world.query('select from conversation where id = $1', [own])).toEqual([])
})

test("a group's chat with an owner is titled by the other side", async () => {
  const owner = await world.join({ name: 'Omkar Sample' })
  const [asha, meera] = await people(2)
  const { withOwner: id } = await groupChats([asha, meera], owner)
  await say(asha, id)
  expect((await seenBy(meera, id)).title).toBe('Omkar Sample')
  expect((await seenBy(owner, id)).title).toBe('Sample Group')
  expect(await world.pushesTo(meera, 'message')).toMatchObject([
    { title: 'Your group and Omkar Sample' }
  ])
})

test("renaming a group notifies the participants of the group's chats", async () => {
  const [owner, asha, meera] = await people(3)
  const { group, withOwner: conversationId } = await groupChats([asha, meera], owner)
  await say(asha, conversationId)
  const socket = await socketOf(owner)
  await asha.ok.patch(`/groups/${group.id}`, { name: 'Renamed Group' })
  await expect.poll(() => socket.heard('conversation:changed')).toEqual([{ conversationId }])
})

test('a share reaches only those whom its confirmation named', async () => {
  const [owner, asha, meera, latecomer] = await people(4)
  const { group, own } = await groupChats([asha, meera], owner)
  const { shareWith } = await seenBy(asha, own)
  await join(group, latecomer)
  await (
    await socketOf(asha)
  ).emitWithAck('share:number', { conversationId: own, userIds: shareWith })
  expect(phoneIn(await seenBy(meera, own), asha)).toBe(asha.phone)
  expect(phoneIn(await seenBy(latecomer, own), asha)).toBeNull()
  expect((await seenBy(asha, own)).shareWith).toEqual([latecomer.id])
})

test("a blocked pair get none of each other's messages, counts or pushes, even afterwards", async () => {
  const [owner, asha, meera] = await people(3)
  const { withOwner: id } = await groupChats([asha, meera], owner)
  const socket = await socketOf(owner)
  await owner.ok.put(`/blocks/${meera.id}`)
  await say(meera, id, 'unheard')
  expect(await world.pushesTo(owner, 'message')).toEqual([])
  expect((await owner.ok.get('/conversations')).items).toEqual([])

  await say(asha, id, 'heard')
  await say(meera, id, 'unheard again')
  await owner.ok.delete(`/blocks/${meera.id}`)
  expect(await seenBy(owner, id)).toMatchObject({ unreadCount: 1, lastMessage: { text: 'heard' } })
  expect(await textsFor(owner, id)).toEqual(['heard'])
  expect(await textsFor(asha, id)).toEqual(['unheard', 'heard', 'unheard again'])
  expect(socket.heard('message:new')).toMatchObject([{ text: 'heard' }])
})

/** The reveal rules in their plainest form, for one chat. People are numbers. */
function rulesOfChat(id, starters: number[]) {
  const [present, written] = [new Set(starters), new Set<number>()]
  const [shown, pin] = [new Set<string>(), new Set<number>()]
  const all = (holds) => [...present].every(holds)
  const show = (who, to = (_) => true) =>
    [...present].filter(to).forEach((viewer) => shown.add(`${who}>${viewer}`))
  return {
    id,
    present,
    shown,
    pin,
    write(who) {
      written.add(who)
      if (!all((person) => written.has(person))) return
      for (const person of present) {
        show(person)
        pin.add(person)
      }
    },
    share(who, hears) {
      const done = (sharer) =>
        all((to) => to === sharer || !hears(sharer, to) || shown.has(`${sharer}>${to}`))
      if (done(who)) return
      show(who, (viewer) => hears(who, viewer))
      if (all((person) => shown.has(`${person}>${person}`) && done(person)))
        present.forEach((person) => pin.add(person))
    },
    leave(who) {
      if (!present.delete(who)) return
      pin.delete(who)
      written.delete(who)
      for (const pair of shown) if (pair.includes(String(who))) shown.delete(pair)
      if (!all((person) => pin.has(person))) written.clear()
    }
  }
}

test('no order of joining, leaving, blocking, sharing and replying shows a number wrongly', async () => {
  const cast = await people(4)
  const OWNER = 3
  const listing = await publish(cast[OWNER])
  const sockets = await Promise.all(cast.map(socketOf))
  const acts = ['write', 'write', 'write', 'write', 'share', 'share', 'join', 'leave', 'block']
  const step = fc.tuple(fc.constantFrom(...acts), fc.nat(3), fc.nat(3), fc.nat(1))
  const reached = { numbers: 0, pins: 0 }

  async function play(founders: number[], steps) {
    await world.query('delete from block')
    world.setClock(`${world.day(1)}T12:00:00+05:30`)
    const ids = await groupChats(
      founders.map((who) => cast[who]),
      cast[OWNER],
      listing
    )
    const chats = [rulesOfChat(ids.own, founders), rulesOfChat(ids.withOwner, [...founders, OWNER])]
    const [members, blocks, everAllowed] = [chats[0].present, new Set(), new Set()]
    const hears = (a, b) => !blocks.has(`${a}>${b}`) && !blocks.has(`${b}>${a}`)

    async function check(chat, viewer) {
      const { status, body } = await cast[viewer].get(`/conversations/${chat.id}`)
      expect(status).toBe(chat.present.has(viewer) ? 200 : 404)
      const allowed = cast
        .filter((_, who) => chat.shown.has(`${who}>${viewer}`) && hears(who, viewer))
        .map(({ phone }) => phone)
      expect((JSON.stringify(body).match(/\+91\d+/g) ?? []).sort()).toEqual(allowed.sort())
      const deafToAll = [...chat.present].every((who) => who === viewer || !hears(who, viewer))
      const seesPin =
        chat === chats[1] && chat.pin.has(viewer) && hears(viewer, OWNER) && !deafToAll
      expect(Boolean(body.exactPin)).toBe(seesPin)
      for (const phone of allowed) everAllowed.add(`${chat.id} ${viewer} ${phone}`)
      reached.numbers += allowed.length
      reached.pins += Number(seesPin)
    }

    for (const [act, who, whom, where] of steps) {
      const [person, chat] = [cast[who], chats[where]]
      if (act === 'write' && !(await trySaying(person, chat.id)).error) chat.write(who)
      else if (act === 'share' && !(await shareNumber(person, chat.id)).error)
        chat.share(who, hears)
      else if (act === 'join' && who !== OWNER && !members.has(who)) {
        await join(ids.group, person)
        members.add(who)
      } else if (act === 'leave' && members.has(who) && members.size > 1) {
        await leave(ids.group, person)
        chats.forEach((each) => each.leave(who))
      } else if (act === 'block' && who !== whom) {
        const undo = blocks.delete(`${who}>${whom}`)
        if (!undo) blocks.add(`${who}>${whom}`)
        await person.ok[undo ? 'delete' : 'put'](`/blocks/${cast[whom].id}`)
      } else continue
      await Promise.all(chats.flatMap((each) => cast.map((_, viewer) => check(each, viewer))))
    }

    sockets.forEach((socket, viewer) => {
      const events = socket
        .heard('conversation:revealed')
        .filter(({ id }) => chats.some((chat) => chat.id === id))
      for (const { id, participants } of events) {
        for (const { phone } of participants)
          if (phone) expect(everAllowed).toContain(`${id} ${viewer} ${phone}`)
      }
    })
  }

  const silentOneLeaves = [
    [0, 1, 2],
    [
      ...[0, 1, OWNER].map((who) => ['write', who, 0, 1]),
      ['leave', 2, 0, 0],
      ...[0, 1, OWNER].map((who) => ['write', who, 0, 1])
    ]
  ]
  await fc.assert(
    fc.asyncProperty(
      fc.subarray([0, 1, 2], { minLength: 1 }),
      fc.array(step, { minLength: 20, maxLength: 28 }),
      play
    ),
    { seed: 4, numRuns: 16, examples: [silentOneLeaves as any] }
  )
  expect(Math.min(reached.numbers, reached.pins)).toBeGreaterThan(20)
})
