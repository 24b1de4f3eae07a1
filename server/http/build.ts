import { AREAS } from '@/server/areas'
import type { Context } from '@/server/context'
import type { Api } from '@/server/http/api'
import { apiFrame } from '@/server/http/frame'
import { healthRoute } from '@/server/http/health'
import { describeApi } from '@/server/http/openapi'

/** The whole HTTP API, not yet listening. */
export async function buildApi(context: Context): Promise<Api> {
  const api = await apiFrame(context)
  await describeApi(api, context)
  healthRoute(api, context)
  for (const area of AREAS) await area.routes?.(api, context)
  return api
}
