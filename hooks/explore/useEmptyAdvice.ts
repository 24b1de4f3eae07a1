import { useNavigation } from '@react-navigation/native'

import { ZOOM } from '@/constants/map'
import type { MapResults } from '@/domain/contracts/browse'
import { localityAt } from '@/domain/geo/coverage'
import { useFilters } from '@/hooks/explore/useFilters'
import type { MapCamera } from '@/hooks/explore/useMapCamera'
import type { Advice } from '@/utils/explore/advice'
import { countFilters } from '@/utils/explore/filterForm'

/** Why this view has nothing to show and what to do about it, or null when it has something. */
export function useEmptyAdvice(map: MapCamera, results: MapResults | undefined): Advice | null {
  const { navigate } = useNavigation()
  const [filters, applyFilters] = useFilters()
  const { lat, lng, zoom } = map.camera
  const name = map.placeName
  if (!results) return null

  // A place just past the border has covered ground in view, but is still not covered.
  if (!localityAt(map.camera) && (name || results.total === 0)) {
    return {
      icon: 'map-outline',
      title: `Kholi does not cover ${name ?? 'this area'} yet`,
      message: 'We cover west Pune for now, and add the areas that people ask for most.',
      action: {
        label: 'Request this area',
        onPress: () => navigate('AreaRequest', { name, point: { lat, lng } })
      }
    }
  }
  if (results.total > 0) return null
  if (countFilters(filters) > 0) {
    return {
      icon: 'options-outline',
      title: 'Nothing here fits your filters',
      message: 'Loosen a filter, or look in another area.',
      action: { label: 'Clear filters', onPress: () => applyFilters({}) }
    }
  }
  const widen = (): void => map.moveTo({ lat, lng, zoom: Math.max(zoom - 2, ZOOM.widest) })
  return {
    icon: 'home-outline',
    title: 'No places here yet',
    message: 'Look wider, or save a search to hear when one is listed.',
    action:
      zoom > ZOOM.widest
        ? { label: 'Show a wider area', onPress: widen }
        : { label: 'Save a search', onPress: () => navigate('Search') }
  }
}
