import { sql } from 'drizzle-orm'
import { afterEach, beforeEach, expect, test } from 'vitest'

import { drizzleOn, openPool } from '@/db/connection'
import { createScratchDatabase } from '@/dev/scratchDatabase'

let database, pool, observerPool

beforeEach(async () => {
  database = await createScratchDatabase()
  pool = openPool({ connectionString: database.url, max: 1, query_timeout: 500 }, () => {})
  observerPool = openPool({ connectionString: database.url, max: 1 }, () => {})
})

afterEach(async () => {
  await Promise.all([pool.end(), observerPool.end()])
  await database.drop()
})

test('a connection that fails on BEGIN frees its slot in the pool', async () => {
  const db = drizzleOn(pool)
  pool.once('acquire', (client) => client.connection.stream.destroy())

  await expect(db.transaction(async () => {})).rejects.toThrow('begin')

  expect(pool.totalCount).toBe(0)
})

test('a connection whose ROLLBACK timed out is not reused', async () => {
  const db = drizzleOn(pool)
  await observerPool.query('create table entry (label text); select pg_advisory_lock(1)')
  const blockedTransaction = db.transaction(async (tx) => {
    await tx.execute(sql`insert into entry values ('abandoned')`)
    await tx.execute(sql`select pg_advisory_xact_lock(1)`)
  })
  await expect(blockedTransaction).rejects.toThrow('rollback')
  await observerPool.query('select pg_advisory_unlock(1)')

  await db.execute(sql`insert into entry values ('acknowledged')`)

  expect((await observerPool.query('table entry')).rows).toEqual([{ label: 'acknowledged' }])
})

test('a transaction that is aborted by a deadlock runs again', async () => {
  let attemptCount = 0

  await drizzleOn(pool).transaction(async (tx) => {
    if (++attemptCount === 1) await tx.execute(sql`do 'begin raise deadlock_detected; end'`)
  })

  expect(attemptCount).toBe(2)
})
