import { expect, test } from 'vitest'

import { openBackend } from '@/server/runtime'
import { userRoom } from '@/server/socket/rooms'
import { sharedWorld } from '@/test/support/sharedWorld'

const EVENT_COUNT = 50
const world = sharedWorld()

test('a closing backend relays the events that it has already emitted', async () => {
  const user = await world.join()
  const socket = await user.connect()
  const backend = await openBackend(world.context)
  for (let index = 0; index < EVENT_COUNT; index++) {
    backend.context.io.to(userRoom(user.id)).emit('notice', { index })
  }
  await backend.close()
  await expect.poll(() => socket.heard('notice')).toHaveLength(EVENT_COUNT)
})
