import type { ExpoConfig } from 'expo/config'
import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withAndroidStyles,
  withInfoPlist
} from 'expo/config-plugins'

const APP_ID = 'app.kholi'
const INK = '#353949'

const mapsKey = process.env.GOOGLE_MAPS_API_KEY
const apiUrl = process.env.EXPO_PUBLIC_API_URL
/** Shared links point at the server. The system hands them to the app only over https. */
const linkHosts = apiUrl?.startsWith('https://') ? [new URL(apiUrl).hostname] : []

/** What the server stores for an account (docs/privacy.md), in Apple's categories. */
const COLLECTED_DATA_TYPES = [
  'Name',
  'PhoneNumber',
  'UserID',
  'DeviceID',
  'PreciseLocation',
  'PhotosorVideos',
  'EmailsOrTextMessages',
  'OtherUserContent',
  'SearchHistory',
  'OtherDataTypes'
].map((dataType) => ({
  NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
  NSPrivacyCollectedDataTypeLinked: true,
  NSPrivacyCollectedDataTypeTracking: false,
  NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality']
}))

/** Android tints the caret, selection handles and date dialog with `colorAccent`, teal by default. */
const withAccentColor: ConfigPlugin = (expoConfig) =>
  withAndroidStyles(expoConfig, (modConfig) => {
    modConfig.modResults = AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: 'colorAccent',
      value: '@color/colorPrimary'
    })
    return modConfig
  })

function assertMapsKey<ModConfig>(modConfig: ModConfig): ModConfig {
  if (!mapsKey) throw new Error('GOOGLE_MAPS_API_KEY is not set. The map crashes without it.')
  return modConfig
}

/** Mods run only for a native project, so bundling still works without the key. */
const withMapsKeyCheck: ConfigPlugin = (expoConfig) =>
  withInfoPlist(withAndroidManifest(expoConfig, assertMapsKey), assertMapsKey)

const config: ExpoConfig = {
  name: 'Kholi',
  slug: 'kholi',
  scheme: 'kholi',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  backgroundColor: '#ffffff',
  primaryColor: INK,
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
    // `pod install` adds the libraries' required-reason APIs to this manifest.
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES
    }
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SYSTEM_ALERT_WINDOW'
    ],
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: INK
    },
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: ['/l/', '/g/'].map((pathPrefix) => ({ scheme: 'https', host, pathPrefix }))
    }))
  },
  plugins: [
    ['react-native-maps', { androidGoogleMapsApiKey: mapsKey, iosGoogleMapsApiKey: mapsKey }],
    [
      'expo-splash-screen',
      { image: './assets/images/splash.png', imageWidth: 140, backgroundColor: '#ffffff' }
    ],
    [
      'expo-notifications',
      { icon: './assets/images/notification-icon.png', color: INK, defaultChannel: 'message' }
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Kholi uses your location to open the map where you are, and to place a pin. Nobody else sees where you are.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false
      }
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Kholi adds the photos that you choose to your listing.',
        cameraPermission: false,
        microphonePermission: false
      }
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    // This plugin only uploads source maps, and fails a build that has no token.
    ...(process.env.SENTRY_AUTH_TOKEN ? ['@sentry/react-native/expo'] : [])
  ],
  extra: {
    apiUrl,
    sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
    supportContact: process.env.EXPO_PUBLIC_SUPPORT_CONTACT
  }
}

export default withMapsKeyCheck(withAccentColor(config))
