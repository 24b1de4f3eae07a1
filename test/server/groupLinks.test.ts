import { expect, test } from 'vitest'

import { flatmate, flatmates, groupOf, joinToken } from '@/test/support/flatmates'
import { sharedWorld } from '@/test/support/sharedWorld'

const world = sharedWorld()
const open = (person, token) => person.get(`/group-links/${token}`)
const ask = (person, token) => person.post(`/group-links/${token}/requests`)

test('a friend with no search or gender asks, and joins once the creator approves', async () => {
  const [creator, member] = await flatmates(world, 2)
  const friend = await world.join({ name: 'Chitra Sample' })
  const group = await groupOf([creator, member])
  const token = await joinToken(member, group)
  const approval = `/groups/${group.id}/requests/${friend.id}/approve`

  const { body: seen } = await open(friend, token)
  expect(seen.standing).toBe('visitor')
  expect(seen.members[0]).toEqual({
    userId: creator.id,
    firstName: 'Sample',
    age: null,
    gender: null
  })
  const asked = await Promise.all([ask(friend, token), ask(friend, token)])
  expect(asked.map(({ body }) => body.standing)).toEqual(['asked', 'asked'])
  const pushes = await world.pushesTo(creator, 'invite')
  expect(pushes.filter(({ body }) => body === 'Chitra asked to join.')).toHaveLength(1)

  expect((await friend.post(`/groups/${group.id}/join`)).status).toBe(404)
  expect((await friend.post(approval)).status).toBe(404)
  expect((await member.post(approval)).status).toBe(403)
  expect((await member.ok.get(`/groups/${group.id}`)).requests).toEqual([])
  expect(await creator.ok.get(`/groups/${group.id}`)).toMatchObject({
    requests: [{ userId: friend.id, name: 'Chitra Sample' }],
    freePlaces: 2
  })

  const { members } = await creator.ok.post(approval)
  expect(members.at(-1)).toEqual({
    userId: friend.id,
    firstName: 'Chitra',
    age: null,
    gender: null
  })
  expect(await world.pushesTo(friend, 'invite')).toHaveLength(1)
  expect((await friend.get(`/groups/${group.id}/flats`)).status).toBe(200)
})

test('a request can be refused, or taken back', async () => {
  const [creator, friend] = await flatmates(world, 2)
  const group = await groupOf([creator])
  const token = await joinToken(creator, group)
  for (const closer of [creator, friend]) {
    await ask(friend, token)
    expect((await friend.ok.get('/groups')).items).toMatchObject([{ standing: 'asked' }])
    await closer.ok.delete(`/groups/${group.id}/requests/${friend.id}`)
    expect((await friend.ok.get('/groups')).items).toEqual([])
  }
})

test('nobody can ask to join a full group', async () => {
  const [fourth, fifth, ...three] = await flatmates(world, 5)
  const group = await groupOf(three)
  const token = await joinToken(three[0], group)
  await three[0].ok.post(`/groups/${group.id}/invites`, { userId: fourth.id })
  expect((await open(fifth, token)).body.freePlaces).toBe(0)
  expect((await ask(fifth, token)).body.error.code).toBe('group-full')
  expect((await ask(fourth, token)).body.standing).toBe('invited')
})

test('a link stops working for a blocked person, when its sharer leaves, and after a week', async () => {
  const [creator, member, friend, blocked] = await flatmates(world, 4)
  const group = await groupOf([creator, member])
  const [token, membersToken] = [await joinToken(creator, group), await joinToken(member, group)]
  const refusal = async (person, link) => (await ask(person, link)).body.error?.code

  await member.ok.put(`/blocks/${blocked.id}`)
  expect(await refusal(blocked, token)).toBe('link-expired')
  await member.ok.delete(`/groups/${group.id}/members/${member.id}`)
  expect(await refusal(friend, membersToken)).toBe('link-expired')
  expect(await refusal(friend, 'made-up')).toBe('link-expired')

  await world.advance({ days: 6, hours: 23 })
  expect((await open(friend, token)).status).toBe(200)
  await world.advance({ hours: 1 })
  expect(await refusal(friend, token)).toBe('link-expired')
  await world.runDaily()
  expect(await world.query('select from group_link')).toEqual([])
})

test('a token is neither stored nor logged', async () => {
  const creator = await flatmate(world)
  const token = await joinToken(creator, await groupOf([creator]))
  await open(creator, token)
  expect(JSON.stringify([await world.query('table group_link'), world.logLines])).not.toContain(
    token
  )
})
