import { z } from 'zod'

import { recordId } from '@/domain/contracts/fields'
import type { Page } from '@/domain/contracts/paging'
import { Refusal } from '@/domain/errors'

/** The sort key of a list ordered by `(timestamp, id)`. PostgreSQL rejects the year 0. */
export const timestampCursorKey = z.tuple([
  z.iso.datetime().refine((timestamp) => !timestamp.startsWith('0000')),
  recordId
])

/** The sort key that a cursor holds, or undefined for the first page. */
export function readCursor<Key>(cursor: string | undefined, key: z.ZodType<Key>): Key | undefined {
  if (!cursor) return undefined
  try {
    return key.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()))
  } catch {
    throw new Refusal('invalid-input', 'That cursor is not from this list.', 'cursor')
  }
}

/** A page from rows that were fetched with `limit + 1`: the extra row shows that more follow. */
export function toPage<Row, Item>(
  rows: Row[],
  limit: number,
  keyOf: (row: Row) => unknown,
  toItem: (row: Row) => Item
): Page<Item> {
  const next =
    rows.length > limit
      ? Buffer.from(JSON.stringify(keyOf(rows[limit - 1]))).toString('base64url')
      : null
  return { items: rows.slice(0, limit).map(toItem), next }
}
