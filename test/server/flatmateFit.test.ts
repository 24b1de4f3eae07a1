import fc from 'fast-check'
import { expect, test } from 'vitest'

import { areFlatmatesMatched } from '@/server/flatmates/fit'
import { sharedWorld } from '@/test/support/sharedWorld'

const world = sharedWorld()
const GENDERS = ['female', 'female', 'female', 'male', 'male', 'male', 'other', 'female']

const mostly = (usual, ...rare) => fc.constantFrom(...Array(7).fill(usual), ...rare)
const amount = fc.oneof(
  { weight: 6, arbitrary: fc.integer({ min: 8, max: 16 }).map((step) => step * 1_250) },
  { weight: 1, arbitrary: fc.integer({ min: 500, max: 10_00_000 }) }
)
const anySearch = fc.record({
  budget: fc.tuple(amount, amount).map((ends) => ends.sort((a, b) => a - b)),
  days: fc.option(fc.oneof(fc.integer({ min: -9, max: 30 }), fc.integer({ min: 0, max: 70 }))),
  localities: fc.subarray(['wakad', 'baner', 'maan']),
  sizes: fc.subarray(['1BHK', '2BHK', '4+']),
  food: fc.constantFrom('veg', 'any'),
  gender: mostly('any', 'male', 'female'),
  wantsFlatmate: mostly(true, false),
  active: mostly(true, false)
})

/** The rule, worked out apart from the server's code. Undefined for a pair that is not matched. */
function oracle(a, b) {
  const open = (one, other) =>
    one.wantsFlatmate && one.active && ['any', other.person.gender].includes(one.gender)
  if (a === b || !open(a, b) || !open(b, a)) return undefined
  const [[low, high], [wideLow, wideHigh]] = [a.budget, b.budget].sort(
    (one, other) => one[1] - one[0] - (other[1] - other[0])
  )
  const clamp = (value, least, most) => Math.min(most, Math.max(least, value))
  const inside = clamp(high, wideLow, wideHigh) - clamp(low, wideLow, wideHigh)
  const budget = low === high ? Number(wideLow <= low && low <= wideHigh) : inside / (high - low)
  const gap = Math.abs(Math.max(0, a.days) - Math.max(0, b.days))
  const share = (one, other) =>
    Number(!one.length || !other.length || one.some((item) => other.includes(item)))
  const sum =
    30 * budget +
    (20 * (45 - clamp(gap, 7, 45))) / 38 +
    25 * share(a.localities, b.localities) +
    15 * Number(a.food === b.food) +
    10 * share(a.sizes, b.sizes)
  const score = Math.round(sum + 1e-10)
  return score >= 50 ? score : undefined
}

async function everyPage(person, cursor = '') {
  const { items, next } = await person.ok.get(`/flatmates?limit=3&cursor=${cursor}`)
  return next ? [...items, ...(await everyPage(person, next))] : items
}

test('fit is symmetric, equals the rule, and pages best first with nobody missed', async () => {
  const people = await Promise.all(GENDERS.map((gender) => world.join({ gender })))
  const searches = fc.array(anySearch, { minLength: people.length, maxLength: people.length })
  const scoresSeen = new Set()

  const property = fc.asyncProperty(searches, async (drawn) => {
    const seekers = drawn.map((search, index) => ({ ...search, person: people[index] }))
    await Promise.all(
      seekers.map(({ person, budget: [budgetMin, budgetMax], days, ...rest }) => {
        const moveIn = days === null ? null : world.day(days)
        return person.ok.put('/me/search-profile', { ...rest, budgetMin, budgetMax, moveIn })
      })
    )
    const lists = await Promise.all(people.map((person) => everyPage(person)))
    const scoreOf = (i, j) => lists[i].find(({ userId }) => userId === people[j].id)?.score

    for (const [i, list] of lists.entries()) {
      const expected = seekers.map((other) => oracle(seekers[i], other))
      expect(people.map((_, j) => scoreOf(i, j))).toEqual(people.map((_, j) => scoreOf(j, i)))
      expect(people.map((_, j) => scoreOf(i, j))).toEqual(expected)
      expect(list.map(({ score }) => score)).toEqual(expected.filter(Boolean).sort((a, b) => b - a))
      const matched = await areFlatmatesMatched(world.db, people[i].id, people[0].id, world.day())
      expect(matched).toBe(expected[0] !== undefined)
      list.forEach(({ score }) => scoresSeen.add(score))
    }
  })
  await fc.assert(property, { seed: 32, numRuns: 50, unbiased: true })
  expect(scoresSeen.size).toBeGreaterThan(45)
})
