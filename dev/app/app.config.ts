import type { ExpoConfig } from 'expo/config'

const config: ExpoConfig = {
  name: 'Kholi',
  slug: 'kholi-preview',
  platforms: ['web'],
  userInterfaceStyle: 'light',
  web: { output: 'single', favicon: '../../assets/images/favicon.png' }
}

export default config
