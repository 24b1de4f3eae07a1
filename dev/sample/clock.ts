import { milliseconds } from 'date-fns/milliseconds'

import type { Context } from '@/server/context'

/** The context with its clock put back, so that the real services write the past. */
export function daysAgo(context: Context, days: number): Context {
  return { ...context, now: () => new Date(context.now().getTime() - milliseconds({ days })) }
}
