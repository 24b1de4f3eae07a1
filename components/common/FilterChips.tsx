import type { ReactNode } from 'react'
import { ScrollView, View } from 'react-native'

import { Chip } from '@/components/common/Chip'

type Props<Value extends string> = {
  label: string
  options: { value: Value; label: string }[]
  /** Null selects "All". */
  value: Value | null
  onChange: (value: Value | null) => void
}

/** A scrolling row of radio chips that filters a list by one of `options`. */
export function FilterChips<Value extends string>({
  label,
  options,
  value,
  onChange
}: Props<Value>): ReactNode {
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} className="-mx-5">
      <View role="radiogroup" aria-label={label} className="flex-row gap-2 px-5">
        <Chip role="radio" label="All" selected={!value} onPress={() => onChange(null)} />
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </ScrollView>
  )
}
