import type { FeedCard, FeedSort } from '@/domain/contracts/browse'
import { useMe } from '@/hooks/session/useMe'
import { useOnline } from '@/hooks/useOnline'
import { usePaged } from '@/hooks/usePaged'
import { useAppDispatch, useAppSelector } from '@/hooks/useStore'
import { type Scope, useFeedInfiniteQuery } from '@/store/explore/browseApi'
import { selectSort, sortChosen } from '@/store/explore/explore'
import { selectLastCards } from '@/store/explore/mapCache'
import { useSavedSearchQuery } from '@/store/matching/searchApi'
import { matchesTypeAndBudget } from '@/utils/explore/staleResults'
import type { Paged } from '@/utils/paged'

type Feed = {
  list: Paged<FeedCard>
  /** The order in force: the chosen one, or newest while that is not ready. */
  sort: FeedSort
  /** Fit needs a saved search, and distance a workplace. */
  ready: Record<FeedSort, boolean>
  chooseSort: (sort: FeedSort) => void
}

export function useFeed(scope: Scope): Feed {
  const dispatch = useAppDispatch()
  const { workplace } = useMe()
  const { data: search } = useSavedSearchQuery()
  const ready = { newest: true, rent: true, fit: search !== null, distance: workplace !== null }
  const chosen = useAppSelector(selectSort)
  const sort = ready[chosen] ? chosen : 'newest'
  const from = sort === 'distance' ? workplace : null

  const list = usePaged(
    useFeedInfiniteQuery({ ...scope, sort, near: from ? [from.lat, from.lng] : undefined })
  )
  const cachedCards = useAppSelector(selectLastCards).filter((card) =>
    matchesTypeAndBudget(card, scope)
  )
  const showsCache = !useOnline() && !list.items && cachedCards.length > 0

  return {
    list: showsCache ? { ...list, items: cachedCards } : list,
    sort,
    ready,
    chooseSort: (next) => dispatch(sortChosen(next))
  }
}
