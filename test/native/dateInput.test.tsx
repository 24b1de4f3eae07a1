import { Platform } from 'react-native'

import { expect, jest, test } from '@jest/globals'
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { act, fireEvent, render, screen } from '@testing-library/react-native'

import { SystemDateInput } from '@/lib/device/SystemDateInput'

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() }
}))

const getPickerProps = () =>
  Platform.OS === 'ios'
    ? screen.UNSAFE_getByType(DateTimePicker).props
    : jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0]

test('1 June picked at 02:00 in India is 1 June', () => {
  const onChange = jest.fn()
  const picked = new Date('2027-06-01T02:00:00+05:30')
  render(
    <SystemDateInput label="Move in" value="2027-05-20" min="2027-05-10" onChange={onChange} />
  )
  fireEvent.press(screen.getByRole('button', { name: 'Move in' }))

  const picker = getPickerProps()
  expect(picker.value).toEqual(new Date('2027-05-20T00:00:00+05:30'))
  expect(picker.minimumDate).toEqual(new Date('2027-05-10T00:00:00+05:30'))
  act(() => picker.onValueChange({}, picked))
  if (Platform.OS === 'ios') fireEvent.press(screen.getByText('Done'))

  expect(onChange.mock.calls).toEqual([['2027-06-01']])
})

test('a value before the minimum opens the picker on the minimum', () => {
  render(
    <SystemDateInput label="Move in" value="2027-04-01" min="2027-05-10" onChange={jest.fn()} />
  )
  fireEvent.press(screen.getByRole('button', { name: 'Move in' }))
  expect(getPickerProps().value).toEqual(new Date('2027-05-10T00:00:00+05:30'))
})
