import { Text } from 'react-native'

import { beforeEach, expect, jest, test } from '@jest/globals'
import { act, fireEvent, render, screen } from '@testing-library/react-native'

import { GoogleMap } from '@/lib/map/GoogleMap'

const mockMapHandle = { animateCamera: jest.fn(), getCamera: jest.fn<any>() }

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual<any>('react')
  const { jsx } = jest.requireActual<any>('react/jsx-runtime')
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => mockMapHandle)
    return jsx('MapView', props)
  }
  return { __esModule: true, default: MapView, Marker: 'Marker' }
})

const WAKAD = { lat: 18.6, lng: 73.76, zoom: 14 }
const COORDINATE = { latitude: 18.56, longitude: 73.78 }
const MARKER = {
  ...WAKAD,
  id: 'a',
  label: '128 places',
  width: 58,
  height: 58,
  view: <Text>128</Text>
}

const buildMap = (props = {}) => <GoogleMap label="Map" target={WAKAD} {...props} />
const getMap = () => screen.getByLabelText('Map')
const getMarker = () => screen.getByLabelText(MARKER.label)

beforeEach(() => void jest.clearAllMocks())

test('a target set before the map is ready is applied once it is', () => {
  render(buildMap())
  screen.rerender(buildMap({ target: { lat: 18.56, lng: 73.78, zoom: 16 } }))
  expect(mockMapHandle.animateCamera).not.toHaveBeenCalled()

  fireEvent(getMap(), 'mapReady')
  expect(mockMapHandle.animateCamera.mock.lastCall[0]).toEqual({ center: COORDINATE, zoom: 16 })
})

test('a settled map reports its camera', async () => {
  const onSettle = jest.fn()
  mockMapHandle.getCamera.mockResolvedValue({ center: COORDINATE, zoom: 15.5 })
  render(buildMap({ onSettle }))
  await getMap().props.onRegionChangeComplete()
  expect(onSettle).toHaveBeenCalledWith({ lat: 18.56, lng: 73.78, zoom: 15.5 })
})

test('a map whose native view is gone reports no camera', async () => {
  const onSettle = jest.fn()
  mockMapHandle.getCamera.mockRejectedValue(new Error('map view is null'))
  render(buildMap({ onSettle }))
  await getMap().props.onRegionChangeComplete()
  expect(onSettle).not.toHaveBeenCalled()
})

test.each(['press', 'poiClick'])('a %s event reports its point', (eventName) => {
  const onPress = jest.fn()
  render(buildMap({ onPress }))
  fireEvent(getMap(), eventName, { nativeEvent: { coordinate: COORDINATE } })
  expect(onPress).toHaveBeenCalledWith({ lat: 18.56, lng: 73.78 })
})

test('a marker press is not a map press', () => {
  const onPress = jest.fn()
  render(buildMap({ onPress }))
  fireEvent.press(getMap(), { nativeEvent: { action: 'marker-press', coordinate: COORDINATE } })
  expect(onPress).not.toHaveBeenCalled()
})

test('a marker has a fixed size', () => {
  render(buildMap({ markers: [MARKER] }))
  expect(getMarker()).toHaveStyle({ width: 58, height: 58 })
})

test('a marker stops tracking view changes after its first draw', () => {
  render(buildMap({ markers: [MARKER] }))
  expect(getMarker()).toHaveProp('tracksViewChanges', true)
  act(() => jest.runAllTimers())
  expect(getMarker()).toHaveProp('tracksViewChanges', false)
})

test('a marker is drawn again when it is selected', () => {
  render(buildMap({ markers: [MARKER] }))
  act(() => jest.runAllTimers())
  screen.rerender(buildMap({ markers: [{ ...MARKER, raised: true }] }))
  expect(getMarker()).toHaveProp('tracksViewChanges', true)
})
