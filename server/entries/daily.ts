import { runRelease } from '@/server/entries/release'
import { runDaily } from '@/server/jobs/daily'
import { sendPendingNotices } from '@/server/jobs/notices'
import { openBackend } from '@/server/runtime'

void runRelease(async (services) => {
  const { context, pool, close } = await openBackend(services)
  await runDaily(context)
  await sendPendingNotices(context, pool)
  await close()
  // The gateway module may hold a connection or timer that keeps the event loop alive.
  process.exit(0)
})
