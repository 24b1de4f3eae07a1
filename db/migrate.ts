import { drizzle } from 'drizzle-orm/node-postgres'
import { migrate } from 'drizzle-orm/node-postgres/migrator'
import { runMigrations } from 'graphile-worker'
import path from 'node:path'

import { connectOrExplain } from '@/db/reach'

/** Applies pending migrations. Servers that start together take turns. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = await connectOrExplain(databaseUrl)
  try {
    await client.query(`select pg_advisory_lock(hashtext('kholi:migrate'))`)
    await runMigrations({ connectionString: databaseUrl })
    await migrate(drizzle(client), { migrationsFolder: path.join(__dirname, 'migrations') })
  } finally {
    await client.end()
  }
}
