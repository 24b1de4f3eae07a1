import type { FastifyRequest } from 'fastify'

import { sessionReader } from '@/server/auth/sessions'
import type { Context } from '@/server/context'
import type { Api } from '@/server/http/api'

function readBearerToken(request: FastifyRequest): string | undefined {
  return request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1]
}

/** Every route needs an onboarded person, unless its `config.access` asks for less. */
export function requireSignIn(api: Api, context: Context): void {
  const actorOf = sessionReader(context)
  api.decorateRequest('actor')
  api.addHook('onRequest', async (request) => {
    const { access = 'member', readSession = actorOf } = request.routeOptions.config
    if (access === 'public' || request.is404) return
    request.actor = await readSession(readBearerToken(request), access)
  })
}
