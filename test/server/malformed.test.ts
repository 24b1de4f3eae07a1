import { expect, test } from 'vitest'

import { busyLife } from '@/test/support/busyLife'
import { requestsInto, send } from '@/test/support/everyRoute'
import { sharedWorld } from '@/test/support/sharedWorld'

const world = sharedWorld()

const NOBODY = '00000000-0000-4000-8000-000000000000'
const ODD_IN = {
  params: ['a\0b', "%'\\", 'constructor', '9'.repeat(99), NOBODY],
  query: ['', 'a\0b', '0000-01-01', 2 ** 31, 1e-320, ['a', 'b']],
  body: ['a\0b', '\ud83d', '0000-01-01', NOBODY, 2 ** 31, 1e-320, null, {}, [null]]
}

/** Cursors of each shape that a list uses, holding what PostgreSQL would choke on. */
const ODD_CURSORS = [-1, 1e-320, 2 ** 53 - 1, 1e308, '0000-01-01T00:00:00.000Z']
  .flatMap((odd) => [odd, [odd, NOBODY], [50, odd, NOBODY]])
  .map((key) => Buffer.from(JSON.stringify(key)).toString('base64url'))

/** The request with one thing wrong, for each field that it has or that its route documents. */
function* spoil(request, operation, tried) {
  const documented = {
    params: [],
    query: (operation.parameters ?? []).filter((p) => p.in === 'query').map(({ name }) => name),
    body: Object.keys(operation.requestBody?.content['application/json']?.schema.properties ?? {})
  }
  for (const [part, names] of Object.entries(documented)) {
    for (const name of new Set([...names, ...Object.keys(request[part] ?? {})])) {
      const field = `${request.route} ${part}.${name}`
      const oddities = tried.has(field) ? [] : ODD_IN[part]
      tried.add(field)
      for (const odd of name === 'cursor' ? [...oddities, ...ODD_CURSORS] : oddities) {
        yield { ...request, [part]: { ...request[part], [name]: odd } }
      }
    }
  }
  if (request.body) for (const body of [undefined, null, 'text', []]) yield { ...request, body }
}

test('no malformed input to any route gives a server error', async () => {
  const life = await busyLife(world)
  const { paths } = await world.visitor.ok.get('/openapi.json')
  const failures = []
  const tried = new Set()
  let refusals = 0

  for (const request of await requestsInto(life)) {
    const [method, pattern] = request.route.split(' ')
    const operation = paths[pattern.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()]
    const attempts = spoil(request, operation, tried)
    const lane = async () => {
      for (const attempt of attempts) {
        const { status, body } = await send(life.zoya, attempt)
        if (status === 400 && body.error.message) refusals++
        if (status >= 500) failures.push(JSON.stringify(attempt))
      }
    }
    await Promise.all([lane(), lane(), lane(), lane()])
  }

  expect(failures).toEqual([])
  expect(refusals).toBeGreaterThan(1_000)
})
