import { expect, test } from 'vitest'

import { POPULAR } from '@/dev/sample/market'
import { seedIfEmpty } from '@/dev/sample/seed'
import { TEST_LOGINS } from '@/dev/testLogins'
import { cautionFor } from '@/domain/fraudCautions'
import { publish } from '@/test/support/listings'
import { sharedWorld } from '@/test/support/sharedWorld'

const world = sharedWorld()

const TALLY = `select count(*)::int as listings, count(distinct locality)::int as localities,
  count(distinct flat_id)::int as flats, count(flat_id)::int as folded,
  (select count(*)::int from search_profile) as seekers,
  (select bool_and(name like '% Sample') from "user") as "allSamples" from listing`

test('a seed that fails midway leaves the database empty', async () => {
  await world.query('alter table listing add constraint reject_all check (false)')
  await expect(seedIfEmpty(world.context)).rejects.toMatchObject({
    cause: { constraint: 'reject_all' }
  })
  await world.query('alter table listing drop constraint reject_all')
  expect(await world.query('select id from "user"')).toEqual([])
})

test('the sample data covers each feature', { timeout: 180_000 }, async () => {
  world.setClock(`${world.day()}T12:00+05:30`)
  await seedIfEmpty(world.context)
  await seedIfEmpty(world.context)

  expect(await world.query(TALLY)).toEqual([
    {
      listings: 402,
      localities: 14,
      flats: POPULAR.length,
      folded: 21,
      seekers: 150,
      allSamples: true
    }
  ])
  await world.settle()
  expect(world.pushes).toEqual([])

  const [seeker, owner, broker] = await Promise.all(
    TEST_LOGINS.map(({ phone }) => world.signIn(phone))
  )
  const itemsAt = async (route) => (await seeker.ok.get(route)).items
  for (const kind of POPULAR) {
    expect((await seeker.ok.get(`/rents?${new URLSearchParams(kind)}`)).spread).not.toBeNull()
  }
  const newest = await itemsAt('/listings/feed?bbox=73.6,18.4,73.9,18.7&limit=20')
  const covers = await Promise.all(
    newest.map(async ({ thumbUrls }) => (await fetch(thumbUrls[0])).text())
  )
  expect(new Set(covers).size).toBe(20)
  expect((await itemsAt('/matches'))[0].score).toBe(100)
  expect((await seeker.ok.get('/me')).workplace).not.toBeNull()
  expect(await itemsAt('/saved')).toHaveLength(4)
  expect((await itemsAt('/flatmates')).length).toBeGreaterThan(10)
  expect((await itemsAt('/groups')).map(({ standing }) => standing).sort()).toEqual([
    'invited',
    'member'
  ])
  const chats = await itemsAt('/conversations')
  expect(chats.some(({ exactPin, unreadCount }) => exactPin && unreadCount)).toBe(true)
  expect(chats.filter(({ lastMessage }) => cautionFor(lastMessage.text))).toHaveLength(1)

  const { items: properties } = await owner.ok.get('/me/listings')
  expect(properties.map(({ daysLeft }) => daysLeft)).toEqual([17, 2])
  const { counts } = await broker.ok.get('/me/listings')
  expect(counts).toMatchObject({ active: 27, paused: 2, expired: 2, let: 2 })

  const room = await publish(owner)
  expect(await world.pushesTo(seeker, 'match')).toMatchObject([{ data: { listingId: room.id } }])
})
