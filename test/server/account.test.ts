import { readdir } from 'node:fs/promises'
import { beforeAll, describe, expect, test } from 'vitest'

import { busyLife, digitsOf, foundIn, pinOf, WORDS } from '@/test/support/busyLife'
import { publish } from '@/test/support/listings'
import { saveSearch } from '@/test/support/search'
import { sharedWorld } from '@/test/support/sharedWorld'

const world = sharedWorld()

/** Every `table.column` in which some row holds this text. Waiting jobs count too. */
async function columnsHolding(text) {
  const tables = await world.query(`select format('%I.%I', schemaname, tablename) as path, tablename
    from pg_tables where schemaname in ('public', 'graphile_worker')`)
  const searches = tables.map(
    ({ path, tablename }) => `select '${tablename}.' || cell.key as place
      from ${path} as whole, jsonb_each_text(to_jsonb(whole)) as cell where strpos(cell.value, $1) > 0`
  )
  const places = await world.query(`${searches.join(' union ')} order by 1`, [text])
  return places.map(({ place }) => place).sort()
}

test('a profile lists the users it has blocked, and not those who blocked it', async () => {
  const [blocker, target] = [await world.join(), await world.join()]
  await blocker.ok.put(`/blocks/${target.id}`)
  expect((await blocker.ok.get('/me')).blocked).toEqual([target.id])
  expect((await target.ok.get('/me')).blocked).toEqual([])
})

describe('editing a profile', () => {
  test('changes only the fields that are sent, and null clears one', async () => {
    const person = await world.join({ gender: 'female' })
    const workplace = { name: 'Sample Tech Park', lat: 18.59, lng: 73.73 }
    expect(await person.ok.patch('/me', { name: '  प्रिया  ', workplace })).toMatchObject({
      name: 'प्रिया',
      gender: 'female',
      locality: 'wakad',
      workplace
    })
    const cleared = { gender: null, locality: null, workplace: null }
    await person.ok.patch('/me', cleared)
    expect(await person.ok.patch('/me', { phone: '+919000000000' })).toMatchObject({
      ...cleared,
      name: 'प्रिया',
      phone: person.phone
    })
  })

  test('refuses another birth date, and applies nothing else in that request', async () => {
    const person = await world.join()
    const { status, body } = await person.patch('/me', { dob: '1990-01-01', name: 'Changed' })
    expect([status, body.error.field]).toEqual([403, 'dob'])
    expect(await person.ok.get('/me')).toMatchObject({ dob: person.dob, name: person.name })
  })

  test('accepts the whole profile as it was read, with one field changed', async () => {
    const person = await world.join()
    const profile = { ...(await person.ok.get('/me')), name: 'Changed Sample' }
    expect(await person.ok.patch('/me', profile)).toEqual(profile)
  })

  test('announces a match that a change of gender creates', async () => {
    const [seeker, owner] = [await world.join({ gender: 'male' }), await world.join()]
    await saveSearch(seeker, { localities: ['ravet'] })
    await publish(owner, { gender: 'female', locality: 'ravet' })
    await seeker.ok.patch('/me', { gender: 'female' })
    expect(await world.pushesTo(owner, 'match')).toHaveLength(1)
  })

  test.each([{ name: 'Call 91234 56780' }, { name: '  ' }])(
    'refuses %j on its field',
    async (change) => {
      const { status, body } = await (await world.join()).patch('/me', change)
      expect([status, body.error.field]).toEqual([400, Object.keys(change)[0]])
    }
  )

  test('a broker keeps the role while they have more than five active listings', async () => {
    const broker = await world.join({ role: 'broker' })
    const [first] = await Promise.all(Array.from({ length: 6 }, () => publish(broker)))
    const { status, body } = await broker.patch('/me', { role: 'owner', name: 'New Name' })
    expect([status, body.error.field]).toEqual([403, 'role'])
    expect(await broker.ok.get('/me')).toMatchObject({ role: 'broker', name: broker.name })

    await broker.ok.patch(`/listings/${first.id}`, { status: 'paused' })
    await broker.ok.patch('/me', { role: 'owner' })
    const { items } = await broker.ok.get('/me/listings')
    expect(items.map(({ isBroker }) => isBroker)).toEqual(Array(6).fill(false))
  })
})

describe('someone who has used all of Kholi', () => {
  let life
  beforeAll(async () => void (life = await busyLife(world)))

  test('exports their own data, and nothing private of anyone else', async () => {
    const { zoya, friend, landlord, room, elsewhere } = life
    const copy = await zoya.ok.get('/me/export')

    expect(copy.profile).toMatchObject({ phone: zoya.phone, dob: '1991-03-17' })
    expect(Object.keys(copy.records).filter((kind) => !copy.records[kind].length)).toEqual([])
    expect(copy.records.listings).toMatchObject([
      { id: room.id, trueLat: room.lat, photoUrls: room.photoUrls }
    ])
    expect(copy.records.messagesSent[0].text).toBe(WORDS.zoya)
    const theirs = [digitsOf(friend), digitsOf(landlord), ...pinOf(elsewhere), WORDS.friend]
    expect(foundIn(copy, [...theirs, 'Nettlewick', zoya.token, 'Hash'])).toEqual([])
  })

  test('deletes their account, and only what the screen said stays', async () => {
    const { zoya, friend, pest, room, elsewhere, group, chat } = life
    const socket = await zoya.connect()
    const [{ hash }] = await world.query('select phone_hash as hash from "user" where id = $1', [
      zoya.id
    ])
    expect((await columnsHolding(zoya.id)).length).toBeGreaterThan(25)

    await zoya.ok.delete('/me')
    await world.advance({ hours: 2 })

    expect(await columnsHolding(digitsOf(zoya))).toEqual([])
    expect(await columnsHolding(zoya.dob)).toEqual([])
    expect(await columnsHolding('Zoya')).toEqual(['block.known_name', 'report.snapshot'])
    expect(await columnsHolding(zoya.id)).toEqual([
      'block.known_id',
      'conversation.key',
      'report.reported_user_id',
      'report.target_id'
    ])
    expect(await columnsHolding(hash)).toEqual([
      'block.blocked_phone_hash',
      'report.reported_phone_hash',
      'sign_in_code.phone_hash'
    ])

    const files = await readdir(world.settings.PHOTO_DIR, { recursive: true })
    expect(foundIn(files, [...room.photoIds, ...elsewhere.photoIds])).toEqual(elsewhere.photoIds)
    expect((await zoya.get('/me')).status).toBe(401)
    await expect.poll(() => socket.connected).toBe(false)
    expect(world.devices.at(-1)).toMatchObject({ call: 'unregister', userId: zoya.id })

    const { items } = await friend.ok.get(`/conversations/${chat.id}/messages`)
    expect(items[0]).toMatchObject({ text: WORDS.zoya, senderName: 'Deleted user', senderId: null })
    expect(await friend.ok.get(`/conversations/${chat.id}`)).toMatchObject({
      closed: true,
      exactPin: null
    })
    expect((await friend.ok.get(`/groups/${group.id}`)).createdBy).toBe(friend.id)

    const again = await world.join({ phone: zoya.phone })
    expect(again.id).not.toBe(zoya.id)
    expect((await again.ok.get('/conversations')).items).toEqual([])
    const { id } = await publish(pest)
    expect((await again.post('/conversations', { listingId: id })).status).toBe(404)
  })
})

test('people who share chats, a group and blocks can all leave at once', async () => {
  const { zoya, friend, invitee, pest, landlord } = await busyLife(world)
  const people = [zoya, friend, invitee, pest, landlord]
  const replies = await Promise.all(people.map((person) => person.delete('/me')))
  expect(replies.map(({ status }) => status)).toEqual(people.map(() => 200))
})
