import swagger from '@fastify/swagger'
import { jsonSchemaTransform } from 'fastify-type-provider-zod'
import { z } from 'zod'

import { ERROR_STATUS } from '@/domain/errors'
import { version } from '@/package.json'
import type { Context } from '@/server/context'
import type { Api } from '@/server/http/api'

const errorResponse = z.object({
  error: z.object({
    code: z.enum(Object.keys(ERROR_STATUS)),
    message: z.string(),
    field: z.string().optional()
  })
})

/** Serves an OpenAPI document, generated from the contracts of the routes added after it. */
export async function describeApi(api: Api, { settings }: Context): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Kholi', version },
      servers: [{ url: settings.PUBLIC_URL }],
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } }
    },
    transform(input) {
      const response = {
        200: z.unknown(),
        ...(input.schema.response as object),
        default: errorResponse
      }
      const { schema, url } = jsonSchemaTransform({
        ...input,
        schema: { ...input.schema, response }
      })
      const security = input.route.config?.access === 'public' ? [] : [{ session: [] }]
      return { schema: { ...schema, security }, url }
    }
  })
  api.get(
    '/openapi.json',
    { config: { access: 'public' }, schema: { summary: 'This document' } },
    async () => api.swagger()
  )
}
