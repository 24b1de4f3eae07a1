import { expect, test } from 'vitest'

import { sharedWorld } from '@/test/support/sharedWorld'

const world = sharedWorld()

test('a reply carries security headers and the id of its log line', async () => {
  const { headers } = await world.visitor.get('/health?q=typed')
  expect(headers.get('x-content-type-options')).toBe('nosniff')
  expect(headers.get('content-security-policy')).toContain("default-src 'self'")
  const logged = () => world.logLines.find((line) => line.includes(headers.get('x-request-id')))
  await expect.poll(logged).toBeDefined()
  expect(JSON.parse(logged())).toMatchObject({ method: 'GET', route: '/health', status: 200 })
  expect(logged()).not.toContain('typed')
})

test.each([
  ['{"phone": ', 400, 'invalid-input'],
  ['', 400, 'invalid-input'],
  [JSON.stringify({ phone: '9'.repeat(100_001) }), 413, 'too-large']
])('a broken or oversized body is refused in the usual shape (%#)', async (body, status, code) => {
  const headers = { 'content-type': 'application/json' }
  const reply = await fetch(`${world.url}/auth/otp/request`, { method: 'POST', headers, body })
  expect([reply.status, (await reply.json()).error.code]).toEqual([status, code])
})

test('the OpenAPI document comes from the contracts, and describes every route', async () => {
  const { paths } = await world.visitor.ok.get('/openapi.json')
  const { rent } = paths['/listings'].post.requestBody.content['application/json'].schema.properties
  expect(rent).toMatchObject({ minimum: 500, maximum: 1_000_000 })
  expect([paths['/health'].get.security, paths['/me'].get.security]).toEqual([
    [],
    [{ session: [] }]
  ])
  expect(
    Object.values(paths)
      .flatMap(Object.values)
      .filter(({ summary }) => !summary)
  ).toEqual([])
})

test('the OpenAPI document describes the error body and the photo upload', async () => {
  const { paths } = await world.visitor.ok.get('/openapi.json')
  const { requestBody, responses } = paths['/listings/{id}/photos'].post
  expect(requestBody.content['multipart/form-data'].schema.required).toEqual(['photo'])
  expect(responses.default.content['application/json'].schema.required).toEqual(['error'])
})
