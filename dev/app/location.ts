import type { Point } from '@/domain/contracts/fields'
import type { Locator } from '@/lib/interfaces/location'

async function isAllowed(): Promise<boolean> {
  return (await navigator.permissions.query({ name: 'geolocation' })).state === 'granted'
}

function locate(): Promise<Point | null> {
  return new Promise((resolve) =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      () => resolve(null),
      { timeout: 10_000 }
    )
  )
}

export const browserLocator: Locator = {
  ask: () => locate().then(isAllowed),
  position: async () => ((await isAllowed()) ? locate() : null)
}
