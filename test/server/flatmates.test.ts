import { beforeEach, expect, test } from 'vitest'

import { flatmate, flatmates } from '@/test/support/flatmates'
import { saveSearch } from '@/test/support/search'
import { sharedWorld } from '@/test/support/sharedWorld'

const world = sharedWorld()
beforeEach(() => world.query('delete from search_profile'))

const listOf = async (person) => (await person.ok.get('/flatmates')).items
const idsFor = async (person) => (await listOf(person)).map(({ userId }) => userId)

test('a card holds what opting in promises, and nothing more', async () => {
  const year = Number(world.day().slice(0, 4))
  const viewer = await flatmate(world, { search: { localities: ['wakad', 'baner'], food: 'veg' } })
  const priya = await flatmate(world, {
    name: 'प्रिया Samplekar',
    dob: `${year - 24}-01-01`,
    search: {
      budgetMin: 12_000,
      budgetMax: 18_000,
      moveIn: world.day(26),
      localities: ['baner', 'aundh'],
      sizes: ['2BHK'],
      flatmateNote: 'Early riser'
    }
  })
  expect(await listOf(viewer)).toEqual([
    {
      userId: priya.id,
      score: 18 + 10 + 25 + 0 + 10,
      firstName: 'प्रिया',
      age: 24,
      gender: 'female',
      budgetMin: 12_000,
      budgetMax: 18_000,
      moveIn: world.day(26),
      localities: ['baner', 'aundh'],
      food: 'any',
      note: 'Early riser',
      inCommon: {
        budget: { min: 12_000, max: 15_000 },
        daysApart: 26,
        localities: ['baner'],
        food: null,
        sizes: ['2BHK']
      }
    }
  ])
})

test.each([
  ['one exact amount inside the range', { budgetMin: 15_000, budgetMax: 15_000 }, 100],
  ['one exact amount outside it', { budgetMin: 15_001, budgetMax: 15_001 }, 70],
  ['ranges that only touch', { budgetMin: 15_000, budgetMax: 20_000 }, 70],
  ['half a point, which rounds up', { budgetMin: 14_750, budgetMax: 20_000 }, 72],
  ['no localities, which means any', { localities: [] }, 100],
  ['a date long past', { moveIn: '2020-01-01' }, 100],
  ['exactly the threshold', { budgetMin: 16_000, budgetMax: 20_000, moveIn: '2099-01-01' }, 50],
  ['less than the threshold', { budgetMin: 16_000, budgetMax: 20_000, localities: ['maan'] }]
])('fit with %s', async (_, search, score = undefined) => {
  const [viewer] = await Promise.all([flatmate(world), flatmate(world, { search })])
  expect((await listOf(viewer))[0]?.score).toBe(score)
})

test('opting out, pausing and a change of gender each take effect for both', async () => {
  const wishes = { wantsFlatmate: true, gender: 'female' }
  const [one, other] = await Promise.all([flatmate(world, { search: wishes }), flatmate(world)])
  const both = async () => [...(await idsFor(one)), ...(await idsFor(other))]
  for (const change of [{ wantsFlatmate: false }, { active: false }]) {
    await saveSearch(one, { ...wishes, ...change })
    expect(await both()).toEqual([])
  }
  await saveSearch(one, wishes)
  expect(await both()).toEqual([other.id, one.id])
  await other.ok.patch('/me', { gender: 'male' })
  expect(await both()).toEqual([])
})

test('someone with no search sees nobody', async () => {
  await flatmate(world)
  expect(await listOf(await world.join())).toEqual([])
})

test('a dismissal hides one side, survives an edit, and can be undone', async () => {
  const [one, other] = await flatmates(world, 2)
  await one.ok.post(`/flatmates/${other.id}/dismiss`)
  await one.ok.post(`/flatmates/${other.id}/dismiss`)
  await saveSearch(other, { wantsFlatmate: true, budgetMax: 16_000 })
  expect([await idsFor(one), await idsFor(other)]).toEqual([[], [one.id]])
  await one.ok.delete(`/flatmates/${other.id}/dismiss`)
  expect(await idsFor(one)).toEqual([other.id])
  expect((await one.post(`/flatmates/${crypto.randomUUID()}/dismiss`)).status).toBe(404)
})

test('a block hides both sides until it is undone', async () => {
  const [one, other] = await flatmates(world, 2)
  await one.ok.put(`/blocks/${other.id}`)
  expect([await idsFor(one), await idsFor(other)]).toEqual([[], []])
  await one.ok.delete(`/blocks/${other.id}`)
  expect(await idsFor(other)).toEqual([one.id])
})
