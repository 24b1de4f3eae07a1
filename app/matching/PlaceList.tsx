import { type ReactNode, useState } from 'react'
import { View } from 'react-native'

import { useNavigation } from '@react-navigation/native'

import { Chip } from '@/components/common/Chip'
import { PagedList } from '@/components/common/PagedList'
import { EmptyState } from '@/components/common/States'
import { PlaceMatchCard } from '@/components/matching/PlaceMatchCard'
import { PointsSheet } from '@/components/matching/PointsSheet'
import { SearchSummary } from '@/components/matching/SearchSummary'
import { SuggestionCard } from '@/components/matching/SuggestionCard'
import type { Search } from '@/domain/contracts/searchProfile'
import { useSaved } from '@/hooks/detail/useSaved'
import { usePlaceMatches } from '@/hooks/matching/usePlaceMatches'
import { useSearchChange } from '@/hooks/matching/useSearchChange'
import { useMe } from '@/hooks/session/useMe'
import { formatCount } from '@/utils/counts'
import type { Fit } from '@/utils/matching/matchWords'

type Props = { search: Search }

export function PlaceList({ search }: Props): ReactNode {
  const navigation = useNavigation()
  const { workplace } = useMe()
  const { list, dismiss, suggestion, fresh } = usePlaceMatches(search)
  const { widen, saving } = useSearchChange()
  const { isSaved, toggle } = useSaved()
  const [explained, setExplained] = useState<Fit | null>(null)
  const edit = (): void => navigation.navigate('Search')

  const header = (
    <View className="gap-3 pb-3">
      <SearchSummary search={search} onEdit={edit} />
      {suggestion && (
        <SuggestionCard
          suggestion={suggestion}
          busy={saving}
          onApply={() => widen(search, suggestion.change)}
        />
      )}
      {fresh.count > 0 && (
        <View className="flex-row">
          <Chip
            icon="funnel-outline"
            label={`${formatCount(fresh.count)} new since you last looked`}
            selected={fresh.only}
            onPress={fresh.toggle}
          />
        </View>
      )}
    </View>
  )
  const empty = fresh.only ? (
    <EmptyState
      icon="checkmark-done-outline"
      title="Nothing else is new"
      action={{ label: 'Show all matches', onPress: fresh.toggle }}
    />
  ) : (
    <EmptyState
      icon="sparkles-outline"
      title="No matches yet — widen budget or dates."
      message="A place that fits shows here as soon as it is listed."
      action={{ label: 'Edit search', onPress: edit }}
    />
  )

  return (
    <>
      <PagedList
        list={list}
        keyOf={({ id }) => id}
        header={header}
        empty={empty}
        renderItem={(match) => (
          <PlaceMatchCard
            match={match}
            search={search}
            workplace={workplace}
            saved={isSaved(match.listing.id)}
            onOpen={() => navigation.navigate('ListingDetail', { id: match.listing.id })}
            onToggleSaved={() => toggle(match.listing.id)}
            onExplain={setExplained}
            onDismiss={() => dismiss(match.id)}
          />
        )}
      />
      <PointsSheet fit={explained} onClose={() => setExplained(null)} />
    </>
  )
}
