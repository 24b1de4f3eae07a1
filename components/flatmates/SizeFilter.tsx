import type { ReactNode } from 'react'
import { ScrollView, View } from 'react-native'

import { Chip } from '@/components/common/Chip'
import { optionsOf, SIZE_LABELS } from '@/constants/labels'
import type { Size } from '@/domain/vocabulary'

/** Groups mostly want large flats, so those must be visible without scrolling. */
const SIZES_DESCENDING = optionsOf(SIZE_LABELS).reverse()

type Props = { value: Size | undefined; onChange: (size: Size | undefined) => void }

export function SizeFilter({ value, onChange }: Props): ReactNode {
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} className="-mx-5">
      <View role="radiogroup" aria-label="Size" className="flex-row gap-2 px-5">
        <Chip role="radio" label="All" selected={!value} onPress={() => onChange(undefined)} />
        {SIZES_DESCENDING.map(({ value: size, label }) => (
          <Chip
            key={size}
            role="radio"
            label={label}
            selected={size === value}
            onPress={() => onChange(size)}
          />
        ))}
      </View>
    </ScrollView>
  )
}
