import { io } from 'socket.io-client'

let numbersGiven = 0
export const nextPhone = () => `+9198${String(++numbersGiven).padStart(8, '0')}`

/** Calls the API over HTTP. Each method gives `{status, body, headers}`; `ok` gives the body or throws. */
export function callerAt(url, token?) {
  async function call(method, route, body?, headers = {}) {
    const json = body !== undefined && !(body instanceof FormData)
    const response = await fetch(url + route, {
      method,
      body: json ? JSON.stringify(body) : body,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(json && { 'content-type': 'application/json' }),
        ...headers
      }
    })
    const isJson = response.headers.get('content-type')?.includes('json')
    const reply: any = await (isJson ? response.json() : response.text())
    return { status: response.status, body: reply, headers: response.headers }
  }

  async function succeed(method, route, body?, headers?) {
    const reply = await call(method, route, body, headers)
    if (reply.status < 300) return reply.body
    throw new Error(`${method} ${route} gave ${reply.status}: ${JSON.stringify(reply.body)}`)
  }

  const methods = (send) => ({
    get: (route, headers?) => send('GET', route, undefined, headers),
    post: (route, body?, headers?) => send('POST', route, body, headers),
    put: (route, body?) => send('PUT', route, body),
    patch: (route, body?) => send('PATCH', route, body),
    delete: (route) => send('DELETE', route)
  })
  return { call, ...methods(call), ok: methods(succeed) }
}

/** Makes people on the server at `url`, through the real sign-in. */
export function peopleAt(url, codeSentTo) {
  const visitor = callerAt(url)
  const sockets = []

  /** A real socket. `socket.heard(event)` lists the payloads received so far. */
  async function connect(token, address = url) {
    const options = { auth: { token }, transports: ['websocket'], reconnection: false }
    const socket = io(address, { ...options, forceNew: true })
    const events = []
    sockets.push(socket)
    socket.onAny((name, payload) => events.push({ name, payload }))
    await new Promise((resolve, reject) =>
      socket.on('connect', resolve).on('connect_error', reject)
    )
    const heard = (event) => events.filter(({ name }) => name === event).map((e) => e.payload)
    return Object.assign(socket, { heard })
  }

  async function signIn(phone = nextPhone()) {
    await visitor.ok.post('/auth/otp/request', { phone })
    const code = await codeSentTo(phone)
    const session = await visitor.ok.post('/auth/otp/verify', { phone, code })
    return {
      ...session,
      ...callerAt(url, session.token),
      id: session.userId,
      phone,
      connect: (address?) => connect(session.token, address)
    }
  }

  /** An onboarded person: a seeker in Wakad unless `profile` says otherwise. */
  async function join({ phone = undefined, ...profile } = {}) {
    const person = await signIn(phone)
    const defaults = { name: 'Sample Person', dob: '1996-04-12', role: 'seeker', locality: 'wakad' }
    return { ...person, ...(await person.ok.post('/me', { ...defaults, ...profile })) }
  }

  const hangUp = () => sockets.forEach((socket) => socket.close())
  return { visitor, connect, signIn, join, hangUp }
}
