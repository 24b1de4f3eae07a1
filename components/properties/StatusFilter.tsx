import type { ReactNode } from 'react'

import { FilterChips } from '@/components/common/FilterChips'
import { type Labels, optionsOf, STATUS_LABELS } from '@/constants/labels'
import type { OwnListingFilter } from '@/utils/listings/ownListingFilter'

export const FILTER_LABELS = {
  expiring: { label: 'Expiring', icon: 'alarm-outline' },
  ...STATUS_LABELS
} satisfies Labels<OwnListingFilter>

type Props = {
  counts: Record<OwnListingFilter, number>
  value: OwnListingFilter | null
  onChange: (filter: OwnListingFilter | null) => void
}

/** Renders nothing when every filter would give the same list. */
export function StatusFilter({ counts, value, onChange }: Props): ReactNode {
  const options = optionsOf(FILTER_LABELS).filter(
    (option) => counts[option.value] || option.value === value
  )
  const statusCount = options.filter((option) => option.value !== 'expiring').length
  const isExpiringDistinct = counts.expiring > 0 && counts.expiring < counts.active
  if (statusCount < 2 && !isExpiringDistinct && !value) return null
  const optionsWithCounts = options.map((option) => ({
    value: option.value,
    label: `${option.label} · ${counts[option.value]}`
  }))
  return (
    <FilterChips label="Status" options={optionsWithCounts} value={value} onChange={onChange} />
  )
}
