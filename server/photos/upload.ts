import type { FastifyRequest } from 'fastify'
import { once } from 'node:events'

import { Refusal } from '@/domain/errors'
import { LIMITS } from '@/domain/limits'

function refuseAsMalformed(): never {
  throw new Refusal('invalid-input', 'Send one whole multipart file, named "photo".', 'photo')
}

/** The bytes of the request's `photo` file. One past the limit is refused before its end arrives. */
export async function readUpload(request: FastifyRequest): Promise<Buffer> {
  const part = await request
    .file({ limits: { fileSize: LIMITS.photoBytes, fields: 10 }, throwFileSizeLimit: false })
    .catch(refuseAsMalformed)
  if (!part) refuseAsMalformed()

  const bytes = part.toBuffer()
  await Promise.race([bytes, once(part.file, 'limit')]).catch(refuseAsMalformed)
  if (part.fieldname !== 'photo') refuseAsMalformed()
  if (part.file.truncated) {
    const message = `This photo is over ${LIMITS.photoBytes / 2 ** 20} MB. Use a smaller copy.`
    throw new Refusal('too-large', message, 'photo')
  }
  return bytes
}
