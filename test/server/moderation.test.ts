import { readFileSync } from 'node:fs'
import { escapeLiteral } from 'pg'
import { expect, test } from 'vitest'

import { say, socketOf, trySaying } from '@/test/support/chat'
import { listingChat } from '@/test/support/chatScenes'
import { draftWithPhoto } from '@/test/support/listings'
import { saveSearch } from '@/test/support/search'
import { sharedWorld } from '@/test/support/sharedWorld'

const world = sharedWorld()
const page = readFileSync('docs/moderation.md', 'utf8')
const blocks = [...page.matchAll(/```sql\n([^`]+)```/g)].map(([, text]) => text)
const notRun = new Set(blocks)

/** Runs the page's SQL block that holds `phrase`, filling in variables as psql does. */
function moderate(phrase, variables = {}) {
  const block = blocks.find((text) => text.includes(phrase))
  notRun.delete(block)
  return world.query(block.replace(/:'(\w+)'/g, (_, name) => escapeLiteral(variables[name])))
}

const report = (person, targetType, { id }) =>
  person.ok.post('/reports', { targetType, targetId: id, reason: 'fraud' })

test('reports are read with the most reported first, closed, and in time forgotten', async () => {
  const { owner, seeker, listing } = await listingChat(world)
  await report(owner, 'user', seeker)
  const { id } = await report(seeker, 'listing', listing)
  await report(await world.join(), 'user', owner)

  expect(await moderate('reporters')).toMatchObject([
    { id, reported_name: 'Omkar Sample', reporters: 2 },
    { reported_name: 'Omkar Sample' },
    { reported_name: 'Asha Sample', reporters: 1 }
  ])
  const [{ snapshot }] = await moderate('jsonb_pretty', { report_id: id })
  expect(snapshot).toContain(listing.description)

  await moderate('close_report', { report_id: id })
  expect(await moderate('reporters')).toHaveLength(2)
  expect((await report(seeker, 'listing', listing)).id).not.toBe(id)

  await world.query(`update report set closed_at = closed_at - interval '181 days'`)
  await world.runDaily()
  expect(await world.query('select closed_at from report')).toEqual(
    Array(3).fill({ closed_at: null })
  )
})

test('a removed listing is gone for everyone, and its owner cannot bring it back', async () => {
  const { owner, seeker, listing, id } = await listingChat(world)
  await say(seeker, id)
  const filed = await report(seeker, 'listing', listing)

  await moderate('remove_listing', { listing_id: listing.id })

  const route = `/listings/${listing.id}`
  const replies = await Promise.all([
    seeker.get(route),
    owner.patch(route, { status: 'active' }),
    owner.post(`${route}/confirm`),
    owner.post(`${route}/copy`)
  ])
  expect(replies.map(({ status }) => status)).toEqual([404, 404, 404, 404])
  const { pins } = await seeker.ok.get('/listings?bbox=73.6,18.4,73.9,18.7')
  expect(pins.map((pin) => pin.id)).not.toContain(listing.id)
  expect((await trySaying(owner, id)).error.code).toBe('chat-closed')
  expect(await moderate('jsonb_pretty', { report_id: filed.id })).toEqual([])
  expect(await world.pushesTo(owner, 'expiry')).toMatchObject([{ title: 'A listing was removed' }])
})

test('a suspension ends sessions, sockets, listings and search, until it is lifted', async () => {
  const { owner, seeker, listing } = await listingChat(world)
  await saveSearch(owner)
  const socket = await socketOf(owner)

  await moderate('suspend_user', { user_id: owner.id })
  expect((await owner.get('/me')).status).toBe(401)
  await expect.poll(() => socket.connected).toBe(false)
  await expect(world.signIn(owner.phone)).rejects.toThrow('suspended')
  expect((await seeker.get(`/listings/${listing.id}`)).status).toBe(404)
  expect(await moderate('FROM suspension')).toMatchObject([{ user_id: owner.id }])

  await moderate('restore_user', { user_id: owner.id })
  const back = await world.signIn(owner.phone)
  expect((await back.ok.get('/me/search-profile')).active).toBe(false)
  await back.ok.patch(`/listings/${listing.id}`, { status: 'active' })
  expect((await seeker.get(`/listings/${listing.id}`)).status).toBe(200)
})

test('requests that race a suspension cannot publish or resume anything', async () => {
  const owner = await world.join({ role: 'owner' })
  const draft = await draftWithPhoto(owner)
  await saveSearch(owner)
  const moderator = await world.pool.connect()
  await moderator.query(`begin; select suspend_user('${owner.id}', 'Fraud')`)
  const racing = Promise.all([
    owner.patch(`/listings/${draft.id}`, { status: 'active' }),
    owner.put('/me/search-profile', { budgetMax: 20_000 })
  ])
  const waiting = `select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`
  await expect.poll(async () => (await world.query(waiting)).length).toBeGreaterThanOrEqual(2)
  await moderator.query('commit').finally(() => moderator.release())
  await racing

  const state = `select status, active from listing join search_profile on user_id = owner_id
    where owner_id = $1`
  expect(await world.query(state, [owner.id])).toEqual([{ status: 'draft', active: false }])
})

test.each([false, true])(
  'deleting an account escapes no suspension (rejoined: %s)',
  async (rejoins) => {
    const [cheat, victim] = await Promise.all([world.join(), world.join()])
    await report(victim, 'user', cheat)
    await cheat.ok.delete('/me')
    const latest = rejoins ? await world.join({ phone: cheat.phone }) : cheat

    await moderate('suspend_user', { user_id: cheat.id })
    expect((await latest.get('/me')).status).toBe(401)
    await expect(world.signIn(cheat.phone)).rejects.toThrow('suspended')

    await moderate('restore_user', { user_id: cheat.id })
    expect((await world.signIn(cheat.phone)).isNew).toBe(!rejoins)
  }
)

test('area requests are counted by people, under one spelling', async () => {
  const ask = async (name, note?) =>
    (await world.join()).ok.post('/area-requests', { name, note, lat: 18.507, lng: 73.807 })
  await Promise.all([ask('Kharadi'), ask('Kothrud'), ask('Kothrud'), ask('koth rud', 'Near MIT')])
  expect(await moderate('area_demand')).toMatchObject([
    { area: 'Kothrud', people: 3, notes: ['Near MIT'], lat: '18.507' },
    { area: 'Kharadi', people: 1, notes: [] }
  ])
})

test.each(['close_report', 'remove_listing', 'suspend_user', 'restore_user'])(
  '%s refuses an id that names nothing',
  async (action) => {
    const id = crypto.randomUUID()
    const variables = { report_id: id, listing_id: id, user_id: id }
    await expect(moderate(action, variables)).rejects.toThrow(id)
  }
)

test('every SQL block of the page was run', () => {
  expect([...notRun]).toEqual([])
})
