import type { ReactNode } from 'react'
import { Pressable, Text, View } from 'react-native'

import { Field } from '@/components/common/Field'
import { Icon } from '@/components/common/Icon'
import { optionsOf, TYPE_LABELS } from '@/constants/labels'
import { COLOURS, TYPE_GLYPHS } from '@/constants/theme'
import type { ListingType } from '@/domain/vocabulary'

const LABEL = 'What are you offering?'

const TYPE_DESCRIPTIONS: Record<ListingType, string> = {
  room: 'A private room in a flat',
  pg: 'A bed for a paying guest',
  flat: 'The entire home, for one rent',
  shared: 'A bed in a room with others'
}

type Props = { value: ListingType | null; error?: string; onChange: (type: ListingType) => void }

export function TypeField({ value, error, onChange }: Props): ReactNode {
  return (
    <Field label={LABEL} error={error}>
      <View role="radiogroup" aria-label={LABEL} className="flex-row flex-wrap gap-2">
        {optionsOf(TYPE_LABELS).map(({ value: type, label }) => {
          const isSelected = type === value
          return (
            <Pressable
              key={type}
              role="radio"
              aria-label={label}
              accessibilityHint={TYPE_DESCRIPTIONS[type]}
              aria-checked={isSelected}
              onPress={() => onChange(type)}
              className={`grow basis-2/5 gap-0.5 rounded-2xl border border-ink p-3 active:opacity-70 ${isSelected ? 'bg-ink' : 'bg-white'}`}>
              <View className="flex-row items-center gap-1.5">
                <Icon
                  name={TYPE_GLYPHS[type]}
                  size={16}
                  color={isSelected ? COLOURS.white : COLOURS.ink}
                />
                <Text
                  maxFontSizeMultiplier={1.6}
                  className={`shrink text-base font-semibold ${isSelected ? 'text-white' : 'text-ink'}`}>
                  {label}
                </Text>
              </View>
              <Text
                maxFontSizeMultiplier={1.6}
                className={`text-sm ${isSelected ? 'text-gray-200' : 'text-gray-600'}`}>
                {TYPE_DESCRIPTIONS[type]}
              </Text>
            </Pressable>
          )
        })}
      </View>
    </Field>
  )
}
