import { type ReactNode, useState } from 'react'

import { calendarDay } from '@/domain/contracts/fields'
import type { DateInputProps } from '@/lib/interfaces/views'

export function BrowserDateInput({ label, value, onChange, min, max }: DateInputProps): ReactNode {
  // Typing a year passes through 0001, 0019 and 0199, which a phone's picker never gives.
  const [partial, setPartial] = useState<string | null>(null)

  function type(text: string): void {
    const isDay = calendarDay.safeParse(text).success
    setPartial(isDay ? null : text)
    if (isDay) onChange(text)
  }

  return (
    <input
      type="date"
      className="date-input"
      aria-label={label}
      value={partial ?? value ?? ''}
      min={min}
      max={max}
      onChange={(event) => type(event.target.value)}
      onBlur={() => setPartial(null)}
    />
  )
}
