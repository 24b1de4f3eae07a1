import 'react-native-gesture-handler/jestSetup'

import { jest } from '@jest/globals'
import { configure } from '@testing-library/react-native'

configure({ asyncUtilTimeout: 15_000 })

jest.mock('@/global.css', () => ({}))
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest')
)
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<any>('react-native-safe-area-context/jest/mock').default
)
jest.mock('expo-font', () => ({ isLoaded: () => true }))

// FlashList's own Jest setup names an export that this version lacks, so its sizes are given here.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual<object>('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 })
}))
