import { afterAll, beforeAll, beforeEach } from 'vitest'

import { startWorld, type World } from '@/test/support/world'

/** One server for all the tests of a file or a `describe`. A failing test prints its errors. */
export function sharedWorld(variables = {}) {
  const world = {} as World
  beforeAll(async () => void Object.assign(world, await startWorld(variables)))
  beforeEach(({ onTestFailed }) => {
    const from = world.logLines.length
    onTestFailed(() => {
      const errors = world.logLines.slice(from).filter((line) => JSON.parse(line).level >= 50)
      console.error(errors.slice(0, 3).join(''))
    })
  })
  afterAll(() => world.close())
  return world
}
