import { sql } from 'drizzle-orm'
import { z } from 'zod'

import type { Context } from '@/server/context'
import type { Api } from '@/server/http/api'

export function healthRoute(api: Api, { db }: Context): void {
  api.get(
    '/health',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Whether the database answers',
        response: { 200: z.object({ ok: z.boolean() }) }
      }
    },
    async () => {
      await db.execute(sql`select 1`)
      return { ok: true }
    }
  )
}
