import { type ReactNode, useState } from 'react'
import { View } from 'react-native'

import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context'

import { AreaPanel } from '@/app/explore/AreaPanel'
import { FiltersPanel } from '@/app/explore/FiltersPanel'
import { ListPane } from '@/app/explore/ListPane'
import { MapPane } from '@/app/explore/MapPane'
import { WorkplacePanel } from '@/app/explore/WorkplacePanel'
import { OfflineBanner } from '@/components/common/OfflineBanner'
import { OverTheApp } from '@/components/common/SheetHost'
import { ExploreBar } from '@/components/explore/ExploreBar'
import { TypeStrip } from '@/components/explore/TypeStrip'
import { OVER_MAP } from '@/components/map/overMap'
import { ZOOM } from '@/constants/map'
import type { Point } from '@/domain/contracts/fields'
import { localityAt } from '@/domain/geo/coverage'
import { useEmptyAdvice } from '@/hooks/explore/useEmptyAdvice'
import { useFilters } from '@/hooks/explore/useFilters'
import { type Destination, useMapCamera } from '@/hooks/explore/useMapCamera'
import { useMapResults } from '@/hooks/explore/useMapResults'
import { useMe } from '@/hooks/session/useMe'
import { useAppDispatch } from '@/hooks/useStore'
import { sortChosen } from '@/store/explore/explore'
import { countFilters } from '@/utils/explore/filterForm'
import { type Frame, nameOfView } from '@/utils/map/view'

export function ExploreScreen(): ReactNode {
  const dispatch = useAppDispatch()
  const { workplace } = useMe()
  const paddingTop = useSafeAreaInsets().top + 10
  const [frame, setFrame] = useState<Frame>(useSafeAreaFrame())
  const [pane, setPane] = useState<'map' | 'list'>('map')
  const [panel, setPanel] = useState<'filters' | 'area' | 'work' | null>(null)
  const [filters, applyFilters] = useFilters()
  const map = useMapCamera()
  const browsing = useMapResults(map, frame)
  const advice = useEmptyAdvice(map, browsing.current)

  const closePanel = (): void => setPanel(null)
  const chooseWork = (): void => setPanel('work')

  function goTo(destination: Destination): void {
    map.moveTo(destination)
    closePanel()
  }

  function lookNearWork({ lat, lng }: Point): void {
    dispatch(sortChosen('distance'))
    goTo({ lat, lng, zoom: ZOOM.locality })
  }

  function showMap(): void {
    map.moveTo({ ...map.camera, name: map.placeName })
    setPane('map')
  }

  return (
    <View
      // A screen that is covered by another measures 0.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setFrame(layout)}
      className="flex-1 bg-white">
      <View style={[OVER_MAP, { paddingTop }]} className="z-10">
        <ExploreBar
          filterCount={countFilters(filters)}
          area={map.placeName ?? nameOfView(map.camera, browsing.scope.bbox)}
          onOpen={setPanel}
        />
        <TypeStrip filters={filters} onChange={applyFilters} />
        <OfflineBanner
          note={browsing.shown && 'Showing your last results'}
          className="mx-3 rounded-2xl"
        />
      </View>

      {pane === 'map' ? (
        <MapPane map={map} browsing={browsing} advice={advice} onShowList={() => setPane('list')} />
      ) : (
        <ListPane browsing={browsing} advice={advice} width={frame.width} onShowMap={showMap} />
      )}

      {panel && (
        <OverTheApp>
          {panel === 'filters' && <FiltersPanel bbox={browsing.scope.bbox} onClose={closePanel} />}
          {panel === 'work' && <WorkplacePanel onChosen={lookNearWork} onClose={closePanel} />}
          {panel === 'area' && (
            <AreaPanel
              inView={localityAt(map.camera)}
              frame={frame}
              onGo={goTo}
              onNearWork={workplace ? () => lookNearWork(workplace) : chooseWork}
              onChangeWork={chooseWork}
              onClose={closePanel}
            />
          )}
        </OverTheApp>
      )}
    </View>
  )
}
