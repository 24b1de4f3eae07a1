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
  const [pendingDate, setPendingDate] = useState<Date | null>(null)
  const bounds = {
    minimumDate: min ? parseISO(min) : undefined,
    maximumDate: max ? parseISO(max) : undefined
  }

  function confirmDate(date: Date): void {
    setPendingDate(null)
    onChange(dayOfLocalDate(date))
  }

  function openPicker(): void {
    Keyboard.dismiss()
    const preferredDay = value ?? opensAt ?? today()
    // iOS shows `min` for an earlier value but fires no change, so Done would return the old day.
    const initialDate = parseISO(min && preferredDay < min ? min : preferredDay)
    if (Platform.OS === 'ios') return setPendingDate(initialDate)
    DateTimePickerAndroid.open({
      ...bounds,
      value: initialDate,
      startOnYearSelection: opensAt !== undefined,
      onValueChange: (_, date) => confirmDate(date)
    })
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={value ? formatDay(value) : 'Not chosen'}
        onPress={openPicker}
        className="absolute inset-0 active:bg-white/50"
      />
      {pendingDate && (
        <Modal transparent animationType="fade" onRequestClose={() => setPendingDate(null)}>
          <View className="flex-1 bg-black/40">
            <Pressable
              role="button"
              aria-label="Cancel"
              className="flex-1"
              onPress={() => setPendingDate(null)}
            />
            <View className="items-center rounded-t-3xl bg-white px-5 pb-10 pt-3">
              <View className="flex-row items-center">
                <Text role="heading" className="flex-1 text-xl font-bold text-gray-800">
                  {label}
                </Text>
                <Pressable
                  role="button"
                  onPress={() => confirmDate(pendingDate)}
                  className="py-3 pl-4 active:opacity-60">
                  <Text className="text-lg font-bold text-blue-700">Done</Text>
                </Pressable>
              </View>
              <DateTimePicker
                {...bounds}
                value={pendingDate}
                display={opensAt ? 'spinner' : 'inline'}
                themeVariant="light"
                onValueChange={(_, date) => setPendingDate(date)}
              />
            </View>
          </View>
        </Modal>
      )}
    </>
  )
}
