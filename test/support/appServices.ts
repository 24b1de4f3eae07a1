import { createHash, randomUUID } from 'node:crypto'

import type { Services } from '@/lib/interfaces/services'
import { chatEmitter } from '@/test/support/chatEmitter'

export const ME = {
  id: '00000000-0000-4000-8000-000000000001',
  phone: '+919800000001',
  name: 'Asha Sample',
  dob: '1999-08-14',
  role: 'seeker',
  gender: 'female',
  locality: 'wakad',
  workplace: null,
  createdAt: '2027-01-01T00:00:00.000Z'
} as const

/** A reply that fails, such as `refusal('offline')`. */
export const refusal = (code, message = code, field?) => ({ error: { code, message, field } })

function channel() {
  const listeners = new Set<(value) => void>()
  return {
    watch(listener) {
      listeners.add(listener)
      return () => void listeners.delete(listener)
    },
    emit: (value) => listeners.forEach((listener) => listener(value))
  }
}

/**
 * The app's services, in memory. `replies` maps `'GET /me'` to a body, a `refusal`, or a function
 * of the request. It is read on each request, so a test may change it as it goes.
 */
export function testServices(replies = {}, overrides: Partial<Services> = {}) {
  const stored = new Map<string, string>()
  const keychain = { token: null }
  const requests = []
  const calls = []
  const socket = chatEmitter()
  const [network, links, taps] = [channel(), channel(), channel()]
  const noted = (name, result?) => async (argument?) => {
    calls.push({ name, argument })
    return result
  }

  const services: Services = {
    config: { apiUrl: 'https://kholi.test', version: '1.0.0', supportContact: 'help@kholi.test' },
    storage: {
      getItem: async (key) => stored.get(key) ?? null,
      setItem: async (key, value) => void stored.set(key, value),
      removeItem: async (key) => void stored.delete(key)
    },
    tokens: {
      read: async () => keychain.token,
      write: async (token) => void (keychain.token = token),
      clear: async () => void (keychain.token = null)
    },
    async http(request) {
      const route = `${request.method ?? 'GET'} ${request.url}`
      requests.push({ ...request, route })
      const reply = route in replies ? replies[route] : refusal('not-found', `No reply to ${route}`)
      const body = await (typeof reply === 'function' ? reply(request) : reply)
      return body?.error ? body : { data: body }
    },
    openSocket: socket.openSocket,
    network,
    links,
    location: { ask: noted('location.ask', false), position: async () => null },
    notifications: {
      permission: async () => 'refused',
      ask: noted('notifications.ask', 'refused'),
      device: async () => ({ platform: 'android', value: 'a-device' }),
      present: noted('notifications.present'),
      setBadge: noted('notifications.setBadge'),
      clear: noted('notifications.clear'),
      watchTaps: taps.watch
    },
    photos: {
      pick: async () => [],
      shelve: noted('photos.shelve'),
      locate: async (name) => `file:///${name}`,
      keepOnly: noted('photos.keepOnly')
    },
    sharing: {
      shareText: noted('sharing.shareText'),
      shareFile: noted('sharing.shareFile', true),
      dial: noted('sharing.dial'),
      openUrl: noted('sharing.openUrl'),
      openSettings: noted('sharing.openSettings')
    },
    crypto: {
      uuid: randomUUID,
      sha256: async (text) => createHash('sha256').update(text).digest('hex')
    },
    crashes: { report: noted('crashes.report') },
    splash: { hide: noted('splash.hide') },
    views: { MapSurface: () => null, DateInput: () => null }
  }
  for (const [name, override] of Object.entries(overrides)) {
    services[name] = typeof override === 'function' ? override : { ...services[name], ...override }
  }

  return {
    services,
    stored,
    keychain,
    socket,
    /** The requests made so far to a route such as `'POST /reports'`. */
    sent: (route) => requests.filter((request) => request.route === route),
    /** The argument of each call so far to a service such as `'sharing.dial'`. */
    called: (name) => calls.filter((call) => call.name === name).map((call) => call.argument),
    setConnected: network.emit,
    openLink: links.emit,
    tapNotification: taps.emit
  }
}
