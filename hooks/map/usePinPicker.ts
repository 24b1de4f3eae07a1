import type { Point } from '@/domain/contracts/fields'
import { useLocate } from '@/hooks/map/useLocate'
import { usePlaceSearch } from '@/hooks/map/usePlaceSearch'
import type { PlaceLookup } from '@/utils/map/placeLookup'

/** The props of `PinPicker` that need the server and the device. */
export function usePinPicker(): { search: PlaceLookup; onLocate: () => Promise<Point | null> } {
  return { search: usePlaceSearch(), onLocate: useLocate() }
}
