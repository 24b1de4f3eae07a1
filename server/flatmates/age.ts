import { type SQL, sql, type SQLWrapper } from 'drizzle-orm'

import { user } from '@/db/schema/user'
import type { Day } from '@/domain/calendar'

/** Worked out in the database, so that no birth date is read for someone else's eyes. */
export function ageOn(today: Day | SQLWrapper): SQL<number> {
  return sql<number>`extract(year from age(${today}::date::timestamp, ${user.dob}::timestamp))::int`
}
