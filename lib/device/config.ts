import Constants from 'expo-constants'

import type { AppConfig } from '@/lib/interfaces/config'

export function readConfig(): AppConfig {
  const { version = '', extra } = Constants.expoConfig ?? {}
  const { apiUrl, sentryDsn, supportContact }: Partial<AppConfig> = extra ?? {}
  if (!apiUrl) throw new Error("Build Kholi with EXPO_PUBLIC_API_URL set to its server's address.")
  return { apiUrl: apiUrl.replace(/\/+$/, ''), version, sentryDsn, supportContact }
}
