import type { ExpoConfig } from 'expo/config'

const APP_ID = 'app.kholi'
const INK = '#353949'

const apiUrl = process.env.EXPO_PUBLIC_API_URL
/** Shared links point at the server. The system hands them to the app only over https. */
const linkHosts = apiUrl?.startsWith('https://') ? [new URL(apiUrl).hostname] : []

const config: ExpoConfig = {
  name: 'Kholi',
  slug: 'kholi',
  scheme: 'kholi',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  backgroundColor: '#ffffff',
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false }
  },
  android: {
    package: APP_ID,
    allowBackup: false,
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
  plugins: [],
  extra: {
    apiUrl,
    sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
    supportContact: process.env.EXPO_PUBLIC_SUPPORT_CONTACT
  }
}

export default config
