import { useState } from 'react'
import { BackHandler, Platform, Text } from 'react-native'

import { expect, jest, test } from '@jest/globals'
import { Picker } from '@react-native-picker/picker'
import { act, fireEvent, screen } from '@testing-library/react-native'

import { ActionButton } from '@/components/common/ActionButton'
import { Page } from '@/components/common/Page'
import { PagedList } from '@/components/common/PagedList'
import { PickerField } from '@/components/common/PickerField'
import { SIZE_LABELS } from '@/constants/labels'
import { useConfirm } from '@/hooks/useConfirm'
import { usePaged } from '@/hooks/usePaged'
import { api } from '@/store/api'
import { BY_CURSOR } from '@/store/paging'
import { renderScreen } from '@/test/native/support/renderScreen'
import { refusal } from '@/test/support/appServices'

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
