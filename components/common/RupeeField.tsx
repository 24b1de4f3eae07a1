import type { ReactNode } from 'react'

import { TextField, type TextFieldProps } from '@/components/common/TextField'
import { formatRupees, readRupees } from '@/domain/rupees'

type Props = TextFieldProps & { value: string }

/** Holds the text as typed, for `readRupees`. An amount such as `12k` is read back below. */
export function RupeeField({ hint, ...field }: Props): ReactNode {
  const amount = /^[\d,]*$/.test(field.value) ? null : readRupees(field.value)
  const reading = amount === null ? hint : `Read as ${formatRupees(amount)}`
  return <TextField prefix="₹" inputMode="numeric" autoCorrect={false} hint={reading} {...field} />
}
