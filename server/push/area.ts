import type { Area } from '@/server/area'
import type { PushToken } from '@/server/gateways'
import { deliverPush } from '@/server/push/deliver'
import { syncDevice } from '@/server/push/devices'
import type { Push } from '@/server/push/queue'
import { pushRoutes } from '@/server/push/routes'

export const pushArea: Area = {
  routes: pushRoutes,
  tasks: (context) => ({
    push: (payload, { job }) => deliverPush(context, payload as Push, job.attempts),
    'sync-device': (payload) => syncDevice(context, payload as PushToken)
  })
}
