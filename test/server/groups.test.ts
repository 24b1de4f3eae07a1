import { describe, expect, test } from 'vitest'

import { flatmate, flatmates, groupOf, joinToken } from '@/test/support/flatmates'
import { sharedWorld } from '@/test/support/sharedWorld'

const world = sharedWorld()
const at = (group, rest = '') => `/groups/${group.id}${rest}`
const invite = (member, group, { id }) => member.post(at(group, '/invites'), { userId: id })
const codeOf = ({ status, body }) => body.error?.code ?? status

describe('a group', () => {
  test('starts with its creator, who alone renames it', async () => {
    const [creator, friend, stranger] = await flatmates(world, 3)
    const group = await groupOf([creator, friend], { name: '  वाकड Three ' })
    expect(group).toMatchObject({
      name: 'वाकड Three',
      createdBy: creator.id,
      memberIds: [creator.id, friend.id],
      freePlaces: 2
    })
    expect(codeOf(await friend.patch(at(group), { name: 'Mine' }))).toBe('not-allowed')
    await creator.ok.patch(at(group), { name: 'Baner Three' })
    await creator.ok.patch(at(group), { budgetMax: 50_000 })
    await creator.ok.patch(at(group), {})
    expect(await friend.ok.get(at(group))).toMatchObject({ name: 'Baner Three', budgetMax: 50_000 })
    for (const route of ['', '/flats'])
      expect((await stranger.get(at(group, route))).status).toBe(404)
    for (const route of ['/join', '/links'])
      expect((await stranger.post(at(group, route))).status).toBe(404)
  })

  test.each([
    ['name', { name: '   ' }],
    ['name', { name: 'Call 91234 56780' }],
    ['name', { name: 'a'.repeat(81) }],
    ['budgetMax', { budgetMax: 499 }],
    ['budgetMax', { budgetMax: 'plenty' }]
  ])('refuses a bad %s beside its field: %j', async (field, details) => {
    const person = await world.join()
    const reply = await person.post('/groups', { name: 'Sample', budgetMax: 30_000, ...details })
    expect([reply.status, reply.body.error.field]).toEqual([400, field])
  })

  test('is listed, page by page, for members and invited people', async () => {
    const [one, other] = await flatmates(world, 2)
    const [own, theirs] = [await groupOf([one]), await groupOf([other])]
    await groupOf([other])
    await invite(other, theirs, one)
    const first = await one.ok.get('/groups?limit=1')
    expect(first.items).toMatchObject([{ id: theirs.id, standing: 'invited' }])
    expect(await one.ok.get(`/groups?limit=1&cursor=${first.next}`)).toMatchObject({
      items: [{ id: own.id, standing: 'member' }],
      next: null
    })
  })
})

describe('invites', () => {
  test('push once, and take the consent of the invited person', async () => {
    const creator = await flatmate(world, { name: 'Asha Sample' })
    const guest = await flatmate(world, { name: 'Bina Sample' })
    const group = await groupOf([creator])
    await Promise.all([invite(creator, group, guest), invite(creator, group, guest)])
    expect(await world.pushesTo(guest)).toMatchObject([
      {
        body: expect.stringContaining('Asha invited you'),
        data: { kind: 'invite', groupId: group.id }
      }
    ])
    expect((await creator.ok.get(at(group))).memberIds).toEqual([creator.id])
    expect((await guest.get(at(group, '/flats'))).status).toBe(404)
    expect(codeOf(await creator.post(at(group, `/requests/${guest.id}/approve`)))).toBe('not-found')

    const joins = await Promise.all([1, 2].map(() => guest.ok.post(at(group, '/join'))))
    expect(joins.map(({ memberIds }) => memberIds)).toEqual(Array(2).fill([creator.id, guest.id]))
    expect(await world.pushesTo(creator)).toMatchObject([{ body: 'Bina joined the group.' }])
    expect(codeOf(await invite(creator, group, guest))).toBe('not-allowed')
  })

  test('go only to a match', async () => {
    const creator = await flatmate(world, { search: { gender: 'female' } })
    const group = await groupOf([creator])
    const others = [
      await flatmate(world, { gender: 'male' }),
      await world.join(),
      { id: crypto.randomUUID() }
    ]
    for (const other of others)
      expect(codeOf(await invite(creator, group, other))).toBe('not-matched')
  })

  test('hold a place until they are declined or withdrawn', async () => {
    const [creator, member, first, second, fifth] = await flatmates(world, 5)
    const group = await groupOf([creator, member])
    await invite(creator, group, first)
    await invite(member, group, second)
    const refused = await invite(creator, group, fifth)
    expect([refused.status, refused.body.error.code]).toEqual([403, 'group-full'])
    expect((await first.ok.get(at(group))).invites).toMatchObject([{ userId: first.id }])

    expect(codeOf(await member.delete(at(group, `/invites/${first.id}`)))).toBe('not-allowed')
    expect(codeOf(await second.delete(at(group, `/invites/${first.id}`)))).toBe('not-found')
    await first.ok.delete(at(group, `/invites/${first.id}`))
    await member.ok.delete(at(group, `/invites/${second.id}`))
    for (const gone of [first, second])
      expect((await gone.post(at(group, '/join'))).status).toBe(404)
    expect((await invite(creator, group, fifth)).body.freePlaces).toBe(1)
  })

  test('end with a block between the person and any member', async () => {
    const [creator, member, guest] = await flatmates(world, 3)
    const group = await groupOf([creator, member])
    await invite(creator, group, guest)
    await guest.ok.put(`/blocks/${member.id}`)
    expect((await creator.ok.get(at(group))).invites).toEqual([])
    expect(codeOf(await invite(member, group, guest))).toBe('not-matched')
    expect(codeOf(await invite(creator, group, guest))).toBe('not-allowed')
  })

  test('never bring together two invited people with a block between them', async () => {
    const [creator, one, other] = await flatmates(world, 3)
    const group = await groupOf([creator])
    await one.ok.put(`/blocks/${other.id}`)
    for (const guest of [one, other]) await invite(creator, group, guest)
    const joins = await Promise.all([one, other].map((guest) => guest.post(at(group, '/join'))))
    expect(joins.map(codeOf).sort()).toEqual([200, 'not-allowed'])
  })
})

test('a fifth is refused when invites, joins and approvals race', async () => {
  const [creator, invited, ...others] = await flatmates(world, 8)
  for (let round = 0; round < 4; round++) {
    const group = await groupOf([creator])
    const token = await joinToken(creator, group)
    await invite(creator, group, invited)
    const asking = others.filter((_, index) => (index + round) % 2)
    for (const friend of asking) await friend.ok.post(`/group-links/${token}/requests`)

    const [joined, ...replies] = await Promise.all([
      invited.post(at(group, '/join')),
      ...others.map((other) =>
        asking.includes(other)
          ? creator.post(at(group, `/requests/${other.id}/approve`))
          : invite(creator, group, other)
      )
    ])
    expect(joined.status).toBe(200)
    expect(replies.map(codeOf).sort()).toEqual([200, 200, ...Array(4).fill('group-full')])
    const { members, invites } = await creator.ok.get(at(group))
    expect(members.length + invites.length).toBe(4)
  }
})

describe('leaving', () => {
  test('only the creator removes someone else', async () => {
    const [creator, second, third] = await flatmates(world, 3)
    const group = await groupOf([creator, second, third])
    expect(codeOf(await second.delete(at(group, `/members/${third.id}`)))).toBe('not-allowed')
    await creator.ok.delete(at(group, `/members/${third.id}`))
    expect((await third.get(at(group))).status).toBe(404)
    expect((await second.ok.get(at(group))).memberIds).toEqual([creator.id, second.id])
  })

  test('the longest-standing member takes over, and the last one out ends the group', async () => {
    const [creator, second, third, guest] = await flatmates(world, 4)
    const group = await groupOf([creator, second, third])
    await invite(creator, group, guest)
    await creator.ok.delete(at(group, `/members/${creator.id}`))
    expect(await third.ok.get(at(group))).toMatchObject({ createdBy: second.id, invites: [] })

    await world.query('delete from "user" where id = $1', [second.id])
    expect(await third.ok.get(at(group))).toMatchObject({
      createdBy: third.id,
      memberIds: [third.id]
    })

    await third.ok.delete(at(group, `/members/${third.id}`))
    expect(await world.query('select from flatmate_group where id = $1', [group.id])).toEqual([])
  })

  test('when several go at once, whoever stays runs the group', async () => {
    const people = await flatmates(world, 4)
    const [creator, second, third, last] = people
    const [kept, emptied] = [await groupOf(people), await groupOf([creator, third])]
    await Promise.all([
      ...[kept, emptied].flatMap((group) =>
        [creator, third].map((one) => one.ok.delete(at(group, `/members/${one.id}`)))
      ),
      world.query('delete from "user" where id = $1', [second.id])
    ])
    expect(await last.ok.get(at(kept))).toMatchObject({ createdBy: last.id, memberIds: [last.id] })
    expect(await world.query('select from flatmate_group where id = $1', [emptied.id])).toEqual([])
  })
})

describe('an Idempotency-Key', () => {
  const postGroup = (creator, name) =>
    creator.ok.post('/groups', { name, budgetMax: 45_000 }, { 'Idempotency-Key': 'first' })

  test('creates one group from parallel requests', async () => {
    const creator = await world.join()
    await Promise.all([1, 2, 3].map(() => postGroup(creator, 'Wakad Three')))
    expect((await creator.ok.get('/groups')).items).toHaveLength(1)
  })

  test('applies the details of a retry to the same group', async () => {
    const creator = await world.join()
    const { id } = await postGroup(creator, 'Wakad Three')
    expect(await postGroup(creator, 'Baner Three')).toMatchObject({ id, name: 'Baner Three' })
  })

  test('is scoped to its user', async () => {
    const firstGroup = await postGroup(await world.join(), 'Wakad Three')
    const secondGroup = await postGroup(await world.join(), 'Wakad Three')
    expect(secondGroup.id).not.toBe(firstGroup.id)
  })
})
