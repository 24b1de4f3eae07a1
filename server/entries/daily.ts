import { runRelease } from '@/server/entries/release'
import { runDaily } from '@/server/jobs/daily'
import { runDueJobs } from '@/server/jobs/runner'
import { openBackend } from '@/server/runtime'

void runRelease(async (services) => {
  const { context, pool, close } = await openBackend(services)
  await runDaily(context)
  await runDueJobs(context, pool)
  await close()
})
