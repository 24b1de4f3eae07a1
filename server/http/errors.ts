import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify'
import { ZodError } from 'zod'

import { brokenConstraint, isOutage } from '@/db/faults'
import { ERROR_STATUS, type ErrorBody, Refusal } from '@/domain/errors'
import { LIMITS } from '@/domain/limits'

export const NOT_FOUND = 'There is nothing at this address.'
const TOO_LARGE = `That is too large. A request holds up to ${LIMITS.jsonBodyBytes / 1000} kB, and a photo up to ${LIMITS.photoBytes / 2 ** 20} MB.`

/** Maps any thrown `error` to the error body that an HTTP or socket client receives. */
export function explain(error: unknown): ErrorBody {
  if (error instanceof Refusal) return error.body
  if (error instanceof ZodError) {
    const [{ message, path }] = error.issues
    return { code: 'invalid-input', message, field: path[0]?.toString() }
  }
  const { validation, validationContext, statusCode = 500, message } = error as FastifyError
  // Ids are opaque to clients, so a malformed one in the path is an unknown one.
  if (validationContext === 'params') return { code: 'not-found', message: NOT_FOUND }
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
  // Fastify would close the connection during the upload, and the client would see EPIPE, not 413.
  if (status === 413) void reply.removeHeader('connection')
  void reply.code(status).type('application/json').send({ error: body })
}
