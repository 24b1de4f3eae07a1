import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Chip } from '@/components/common/Chip'
import { Field, type FieldProps } from '@/components/common/Field'
import { type Labels, optionsOf } from '@/constants/labels'

type OneProps<Value extends string> = FieldProps & {
  options: Labels<Value>
  value: NoInfer<Value> | null | undefined
  onChange: (value: NoInfer<Value>) => void
  /** Lets a second tap take the choice back. */
  onClear?: () => void
}

export function ChooseOne<Value extends string>({
  options,
  value,
  onChange,
  onClear,
  ...field
}: OneProps<Value>): ReactNode {
  return (
    <Field {...field}>
      <View role="radiogroup" aria-label={field.label} className="flex-row flex-wrap gap-2">
        {optionsOf(options).map(({ value: option, label, icon }) => (
          <Chip
            key={option}
            role="radio"
            label={label}
            icon={icon}
            selected={option === value}
            onPress={() => (option === value ? onClear?.() : onChange(option))}
          />
        ))}
      </View>
    </Field>
  )
}

type ManyProps<Value extends string> = FieldProps & {
  options: Labels<Value>
  value: readonly NoInfer<Value>[]
  onChange: (value: NoInfer<Value>[]) => void
}

export function ChooseMany<Value extends string>({
  options,
  value,
  onChange,
  ...field
}: ManyProps<Value>): ReactNode {
  const toggle = (option: Value): void =>
    onChange(value.includes(option) ? value.filter((kept) => kept !== option) : [...value, option])
  return (
    <Field {...field}>
      <View role="group" aria-label={field.label} className="flex-row flex-wrap gap-2">
        {optionsOf(options).map(({ value: option, label, icon }) => (
          <Chip
            key={option}
            label={label}
            icon={icon}
            selected={value.includes(option)}
            onPress={() => toggle(option)}
          />
        ))}
      </View>
    </Field>
  )
}
