import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify'
import { ZodError } from 'zod'

import { brokenConstraint, isOutage } from '@/db/faults'
import { ERROR_STATUS, type ErrorBody, Refusal } from '@/domain/errors'
import { LIMITS } from '@/domain/limits'

const TOO_LARGE = `That is too large. A request holds up to ${LIMITS.jsonBodyBytes / 1000} kB, and a photo up to ${LIMITS.photoBytes / 2 ** 20} MB.`

/** What to tell the caller about any failure, over HTTP or the socket. */
export function explain(error: unknown): ErrorBody {
  if (error instanceof Refusal) return error.body
  if (error instanceof ZodError) {
    const [{ message, path }] = error.issues
    return { code: 'invalid-input', message, field: path[0]?.toString() }
  }
  const { validation, statusCode = 500, message } = error as FastifyError
  if (validation) {
    const [first] = validation
    const field = first.instancePath.split('/')[1] || undefined
    return { code: 'invalid-input', message: first.message ?? message, field }
  }
  if (statusCode === 413) return { code: 'too-large', message: TOO_LARGE }
  if (statusCode < 500) return { code: 'invalid-input', message }
  if (isOutage(error)) {
    return { code: 'unavailable', message: 'Kholi is unavailable for a moment. Try again shortly.' }
  }
  // A foreign key fails when its record is deleted between a request's check and its write.
  if (brokenConstraint(error)?.endsWith('_fk')) {
    return { code: 'not-found', message: 'That is no longer there.' }
  }
  return { code: 'internal', message: 'Something went wrong on our side. Try again.' }
}

export function sendError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const body = explain(error)
  const status = ERROR_STATUS[body.code]
  if (status >= 500) request.log.error({ err: error }, 'request failed')
  void reply.code(status).type('application/json').send({ error: body })
}
