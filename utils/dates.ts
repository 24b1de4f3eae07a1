import { format } from 'date-fns/format'
import { parseISO } from 'date-fns/parseISO'

import { type Day, dayInPune, daysBetween } from '@/domain/calendar'
import { counted } from '@/domain/plural'

const CLOCK = new Intl.DateTimeFormat('en-IN', {
  timeZone: 'Asia/Kolkata',
  hour: 'numeric',
  minute: '2-digit'
})

export function today(): Day {
  return dayInPune(new Date())
}

/** The day in Pune on which an ISO instant falls. */
export function dayOf(instant: string): Day {
  return dayInPune(new Date(instant))
}

/** "7 Jan", with the year when it is not this one. */
export function formatDay(day: Day): string {
  return format(parseISO(day), day.startsWith(today().slice(0, 4)) ? 'd MMM' : 'd MMM yyyy')
}

/** "Today", "Yesterday" or "7 Jan". */
export function formatRecentDay(day: Day): string {
  return ['Today', 'Yesterday'][daysBetween(day, today())] ?? formatDay(day)
}

/** "6:05 pm". */
export function formatTime(instant: string): string {
  return CLOCK.format(new Date(instant))
}

/** The time for something that happened today, and otherwise its day. */
export function formatMoment(instant: string): string {
  return dayOf(instant) === today() ? formatTime(instant) : formatRecentDay(dayOf(instant))
}

/** "today", "yesterday" or "2 days ago". */
export function formatAgo(instant: string): string {
  const days = Math.max(0, daysBetween(dayOf(instant), today()))
  return ['today', 'yesterday'][days] ?? `${counted(days, 'day')} ago`
}
