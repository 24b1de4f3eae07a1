import { type ReactNode, useState } from 'react'
import { Keyboard, Modal, Platform, Pressable, Text, View } from 'react-native'

import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { parseISO } from 'date-fns/parseISO'

import { dayOfLocalDate } from '@/domain/calendar'
import type { DateInputProps } from '@/lib/interfaces/views'
import { formatDay, today } from '@/utils/dates'

export function SystemDateInput({
  label,
  value,
  onChange,
  min,
  max,
  opensAt
}: DateInputProps): ReactNode {
  const [showing, setShowing] = useState<Date | null>(null)
  const bounds = {
    minimumDate: min ? parseISO(min) : undefined,
    maximumDate: max ? parseISO(max) : undefined
  }

  function choose(date: Date): void {
    setShowing(null)
    onChange(dayOfLocalDate(date))
  }

  function open(): void {
    Keyboard.dismiss()
    const start = parseISO(value ?? opensAt ?? today())
    if (Platform.OS === 'ios') return setShowing(start)
    DateTimePickerAndroid.open({
      ...bounds,
      value: start,
      startOnYearSelection: opensAt !== undefined,
      onValueChange: (_, date) => choose(date)
    })
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={value ? formatDay(value) : 'Not chosen'}
        onPress={open}
        className="absolute inset-0 active:bg-white/50"
      />
      {showing && (
        <Modal transparent animationType="fade" onRequestClose={() => setShowing(null)}>
          <View className="flex-1 bg-black/40">
            <Pressable
              role="button"
              aria-label="Cancel"
              className="flex-1"
              onPress={() => setShowing(null)}
            />
            <View className="items-center rounded-t-3xl bg-white px-5 pb-10 pt-3">
              <View className="flex-row items-center">
                <Text role="heading" className="flex-1 text-xl font-bold text-gray-800">
                  {label}
                </Text>
                <Pressable
                  role="button"
                  onPress={() => choose(showing)}
                  className="py-3 pl-4 active:opacity-60">
                  <Text className="text-lg font-bold text-blue-700">Done</Text>
                </Pressable>
              </View>
              <DateTimePicker
                {...bounds}
                value={showing}
                display={opensAt ? 'spinner' : 'inline'}
                themeVariant="light"
                onValueChange={(_, date) => setShowing(date)}
              />
            </View>
          </View>
        </Modal>
      )}
    </>
  )
}
