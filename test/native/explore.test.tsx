import { BackHandler, Platform } from 'react-native'

import { beforeEach, expect, jest, test } from '@jest/globals'
import Slider from '@react-native-community/slider'
import {
  act,
  fireEvent,
  fireEventAsync,
  render,
  screen,
  waitFor
} from '@testing-library/react-native'
import MapView, { Circle, Polygon } from 'react-native-maps'

import { AreaRequestScreen } from '@/app/explore/AreaRequestScreen'
import { ExploreScreen } from '@/app/tabs/ExploreScreen'
import { GoogleMap } from '@/lib/map/GoogleMap'
import { profileReceived } from '@/store/session/slice'
import { renderScreen } from '@/test/native/support/renderScreen'
import { ME, refusal } from '@/test/support/appServices'

const mockNativeMap = { animateCamera: jest.fn(), getCamera: jest.fn<any>() }

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual<any>('react')
  const { View } = jest.requireActual<any>('react-native')
  function NativeMap({ ref, ...props }) {
    useImperativeHandle(ref, () => mockNativeMap)
    return <View {...props} />
  }
  const parts = { Marker: 'Marker', Circle: 'Circle', Polygon: 'Polygon' }
  return { __esModule: true, default: NativeMap, PROVIDER_GOOGLE: 'google', ...parts }
})

const WAKAD = { lat: 18.596, lng: 73.764 }
const PIN = { id: 'room', lat: 18.61, lng: 73.764, type: 'room', rent: 12_500 }
const CARD = {
  ...PIN,
  ...{ status: 'active', size: '2BHK', locality: 'wakad', furnishing: 'semi', food: 'veg' },
  ...{ gender: 'female', availableFrom: '2020-01-01', lastConfirmedAt: new Date().toISOString() },
  ...{ thumbUrls: ['https://kholi.test/a'], isBroker: true, alsoListed: 2, ownerAlsoOffers: true }
}
const services = { views: { MapSurface: GoogleMap } }
const explored = () => ({
  'GET /listings': {
    total: 129,
    covered: true,
    pins: [PIN],
    cells: [{ ...WAKAD, count: 128 }]
  } as any,
  'GET /listings/feed': { items: [CARD], next: null }
})

const nativeMap = () => screen.UNSAFE_getByType(MapView)
const press = async (name) => fireEventAsync.press(await screen.findByRole('button', { name }))

async function dragTo(latitude, longitude, zoom) {
  mockNativeMap.getCamera.mockResolvedValue({ center: { latitude, longitude }, zoom })
  await act(() => nativeMap().props.onRegionChangeComplete())
}

beforeEach(() => void jest.clearAllMocks())

test('Google’s map draws shapes, moves only once it is ready, and tells taps from marker taps', () => {
  const onPress = jest.fn()
  const props = { label: 'Map', onPress, outlines: [[WAKAD]], circle: { ...WAKAD, metres: 200 } }
  const coordinate = { latitude: 18.596, longitude: 73.764 }
  render(<GoogleMap {...props} target={{ ...WAKAD, zoom: 14 }} />)
  expect(nativeMap().props).toMatchObject({
    provider: 'google',
    initialCamera: { center: coordinate, zoom: 14 }
  })
  expect(screen.UNSAFE_getByType(Circle).props).toMatchObject({ center: coordinate, radius: 200 })
  expect(screen.UNSAFE_getByType(Polygon).props.coordinates).toEqual([coordinate])

  screen.rerender(<GoogleMap {...props} target={{ ...WAKAD, zoom: 16 }} />)
  expect(mockNativeMap.animateCamera).not.toHaveBeenCalled()
  fireEvent(nativeMap(), 'mapReady')
  expect(mockNativeMap.animateCamera.mock.calls[0][0]).toEqual({ center: coordinate, zoom: 16 })

  fireEvent.press(nativeMap(), { nativeEvent: { coordinate, action: 'marker-press' } })
  fireEvent.press(nativeMap(), { nativeEvent: { coordinate } })
  expect(onPress.mock.calls).toEqual([[WAKAD]])
})

test('a cluster of 128 has a fixed size, stops tracking changes, and zooms in on a tap', async () => {
  await renderScreen(ExploreScreen, { services, replies: explored() })
  const cluster = await screen.findByLabelText('128 places')
  expect(cluster).toHaveTextContent('128')
  expect(cluster.props.children.props).toMatchObject({
    collapsable: false,
    style: { width: 58, height: 58 }
  })
  await waitFor(() => expect(cluster).toHaveProp('tracksViewChanges', false))

  fireEvent(nativeMap(), 'mapReady')
  await fireEventAsync.press(cluster)
  expect(mockNativeMap.animateCamera.mock.lastCall[0]).toMatchObject({ zoom: 16 })
})

test('a tapped pin is redrawn, and its card and the list both open the listing', async () => {
  const { navigations } = await renderScreen(ExploreScreen, { services, replies: explored() })
  const pin = () => screen.getByLabelText('Room, ₹12,500')
  await waitFor(() => expect(pin()).toHaveProp('tracksViewChanges', false))
  fireEvent.press(pin())
  expect(pin()).toHaveProp('tracksViewChanges', true)

  await fireEventAsync.press(
    await screen.findByText('Also listed by 2 others · An owner offers it too')
  )
  await press('Show list')
  await press(/^₹12,500 per room, Room in a 2BHK, Wakad, Women only · Semi-furnished · Veg only/)
  expect(navigations).toEqual(Array(2).fill({ name: 'ListingDetail', params: { id: 'room' } }))
})

test('the sliders cannot cross, and filters travel with each new view', async () => {
  const { sent } = await renderScreen(ExploreScreen, { services, replies: explored() })
  await press('Filters')
  fireEvent(screen.UNSAFE_getAllByType(Slider)[1], 'valueChange', 5)
  fireEvent(screen.UNSAFE_getAllByType(Slider)[0], 'valueChange', 8)
  fireEvent(screen.getByLabelText('Owners only'), 'valueChange', true)
  await press('Apply')

  await dragTo(18.56, 73.789, 16)
  const { bbox, ...filters } = sent('GET /listings').at(-1).params
  expect(filters).toEqual({ budgetMin: 8_000, budgetMax: 8_000, ownersOnly: true })
  expect((bbox[0] + bbox[2]) / 2).toBeCloseTo(73.789, 5)
  await screen.findByRole('button', { name: 'Location: Baner' })
})

test('a failed map request says so, and can be tried again', async () => {
  const replies = { ...explored(), 'GET /listings': refusal('internal', 'That went wrong.') }
  await renderScreen(ExploreScreen, { services, replies })
  await screen.findByText('That went wrong.')
  Object.assign(replies, explored())
  await press('Try again')
  await screen.findByLabelText('128 places')
  expect(screen.queryByText('That went wrong.')).toBeNull()
})

test('offline, a type filter removes the cached pins of other types', async () => {
  const replies = explored()
  await renderScreen(ExploreScreen, { services, replies })
  await screen.findByLabelText('Room, ₹12,500')
  replies['GET /listings'] = refusal('offline')
  await fireEventAsync.press(screen.getByRole('checkbox', { name: 'PG' }))
  await screen.findByText('Offline')
  expect(screen.queryByLabelText('Room, ₹12,500')).toBeNull()
})

test('"Save as my search" offers notifications', async () => {
  await renderScreen(ExploreScreen, {
    services: { ...services, notifications: { permission: async () => 'unasked' } },
    replies: { ...explored(), 'PUT /me/search-profile': ({ body }) => body }
  })
  await press('Filters')
  await fireEventAsync.changeText(screen.getByLabelText('Maximum budget'), '9k')
  await press('Save as my search')
  await press('Save search')
  expect(await screen.findByRole('button', { name: 'Turn on notifications' })).toBeOnTheScreen()
})

if (Platform.OS === 'android') {
  test.each([
    ['the list', 'Show list'],
    ["a pin's card", 'Room, ₹12,500']
  ])('Back returns from %s to the map', async (_, controlLabel) => {
    const addBackListener = jest.spyOn(BackHandler, 'addEventListener')
    await renderScreen(ExploreScreen, { services, replies: explored() })
    await fireEventAsync.press(await screen.findByLabelText(controlLabel))
    expect(screen.queryByLabelText('Go to my location')).toBeNull()
    await act(async () => addBackListener.mock.lastCall[1]())
    expect(screen.getByLabelText('Go to my location')).toBeOnTheScreen()
  })
}

test('an area request needs a point, and keeps its text when sending fails', async () => {
  const replies = {
    'GET /geo/search': [
      { name: 'Kharadi', kind: 'area', lat: 18.552, lng: 73.941, locality: null }
    ],
    'POST /area-requests': refusal('unavailable', 'Kholi is busy.') as any
  }
  const { sent } = await renderScreen(AreaRequestScreen, { services, replies })
  await fireEventAsync.changeText(screen.getByLabelText('Note (optional)'), 'Near EON')
  await press('Send request')
  await screen.findByText('Pick a place from the search, or choose it on the map.')

  await fireEventAsync.changeText(screen.getByLabelText('Search for a place'), 'khar')
  await fireEventAsync.press(await screen.findByText('Not covered yet'))
  await press('Send request')
  await screen.findByText('Kholi is busy.')

  replies['POST /area-requests'] = ({ body }) => body
  await press('Send request')
  await screen.findByText('Request sent')
  expect(sent('POST /area-requests')[1].body).toEqual({
    name: 'Kharadi',
    lat: 18.552,
    lng: 73.941,
    note: 'Near EON'
  })
})

test('the map moves to a locality chosen in the profile', async () => {
  const { store } = await renderScreen(ExploreScreen, { services, replies: explored() })
  await act(async () => store.dispatch(profileReceived({ ...ME, locality: 'ravet' })))
  expect(screen.getByRole('button', { name: 'Location: Ravet' })).toBeOnTheScreen()
})
