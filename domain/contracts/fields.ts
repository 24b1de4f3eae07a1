import { countGraphemes } from 'unicode-segmenter/grapheme'
import { z } from 'zod'

import { holdsPhoneNumber } from '@/domain/phoneInText'
import { formatRupees } from '@/domain/rupees'

/** PostgreSQL stores neither a NUL nor half of a surrogate pair. */
const UNSTORABLE = /[\0\ud800-\udfff]/u
/** The longest real graphemes, family emoji, take about this many UTF-16 units. */
const UNITS_PER_GRAPHEME = 12

const fits = (text: string, limit: number): boolean =>
  text.length <= limit ||
  (text.length <= limit * UNITS_PER_GRAPHEME && countGraphemes(text) <= limit)

/** Trimmed text of at most `limit` characters, counted as a reader counts them. */
export function freeText(limit: number): z.ZodString {
  return z
    .string('Enter some text.')
    .trim()
    .refine((text) => fits(text, limit), {
      error: `Keep this to ${limit.toLocaleString('en-IN')} characters.`,
      abort: true
    })
    .refine((text) => !UNSTORABLE.test(text), 'This holds a broken character. Type it again.')
}

/** Text that strangers read, which may not hold a phone number. */
export function publicText(limit: number): z.ZodString {
  return freeText(limit).refine(
    (text) => !holdsPhoneNumber(text),
    'Remove the phone number. Numbers are exchanged in chat, once you have both written.'
  )
}

export function rupees(what: string, least: number, most: number): z.ZodInt {
  const range = `${what} must be between ${formatRupees(least)} and ${formatRupees(most)}.`
  return z.int(`${what} must be an amount in whole rupees.`).min(least, range).max(most, range)
}

/** A list of choices in which repeats count once. */
export function choices<Value extends string>(
  values: readonly [Value, ...Value[]]
): z.ZodArray<z.ZodType<Value, Value>> {
  const choice: z.ZodType<Value, Value> = z.literal(values)
  return z.array(choice).overwrite((chosen) => [...new Set(chosen)])
}

export const recordId = z.guid('That is not an id that Kholi gave.').toLowerCase()
export const idParams = z.object({ id: recordId })

export const calendarDay = z.iso
  .date({
    error: ({ input }) => (input ? 'Enter a real date, as YYYY-MM-DD.' : 'Enter a real date.')
  })
  .refine((day) => day >= '1900' && day < '2100', 'Check the year.')

/** An instant as ISO 8601 text. */
export const instant = z.string()

const NO_POINT = 'Choose a point on the map.'
export const point = z.object({
  lat: z.number(NO_POINT).min(-90, NO_POINT).max(90, NO_POINT),
  lng: z.number(NO_POINT).min(-180, NO_POINT).max(180, NO_POINT)
})
export type Point = z.infer<typeof point>

/** The reply of a route that has no record to give back. */
export const done = z.object({ ok: z.literal(true) })
export const DONE = { ok: true } as const
