import { once } from 'node:events'
import { connect } from 'node:net'
import { expect, onTestFinished, test, vi } from 'vitest'
import { WebSocket } from 'ws'

import { nextPhone } from '@/test/support/people'
import { startDeployment } from '@/test/support/serverProcess'
import { startWorld } from '@/test/support/world'

test('SIGTERM exits with 0 although clients have stopped responding', async () => {
  const deployment = await startDeployment()
  onTestFinished(deployment.close)
  const server = await deployment.startProcess()
  const tcpSocket = connect(Number(server.PORT), '127.0.0.1')
  const webSocket = new WebSocket(`${server.url}/socket.io/?EIO=4&transport=websocket`)
  onTestFinished(() => webSocket.terminate())
  await Promise.all([once(tcpSocket, 'connect'), once(webSocket, 'open')])
  webSocket.pause()

  expect(await server.kill('SIGTERM')).toBe(0)
})

test('a request in flight outlasts the idle connections and gets its response', async () => {
  const world = await startWorld()
  let finishSending
  const sendCode = vi
    .spyOn(world.gateways.sms, 'sendCode')
    .mockReturnValue(new Promise((resolve) => (finishSending = resolve)))
  const idleSocket = connect(Number(new URL(world.url).port), '127.0.0.1').resume()
  const response = world.visitor.post('/auth/otp/request', { phone: nextPhone() })
  await expect.poll(() => sendCode).toHaveBeenCalled()

  const closing = world.close()
  await once(idleSocket, 'close')
  finishSending()

  expect((await response).status).toBe(200)
  await closing
})
