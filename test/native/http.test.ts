import { expect, jest, test } from '@jest/globals'
import { waitFor } from '@testing-library/react-native'

const opened = []

/** Records what axios hands to React Native's networking. */
class RecordedRequest {
  headers = {}
  onloadend = null
  listeners = {}
  upload = {
    removeEventListener: jest.fn(),
    addEventListener: (name, listener) => (this.listeners[name] = listener)
  }
  open = (method, url) => Object.assign(this, { method, url })
  setRequestHeader = (name, value) => (this.headers[name.toLowerCase()] = value)
  getAllResponseHeaders = () => ''
  send = (body) => opened.push(Object.assign(this, { body }))
  abort = jest.fn()
  answer = (status, responseText) => Object.assign(this, { status, responseText }).onloadend()
}

Object.assign(globalThis, {
  XMLHttpRequest: RecordedRequest,
  FormData: jest.requireActual<any>('react-native/Libraries/Network/FormData').default
})
// axios chooses its transport as it loads.
const { attachDeviceFile, createHttp } = jest.requireActual<any>('@/lib/http/axiosHttp')

async function send(request) {
  const result = createHttp('https://kholi.test', attachDeviceFile)(request)
  await waitFor(() => expect(opened).toHaveLength(1))
  return { result, wire: opened.pop() }
}

test('a JPEG goes as a typed multipart file, with progress', async () => {
  const onProgress = jest.fn()
  const upload = { field: 'photo', uri: 'file:///room.jpg', name: 'room.jpg', type: 'image/jpeg' }
  const { result, wire } = await send({ url: '/photos', method: 'POST', upload, onProgress })

  // With no type given, React Native writes the multipart one. Any other fails on Android.
  expect(wire.headers['content-type']).toBeUndefined()
  expect(wire.body.getParts()).toMatchObject([
    { fieldName: 'photo', uri: upload.uri, headers: { 'content-type': 'image/jpeg' } }
  ])
  wire.listeners.progress({ lengthComputable: true, loaded: 1, total: 4 })
  expect(onProgress).toHaveBeenCalledWith(0.25)
  wire.answer(200, '{"id":"p"}')
  expect(await result).toEqual({ data: { id: 'p' } })
})

test('a query holds comma lists and escaped text, and an empty body has no type', async () => {
  const params = { sizes: ['1RK', '4+'], q: 'a&b', types: [], cursor: null, budgetMin: 0 }
  const { wire } = await send({ url: '/x', method: 'POST', params })
  expect(wire.url).toBe('https://kholi.test/x?sizes=1RK%2C4%2B&q=a%26b&budgetMin=0')
  expect(wire.headers['content-type']).toBeUndefined()
  expect(wire.timeout).toBe(15_000)
})

test.each<[string, any]>([
  ['wrong-code', (wire) => wire.answer(401, '{"error":{"code":"wrong-code","message":"No."}}')],
  ['unexpected', (wire) => wire.answer(502, '<html>Bad gateway</html>')],
  ['unexpected', (wire) => wire.answer(504, '{"error":"Gateway Timeout"}')],
  ['offline', (wire) => wire.onerror()],
  ['slow', (wire) => wire.ontimeout()],
  ['cancelled', (_, control) => control.abort()]
])('a failure reads as %s', async (code, happen) => {
  const control = new AbortController()
  const { result, wire } = await send({ url: '/x', signal: control.signal })
  happen(wire, control)
  expect(await result).toEqual({ error: { code, message: expect.any(String) } })
})
