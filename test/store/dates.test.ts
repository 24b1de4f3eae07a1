import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest'

import { formatAgo, formatDay, formatMoment, today } from '@/utils/dates'

describe.each(['Asia/Kolkata', 'America/Los_Angeles'])(
  'at 02:00 in Pune, on a phone set to %s',
  (zone) => {
    beforeEach(() => void vi.stubEnv('TZ', zone).setSystemTime('2027-06-01T02:00:00+05:30'))
    afterEach(() => void vi.unstubAllEnvs().useRealTimers())

    test('a day is shown as it is stored', () => {
      expect(today()).toBe('2027-06-01')
      expect(['2027-06-01', '1999-01-07'].map(formatDay)).toEqual(['1 Jun', '7 Jan 1999'])
    })

    test("instants fall on Pune's days", () => {
      const instants = ['2027-05-31T18:35:00Z', '2027-05-31T18:25:00Z', '2027-05-30T10:00:00Z']
      expect(instants.map(formatMoment)).toEqual([
        expect.stringMatching(/^12:05\sam$/),
        'Yesterday',
        '30 May'
      ])
      expect(instants.map(formatAgo)).toEqual(['today', 'yesterday', '2 days ago'])
    })
  }
)
