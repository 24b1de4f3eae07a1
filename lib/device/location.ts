import * as Location from 'expo-location'

import type { Locator } from '@/lib/interfaces/location'

const RECENT_MS = 5 * 60 * 1000

export const deviceLocator: Locator = {
  ask: async () => (await Location.requestForegroundPermissionsAsync()).granted,

  async position() {
    if (!(await Location.getForegroundPermissionsAsync()).granted) return null
    try {
      const { coords } =
        (await Location.getLastKnownPositionAsync({ maxAge: RECENT_MS })) ??
        (await Location.getCurrentPositionAsync({ mayShowUserSettingsDialog: false }))
      return { lat: coords.latitude, lng: coords.longitude }
    } catch {
      // Location is switched off, or there is no fix indoors.
      return null
    }
  }
}
