import type { ReactNode } from 'react'
import { View } from 'react-native'

import { useNavigation } from '@react-navigation/native'

import { MarkerPreview } from '@/app/explore/MarkerPreview'
import { IconButton } from '@/components/common/IconButton'
import { useTabBarSpace } from '@/components/common/surroundings'
import { useAndroidBack } from '@/components/common/useAndroidBack'
import { MapNotice } from '@/components/explore/MapNotice'
import { ViewToggle } from '@/components/explore/ViewToggle'
import { OVER_MAP } from '@/components/map/overMap'
import { ResultsMap } from '@/components/map/ResultsMap'
import type { MapCamera } from '@/hooks/explore/useMapCamera'
import type { Browsing } from '@/hooks/explore/useMapResults'
import { useMarkers } from '@/hooks/explore/useMarkers'
import { useMe } from '@/hooks/session/useMe'
import type { Advice } from '@/utils/explore/advice'
import { failureOf } from '@/utils/failure'

function failureAdvice({ error, retry }: Browsing): Advice {
  return {
    icon: 'alert-circle-outline',
    title: 'The map did not update',
    message: failureOf(error).message,
    action: { label: 'Try again', onPress: retry }
  }
}

type Props = { map: MapCamera; browsing: Browsing; advice: Advice | null; onShowList: () => void }

export function MapPane({ map, browsing, advice, onShowList }: Props): ReactNode {
  const { navigate } = useNavigation()
  const { workplace } = useMe()
  const { clusters, chosen, cards, hasMore, selectCluster, dismiss } = useMarkers(map, browsing)
  const bottom = useTabBarSpace()
  useAndroidBack(dismiss, chosen !== null)
  const notice = browsing.error ? failureAdvice(browsing) : advice

  return (
    <>
      <ResultsMap
        target={map.target}
        clusters={clusters}
        chosenId={chosen?.id}
        position={map.position}
        workplace={workplace}
        onSettle={map.settle}
        onPress={dismiss}
        onClusterPress={selectCluster}
      />
      <View style={[OVER_MAP, { bottom }]} className="absolute inset-x-3 mb-3 gap-3">
        {!chosen && !notice && (
          <IconButton
            variant="floating"
            icon="heart-outline"
            label="Open saved places"
            onPress={() => navigate('Saved')}
            className="self-end"
          />
        )}
        <View style={OVER_MAP} className="flex-row items-end justify-between pl-11">
          <View />
          <ViewToggle
            to="list"
            total={browsing.shown?.total}
            loading={browsing.loading}
            onPress={onShowList}
          />
          {chosen ? (
            <IconButton variant="floating" icon="close" label="Close the card" onPress={dismiss} />
          ) : (
            <IconButton
              variant="floating"
              icon="locate"
              label="Go to my location"
              onPress={map.locate}
            />
          )}
        </View>
        {chosen ? (
          <MarkerPreview cluster={chosen} cards={cards} hasMore={hasMore} onClose={dismiss} />
        ) : (
          notice && <MapNotice {...notice} />
        )}
      </View>
    </>
  )
}
