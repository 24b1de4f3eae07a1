import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Chip } from '@/components/common/Chip'
import { counted } from '@/domain/plural'
import { readRupees } from '@/domain/rupees'
import { formatInputNumber, type FormProps } from '@/utils/listings/form'

const MONTH_COUNTS = [1, 2, 3]

/** Sets `form.deposit` to a multiple of the rent. Renders nothing until `form.rent` parses. */
export function DepositShortcuts({ form, onChange }: Omit<FormProps, 'errors'>): ReactNode {
  const rent = readRupees(form.rent)
  if (!rent) return null
  return (
    <View
      role="radiogroup"
      aria-label="Months of rent held"
      className="-mt-2 flex-row flex-wrap gap-2">
      {MONTH_COUNTS.map((monthCount) => (
        <Chip
          key={monthCount}
          role="radio"
          label={counted(monthCount, 'month')}
          selected={readRupees(form.deposit) === rent * monthCount}
          onPress={() => onChange({ deposit: formatInputNumber(rent * monthCount) })}
        />
      ))}
    </View>
  )
}
