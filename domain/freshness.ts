import { type Day, dayInPune, daysBetween } from '@/domain/calendar'

/** Days after its last confirmation on which a listing's owner is warned, and on which it expires. */
export const WARNING_DAY = 18
export const EXPIRY_DAY = 21

export function daysLeft(lastConfirmedAt: Date, today: Day): number {
  return Math.max(0, EXPIRY_DAY - daysBetween(dayInPune(lastConfirmedAt), today))
}

export function expiresSoon(remainingDays: number): boolean {
  return remainingDays <= EXPIRY_DAY - WARNING_DAY
}

/** "today", "tomorrow", "in 3 days". */
export function whenItExpires(left: number): string {
  return ['today', 'tomorrow'][left] ?? `in ${left} days`
}
