import { execFile } from 'node:child_process'
import { promisify } from 'node:util'
import { beforeAll, expect, test } from 'vitest'

import { COLOURS } from '@/constants/theme'
import { EXPO_CLI, EXPO_OFFLINE } from '@/dev/runExpo'

/** Runs the config plugins in memory, and returns the native files that they would write. */
async function introspectConfig(mapsKey) {
  const env = {
    ...process.env,
    ...EXPO_OFFLINE,
    EXPO_NO_DOTENV: '1',
    EXPO_PUBLIC_API_URL: 'https://kholi.example',
    GOOGLE_MAPS_API_KEY: mapsKey
  }
  const args = [EXPO_CLI, 'config', '--type', 'introspect', '--json']
  const { stdout } = await promisify(execFile)(process.execPath, args, { env })
  return JSON.parse(stdout)._internal.modResults
}

let android, ios
beforeAll(async () => {
  const nativeFiles = await introspectConfig('a-maps-key')
  android = nativeFiles.android
  ios = nativeFiles.ios
})

test("the app's Android manifest requests only the permissions in use", () => {
  const permissions = android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
  expect(permissions.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE'
  ])
})

test('iOS has a usage description for only the permissions in use', () => {
  const descriptions = Object.entries(ios.infoPlist).filter(([key]) =>
    key.endsWith('UsageDescription')
  )
  expect(Object.fromEntries(descriptions)).toEqual({
    NSLocationWhenInUseUsageDescription: expect.stringMatching(/^Kholi /),
    NSPhotoLibraryUsageDescription: expect.stringMatching(/^Kholi /),
    // expo-dev-launcher removes this key from release builds.
    NSLocalNetworkUsageDescription: expect.stringMatching(/^Expo Dev Launcher /)
  })
})

test("both platforms claim the server's links", () => {
  const [activity] = android.manifest.manifest.application[0].activity
  const verifiedFilter = activity['intent-filter'].find(({ $ }) => $?.['android:autoVerify'])
  expect(verifiedFilter.data.map(({ $ }) => $['android:host'] + $['android:pathPrefix'])).toEqual([
    'kholi.example/l/',
    'kholi.example/g/'
  ])
  expect(ios.entitlements['com.apple.developer.associated-domains']).toEqual([
    'applinks:kholi.example'
  ])
})

test('both platforms get the maps key', () => {
  expect(ios.infoPlist.GMSApiKey).toBe('a-maps-key')
  expect(android.manifest.manifest.application[0]['meta-data']).toContainEqual({
    $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'a-maps-key' }
  })
})

test('generating the native projects fails without a maps key', async () => {
  await expect(introspectConfig('')).rejects.toThrow('GOOGLE_MAPS_API_KEY is not set')
})

test("Android's native controls use the app's colour", () => {
  expect(android.colors.resources.color).toContainEqual({
    $: { name: 'colorPrimary' },
    _: COLOURS.ink
  })
  const appTheme = android.styles.resources.style.find(({ $ }) => $.name === 'AppTheme')
  expect(appTheme.item).toContainEqual({ $: { name: 'colorAccent' }, _: '@color/colorPrimary' })
})
