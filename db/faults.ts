import { DrizzleQueryError } from 'drizzle-orm'
import { DatabaseError } from 'pg'

/** Drizzle wraps the driver's error in one that quotes the query's parameters. */
export function driverError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error
}

/** The name of the constraint that refused a write. */
export function brokenConstraint(error: unknown): string | undefined {
  const cause = driverError(error)
  return cause instanceof DatabaseError ? cause.constraint : undefined
}

export function isDeadlock(error: unknown): boolean {
  const cause = driverError(error)
  return cause instanceof DatabaseError && cause.code === '40P01'
}

/** SQLSTATEs for a lost connection, a deadlock, exhausted resources or a shutdown; socket errors. */
const OUTAGE_CODE = /^(08|40|53|57|55000|ECONN|ETIMEDOUT|EPIPE|ENOTFOUND|EAI_AGAIN|E\w+UNREACH)/
/** pg gives these no code. */
const OUTAGE_MESSAGE = /^Connection terminated|^timeout exceeded|^Query read timeout|not queryable$/

export function isOutage(error: unknown): boolean {
  const { code = '', message = '' } = driverError(error) as NodeJS.ErrnoException
  return OUTAGE_CODE.test(code) || OUTAGE_MESSAGE.test(message)
}
