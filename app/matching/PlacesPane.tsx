import type { ReactNode } from 'react'
import { ScrollView } from 'react-native'

import { useNavigation } from '@react-navigation/native'

import { PlaceList } from '@/app/matching/PlaceList'
import { EmptyState, ErrorState, LoadingState } from '@/components/common/States'
import { useTabBarSpace } from '@/components/common/surroundings'
import { useSearchChange } from '@/hooks/matching/useSearchChange'
import { useSavedSearchQuery } from '@/store/matching/searchApi'

export function PlacesPane(): ReactNode {
  const navigation = useNavigation()
  const paddingBottom = useTabBarSpace()
  const { data: search, error, refetch } = useSavedSearchQuery()
  const { resume } = useSearchChange()

  // The key starts another search's list from its top, with nothing marked as new.
  if (search?.active) return <PlaceList key={JSON.stringify(search)} search={search} />
  return (
    <ScrollView contentContainerStyle={{ flexGrow: 1, paddingBottom }}>
      {search === undefined &&
        (error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />)}
      {search === null && (
        <EmptyState
          icon="search-outline"
          title="Let places find you"
          message="Give your budget, and Kholi ranks every place by how well it fits you."
          action={{ label: 'Set up my search', onPress: () => navigation.navigate('Search') }}
        />
      )}
      {search && (
        <EmptyState
          icon="pause-outline"
          title="Your search is paused"
          message="Owners do not see you, and you get no new matches."
          action={{
            label: 'Resume search',
            onPress: () => resume(search)
          }}
        />
      )}
    </ScrollView>
  )
}
