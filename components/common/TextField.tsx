import { type ReactNode, type Ref, useState } from 'react'
import { Text, TextInput, type TextInputProps } from 'react-native'

import { Field, FieldBox, type FieldProps } from '@/components/common/Field'
import { COLOURS, type IconName } from '@/constants/theme'

export type TextFieldProps = FieldProps &
  TextInputProps & { icon?: IconName; prefix?: string; unit?: string; ref?: Ref<TextInput> }

export function TextField({
  label,
  error,
  hint,
  className,
  icon,
  prefix,
  unit,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps): ReactNode {
  const [focused, setFocused] = useState(false)
  return (
    <Field label={label} error={error} hint={hint} className={className}>
      <FieldBox icon={icon} invalid={Boolean(error)} focused={focused}>
        {prefix ? <Text className="text-lg font-semibold text-gray-700">{prefix}</Text> : null}
        <TextInput
          aria-label={label}
          placeholderTextColor={COLOURS.placeholder}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          {...input}
          onFocus={(event) => {
            setFocused(true)
            onFocus?.(event)
          }}
          onBlur={(event) => {
            setFocused(false)
            onBlur?.(event)
          }}
          className={`min-w-0 flex-1 px-0 py-3 text-[18px] text-gray-800 web:outline-none ${input.multiline ? 'min-h-32' : 'min-h-14'}`}
        />
        {unit ? <Text className="text-sm text-gray-600">{unit}</Text> : null}
      </FieldBox>
    </Field>
  )
}
