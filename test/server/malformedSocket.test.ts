import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { beforeAll, describe, expect, test } from 'vitest'

import { sendOn } from '@/test/support/chat'
import { listingChat } from '@/test/support/chatScenes'
import { sharedWorld } from '@/test/support/sharedWorld'

const world = sharedWorld()

const INVALID_VALUES = Object.entries({
  missing: undefined,
  null: null,
  'a number': 7,
  'an empty string': '',
  'a nested array': [[]],
  'an empty object': {},
  binary: Buffer.from('bytes'),
  'a NUL byte': 'a\0b',
  'a lone surrogate': '\ud83d'
})

let seeker, socket, conversationId

beforeAll(async () => {
  ;({ seeker, id: conversationId } = await listingChat(world))
  socket = await seeker.connect()
})

async function sendPayload(payload) {
  socket.emit('message:send', payload)
  const [ack] = await once(socket, 'message:ack')
  return ack
}

describe.each(INVALID_VALUES)('%s', (_description, value) => {
  test('is refused as the payload of message:send', async () => {
    expect(await sendPayload(value)).toMatchObject({
      clientId: null,
      error: { code: 'invalid-input' }
    })
  })

  test.each(['conversationId', 'clientId', 'text'])('is refused as its %s', async (field) => {
    const payload = { conversationId, clientId: randomUUID(), text: 'Hello', [field]: value }
    expect((await sendPayload(payload)).error).toMatchObject({ code: 'invalid-input', field })
  })

  test('is refused as the payload of share:number', async () => {
    const { error } = await socket.emitWithAck('share:number', value)
    expect(error.code).toBe('invalid-input')
  })

  test('is refused as the handshake token', async () => {
    await expect(world.connect(value)).rejects.toMatchObject({ data: { code: 'signed-out' } })
  })
})

test.each([
  ['share:number without a callback', ['share:number', null]],
  ['share:number with a string as its callback', ['share:number', null, 'callback']],
  ['share:number with only a callback', ['share:number', () => {}]],
  ['an unknown event', ['join', 'user:someone-else']],
  ['an event named error', ['error', 'from the client']]
])('the socket still sends after %s', async (_description, eventArguments) => {
  socket.emit(...eventArguments)
  expect((await sendOn(socket, conversationId, 'Hello')).message.text).toBe('Hello')
})

test('a frame over 100 kB closes only its own socket', async () => {
  const otherSocket = await seeker.connect()
  const text = 'x'.repeat(100_001)
  otherSocket.emit('message:send', { conversationId, clientId: randomUUID(), text })
  await once(otherSocket, 'disconnect')
  expect((await sendOn(socket, conversationId, 'Hello')).message.text).toBe('Hello')
})
