import { expect, test } from 'vitest'

import { busyLife, digitsOf, foundIn, pinOf, WORDS } from '@/test/support/busyLife'
import { socketOf } from '@/test/support/chat'
import { listingBody } from '@/test/support/listings'
import { nextPhone } from '@/test/support/people'
import { sharedWorld } from '@/test/support/sharedWorld'

const world = sharedWorld()
const errorsLogged = () => world.logLines.filter((line) => JSON.parse(line).level >= 50).length

/** Runs something that fails inside the server, and waits for its line in the log. */
async function provoke(failure) {
  const before = errorsLogged()
  await failure()
  await expect.poll(errorsLogged).toBeGreaterThan(before)
}

test('no number, code, token, message or true pin reaches a push or the log', async () => {
  const { zoya, friend, invitee, landlord, room, link, chat } = await busyLife(world)
  const newcomer = { phone: nextPhone() }
  const unstored = listingBody()
  await world.visitor.get(`/g/${link}`)
  await zoya.get(`/geo/search?q=${digitsOf(zoya)}`)
  await zoya.get(`/listings/feed?sort=distance&near=${pinOf(room)}`)
  await zoya.get(`/nowhere/${zoya.token}`)
  await fetch(`${world.url}/auth/otp/request`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: `{"phone": x${digitsOf(zoya)}`
  })
  await world.advance({ days: 22 })
  await world.runDaily()

  // PostgreSQL's errors quote the row, and Drizzle's quote the parameters.
  await world.query(`create function spill() returns trigger language plpgsql as
    $$ begin raise 'refused %', new using detail = new::text; end $$`)
  for (const table of ['"user"', 'listing', 'message']) {
    await world.query(
      `create trigger spill before insert on ${table} for each row execute function spill()`
    )
  }
  await provoke(() => expect(world.signIn(newcomer.phone)).rejects.toThrow('500'))
  await provoke(() => zoya.post('/listings', unstored))
  await provoke(async () => {
    const message = { conversationId: chat.id, clientId: crypto.randomUUID(), text: WORDS.zoya }
    return (await socketOf(zoya)).emit('message:send', message)
  })

  const quoting = (...values) => Promise.reject(new Error(`Refused: ${JSON.stringify(values)}`))
  world.gateways.sms.sendCode = world.gateways.push.register = quoting
  await provoke(() => world.visitor.post('/auth/otp/request', { phone: friend.phone }))
  await provoke(() => friend.put('/me/device', { value: 'device-of-a-friend', platform: 'ios' }))

  const people = [zoya, friend, invitee, landlord]
  const secrets = [
    ...[...people, newcomer].map(digitsOf),
    ...people.map(({ token }) => token),
    ...[room, unstored].flatMap(pinOf),
    ...Object.values(WORDS),
    'device-of',
    link
  ]
  const jobErrors = await world.query('select last_error from graphile_worker.jobs')
  const log = world.logLines.map((line) => ({ ...JSON.parse(line), pid: 0, hostname: '' }))
  const written = [log, world.pushes, jobErrors]
  expect(foundIn(written, secrets)).toEqual([])
  expect(JSON.stringify(written)).not.toMatch(
    new RegExp(`\\b(${[...world.codes.values()].join('|')})\\b`)
  )
  expect(new Set(world.pushes.map(({ data }) => data.kind))).toEqual(
    new Set(['match', 'message', 'expiry', 'invite'])
  )
})
