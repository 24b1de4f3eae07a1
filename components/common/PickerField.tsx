import { type ReactNode, useState } from 'react'
import { Platform, Pressable, Text } from 'react-native'

import { Picker } from '@react-native-picker/picker'

import { ActionButton } from '@/components/common/ActionButton'
import { Field, FieldBox, type FieldProps } from '@/components/common/Field'
import { Icon } from '@/components/common/Icon'
import { Sheet } from '@/components/common/Sheet'
import { type Labels, optionsOf } from '@/constants/labels'
import { COLOURS, type IconName } from '@/constants/theme'

const NONE = ''
const DROPDOWN = {
  flex: 1,
  minWidth: 0,
  minHeight: 56,
  fontSize: 18,
  color: COLOURS.ink,
  backgroundColor: 'transparent'
}

type Props<Value extends string> = FieldProps & {
  options: Labels<Value>
  value: NoInfer<Value> | null
  onChange: (value: NoInfer<Value> | null) => void
  /** Adds a first choice that stands for null, such as "Any size". */
  noneLabel?: string
  icon?: IconName
}

export function PickerField<Value extends string>({
  options,
  value,
  onChange,
  noneLabel,
  icon,
  ...field
}: Props<Value>): ReactNode {
  const [open, setOpen] = useState(false)
  // On iOS the picker is a tall wheel, so it waits in a sheet.
  const isWheel = Platform.OS === 'ios'
  const emptyLabel = noneLabel ?? 'Choose'

  const picker = (
    <Picker<Value | typeof NONE>
      aria-label={field.label}
      prompt={field.label}
      selectedValue={value ?? NONE}
      onValueChange={(chosen) => onChange(chosen || null)}
      style={isWheel ? undefined : DROPDOWN}>
      {(noneLabel !== undefined || !value) && (
        <Picker.Item value={NONE} label={emptyLabel} color={COLOURS.placeholder} />
      )}
      {optionsOf(options).map((option) => (
        <Picker.Item
          key={option.value}
          value={option.value}
          label={option.label}
          color={COLOURS.ink}
        />
      ))}
    </Picker>
  )

  return (
    <Field {...field}>
      <FieldBox icon={icon} invalid={Boolean(field.error)}>
        {isWheel ? (
          <Pressable
            role="button"
            aria-label={field.label}
            aria-valuetext={value ? options[value].label : emptyLabel}
            onPress={() => setOpen(true)}
            className="min-h-14 flex-1 flex-row items-center active:opacity-60">
            <Text className="flex-1 text-lg text-gray-800">
              {value ? options[value].label : emptyLabel}
            </Text>
            <Icon name="chevron-down" />
          </Pressable>
        ) : (
          picker
        )}
      </FieldBox>
      <Sheet
        visible={open}
        title={field.label}
        onClose={() => setOpen(false)}
        footer={<ActionButton label="Done" onPress={() => setOpen(false)} />}>
        {picker}
      </Sheet>
    </Field>
  )
}
