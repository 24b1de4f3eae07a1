import { describe, expect, test, vi } from 'vitest'

import { nextPhone } from '@/test/support/people'
import { sharedWorld } from '@/test/support/sharedWorld'

const world = sharedWorld()
const ask = (phone) => world.visitor.post('/auth/otp/request', { phone })
const answer = (phone, code) => world.visitor.post('/auth/otp/verify', { phone, code })
const other = (code) => String((Number(code) + 1) % 1e6).padStart(6, '0')
const times = (count, make) => Promise.all(Array.from({ length: count }, make))
const statuses = (replies) => replies.map(({ status }) => status).sort()

async function sentCode() {
  const phone = nextPhone()
  await ask(phone)
  return { phone, code: world.codes.get(phone) }
}

describe('codes', () => {
  test('every spelling of a number reaches one account', async () => {
    const ids = new Set()
    for (const typed of ['9123456780', '09123456780', '+91 91234 56780', '९१२३४५६७८०']) {
      await ask(typed)
      const code = world.codes.get('+919123456780').replace(/^.../, '$& ')
      const { body } = await answer(typed, code)
      expect(body.isNew).toBe(true)
      ids.add(body.userId)
    }
    expect(ids.size).toBe(1)
  })

  test('a refused number gets its reason on the field', async () => {
    const { status, body } = await ask('+44 7911 123456')
    expect(status).toBe(400)
    expect(body.error).toMatchObject({ field: 'phone', message: expect.stringContaining('+91') })
  })

  test('a code works once, also when answers race', async () => {
    const { phone, code } = await sentCode()
    expect(statuses(await times(4, () => answer(phone, code)))).toEqual([200, 401, 401, 401])
  })

  test('a code allows five tries, also when they race', async () => {
    const { phone, code } = await sentCode()
    const replies = await times(8, () => answer(phone, other(code)))
    expect(statuses(replies)).toEqual([401, 401, 401, 401, 401, 429, 429, 429])
    expect((await answer(phone, code)).body.error.code).toBe('too-many-tries')
  })

  test('the fifth try may be the right one', async () => {
    const { phone, code } = await sentCode()
    await times(4, () => answer(phone, other(code)))
    expect((await answer(phone, code)).status).toBe(200)
  })

  test('a code lasts five minutes', async () => {
    const [early, late] = [await sentCode(), await sentCode()]
    await world.advance({ minutes: 4 })
    expect((await answer(early.phone, early.code)).status).toBe(200)
    await world.advance({ minutes: 1 })
    expect((await answer(late.phone, late.code)).body.error.message).toMatch(/expired/)
  })

  test('a number gets one unused code in 30 seconds and five in an hour', async () => {
    const phone = nextPhone()
    expect(statuses(await times(3, () => ask(phone)))).toEqual([200, 429, 429])
    for (const status of [200, 200, 200, 200, 429]) {
      await world.advance({ seconds: 30 })
      expect((await ask(phone)).status).toBe(status)
    }
    await world.advance({ minutes: 58 })
    expect((await ask(phone)).status).toBe(200)
  })

  test('a failed SMS is a 503 and costs the person nothing', async () => {
    const phone = nextPhone()
    vi.spyOn(world.gateways.sms, 'sendCode').mockRejectedValueOnce(new Error(`bad ${phone}`))
    expect((await ask(phone)).status).toBe(503)
    expect((await ask(phone)).status).toBe(200)
    expect(world.logLines.join()).not.toContain(phone)
  })

  test('guesses at a code whose SMS then fails still count against the limits', async () => {
    const phone = nextPhone()
    vi.spyOn(world.gateways.sms, 'sendCode').mockImplementationOnce(async (_phone, code) => {
      await answer(phone, other(code))
      throw new Error('gateway timeout')
    })
    expect((await ask(phone)).status).toBe(503)
    expect((await ask(phone)).status).toBe(429)
  })

  test('codes and tokens are stored hashed', async () => {
    const { token, phone } = await world.signIn()
    const rows = [
      ...(await world.query('table session')),
      ...(await world.query('table sign_in_code'))
    ]
    const values = rows.flatMap(Object.values)
    for (const secret of [token, phone, world.codes.get(phone)])
      expect(values).not.toContain(secret)
  })
})

describe('sessions', () => {
  test('a token opens only onboarding until that is complete', async () => {
    const first = await world.signIn()
    expect((await first.get('/me')).body.error.code).toBe('onboarding-needed')
    await expect(first.connect()).rejects.toMatchObject({ data: { code: 'onboarding-needed' } })
    await world.join({ phone: first.phone })
    expect((await first.get('/me')).status).toBe(200)
    expect((await world.signIn(first.phone)).isNew).toBe(false)
  })

  test('signing out ends that session and its socket, and no other', async () => {
    const here = await world.join()
    const there = await world.signIn(here.phone)
    const [socketHere, socketThere] = [await here.connect(), await there.connect()]
    await here.ok.post('/auth/sign-out')
    await expect.poll(() => socketHere.connected).toBe(false)
    expect((await here.get('/me')).status).toBe(401)
    expect([(await there.get('/me')).status, socketThere.connected]).toEqual([200, true])
  })

  test('a session deleted in the database loses its socket', async () => {
    const person = await world.join()
    const socket = await person.connect()
    await world.query('delete from session where user_id = $1', [person.id])
    await expect.poll(() => socket.connected).toBe(false)
  })

  test('use keeps a session alive, and 90 idle days end it', async () => {
    const [regular, absent] = [await world.join(), await world.join()]
    await world.advance({ days: 60 })
    await regular.ok.get('/me')
    await world.advance({ days: 30 })
    expect([(await regular.get('/me')).status, (await absent.get('/me')).status]).toEqual([
      200, 401
    ])
  })
})
