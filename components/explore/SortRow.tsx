import { type ReactNode, useState } from 'react'
import { Text, View } from 'react-native'

import { ActionButton } from '@/components/common/ActionButton'
import { MenuSheet } from '@/components/common/MenuSheet'
import { type Labels, optionsOf } from '@/constants/labels'
import type { FeedSort } from '@/domain/contracts/browse'
import { counted } from '@/domain/plural'

const SORT_LABELS = {
  newest: { label: 'Newest', icon: 'time-outline' },
  fit: { label: 'Best fit', icon: 'sparkles-outline' },
  rent: { label: 'Lowest rent', icon: 'pricetag-outline' },
  distance: { label: 'Nearest to work', icon: 'navigate-outline' }
} satisfies Labels<FeedSort>

const NEEDS: Partial<Record<FeedSort, string>> = {
  fit: 'Starts with saving a search',
  distance: 'Starts with choosing your workplace'
}

type Props = {
  total?: number
  sort: FeedSort
  ready: Record<FeedSort, boolean>
  onSort: (sort: FeedSort) => void
}

export function SortRow({ total, sort, ready, onSort }: Props): ReactNode {
  const [open, setOpen] = useState(false)
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 px-4">
      <Text role="heading" className="text-base font-bold text-gray-800">
        {total === undefined ? 'Places' : counted(total, 'place')}
      </Text>
      <ActionButton
        variant="link"
        icon="swap-vertical"
        label={SORT_LABELS[sort].label}
        aria-label={`Sort: ${SORT_LABELS[sort].label}`}
        onPress={() => setOpen(true)}
      />
      <MenuSheet
        visible={open}
        title="Sort by"
        onClose={() => setOpen(false)}
        items={optionsOf(SORT_LABELS).map(({ value, label }) => ({
          label,
          icon: value === sort ? 'checkmark-circle' : SORT_LABELS[value].icon,
          detail: ready[value] ? undefined : NEEDS[value],
          onPress: () => onSort(value)
        }))}
      />
    </View>
  )
}
