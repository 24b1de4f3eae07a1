import fc from 'fast-check'
import { expect, test } from 'vitest'

import { metresBetween } from '@/domain/geo/distance'
import { drawPublicPin } from '@/server/listings/publicPin'
import { listingBody, nextPin, publish } from '@/test/support/listings'
import { sharedWorld } from '@/test/support/sharedWorld'

const world = sharedWorld()

async function publicPinOf({ id }) {
  const query = 'select public_lat as lat, public_lng as lng from listing where id = $1'
  return (await world.query(query, [id]))[0]
}

test('a drawn pin has five decimals and lies 80 to 200 m away', () => {
  const degrees = (min, max) => fc.double({ min, max, noNaN: true })
  const home = fc.record({ lat: degrees(18.4, 18.7), lng: degrees(73.6, 73.9) })
  fc.assert(
    fc.property(home, (truePin) => {
      const pin = drawPublicPin(truePin)
      expect(`${pin.lat},${pin.lng}`).toMatch(/^\d+\.\d{1,5},\d+\.\d{1,5}$/)
      expect(metresBetween(pin, truePin)).toBeGreaterThanOrEqual(80)
      expect(metresBetween(pin, truePin)).toBeLessThanOrEqual(200)
    }),
    { seed: 21, numRuns: 2_000 }
  )
})

test('draws around one home fall on every side of it', () => {
  const home = nextPin()
  const draws = Array.from({ length: 200 }, () => drawPublicPin(home))
  expect(new Set(draws.map(({ lat, lng }) => `${lat > home.lat},${lng > home.lng}`)).size).toBe(4)
})

test('edits, copies, re-listings and a move away and back never draw a second pin', async () => {
  const [owner, home] = [await world.join({ role: 'owner' }), nextPin()]
  const first = await publish(owner, home)
  const pin = await publicPinOf(first)
  const change = async (body) => publicPinOf(await owner.ok.patch(`/listings/${first.id}`, body))

  expect(await change({ rent: 13_000, ...home })).toEqual(pin)
  expect(await change({ lat: (home.lat * 9 + pin.lat) / 10 })).toEqual(pin)
  const elsewhere = nextPin('baner')
  expect(metresBetween(await change(elsewhere), elsewhere)).toBeLessThanOrEqual(200)
  expect(await change({ ...home, status: 'let' })).toEqual(pin)

  const copy = await owner.ok.post(`/listings/${first.id}/copy`)
  expect(await publicPinOf(copy)).toEqual(pin)
  for (const { id } of [first, copy]) await owner.ok.delete(`/listings/${id}`)
  expect(await publicPinOf(await publish(owner, home))).toEqual(pin)
})

test('parallel drafts of one home share a pin, which goes with the account', async () => {
  const [owner, home] = [await world.join({ role: 'owner' }), nextPin()]
  await Promise.all([1, 2, 3, 4].map(() => owner.ok.post('/listings', listingBody(home))))
  const pins = () => world.query('select from public_pin where owner_id = $1', [owner.id])
  expect(await pins()).toHaveLength(1)
  await world.query('delete from "user" where id = $1', [owner.id])
  expect(await pins()).toHaveLength(0)
})
