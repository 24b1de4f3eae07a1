import fc from 'fast-check'
import { describe, expect, test } from 'vitest'

import { draftWithPhoto, listingBody, nextPin, publish } from '@/test/support/listings'
import { uploadPhoto } from '@/test/support/pictures'
import { sharedWorld } from '@/test/support/sharedWorld'

const world = sharedWorld()
const times = (count, make) => Promise.all(Array.from({ length: count }, make))
const statuses = (replies) => replies.map(({ status }) => status).sort()
const setStatus = (person, { id }, status) => person.patch(`/listings/${id}`, { status })
const activeCount = async (person) => (await person.ok.get('/me/listings')).counts.active
const expire = (id) =>
  world.query(`update listing set status = 'expired' where id = $1 and status = 'active'`, [id])

describe('under parallel requests', () => {
  test.each([
    ['seeker', 5],
    ['owner', 5],
    ['broker', 30]
  ])('the role %s gets %i active listings and no more', async (role, cap) => {
    const person = await world.join({ role })
    const drafts = await times(cap + 3, () => draftWithPhoto(person))
    const replies = await Promise.all(drafts.map((draft) => setStatus(person, draft, 'active')))
    const refusals = replies.flatMap(({ body }) => body.error ?? [])
    expect(refusals.map(({ code }) => code)).toEqual(Array(3).fill('listing-cap'))
    expect(refusals[0].message).toMatch(new RegExp(`${cap} active listings.*Pause one`))
    expect(await activeCount(person)).toBe(cap)
  })

  test('of a publish, a resume, a confirmation and an edit to the same listing, one wins', async () => {
    const person = await world.join({ role: 'owner' })
    const pin = nextPin()
    const paused = await publish(person, pin)
    await setStatus(person, paused, 'paused')
    const expired = await publish(person, pin)
    await expire(expired.id)
    const draft = await draftWithPhoto(person, pin)
    const dearer = await publish(person, { ...pin, rent: 14_000 })
    const replies = await Promise.all([
      setStatus(person, draft, 'active'),
      setStatus(person, paused, 'active'),
      person.post(`/listings/${expired.id}/confirm`),
      person.patch(`/listings/${dearer.id}`, { rent: 12_000 })
    ])
    expect(statuses(replies)).toEqual([200, 409, 409, 409])
  })

  test('a broker cannot both publish a sixth listing and stop being a broker', async () => {
    const broker = await world.join({ role: 'broker' })
    await times(5, () => publish(broker))
    const sixth = await draftWithPhoto(broker)
    for (let round = 0; round < 4; round++) {
      const race = [
        () => setStatus(broker, sixth, 'active'),
        () => broker.patch('/me', { role: 'owner' })
      ]
      const replies = await Promise.all((round % 2 ? race.reverse() : race).map((send) => send()))
      expect(statuses(replies)).toEqual([200, 403])
      await setStatus(broker, sixth, 'paused')
      await broker.ok.patch('/me', { role: 'broker' })
    }
  })
})

test('the database holds the gate against plain SQL too', async () => {
  const broker = await world.join({ role: 'broker' })
  const pin = nextPin()
  await draftWithPhoto(broker, pin)
  await Promise.all([publish(broker, pin), times(5, () => publish(broker))])
  const run = (statement) => expect(world.query(statement, [broker.id])).rejects
  await run(`update "user" set role = 'owner' where id = $1`).toMatchObject({
    constraint: 'listing_cap'
  })
  await run(`update listing set status = 'active' where owner_id = $1`).toMatchObject({
    constraint: 'listing_no_duplicate'
  })
})

/** The rules, written apart from the server's table: the status before, the request, the status after. */
const MOVES = {
  draft: { active: 'active', edit: 'draft' },
  active: { paused: 'paused', let: 'let', confirm: 'active', edit: 'active' },
  paused: { active: 'active', edit: 'paused' },
  expired: { confirm: 'active', edit: 'expired' },
  let: {}
}

function predict(model, target, action, rent) {
  if (action === target.status) return { after: target }
  const status = MOVES[target.status][action]
  if (!status) return { code: 'forbidden-change' }
  const after = { ...target, status, rent: action === 'edit' ? rent : target.rent }
  const others = model.filter((other) => other !== target && other.status === 'active')
  if (status !== 'active') return { after }
  if (others.some((other) => other.rent === after.rent)) return { code: 'duplicate-listing' }
  return others.length < 5 ? { after } : { code: 'listing-cap' }
}

test('random actions never break a state, cap or duplicate rule', async () => {
  const RENTS = [6, 7, 8, 9, 10, 11, 12, 13].map((thousands) => thousands * 1_000)
  const weights = { active: 12, confirm: 4, edit: 4, paused: 2, age: 2 }
  const actions = Object.entries(weights).flatMap(([action, weight]) => Array(weight).fill(action))
  const step = fc.record({
    action: fc.constantFrom(...actions, 'let', 'draft', 'expired', 'replace'),
    index: fc.nat(RENTS.length - 1),
    rent: fc.constantFrom(...RENTS)
  })
  const outcomes = new Set()

  async function play(steps) {
    const [person, pin] = [await world.join({ role: 'owner' }), nextPin()]
    const drafts = await Promise.all(RENTS.map((rent) => draftWithPhoto(person, { ...pin, rent })))
    const model = drafts.map(({ id, rent, status }) => ({ id, rent, status }))
    for (const { action, index, rent } of steps) {
      const target = model[index]
      const route = `/listings/${target.id}`
      if (action === 'age') {
        await expire(target.id)
        if (target.status === 'active') target.status = 'expired'
      } else if (action === 'replace') {
        const taken = model.some((other) => other.status === 'active' && other.rent === rent)
        const { status, body } = await person.post('/listings', listingBody({ ...pin, rent }))
        expect(status).toBe(taken ? 409 : 200)
        if (taken) continue
        await Promise.all([uploadPhoto(person, body.id), person.ok.delete(route)])
        model[index] = { id: body.id, rent, status: 'draft' }
      } else {
        const { code, after = target } = predict(model, target, action, rent)
        const { body } = await (action === 'confirm'
          ? person.post(`${route}/confirm`)
          : person.patch(route, action === 'edit' ? { rent } : { status: action }))
        expect(body.error?.code).toBe(code)
        outcomes.add(code ?? `${target.status} to ${after.status}`)
        model[index] = after
      }
    }
    const stored = await world.query('select id, rent, status from listing where owner_id = $1', [
      person.id
    ])
    expect(new Set(stored)).toEqual(new Set(model))
  }

  const plays = fc.noBias(fc.array(step, { minLength: 60, maxLength: 60 }))
  await fc.assert(fc.asyncProperty(plays, play), { seed: 21, numRuns: 5, endOnFailure: true })
  expect([...outcomes]).toEqual(
    expect.arrayContaining([
      'forbidden-change',
      'duplicate-listing',
      'listing-cap',
      'paused to active',
      'expired to active',
      'active to let'
    ])
  )
})
