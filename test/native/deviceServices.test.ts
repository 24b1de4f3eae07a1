import { Platform, Share } from 'react-native'

import { expect, jest, test } from '@jest/globals'
import NetInfo from '@react-native-community/netinfo'
import { Directory, File } from 'expo-file-system'
import * as Linking from 'expo-linking'
import * as Location from 'expo-location'
import * as Notifications from 'expo-notifications'
import * as SecureStore from 'expo-secure-store'
import * as SplashScreen from 'expo-splash-screen'

import { deviceServices } from '@/lib/deviceServices'

jest.mock('@react-native-async-storage/async-storage', () => ({}))
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock')
)
jest.mock('@react-native-community/datetimepicker', () => ({}))
jest.mock('@sentry/react-native', () => ({}))
jest.mock('react-native-maps', () => ({}))
jest.mock('socket.io-client', () => ({}))
jest.mock('expo-constants', () => ({
  ...jest.requireActual<object>('expo-constants'),
  __esModule: true,
  default: { expoConfig: { version: '1.2.3', extra: { apiUrl: 'https://kholi.test/' } } }
}))
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache' },
  File: jest.fn(),
  Directory: Object.assign(jest.fn(), { pickDirectoryAsync: jest.fn() })
}))
jest.mock('expo-linking')
jest.mock('expo-location')
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn()
}))
jest.mock('expo-secure-store')
jest.mock('expo-splash-screen')

const asMock = (method): any => method
const { config, tokens, links, location, network, notifications, sharing, splash } =
  deviceServices()

test('the config comes from the build, and the splash stays until it is hidden', () => {
  expect(config).toEqual({ apiUrl: 'https://kholi.test', version: '1.2.3' })
  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalled()
  expect(SplashScreen.hide).not.toHaveBeenCalled()
  splash.hide()
  expect(SplashScreen.hide).toHaveBeenCalled()
})

test('the token goes to the keychain, and one that cannot be decrypted reads as none', async () => {
  await tokens.write('secret')
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('kholi.token', 'secret', expect.anything())
  asMock(SecureStore.getItemAsync)
    .mockResolvedValueOnce('secret')
    .mockRejectedValueOnce(new Error('Could not decrypt'))
  expect([await tokens.read(), await tokens.read()]).toEqual(['secret', null])
})

test('the opening link and later ones are both heard', async () => {
  const heard = []
  const remove = jest.fn()
  asMock(Linking.getInitialURL).mockResolvedValue('kholi://l/1')
  asMock(Linking.addEventListener).mockReturnValue({ remove })

  const stop = links.watch((url) => heard.push(url))
  await jest.runAllTimersAsync()
  asMock(Linking.addEventListener).mock.lastCall[1]({ url: 'kholi://l/2' })
  stop()

  expect(heard).toEqual(['kholi://l/1', 'kholi://l/2'])
  expect(remove).toHaveBeenCalled()
})

test('a connection that is not yet known counts as present', () => {
  const heard = []
  network.watch((connected) => heard.push(connected))
  for (const isConnected of [null, false, true])
    asMock(NetInfo.addEventListener).mock.lastCall[0]({ isConnected })
  expect(heard).toEqual([true, false, true])
})

test('reading the position never asks, and gives null without permission or a fix', async () => {
  asMock(Location.getForegroundPermissionsAsync)
    .mockResolvedValueOnce({ granted: false })
    .mockResolvedValue({ granted: true })
  asMock(Location.getCurrentPositionAsync)
    .mockRejectedValueOnce(new Error('Location is off'))
    .mockResolvedValue({ coords: { latitude: 18.6, longitude: 73.76 } })

  expect(await location.position()).toBeNull()
  expect(await location.position()).toBeNull()
  expect(await location.position()).toEqual({ lat: 18.6, lng: 73.76 })
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled()
})

test('each kind of notice has its Android channel', async () => {
  await notifications.present({ title: 'Omkar', body: 'New message', data: { kind: 'message' } })
  const channels = asMock(Notifications.setNotificationChannelAsync).mock.calls.map(([id]) => id)

  expect(channels).toEqual(
    Platform.OS === 'android' ? ['match', 'message', 'expiry', 'invite'] : []
  )
  expect(asMock(Notifications.scheduleNotificationAsync).mock.lastCall[0]).toMatchObject({
    content: { title: 'Omkar', data: { kind: 'message' } },
    trigger: { channelId: 'message' }
  })
})

test.each([
  ['granted', { granted: true, canAskAgain: true }],
  ['unasked', { granted: false, canAskAgain: true }],
  ['refused', { granted: false, canAskAgain: false }]
])('notification permission reads as %s', async (expected, answer) => {
  asMock(Notifications.getPermissionsAsync).mockResolvedValue(answer)
  expect(await notifications.permission()).toBe(expected)
})

test("the device token is the platform's own, and the tap that opened the app counts once", async () => {
  asMock(Notifications.getDevicePushTokenAsync).mockResolvedValue({
    type: Platform.OS,
    data: 'abc'
  })
  expect(await notifications.device()).toEqual({ platform: Platform.OS, value: 'abc' })

  const heard = []
  const data = { kind: 'expiry' }
  asMock(Notifications.getLastNotificationResponse).mockReturnValue({
    notification: { request: { content: { data } } }
  })
  notifications.watchTaps((tapped) => heard.push(tapped))
  expect(heard).toEqual([data])
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled()
})

test('a tapped APNs push gives the data at the top level of its payload', () => {
  const listener = jest.fn()
  const payload = { aps: { alert: 'New message' }, kind: 'message', conversationId: 'chat-1' }
  asMock(Notifications.getLastNotificationResponse).mockReturnValue({
    notification: { request: { content: { data: null }, trigger: { type: 'push', payload } } }
  })
  notifications.watchTaps(listener)
  expect(listener.mock.calls).toMatchObject([[{ kind: 'message', conversationId: 'chat-1' }]])
})

test('links are shared as a message, numbers are dialled, and a file reaches the person', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction })
  await sharing.shareText('https://kholi.test/l/1')
  expect(share).toHaveBeenLastCalledWith({ message: 'https://kholi.test/l/1' })
  await sharing.dial('+919123456780')
  expect(Linking.openURL).toHaveBeenCalledWith('tel:+919123456780')

  const file = { uri: 'file:///data.json', write: jest.fn(), delete: jest.fn() }
  const data = { name: 'data.json', type: 'application/json', text: '{}' }
  asMock(File).mockReturnValue(file)
  asMock(Directory.pickDirectoryAsync).mockResolvedValue({ createFile: () => file })
  expect(await sharing.shareFile(data)).toBe(true)
  expect(file.write).toHaveBeenCalledWith('{}')
  expect(file.delete).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0)

  share.mockResolvedValue({ action: Share.dismissedAction })
  asMock(Directory.pickDirectoryAsync).mockRejectedValue({ code: 'ERR_PICKER_CANCELLED' })
  expect(await sharing.shareFile(data)).toBe(false)
})
