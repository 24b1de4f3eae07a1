import { useCallback, useState } from 'react'

import { useFocusEffect } from '@react-navigation/native'

import { FEW_MATCHES, type PlaceMatch, type Suggestion } from '@/domain/contracts/match'
import type { Search } from '@/domain/contracts/searchProfile'
import { type Dismissable, useDismissal } from '@/hooks/matching/useDismissal'
import { useSeenNews } from '@/hooks/matching/useSeenNews'
import { usePaged } from '@/hooks/usePaged'
import { matchesApi } from '@/store/matching/matchesApi'

type PlaceMatches = Dismissable<PlaceMatch> & {
  suggestion?: Suggestion | null
  /** How many places the badge stood for, and the switch that lists only those. */
  fresh: { count: number; only: boolean; toggle: () => void }
}

export function usePlaceMatches(search: Search): PlaceMatches {
  const news = useSeenNews('seeker')
  const [since, setSince] = useState<string>()
  const paged = usePaged(matchesApi.usePlaceMatchesInfiniteQuery({ since }))
  const few = !since && paged.items !== undefined && paged.items.length < FEW_MATCHES
  const advice = matchesApi.useAdviceQuery(search, { skip: !few })
  const refresh = (): unknown => Promise.all([paged.refresh(), few && advice.refetch()])
  const reload = paged.refresh
  useFocusEffect(useCallback(() => void reload(), [reload]))

  return {
    ...useDismissal({ ...paged, refresh }),
    suggestion: few ? advice.currentData?.suggestion : undefined,
    fresh: {
      count: news?.places ?? 0,
      only: Boolean(since),
      toggle: () => setSince(since ? undefined : news?.placesSince)
    }
  }
}
