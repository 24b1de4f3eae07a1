import { beforeAll, describe, expect, test } from 'vitest'

import { listingBody, publish } from '@/test/support/listings'
import { sharedWorld } from '@/test/support/sharedWorld'

const world = sharedWorld()
let owner, listing

beforeAll(async () => {
  owner = await world.join({ role: 'owner' })
  listing = await publish(owner)
})

async function sendRawBody(method, path, contentType, body) {
  const headers = { authorization: `Bearer ${owner.token}`, 'content-type': contentType }
  const response = await fetch(world.url + path, { method, headers, body })
  return { status: response.status, body: await response.json() }
}

describe('request bodies', () => {
  test.each(['application/json', 'application/x-www-form-urlencoded', 'text/plain'])(
    'an empty body of type %s is accepted where none is needed',
    async (contentType) => {
      const confirmation = await sendRawBody('POST', `/listings/${listing.id}/confirm`, contentType)
      const deletion = await sendRawBody('DELETE', `/saved/${listing.id}`, contentType)
      expect([confirmation.status, deletion.status]).toEqual([200, 200])
    }
  )

  test('JSON is read despite a byte order mark and the default Content-Type of curl', async () => {
    const json = '\ufeff{"name": "José Sample"}'
    const { body } = await sendRawBody('PATCH', '/me', 'application/x-www-form-urlencoded', json)
    expect(body.name).toBe('José Sample')
  })

  test('a body in another encoding is refused with the expected encoding', async () => {
    const bytes = Buffer.from('{"name": "José Sample"}', 'latin1')
    const { status, body } = await sendRawBody('PATCH', '/me', 'application/json', bytes)
    expect([status, body.error.message]).toEqual([400, expect.stringContaining('UTF-8')])
  })

  test('a client that is still uploading an oversized body receives the 413', async () => {
    const { status, headers } = await owner.patch('/me', { name: 'x'.repeat(5_000_000) })
    expect(status).toBe(413)
    expect(headers.get('connection')).not.toBe('close')
  })

  test('unknown and read-only fields are ignored', async () => {
    const extraFields = { status: 'active', ownerId: 'someone-else', colour: 'blue' }
    const draft = await owner.ok.post('/listings', listingBody(extraFields))
    expect(draft).toMatchObject({ status: 'draft', ownerId: owner.id })
  })
})

describe('URLs', () => {
  test.each([
    ['blank parameters', '/listings?budgetMin=&budgetMax=&moveIn=&food=%20&types=&bbox='],
    ['a repeated list parameter', '/listings?types=pg&types=room&types=flat'],
    ['a trailing slash', '/listings/']
  ])('the map finds the listing with %s', async (_description, url) => {
    expect((await owner.ok.get(url)).pins).toMatchObject([{ id: listing.id }])
  })

  test.each([
    ['GET', '/conversations/unknown'],
    ['DELETE', '/listings/unknown'],
    ['PUT', '/blocks/unknown']
  ])('%s %s is a 404', async (method, path) => {
    expect((await owner.call(method, path)).status).toBe(404)
  })
})
