import { bigserial, customType, pgTable } from 'drizzle-orm/pg-core'

import { moment } from '@/db/columns'

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' })

/** Socket.IO's Postgres adapter parks here what is too large for NOTIFY. */
export const socketAttachment = pgTable('socket_attachment', {
  id: bigserial({ mode: 'number' }).primaryKey(),
  createdAt: moment().defaultNow(),
  payload: bytea()
})
