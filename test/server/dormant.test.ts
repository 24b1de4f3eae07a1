import { expect, test } from 'vitest'

import { callerAt } from '@/test/support/people'
import { sharedWorld } from '@/test/support/sharedWorld'

const world = sharedWorld()

async function returnAfter(days) {
  const before = await world.join({ name: 'Old Holder', dob: '1990-05-17' })
  await world.advance({ days })
  return { before, caller: await world.signIn(before.phone) }
}

test('89 idle days ask for nothing more', async () => {
  const { before, caller } = await returnAfter(89)
  expect(caller).toMatchObject({ needsBirthDate: false, userId: before.id })
})

test('after 90 idle days nothing shows until the birth date is given', async () => {
  const { before, caller } = await returnAfter(90)
  expect(caller).toMatchObject({ needsBirthDate: true, userId: null, isNew: false })
  expect((await caller.get('/me')).body.error.code).toBe('birth-date-needed')
  const overwrite = await caller.post('/me', { name: 'New', dob: '1990-05-17', role: 'seeker' })
  expect(overwrite.status).toBe(403)
  await expect(caller.connect()).rejects.toMatchObject({ data: { code: 'birth-date-needed' } })
  expect((await world.signIn(before.phone)).needsBirthDate).toBe(true)

  const { token } = await caller.ok.post('/auth/birth-date', { dob: '1990-05-17' })
  expect((await callerAt(world.url, token).ok.get('/me')).name).toBe('Old Holder')
})

test('there are five tries in all, across parallel requests and new sign-ins', async () => {
  const { before, caller } = await returnAfter(90)
  const guesses = [1, 2, 3, 4, 5, 6, 7].map((day) =>
    caller.post('/auth/birth-date', { dob: `1990-05-0${day}` })
  )
  const statuses = (await Promise.all(guesses)).map(({ status }) => status).sort()
  expect(statuses).toEqual([403, 403, 403, 403, 429, 429, 429])
  const again = await world.signIn(before.phone)
  expect((await again.post('/auth/birth-date', { dob: '1990-05-17' })).status).toBe(429)
})

test('starting afresh takes the number and the sessions from the old account, not its data', async () => {
  const { before, caller } = await returnAfter(90)
  const fresh = await caller.ok.post('/auth/start-afresh')
  expect(fresh.isNew).toBe(true)
  expect(fresh.userId).not.toBe(before.id)
  expect((await world.signIn(before.phone)).userId).toBe(fresh.userId)
  const [old] = await world.query('select name, phone from "user" where id = $1', [before.id])
  expect(old).toEqual({ name: 'Old Holder', phone: null })
  expect(await world.query('select from session where user_id = $1', [before.id])).toEqual([])
})

test('an account in use cannot be started afresh', async () => {
  const person = await world.join()
  expect((await person.post('/auth/start-afresh')).status).toBe(403)
  expect((await person.ok.get('/me')).phone).toBe(person.phone)
})
