import { type ReactNode, useState } from 'react'
import { Platform, Pressable, Text, type TextStyle } from 'react-native'

import { Picker } from '@react-native-picker/picker'

import { ActionButton } from '@/components/common/ActionButton'
import { Field, FieldBox, type FieldProps } from '@/components/common/Field'
import { Icon } from '@/components/common/Icon'
import { Sheet } from '@/components/common/Sheet'
import { type Labels, optionsOf } from '@/constants/labels'
import { COLOURS, type IconName } from '@/constants/theme'

const NONE = ''
const PLACEHOLDER = 'Choose'
const DROPDOWN_STYLE = {
  flex: 1,
  minWidth: 0,
  minHeight: 56,
  fontSize: 18,
  color: COLOURS.ink,
  backgroundColor: 'transparent'
}

type PickerProps<Value extends string> = {
  label: string
  options: Labels<Value>
  value: NoInfer<Value> | null
  onChange: (value: NoInfer<Value> | null) => void
  /** Adds a first choice that stands for null, such as "Any size". */
  noneLabel?: string
}

type Props<Value extends string> = FieldProps & PickerProps<Value> & { icon?: IconName }

export function PickerField<Value extends string>(props: Props<Value>): ReactNode {
  const { error, hint, className, icon, ...picker } = props
  return (
    <Field label={picker.label} error={error} hint={hint} className={className}>
      <FieldBox icon={icon} invalid={Boolean(error)}>
        {Platform.OS === 'ios' ? (
          <WheelButton {...picker} />
        ) : (
          <OptionPicker {...picker} style={DROPDOWN_STYLE} />
        )}
      </FieldBox>
    </Field>
  )
}

/** On iOS the picker is a tall wheel, so a button opens it in a sheet. */
function WheelButton<Value extends string>(props: PickerProps<Value>): ReactNode {
  const { label, options, value, noneLabel = PLACEHOLDER } = props
  const [isOpen, setOpen] = useState(false)
  const valueLabel = value ? options[value].label : noneLabel
  const closeSheet = (): void => setOpen(false)
  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={valueLabel}
        onPress={() => setOpen(true)}
        className="min-h-14 flex-1 flex-row items-center active:opacity-60">
        <Text className="flex-1 text-lg text-gray-800">{valueLabel}</Text>
        <Icon name="chevron-down" />
      </Pressable>
      <Sheet
        visible={isOpen}
        title={label}
        onClose={closeSheet}
        footer={<ActionButton label="Done" onPress={closeSheet} />}>
        <Wheel {...props} />
      </Sheet>
    </>
  )
}

/** Holds its own selection, because `value` reaches a sheet one commit late (see `OverTheApp`). */
function Wheel<Value extends string>({
  value,
  onChange,
  ...picker
}: PickerProps<Value>): ReactNode {
  const [selection, setSelection] = useState(value)

  function selectValue(nextValue: Value | null): void {
    setSelection(nextValue)
    onChange(nextValue)
  }

  return <OptionPicker {...picker} value={selection} onChange={selectValue} />
}

function OptionPicker<Value extends string>(
  props: PickerProps<Value> & { style?: TextStyle }
): ReactNode {
  const { label, options, value, onChange, noneLabel, style } = props
  return (
    <Picker<Value | typeof NONE>
      accessibilityLabel={label}
      prompt={label}
      selectedValue={value ?? NONE}
      onValueChange={(selection) => onChange(selection || null)}
      style={style}>
      {(noneLabel !== undefined || !value) && (
        <Picker.Item value={NONE} label={noneLabel ?? PLACEHOLDER} color={COLOURS.placeholder} />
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
}
