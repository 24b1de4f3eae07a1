import { AREAS } from '@/server/areas'
import type { Context } from '@/server/context'

/** 09:00 in Pune. `fill` catches up a run that was missed while every server was down. */
export const DAILY_SCHEDULE = '30 3 * * * daily ?fill=1d'

/** Every area's daily work. Safe to run twice. */
export async function runDaily(context: Context): Promise<void> {
  for (const area of AREAS) await area.daily?.(context)
  context.log.info('daily job finished')
}
