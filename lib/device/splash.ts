import * as SplashScreen from 'expo-splash-screen'

import type { Splash } from '@/lib/interfaces/device'

/** Keeps the splash up until the stored session has been read. */
export function holdSplash(): Splash {
  void SplashScreen.preventAutoHideAsync()
  return { hide: SplashScreen.hide }
}
