import { randomBytes } from 'node:crypto'
import type { QueryResult } from 'pg'

import { connectOrExplain } from '@/db/reach'
import { siblingDatabaseUrl } from '@/dev/databaseUrl'

export type ScratchDatabase = { name: string; url: string; drop: () => Promise<void> }

/** Runs one statement on the server's maintenance database. */
export async function administer(statement: string, values?: unknown[]): Promise<QueryResult> {
  const client = await connectOrExplain(siblingDatabaseUrl('postgres'))
  return client.query(statement, values).finally(() => client.end())
}

/** A throwaway database for a test or a benchmark. */
export async function createScratchDatabase(template = 'template0'): Promise<ScratchDatabase> {
  const name = `kholi_scratch_${randomBytes(6).toString('hex')}`
  await administer(`create database ${name} template ${template} encoding 'UTF8'`)
  return {
    name,
    url: siblingDatabaseUrl(name),
    drop: async () => void (await administer(`drop database ${name} with (force)`))
  }
}
