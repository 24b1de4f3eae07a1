import { memo, type ReactNode } from 'react'
import { Pressable, ScrollView, Text, View } from 'react-native'

import { Icon } from '@/components/common/Icon'
import { optionsOf, TYPE_LABELS } from '@/constants/labels'
import { COLOURS, TYPE_COLOURS, TYPE_GLYPHS } from '@/constants/theme'
import type { Filters } from '@/domain/contracts/browse'

type Props = { filters: Filters; onChange: (filters: Filters) => void }

/** The type filter within one tap, which is also the key to the pins' colours. */
export const TypeStrip = memo(function TypeStrip({ filters, onChange }: Props): ReactNode {
  const { types = [] } = filters
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="grow-0"
      contentContainerClassName="gap-1 px-3">
      {optionsOf(TYPE_LABELS).map(({ value, label }) => {
        const on = types.includes(value)
        const toggled = on ? types.filter((type) => type !== value) : [...types, value]
        return (
          <Pressable
            key={value}
            role="checkbox"
            aria-checked={on}
            onPress={() => onChange({ ...filters, types: toggled })}
            className="min-h-12 justify-center active:opacity-60">
            <View
              style={{ backgroundColor: on ? TYPE_COLOURS[value] : COLOURS.white }}
              className="min-h-9 flex-row items-center gap-1 rounded-full border border-black/10 px-2.5">
              <Icon
                name={TYPE_GLYPHS[value]}
                size={14}
                color={on ? COLOURS.white : TYPE_COLOURS[value]}
              />
              <Text className={`text-sm font-medium ${on ? 'text-white' : 'text-ink'}`}>
                {label}
              </Text>
            </View>
          </Pressable>
        )
      })}
    </ScrollView>
  )
})
