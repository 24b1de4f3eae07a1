import { ERROR_STATUS, type ErrorCode } from '@/domain/errors'

const MESSAGES = {
  offline: 'You are offline. Check your connection and try again.',
  slow: 'Kholi is taking too long to answer. Try again.',
  cancelled: 'That was cancelled.',
  unexpected: 'Something went wrong. Try again.'
}

/** The server's refusal, or the reason that no answer came. Its message is fit to show. */
export type Failure = { code: ErrorCode | keyof typeof MESSAGES; message: string; field?: string }

export function localFailure(code: keyof typeof MESSAGES): Failure {
  return { code, message: MESSAGES[code] }
}

/** Whether sending the very same request again may work. */
export function isPassing(failure: Failure | null): boolean {
  return ['offline', 'slow', 'unexpected', 'unavailable', 'internal'].includes(failure?.code ?? '')
}

/** Reads whatever a query holds as its error, or `unwrap()` threw. */
export function failureOf(error: unknown): Failure {
  const code = (error as Partial<Failure> | undefined)?.code ?? ''
  return code in ERROR_STATUS || code in MESSAGES ? (error as Failure) : localFailure('unexpected')
}
