import { beforeEach, expect, test } from 'vitest'

import { publish } from '@/test/support/listings'
import { sharedWorld } from '@/test/support/sharedWorld'

const world = sharedWorld()
const only = async (owner) => (await owner.ok.get('/me/listings')).items[0]
const titlesFor = async (owner) => (await world.pushesTo(owner, 'expiry')).map(({ title }) => title)
const setTime = (days, time) => world.setClock(`${world.day(days)}T${time}+05:30`)
const [WARNED, EXPIRED] = ['Is it still available?', 'Your listing has expired']

async function runAfter(days, time = '09:00') {
  setTime(days, time)
  await world.runDaily()
}

beforeEach(() => setTime(1, '12:00'))

test('warns once on day 18 and expires on day 21, by the date in Pune', async () => {
  setTime(0, '23:50')
  const owner = await world.join({ role: 'owner' })
  const { id, daysLeft } = await publish(owner)
  expect(daysLeft).toBe(21)

  await runAfter(17, '23:55')
  expect(await titlesFor(owner)).toEqual([])
  await runAfter(1, '00:05')
  expect(await world.pushesTo(owner)).toMatchObject([
    {
      body: expect.stringContaining('Room in a 2BHK, Wakad expires in 3 days'),
      data: { kind: 'expiry', listingId: id }
    }
  ])
  await runAfter(2, '23:55')
  expect(await only(owner)).toMatchObject({ status: 'active', daysLeft: 1 })
  await runAfter(1, '00:05')
  expect(await only(owner)).toMatchObject({ status: 'expired', daysLeft: null })
  expect(await titlesFor(owner)).toEqual([WARNED, EXPIRED])

  const restored = await owner.ok.post(`/listings/${id}/confirm`)
  expect(restored).toMatchObject({ status: 'active', daysLeft: 21 })
})

test('each confirmation earns its own warning, and an edit is no confirmation', async () => {
  const owner = await world.join({ role: 'owner' })
  const { id } = await publish(owner)
  await runAfter(19)
  expect((await owner.ok.patch(`/listings/${id}`, { rent: 11_000 })).daysLeft).toBe(2)
  await owner.ok.post(`/listings/${id}/confirm`)
  await runAfter(17)
  expect(await titlesFor(owner)).toEqual([WARNED])
  await runAfter(1)
  expect(await titlesFor(owner)).toEqual([WARNED, WARNED])
})

test('a paused listing does not expire, and resuming confirms it', async () => {
  const owner = await world.join({ role: 'owner' })
  const { id } = await publish(owner)
  await owner.ok.patch(`/listings/${id}`, { status: 'paused' })
  await runAfter(30)
  expect(await titlesFor(owner)).toEqual([])
  expect((await owner.ok.patch(`/listings/${id}`, { status: 'active' })).daysLeft).toBe(21)
})

test('late runs in parallel catch up and send each notice once', async () => {
  const [early, late] = [await world.join(), await world.join()]
  await publish(early)
  setTime(10, '12:00')
  await publish(late)
  setTime(19, '09:00')
  await Promise.all([world.runDaily(), world.runDaily(), world.runDaily()])
  await world.runDaily()
  expect([await titlesFor(early), await titlesFor(late)]).toEqual([[EXPIRED], [WARNED]])
})

test('a broker gets one notice for many, and confirms all the active ones at once', async () => {
  const broker = await world.join({ role: 'broker' })
  await publish(broker)
  setTime(3, '12:00')
  await Promise.all([1, 2, 3, 4].map(() => publish(broker)))
  await runAfter(18)
  expect((await titlesFor(broker)).sort()).toEqual(['4 of your listings expire soon', EXPIRED])

  expect(await broker.ok.post('/me/listings/confirm')).toEqual({ confirmed: 4 })
  const { items } = await broker.ok.get('/me/listings')
  expect(items.map(({ daysLeft }) => daysLeft)).toEqual([21, 21, 21, 21, null])
})
