import type { Area } from '@/server/area'
import { announceAtOnce, type Change, type HourEnd } from '@/server/matching/news/atOnce'
import { announceDaily, endQuietHours } from '@/server/matching/news/summaries'
import { matchingRoutes } from '@/server/matching/routes'
import { deliverBatch, type PushBatch } from '@/server/push/batches'

export const matchingArea: Area = {
  routes: matchingRoutes,
  tasks: (context) => ({
    announce: (payload) => announceAtOnce(context, payload as Change),
    'sum-up-hour': (payload) => {
      const { side, endsAt } = payload as HourEnd
      return endQuietHours(context, side, new Date(endsAt))
    },
    'push-batch': (payload, { job }) => deliverBatch(context, payload as PushBatch, job.attempts)
  }),
  daily: announceDaily
}
