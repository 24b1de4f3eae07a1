import { beforeAll, describe, expect, test } from 'vitest'

import { sharedWorld } from '@/test/support/sharedWorld'

const world = sharedWorld()
let newcomer
beforeAll(async () => void (newcomer = await world.signIn()))

describe('place search', () => {
  const search = (typed) => newcomer.get(`/geo/search?q=${encodeURIComponent(typed)}`)

  test.each([
    ['hinjawadi ph 2', 'Hinjewadi Phase 2'],
    ['Hinjewadi Phase-III', 'Hinjewadi Phase 3'],
    ['hinjwadi phase2', 'Hinjewadi Phase 2'],
    ['hinjewadi', 'Hinjewadi Phase 1'],
    ['हिंजवडी फेज ३', 'Hinjewadi Phase 3'],
    ['WAKAD ', 'Wakad'],
    ['wak', 'Wakad'],
    ['wakkad', 'Wakad'],
    ['wakda', 'Wakad'],
    ['anudh', 'Aundh'],
    ['411027', 'Pimple Saudagar'],
    ['411 027', 'Pimple Saudagar'],
    ['Pune 411027', 'Pimple Saudagar'],
    ['Balewadi 411045', 'Balewadi'],
    ['Infosys Phase 2 411057', 'Infosys Phase 2'],
    ['pg near infosys phase 2', 'Infosys Phase 2'],
    ['Wakad, Pune', 'Wakad'],
    ['Flat 4, Sample Towers, Wakad, Pune 411057', 'Wakad'],
    ['pimpale saudagar', 'Pimple Saudagar'],
    ['pimplesaudagar', 'Pimple Saudagar'],
    ['बाणेर', 'Baner'],
    ['banner', 'Baner'],
    ['bawdan', 'Bavdhan'],
    ['mann', 'Maan'],
    ['infosis ph 2', 'Infosys Phase 2'],
    ['tcs', 'TCS Sahyadri Park'],
    ['near bhumkar chauk', 'Bhumkar Chowk'],
    ['dmart aundh', 'D Mart Aundh'],
    ['blue ridge hinjewadi', 'Blue Ridge']
  ])('%s finds %s first', async (typed, name) => {
    expect((await search(typed)).body[0]).toMatchObject({ name, covered: true })
  })

  test.each(['Kothrud', 'Kharadi'])('%s is found, and marked as not covered', async (name) => {
    expect((await search(name)).body[0]).toMatchObject({ name, covered: false, locality: null })
  })

  test.each([
    ['Thergaon 411033', 'Thergaon'],
    ['Pashan, Pune 411021', 'Pashan']
  ])('"%s" finds the named area before a locality with the same PIN code', async (query, name) => {
    expect((await search(query)).body[0]).toMatchObject({ name, covered: false })
  })

  test('"in" is read as the start of a name', async () => {
    expect((await search('in')).body.map(({ name }) => name)).toContain('Infosys Phase 1')
  })

  test.each(['', '   ', '%_\\', '🏠', 'zzzzqqq', 'constructor', 'thane', '411038', '411075'])(
    '"%s" finds nothing',
    async (typed) => expect(await search(typed)).toMatchObject({ status: 200, body: [] })
  )

  test('an overlong query and a signed-out caller are refused', async () => {
    expect((await search('wakad '.repeat(50))).body.error.field).toBe('q')
    expect((await world.visitor.get('/geo/search?q=wakad')).status).toBe(401)
  })
})

describe('area requests', () => {
  const KOTHRUD = { name: ' कोथरूड ', lat: 18.507, lng: 73.808 }
  const storedFor = ({ id }) =>
    world.query('select name, note from area_request where user_id = $1', [id])

  test('one can be sent before onboarding, and repeats count once', async () => {
    const sent = await newcomer.ok.post('/area-requests', { ...KOTHRUD, note: 'Near the depot' })
    expect(sent).toMatchObject({ name: 'कोथरूड', userId: newcomer.id })
    await Promise.all([1, 2, 3].map(() => newcomer.ok.post('/area-requests', KOTHRUD)))
    expect(await storedFor(newcomer)).toEqual([{ name: 'कोथरूड', note: 'Near the depot' }])
  })

  test.each([
    ['name', { name: '  ' }],
    ['lat', { lat: 91 }],
    ['note', { note: 'x'.repeat(501) }]
  ])('a bad %s is refused on that field', async (field, change) => {
    const { status, body } = await newcomer.post('/area-requests', { ...KOTHRUD, ...change })
    expect([status, body.error.field]).toEqual([400, field])
  })

  test('they go with their account', async () => {
    const person = await world.join()
    await person.ok.post('/area-requests', KOTHRUD)
    await world.query('delete from "user" where id = $1', [person.id])
    expect(await storedFor(person)).toEqual([])
  })
})
