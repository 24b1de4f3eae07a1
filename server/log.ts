import { DatabaseError } from 'pg'
import { type DestinationStream, type Logger, pino } from 'pino'

import { driverError } from '@/db/faults'

/**
 * An error without what people typed. PostgreSQL's and the JSON parser's messages quote values,
 * so those keep only their codes and names, and a stack keeps only its frames.
 */
export function describeError(thrown: unknown): Record<string, unknown> {
  const error = driverError(thrown)
  if (!(error instanceof Error)) return { type: typeof error }
  const frames = error.stack?.replace(error.message, '').match(/(?<=^\s+)at .+$/gm)
  if (error instanceof DatabaseError) {
    const { code, table, column, constraint, routine } = error
    // Class 42 is a fault in the query's own text, and its message names only that.
    const message = code?.startsWith('42') ? error.message : undefined
    return { type: 'DatabaseError', message, code, table, column, constraint, routine, frames }
  }
  const message = error instanceof SyntaxError ? undefined : error.message
  return { type: error.name, message, code: (error as NodeJS.ErrnoException).code, frames }
}

export function createLog(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: describeError } }, destination)
}
