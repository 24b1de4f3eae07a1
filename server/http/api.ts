import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault
} from 'fastify'
import type { ZodTypeProvider } from 'fastify-type-provider-zod'

import type { Access, Actor } from '@/server/auth/sessions'

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>

declare module 'fastify' {
  interface FastifyRequest {
    /** The signed-in person. Not set on a route whose access is `public`. */
    actor: Actor
  }
  interface FastifyContextConfig {
    /** Who may call the route. Left out, it is `member`. */
    access?: Access | 'public'
    /** A hot route's own `sessionReader`, which reads what it needs along with the session. */
    readSession?: (token: unknown, access: Access) => Promise<Actor>
  }
}
