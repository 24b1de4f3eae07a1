import { addDays } from 'date-fns/addDays'
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { lightFormat } from 'date-fns/lightFormat'
import { parseISO } from 'date-fns/parseISO'

import { LIMITS } from '@/domain/limits'

/** A calendar date as `YYYY-MM-DD`. Such strings sort and compare as dates do. */
export type Day = string

/** Asia/Kolkata has one offset all year. */
const PUNE_OFFSET_MS = 5.5 * 60 * 60 * 1000

export function dayInPune(instant: Date): Day {
  return new Date(instant.getTime() + PUNE_OFFSET_MS).toISOString().slice(0, 10)
}

export function midnightInPune(day: Day): Date {
  return new Date(Date.parse(day) - PUNE_OFFSET_MS)
}

/** The date a picker shows, read from the device's own calendar and not through UTC. */
export function dayOfLocalDate(date: Date): Day {
  return lightFormat(date, 'yyyy-MM-dd')
}

export function shiftDay(day: Day, days: number): Day {
  return dayOfLocalDate(addDays(parseISO(day), days))
}

/** Negative when `to` comes first. */
export function daysBetween(from: Day, to: Day): number {
  return differenceInCalendarDays(parseISO(to), parseISO(from))
}

/** Compared as text, a 29 February birthday falls on 1 March in a common year. */
export function isAdult(dob: Day, today: Day): boolean {
  const year = Number(today.slice(0, 4)) - LIMITS.minimumAge
  return dob <= `${year}${today.slice(4)}`
}

export const UNDER_AGE = `You must be ${LIMITS.minimumAge} or older to use Kholi.`
