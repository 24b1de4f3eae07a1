import type { ReactNode } from 'react'

import { DateField } from '@/components/common/DateField'
import type { Day } from '@/domain/calendar'
import { today } from '@/utils/dates'

type Props = { value: Day | null; onChange: (dob: Day) => void; hint: string; error?: string }

export function BirthDateField(field: Props): ReactNode {
  return (
    <DateField
      label="Date of birth"
      opensAt="2000-01-01"
      min="1900-01-01"
      max={today()}
      {...field}
    />
  )
}
