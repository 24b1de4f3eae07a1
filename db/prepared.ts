import type { Db } from '@/db/connection'

/** Lets a service keep a prepared statement: it is built on first use, once for each database. */
export function perDatabase<Statement>(prepare: (db: Db) => Statement): (db: Db) => Statement {
  const prepared = new WeakMap<Db, Statement>()
  return (db) => {
    if (!prepared.has(db)) prepared.set(db, prepare(db))
    return prepared.get(db)!
  }
}
