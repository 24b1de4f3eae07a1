import type { ReactNode } from 'react'

import { FilterChips } from '@/components/common/FilterChips'
import { optionsOf, SIZE_LABELS } from '@/constants/labels'
import type { Size } from '@/domain/vocabulary'

/** Groups mostly want large flats, so those must be visible without scrolling. */
const SIZES_DESCENDING = optionsOf(SIZE_LABELS).reverse()

type Props = { value: Size | undefined; onChange: (size: Size | undefined) => void }

export function SizeFilter({ value, onChange }: Props): ReactNode {
  return (
    <FilterChips
      label="Size"
      options={SIZES_DESCENDING}
      value={value ?? null}
      onChange={(size) => onChange(size ?? undefined)}
    />
  )
}
