process.env.TZ = 'Asia/Kolkata'

/** Packages that reach React Native as ES modules or unbuilt source. */
const UNBUILT = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@sentry',
  '@shopify',
  'nativewind',
  '@reduxjs',
  'react-redux',
  'immer',
  'supercluster',
  'kdbush'
]

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['<rootDir>/test/native/**/*.test.{ts,tsx}'],
  resolver: 'react-native-worklets/jest/resolver',
  fakeTimers: { enableGlobally: true },
  setupFilesAfterEnv: ['<rootDir>/test/native/support/setup.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNBUILT.join('|')}))`,
    '/node_modules/.*(/plugin/|babel)'
  ]
})

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 60_000, maxWorkers: 2 }
