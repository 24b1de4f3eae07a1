import fc from 'fast-check'
import { randomUUID } from 'node:crypto'
import { persistStore } from 'redux-persist'
import { expect, onTestFinished, test } from 'vitest'

import { attachDeviceFile, createHttp } from '@/lib/http/axiosHttp'
import type { OpenSocket } from '@/lib/interfaces/socket'
import { socketOpener } from '@/lib/socket/socketIo'
import { fetchStretch } from '@/store/chat/catchUp'
import { keepConnected } from '@/store/chat/connection'
import { messageQueued } from '@/store/chat/outbox'
import { sessionOpened } from '@/store/session/slice'
import { createAppStore } from '@/store/store'
import { listingChat, seenBy } from '@/test/support/chatScenes'
import { startDeployment } from '@/test/support/serverProcess'

const SHORT_TIMEOUTS = { initialRetryMs: 10, maxRetryMs: 100, ackTimeoutMs: 300 }
const UNHURRIED = { timeout: 90_000 }

/** The app's own store, outbox and connection, on storage that outlives it. */
async function openApp(person, url, disk: Map<string, string>, openSocket = socketOpener(url)) {
  const storage = {
    getItem: async (key) => disk.get(key) ?? null,
    setItem: async (key, value) => void disk.set(key, value)
  }
  const store = createAppStore({ storage, http: createHttp(url, attachDeviceFile) } as any)
  let persistor
  await new Promise<void>((resolve) => (persistor = persistStore(store, null, resolve)))
  store.dispatch(
    sessionOpened({ stage: 'member', token: person.token, userId: person.id, me: null })
  )
  const disconnect = keepConnected(store, openSocket, SHORT_TIMEOUTS)
  onTestFinished(disconnect)
  return { ...store, quit: () => Promise.all([disconnect(), persistor.flush()]) }
}

/** Real sockets that, by a seeded draw, drop around a send and lose acknowledgements. */
function unreliable(openSocket: OpenSocket, seed: number) {
  const draws = fc.sample(fc.noBias(fc.nat(999)), { seed, numRuns: 9_973 })
  const faults = { drops: 0, lostAcks: 0 }
  let drawn = 0
  const chance = (perThousand) => draws[drawn++ % draws.length] < perThousand

  const open: OpenSocket = (token, listeners) => {
    const socket = openSocket(token, {
      ...listeners,
      // The echo of one's own message would stand in for its acknowledgement.
      'message:new': () => {},
      'message:ack': (ack) => (chance(30) ? faults.lostAcks++ : listeners['message:ack'](ack))
    })
    function send(message) {
      if (!chance(20)) return socket.send(message)
      if (chance(500)) socket.send(message)
      faults.drops++
      socket.close()
      listeners.end()
    }
    return { ...socket, send }
  }
  return { open, faults }
}

test(
  '1,000 messages arrive once and in order while sockets, acks, the app and the server fail',
  { timeout: 240_000 },
  async () => {
    const deployment = await startDeployment()
    onTestFinished(deployment.close)
    const server = await deployment.startProcess()
    const { owner, seeker, id } = await listingChat(server)
    const { open, faults } = unreliable(socketOpener(server.url), 11)
    const disk = new Map()
    const reader = await openApp(owner, server.url, new Map())
    let writer = await openApp(seeker, server.url, disk, open)
    const waiting = () => writer.getState().outbox.messages.length

    const texts = Array.from({ length: 1_000 }, (_, index) => `Message ${index}`)
    for (const [index, text] of texts.entries()) {
      const createdAt = new Date().toISOString()
      writer.dispatch(
        messageQueued({ conversationId: id, clientId: randomUUID(), text, createdAt })
      )
      if (index === 390) {
        await server.kill()
        await deployment.startProcess({ PORT: server.PORT })
      }
      if (index % 300 === 240) {
        await writer.quit()
        writer = await openApp(seeker, server.url, disk, open)
        expect(waiting()).toBeGreaterThan(0)
      }
      if (index % 25 === 24) await expect.poll(waiting, UNHURRIED).toBeLessThan(20)
    }
    await expect.poll(waiting, UNHURRIED).toBe(0)
    expect(Math.min(faults.drops, faults.lostAcks)).toBeGreaterThan(10)

    const thread = () => reader.getState().chats.threads[id]
    const { lastMessage, unreadCount } = await seenBy(owner, id)
    await expect.poll(() => thread().syncedTo, UNHURRIED).toBe(lastMessage.seq)
    while (thread().hasOlder)
      await reader.dispatch(fetchStretch(id, { before: thread().messages[0].seq }))
    expect(thread().messages.map(({ text }) => text)).toEqual(texts)
    expect(unreadCount).toBe(1_000)

    const stored = []
    for (let cursor = ''; cursor !== null;) {
      const page = await owner.ok.get(`/conversations/${id}/messages?limit=100&cursor=${cursor}`)
      stored.push(...page.items.map(({ text }) => text))
      cursor = page.next
    }
    expect(stored.reverse()).toEqual(texts)
  }
)
