import { escapeIdentifier } from 'pg'

import { connectOrExplain } from '@/db/reach'
import { administer } from '@/dev/scratchDatabase'

/** An empty schema of this name marks a database as the dev entry's own. */
const MARK = 'kholi_dev_mark'

/** Creates the dev database if need be and marks it. Refuses one that holds someone else's data. */
export async function claimDatabase(databaseUrl: string): Promise<string> {
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1))
  if (!name) throw new Error('End DATABASE_URL with a database name, such as /kholi_dev.')
  const existing = await administer('select from pg_database where datname = $1', [name])
  if (!existing.rowCount) {
    await administer(`create database ${escapeIdentifier(name)} template template0 encoding 'UTF8'`)
  }

  const client = await connectOrExplain(databaseUrl)
  try {
    const { rowCount: foreign } = await client.query(
      `select from pg_tables
      where schemaname not in ('pg_catalog', 'information_schema') and to_regnamespace($1) is null`,
      [MARK]
    )
    if (foreign) {
      throw new Error(
        `The database "${name}" holds data that npm run dev did not create, so it was left alone.\n` +
          'Point DATABASE_URL at a new or empty database.'
      )
    }
    await client.query(`create schema if not exists ${MARK}`)
    return name
  } finally {
    await client.end()
  }
}
