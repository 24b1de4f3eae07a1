import cors from '@fastify/cors'
import helmet from '@fastify/helmet'
import Fastify, { type FastifyBaseLogger, LogController } from 'fastify'
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod'
import { randomUUID } from 'node:crypto'

import { Refusal } from '@/domain/errors'
import { LIMITS } from '@/domain/limits'
import { requireSignIn } from '@/server/auth/guard'
import type { Context } from '@/server/context'
import type { Api } from '@/server/http/api'
import { compressReplies } from '@/server/http/compression'
import { NOT_FOUND, sendError } from '@/server/http/errors'
import { parseJsonBody, parseQueryString } from '@/server/http/parsers'

/** What every route passes through: validation, errors, logging, headers, compression, sign-in. */
export async function apiFrame(context: Context): Promise<Api> {
  const proxyCount = context.settings.TRUST_PROXY
  const api: Api = Fastify({
    loggerInstance: context.log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    trustProxy: proxyCount > 0 && ((_address, hop) => hop < proxyCount),
    bodyLimit: LIMITS.jsonBodyBytes,
    requestTimeout: 120_000,
    routerOptions: { ignoreTrailingSlash: true, querystringParser: parseQueryString },
    return503OnClosing: false,
    frameworkErrors: sendError
  }).withTypeProvider()

  api.setValidatorCompiler(validatorCompiler)
  api.setSerializerCompiler(serializerCompiler)
  api.setErrorHandler(sendError)
  api.setNotFoundHandler(() => {
    throw new Refusal('not-found', NOT_FOUND)
  })

  api.removeAllContentTypeParsers()
  api.addContentTypeParser('*', { parseAs: 'buffer' }, async (_request: unknown, body: Buffer) =>
    parseJsonBody(body)
  )

  // Logs the route pattern and not the URL, whose query may hold a pin or typed text.
  api.addHook('onResponse', (request, reply, done) => {
    const { method, routeOptions } = request
    const ms = Math.round(reply.elapsedTime)
    request.log.info({ method, route: routeOptions.url, status: reply.statusCode, ms }, 'request')
    done()
  })
  api.addHook('onRequest', (request, reply, done) => {
    void reply.header('x-request-id', request.id).header('cache-control', 'no-store')
    done()
  })

  await api.register(helmet, { crossOriginResourcePolicy: { policy: 'cross-origin' } })
  await api.register(cors, { methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'], maxAge: 7_200 })
  await compressReplies(api)
  requireSignIn(api, context)
  return api
}
