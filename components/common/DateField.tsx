import type { ReactNode } from 'react'
import { Text, View } from 'react-native'

import { Field, FieldBox, type FieldProps } from '@/components/common/Field'
import { IconButton } from '@/components/common/IconButton'
import { useDeviceViews } from '@/components/common/surroundings'
import { COLOURS } from '@/constants/theme'
import type { DateInputProps } from '@/lib/interfaces/views'
import { formatDay } from '@/utils/dates'

type Props = FieldProps & DateInputProps & { placeholder?: string; onClear?: () => void }

export function DateField({
  error,
  hint,
  className,
  placeholder = 'Choose a date',
  onClear,
  ...input
}: Props): ReactNode {
  const { DateInput } = useDeviceViews()
  const { label, value } = input
  return (
    <Field label={label} error={error} hint={hint} className={className}>
      <FieldBox icon="calendar-outline" invalid={Boolean(error)}>
        <View className="min-h-14 flex-1 justify-center">
          <Text className={`text-lg ${value ? 'text-gray-800' : 'text-gray-500'}`}>
            {value ? formatDay(value) : placeholder}
          </Text>
          <DateInput {...input} />
        </View>
        {value && onClear ? (
          <IconButton
            icon="close-circle"
            label="Clear the date"
            color={COLOURS.placeholder}
            onPress={onClear}
            className="-mr-2"
          />
        ) : null}
      </FieldBox>
    </Field>
  )
}
