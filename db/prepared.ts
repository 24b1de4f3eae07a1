import type { Db } from '@/db/connection'

/**
 * Builds a prepared statement on first use, once for each Drizzle session: the pool has one, and
 * the transactions of a connection share another.
 */
export function perDatabase<Statement>(prepare: (db: Db) => Statement): (db: Db) => Statement {
  const statementBySession = new WeakMap<object, Statement>()
  return (db) => {
    const { session } = db._
    if (!statementBySession.has(session)) statementBySession.set(session, prepare(db))
    return statementBySession.get(session)!
  }
}
