import type { ReactNode } from 'react'
import { ScrollView, View } from 'react-native'

import { Chip } from '@/components/common/Chip'
import { optionsOf, STATUS_LABELS } from '@/constants/labels'
import type { ListingStatus } from '@/domain/vocabulary'

type Props = {
  counts: Record<ListingStatus, number>
  value: ListingStatus | null
  onChange: (status: ListingStatus | null) => void
}

/** Draws nothing while there is nothing to choose between. */
export function StatusFilter({ counts, value, onChange }: Props): ReactNode {
  const offered = optionsOf(STATUS_LABELS).filter(
    (option) => counts[option.value] || option.value === value
  )
  if (offered.length < 2 && !value) return null
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} className="-mx-5">
      <View role="radiogroup" aria-label="Status" className="flex-row gap-2 px-5">
        <Chip role="radio" label="All" selected={!value} onPress={() => onChange(null)} />
        {offered.map(({ value: status, label }) => (
          <Chip
            key={status}
            role="radio"
            label={`${label} · ${counts[status]}`}
            selected={status === value}
            onPress={() => onChange(status)}
          />
        ))}
      </View>
    </ScrollView>
  )
}
