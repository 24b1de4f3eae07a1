import { beforeAll, expect, test } from 'vitest'

import { busyLife, digitsOf, foundIn, pinOf, WORDS } from '@/test/support/busyLife'
import { revealedChat } from '@/test/support/chat'
import { requestsInto, send, watchRoutes } from '@/test/support/everyRoute'
import { flatmate } from '@/test/support/flatmates'
import { sharedWorld } from '@/test/support/sharedWorld'

const OPEN_TO_ALL = /^GET \/(health|openapi|\.well-known|[lg]\/|photos)|^POST \/auth\/otp/

const served = watchRoutes()
const world = sharedWorld()
let life
let secrets

beforeAll(async () => {
  life = await busyLife(world)
  const { zoya, friend, invitee, pest, landlord, room, elsewhere } = life
  const hashes = await world.query(
    'select dedup_hash as hash from listing union select phone_hash from "user"'
  )
  secrets = [
    ...[zoya, friend, invitee, pest, landlord].map(digitsOf),
    ...[room, elsewhere].flatMap(pinOf),
    ...hashes.map(({ hash }) => hash),
    ...Object.values(WORDS),
    zoya.dob
  ]
})

/** Calls every route and checks each reply. Gives the routes that answered with success. */
async function walk(caller, records = life) {
  const answered = []
  for (const request of await requestsInto(records)) {
    const { status, body, headers } = await send(caller, request)
    expect.soft(foundIn([body, [...headers]], secrets), request.route).toEqual([])
    expect.soft(status, request.route).toBeOneOf([200, 401, 403, 404])
    if (status === 200) answered.push(request.route)
  }
  return answered
}

test('the walk covers every route that the server has', async () => {
  const walked = new Set((await requestsInto(life)).map(({ route }) => route))
  expect([...served].sort(), 'Add it to test/support/everyRoute.ts').toEqual([...walked].sort())
})

test('a signed-out caller reaches only the public routes, and finds no number or pin', async () => {
  const answered = await walk(world.visitor)
  expect(answered.filter((route) => !OPEN_TO_ALL.test(route))).toEqual([])
  expect(answered).toContain('GET /l/:id')
})

test('a newcomer reaches only onboarding, place search, area requests and sign-out', async () => {
  const newcomer = await world.signIn()
  const requests = (await requestsInto(life)).filter(({ route }) => route !== 'POST /me')
  const answered = []
  for (const request of requests.filter(({ route }) => !OPEN_TO_ALL.test(route))) {
    if ((await send(newcomer, request)).status !== 403) answered.push(request.route)
  }
  expect(answered).toEqual(['GET /geo/search', 'POST /area-requests', 'POST /auth/sign-out'])
})

test('a stranger finds no number or pin, and changes nothing of anyone else', async () => {
  const recordsOf = async (person) => (await person.ok.get('/me/export')).records
  const before = await recordsOf(life.zoya)
  expect(await walk(await flatmate(world))).toContain('GET /listings/:id')
  expect(await recordsOf(life.zoya)).toEqual(before)
})

test('a blocked user finds no number or pin, although they once saw both', async () => {
  const { zoya, room } = life
  const blocked = await flatmate(world)
  const chat = await revealedChat(blocked, zoya, room.id)
  expect(foundIn(chat, secrets)).toEqual([digitsOf(zoya), ...pinOf(room)])
  await blocked.ok.put(`/saved/${room.id}`)
  await zoya.ok.put(`/blocks/${blocked.id}`)

  const answered = await walk(blocked, { ...life, chat })
  expect(answered).toContain('GET /conversations/:id')
  expect(answered).not.toContain('GET /listings/:id')
})
