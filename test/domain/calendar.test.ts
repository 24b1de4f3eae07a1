import fc from 'fast-check'
import { afterEach, expect, test, vi } from 'vitest'

import {
  dayInPune,
  dayOfLocalDate,
  daysBetween,
  isAdult,
  midnightInPune,
  shiftDay
} from '@/domain/calendar'

afterEach(() => vi.unstubAllEnvs())

test('the day turns at midnight in Pune', () => {
  expect(dayInPune(new Date('2027-05-31T18:29:59Z'))).toBe('2027-05-31')
  expect(dayInPune(new Date('2027-05-31T18:30:00Z'))).toBe('2027-06-01')
  expect(midnightInPune('2027-06-01')).toEqual(new Date('2027-05-31T18:30:00Z'))
})

test('1 June picked at 02:00 in India stays 1 June', () => {
  vi.stubEnv('TZ', 'Asia/Kolkata')
  expect(dayOfLocalDate(new Date('2027-06-01T02:00:00+05:30'))).toBe('2027-06-01')
})

test.each([
  ['2009-01-07', '2027-01-06', false],
  ['2009-01-07', '2027-01-07', true],
  ['2008-02-29', '2026-02-28', false],
  ['2008-02-29', '2026-03-01', true]
])('born %s, on %s being 18 is %s', (dob, today, adult) => {
  expect(isAdult(dob, today)).toBe(adult)
})

test.each(['Asia/Kolkata', 'America/Santiago', 'Pacific/Auckland'])(
  'counting days does not depend on the zone %s',
  (zone) => {
    vi.stubEnv('TZ', zone)
    fc.assert(
      fc.property(fc.integer({ min: -800, max: 800 }), (days) => {
        const expected = new Date(Date.UTC(2027, 0, 7 + days)).toISOString().slice(0, 10)
        expect(shiftDay('2027-01-07', days)).toBe(expected)
        expect(daysBetween('2027-01-07', expected)).toBe(days)
      }),
      { seed: 1 }
    )
  }
)
