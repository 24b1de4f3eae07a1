import closeWithGrace from 'close-with-grace'

import { runRelease } from '@/server/entries/release'
import { startServer } from '@/server/runtime'

void runRelease(async (services) => {
  const server = await startServer(services)
  closeWithGrace({ delay: 20_000, logger: false }, async ({ err, signal }) => {
    if (err) services.log.error({ err }, 'stopping after a fault')
    else services.log.info({ signal }, 'stopping')
    await server.close()
  })
})
