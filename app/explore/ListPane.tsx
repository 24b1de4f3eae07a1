import { type ReactNode, useState } from 'react'
import { View } from 'react-native'

import { useNavigation } from '@react-navigation/native'

import { WorkplacePanel } from '@/app/explore/WorkplacePanel'
import { PagedList } from '@/components/common/PagedList'
import { OverTheApp } from '@/components/common/SheetHost'
import { EmptyState } from '@/components/common/States'
import { useTabBarSpace } from '@/components/common/surroundings'
import { useAndroidBack } from '@/components/common/useAndroidBack'
import { SaveHeart } from '@/components/detail/SaveHeart'
import { MapNotice } from '@/components/explore/MapNotice'
import { PhotoCard } from '@/components/explore/PhotoCard'
import { SortRow } from '@/components/explore/SortRow'
import { ViewToggle } from '@/components/explore/ViewToggle'
import type { FeedSort } from '@/domain/contracts/browse'
import { useSaved } from '@/hooks/detail/useSaved'
import { useFeed } from '@/hooks/explore/useFeed'
import type { Browsing } from '@/hooks/explore/useMapResults'
import { useMe } from '@/hooks/session/useMe'
import type { Advice } from '@/utils/explore/advice'

type Props = {
  browsing: Browsing
  advice: Advice | null
  width: number
  onShowMap: () => void
}

export function ListPane({ browsing, advice, width, onShowMap }: Props): ReactNode {
  const { navigate } = useNavigation()
  const { workplace } = useMe()
  const { isSaved, toggle } = useSaved()
  const { list, sort, ready, chooseSort } = useFeed(browsing.scope)
  const [isWorkplacePanelOpen, setWorkplacePanelOpen] = useState(false)
  const bottom = useTabBarSpace()
  useAndroidBack(onShowMap)

  function sortBy(next: FeedSort): void {
    chooseSort(next)
    if (ready[next]) return
    if (next === 'fit') navigate('Search')
    else setWorkplacePanelOpen(true)
  }

  return (
    <View className="flex-1">
      <SortRow total={browsing.current?.total} sort={sort} ready={ready} onSort={sortBy} />
      <PagedList
        list={list}
        inset={0}
        gap={6}
        keyOf={({ id }) => id}
        header={
          advice && list.items?.length ? (
            <View className="px-3 pb-4 pt-2">
              <MapNotice {...advice} />
            </View>
          ) : null
        }
        empty={<EmptyState icon="home-outline" title="No places here yet" {...advice} />}
        renderItem={(listing) => (
          <View className={listing === list.items?.at(-1) ? 'pb-12' : ''}>
            <PhotoCard
              listing={listing}
              width={width}
              workplace={workplace}
              corner={
                <SaveHeart
                  floating
                  saved={isSaved(listing.id)}
                  onToggle={() => toggle(listing.id)}
                />
              }
              onPress={() => navigate('ListingDetail', { id: listing.id })}
            />
          </View>
        )}
      />
      <View style={{ bottom }} className="absolute mb-3 self-center">
        <ViewToggle to="map" onPress={onShowMap} />
      </View>
      {isWorkplacePanelOpen && (
        <OverTheApp>
          <WorkplacePanel onClose={() => setWorkplacePanelOpen(false)} />
        </OverTheApp>
      )}
    </View>
  )
}
