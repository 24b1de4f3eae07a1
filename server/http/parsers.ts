import { Refusal } from '@/domain/errors'

const utf8Decoder = new TextDecoder('utf-8', { fatal: true })

/**
 * Parses `body` as JSON whatever its Content-Type, and an empty one as `{}`. HTTP clients send a
 * default type with requests that have no body: axios sends the form type.
 */
export function parseJsonBody(body: Buffer): unknown {
  try {
    return JSON.parse(utf8Decoder.decode(body).trim() || '{}')
  } catch {
    throw new Refusal('invalid-input', 'Send the request body as JSON, in UTF-8.')
  }
}

/** Drops blank parameters, which would coerce to 0, and joins repeated ones into a comma list. */
export function parseQueryString(queryString: string): Record<string, string> {
  const query: Record<string, string> = Object.create(null)
  for (const [name, value] of new URLSearchParams(queryString)) {
    if (value.trim()) query[name] = name in query ? `${query[name]},${value}` : value
  }
  return query
}
