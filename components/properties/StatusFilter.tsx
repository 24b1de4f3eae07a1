import type { ReactNode } from 'react'
import { ScrollView, View } from 'react-native'

import { Chip } from '@/components/common/Chip'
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
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} className="-mx-5">
      <View role="radiogroup" aria-label="Status" className="flex-row gap-2 px-5">
        <Chip role="radio" label="All" selected={!value} onPress={() => onChange(null)} />
        {options.map(({ value: filter, label }) => (
          <Chip
            key={filter}
            role="radio"
            label={`${label} · ${counts[filter]}`}
            selected={filter === value}
            onPress={() => onChange(filter)}
          />
        ))}
      </View>
    </ScrollView>
  )
}
