import { expect, test, vi } from 'vitest'

import { queuePushes } from '@/server/push/queue'
import { sharedWorld } from '@/test/support/sharedWorld'

const world = sharedWorld()
const pushFor = ({ id }, kind) => ({ userId: id, title: 'Title', body: 'Body', data: { kind } })

async function callsFor(value) {
  await world.settle()
  return world.devices.filter((call) => call.value === value).map((c) => `${c.call} ${c.userId}`)
}

test('a push is sent only if its transaction commits, and the open app hears of it', async () => {
  const person = await world.join()
  const socket = await person.connect()
  const rolledBack = world.db.transaction(async (tx) => {
    await queuePushes(tx, [pushFor(person, 'invite')])
    tx.rollback()
  })
  await expect(rolledBack).rejects.toThrow()
  await queuePushes(world.db, [pushFor(person, 'match')])

  expect(await world.pushesTo(person)).toEqual([pushFor(person, 'match')])
  await expect
    .poll(() => socket.heard('notice'))
    .toEqual([{ title: 'Title', body: 'Body', data: { kind: 'match' } }])
})

test('the toggles decide which kinds are sent', async () => {
  const person = await world.join()
  await Promise.all(
    ['match', 'invite'].map((kind) => person.ok.patch('/me/notifications', { [kind]: false }))
  )
  expect(await person.ok.get('/me/notifications')).toEqual({
    match: false,
    message: true,
    expiry: true,
    invite: false
  })
  await queuePushes(world.db, [pushFor(person, 'match'), pushFor(person, 'expiry')])
  expect(await world.pushesTo(person)).toEqual([pushFor(person, 'expiry')])
})

test('a failing gateway is tried again', async () => {
  const person = await world.join()
  vi.spyOn(world.gateways.push, 'send').mockRejectedValueOnce(new Error('vendor is down'))
  await queuePushes(world.db, [pushFor(person, 'match')])
  expect(await world.pushesTo(person)).toHaveLength(0)
  await world.advance({ minutes: 1 })
  expect(await world.pushesTo(person)).toHaveLength(1)
})

test('a device is registered once, and unregistered by signing out', async () => {
  const person = await world.join()
  await person.ok.put('/me/device', { value: 'phone-1', platform: 'android' })
  await person.ok.put('/me/device', { value: 'phone-1', platform: 'android' })
  expect(await callsFor('phone-1')).toEqual([`register ${person.id}`])
  await person.ok.post('/auth/sign-out')
  expect(await callsFor('phone-1')).toEqual([`register ${person.id}`, `unregister ${person.id}`])
})

test("a phone that changes hands stops getting the first person's pushes", async () => {
  const [first, second] = [await world.join(), await world.join()]
  await first.ok.put('/me/device', { value: 'phone-2', platform: 'ios' })
  await world.settle()
  await second.ok.put('/me/device', { value: 'phone-2', platform: 'ios' })
  expect((await callsFor('phone-2')).slice(1).sort()).toEqual([
    `register ${second.id}`,
    `unregister ${first.id}`
  ])
})
