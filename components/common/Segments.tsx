import type { ReactNode } from 'react'
import { Pressable, Text, View } from 'react-native'

import { CountBadge } from '@/components/common/CountBadge'
import { type Labels, optionsOf } from '@/constants/labels'

type Props<Value extends string> = {
  label: string
  options: Labels<Value>
  value: NoInfer<Value>
  onChange: (value: NoInfer<Value>) => void
  counts?: Partial<Record<NoInfer<Value>, number>>
  className?: string
}

export function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
  counts,
  className = ''
}: Props<Value>): ReactNode {
  return (
    <View
      role="tablist"
      aria-label={label}
      className={`flex-row rounded-2xl bg-gray-100 p-1 ${className}`}>
      {optionsOf(options).map((option) => {
        const selected = option.value === value
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            className={`min-h-11 flex-1 flex-row items-center justify-center gap-1.5 rounded-xl px-2 active:opacity-70 ${selected ? 'bg-ink' : ''}`}>
            <Text
              className={`shrink text-center text-base font-semibold ${selected ? 'text-white' : 'text-gray-700'}`}>
              {option.label}
            </Text>
            <CountBadge count={counts?.[option.value] ?? 0} />
          </Pressable>
        )
      })}
    </View>
  )
}
