import { once } from 'node:events'
import { afterAll, beforeAll, expect, test } from 'vitest'

import { say } from '@/test/support/chat'
import { listingChat } from '@/test/support/chatScenes'
import { cuttableLinkTo } from '@/test/support/cuttableLink'
import { startDeployment } from '@/test/support/serverProcess'

let deployment, conversationId, ownerSocket, signedOutSocket

// A message and a sign-out reach one server while the other, which has the sockets, has no database.
beforeAll(async () => {
  deployment = await startDeployment()
  const proxy = await cuttableLinkTo(deployment.database.url)
  const [healthyServer, isolatedServer] = await Promise.all([
    deployment.startProcess(),
    deployment.startProcess({ DATABASE_URL: proxy.url })
  ])
  const { owner, seeker, id } = await listingChat(healthyServer)
  const otherUser = await healthyServer.join()
  conversationId = id
  ownerSocket = await owner.connect(isolatedServer.url)
  signedOutSocket = await otherUser.connect(isolatedServer.url)
  await Promise.all([once(ownerSocket, 'message:new'), say(seeker, conversationId, 'Before')])

  proxy.cut()
  await say(seeker, conversationId, 'During the outage')
  await otherUser.ok.post('/auth/sign-out')
  proxy.mend()
})
afterAll(() => deployment.close())

test('a socket that missed a message is told to read its conversation again', async () => {
  await expect.poll(() => ownerSocket.heard('conversation:changed')).toEqual([{ conversationId }])
})

test('a socket whose session ended during the outage is disconnected', async () => {
  await expect.poll(() => signedOutSocket.connected).toBe(false)
})

test('a socket with a valid session stays connected', () => {
  expect(ownerSocket.connected).toBe(true)
})
