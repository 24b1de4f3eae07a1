import { useState } from 'react'
import { AccessibilityInfo, BackHandler, Platform, Text } from 'react-native'

import { expect, jest, test } from '@jest/globals'
import { Picker } from '@react-native-picker/picker'
import { act, fireEvent, screen } from '@testing-library/react-native'

import { ActionButton } from '@/components/common/ActionButton'
import { FieldError } from '@/components/common/Field'
import { Page } from '@/components/common/Page'
import { PagedList } from '@/components/common/PagedList'
import { PickerField } from '@/components/common/PickerField'
import { OverTheApp } from '@/components/common/SheetHost'
import { SwitchRow } from '@/components/common/SwitchRow'
import { useAndroidBack } from '@/components/common/useAndroidBack'
import { SIZE_LABELS } from '@/constants/labels'
import { useConfirm } from '@/hooks/useConfirm'
import { usePaged } from '@/hooks/usePaged'
import { api } from '@/store/api'
import { BY_CURSOR } from '@/store/paging'
import { renderScreen } from '@/test/native/support/renderScreen'
import { refusal } from '@/test/support/appServices'
import { toast } from '@/utils/toast'

const mockDispatchCommand = jest.fn()
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  ...jest.requireActual<object>('react-native/Libraries/ReactNative/RendererImplementation'),
  dispatchCommand: (_view, commandName, args) => mockDispatchCommand(commandName, args)
}))

const { useWordsInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    words: build.infiniteQuery({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ pageParam }) => ({ url: '/words', params: { cursor: pageParam } })
    })
  })
})

function Words() {
  const list = usePaged<string>(useWordsInfiniteQuery(undefined))
  return (
    <Page title="Words">
      <PagedList
        list={list}
        keyOf={String}
        renderItem={(word) => <Text>{word}</Text>}
        empty={<Text>None</Text>}
      />
    </Page>
  )
}

test('a list that fails says so, and never passes for empty', async () => {
  const replies = { 'GET /words': refusal('internal', 'It broke.') as any }
  await renderScreen(Words, { replies })
  await screen.findByText('It broke.')
  expect(screen.queryByText('None')).toBeNull()

  replies['GET /words'] = { items: ['kholi'], next: null }
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }))
  expect(await screen.findByText('kholi')).toBeOnTheScreen()
})

test('an unreachable server shows the Offline banner, and its return reloads the list', async () => {
  const replies = { 'GET /words': refusal('offline'), 'GET /health': refusal('offline') }
  await renderScreen(Words, { replies })
  await screen.findByText('Offline')

  Object.assign(replies, { 'GET /words': { items: ['kholi'], next: null }, 'GET /health': {} })
  expect(await screen.findByText('kholi')).toBeOnTheScreen()
  expect(screen.queryByText('Offline')).toBeNull()
})

test('dismissing a question counts as no', async () => {
  const backs = jest.spyOn(BackHandler, 'addEventListener')
  const answers = []
  function Asker() {
    const confirm = useConfirm()
    const question = { title: 'Sure?', message: 'It is final.', confirmLabel: 'Yes' }
    return <ActionButton label="Ask" onPress={async () => answers.push(await confirm(question))} />
  }
  await renderScreen(Asker)

  fireEvent.press(screen.getByText('Ask'))
  expect(screen.queryByText('Ask')).toBeNull()
  await act(async () => {
    if (Platform.OS === 'android') backs.mock.lastCall[1]()
    else fireEvent.press(screen.getByRole('button', { name: 'Close' }))
  })
  fireEvent.press(screen.getByText('Ask'))
  await act(async () => fireEvent.press(screen.getByText('Yes')))

  expect(answers).toEqual([false, true])
})

test('a picker gives its value, or null for its first choice', async () => {
  function Sizes() {
    const [size, setSize] = useState(null)
    return (
      <Page scroll title={`Chose ${size}`}>
        <PickerField
          label="Size"
          noneLabel="Any size"
          options={SIZE_LABELS}
          value={size}
          onChange={setSize}
        />
      </Page>
    )
  }
  await renderScreen(Sizes)

  for (const [picked, shown] of [
    ['2BHK', 'Chose 2BHK'],
    ['', 'Chose null']
  ]) {
    if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Size' }))
    fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', picked)
    if (Platform.OS === 'ios') fireEvent.press(screen.getByText('Done'))
    expect(screen.getByText(shown)).toBeOnTheScreen()
  }
})

test('a picker never reverts the native selection', async () => {
  function SizeForm() {
    const [size, setSize] = useState<any>('1RK')
    return <PickerField label="Size" options={SIZE_LABELS} value={size} onChange={setSize} />
  }
  await renderScreen(SizeForm)
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Size' }))
  const nativePicker = screen.UNSAFE_root.find((node) => node.props.items)
  mockDispatchCommand.mockClear()

  const { onChange, onSelect } = nativePicker.props
  act(() => (onSelect ?? onChange)({ nativeEvent: { newValue: '2BHK', newIndex: 2, position: 2 } }))

  expect(screen.UNSAFE_getByType(Picker).props.selectedValue).toBe('2BHK')
  expect(mockDispatchCommand).not.toHaveBeenCalled()
})

test('a portal is removed when another screen opens', async () => {
  await renderScreen(({ navigation }) => (
    <OverTheApp>
      <ActionButton label="Open" onPress={() => navigation.push('Beneath')} />
    </OverTheApp>
  ))
  await act(async () => fireEvent.press(screen.getByText('Open')))
  expect(screen.queryByText('Open')).toBeNull()
})

test("a covered screen does not handle Android's Back", async () => {
  const handlers = new Set<any>()
  const addListener = jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_, handler) => {
      handlers.add(handler)
      return { remove: () => handlers.delete(handler) }
    })
  const onBack = jest.fn()
  await renderScreen(function CoveredScreen({ navigation }) {
    useAndroidBack(onBack)
    return <ActionButton label="Open" onPress={() => navigation.push('Beneath')} />
  })

  await act(async () => fireEvent.press(screen.getByText('Open')))
  await act(async () => [...handlers].forEach((handler) => handler()))

  expect(onBack).not.toHaveBeenCalled()
  addListener.mockRestore()
})

test('a switch passes its label to the native view', async () => {
  await renderScreen(() => <SwitchRow label="Owners only" value onChange={jest.fn()} />)
  expect(screen.getByLabelText('Owners only')).toHaveProp('accessibilityLabel', 'Owners only')
})

test('a screen reader announces a field error', async () => {
  await renderScreen(() => <FieldError message="Enter the monthly rent." />)
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Enter the monthly rent.'
  )
})

test('a screen reader announces a toast', async () => {
  await renderScreen(() => null)
  act(() => toast.success('Match dismissed', { detail: 'Tap to undo' }))
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Match dismissed. Tap to undo'
  )
})
