import { beforeEach, expect, test } from 'vitest'

import { flatmate, groupOf } from '@/test/support/flatmates'
import { publish } from '@/test/support/listings'
import { sharedWorld } from '@/test/support/sharedWorld'

const world = sharedWorld()
beforeEach(() => world.query('delete from listing'))

const flat = (owner, facts = {}) => publish(owner, { type: 'flat', rent: 42_000, ...facts })

async function flatsFor(member, group, cursor = '') {
  const { items, next } = await member.ok.get(`/groups/${group.id}/flats?limit=2&cursor=${cursor}`)
  return next ? [...items, ...(await flatsFor(member, group, next))] : items
}
const idsFor = async (member, group) =>
  (await flatsFor(member, group)).map(({ listing }) => listing.id).sort()

test('a group searches with all its localities, its latest date, and veg if anyone is', async () => {
  const broker = await world.join({ role: 'broker' })
  const members = await Promise.all([
    flatmate(world),
    flatmate(world, { search: { localities: ['baner'], moveIn: world.day(26), food: 'veg' } }),
    world.join()
  ])
  const group = await groupOf(members, { budgetMax: 45_000 })
  const ideal = { food: 'veg', availableFrom: world.day(26) }
  const [best, nonVeg, early, elsewhere] = await Promise.all([
    flat(broker, { ...ideal, locality: 'baner' }),
    flat(broker, { ...ideal, food: 'any', rent: 45_000 }),
    flat(broker, { ...ideal, availableFrom: world.day(), rent: 40_000 }),
    flat(broker, { ...ideal, locality: 'ravet' }),
    flat(broker, { ...ideal, rent: 45_001 }),
    flat(broker, { ...ideal, type: 'room' })
  ])
  for (const member of members) {
    const flats = await flatsFor(member, group)
    expect(
      flats.map(({ listing, score, rentPerHead }) => [listing.id, score, rentPerHead])
    ).toEqual([
      [best.id, 100, 14_000],
      [nonVeg.id, 95, 15_000],
      [early.id, 90, 13_334],
      [elsewhere.id, 85, 14_000]
    ])
  }
})

test("a flat closed to any member's gender is out", async () => {
  const owner = await world.join({ role: 'owner' })
  const people = await Promise.all([flatmate(world), world.join(), world.join({ gender: 'male' })])
  const [woman, , man] = people
  const group = await groupOf(people)
  const [forAll, forWomen] = await Promise.all(
    ['any', 'female', 'male'].map((gender) => flat(owner, { gender }))
  )
  expect(await idsFor(woman, group)).toEqual([forAll.id])
  await man.ok.delete(`/groups/${group.id}/members/${man.id}`)
  expect(await idsFor(woman, group)).toEqual([forAll.id, forWomen.id].sort())
})

test("a member's own flat, and one from someone a member has blocked, are out for all", async () => {
  const [one, other, owner] = await Promise.all([flatmate(world), world.join(), world.join()])
  const group = await groupOf([one, other])
  const [offered] = await Promise.all([flat(owner), flat(other)])
  expect(await idsFor(one, group)).toEqual([offered.id])
  await other.ok.put(`/blocks/${owner.id}`)
  expect(await idsFor(one, group)).toEqual([])
})

test('the size parameter lists only flats of that size', async () => {
  const [broker, member] = await Promise.all([world.join({ role: 'broker' }), flatmate(world)])
  const group = await groupOf([member])
  const [expected] = await Promise.all(['4+', '2BHK'].map((size) => flat(broker, { size })))
  const { items } = await member.ok.get(`/groups/${group.id}/flats?size=4%2B`)
  expect(items).toMatchObject([{ listing: { id: expected.id } }])
})
