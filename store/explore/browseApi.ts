import type { Bbox, FeedCard, FeedSort, Filters, MapResults } from '@/domain/contracts/browse'
import type { Page } from '@/domain/contracts/paging'
import type { Camera } from '@/lib/interfaces/map'
import { api } from '@/store/api'
import { BY_CURSOR, type Cursor } from '@/store/paging'

export type Scope = Filters & { bbox: Bbox }
type FeedScope = Scope & { sort: FeedSort; near?: [lat: number, lng: number] }

/**
 * RTK Query aborts a request when its entry goes, so keeping none that is unused both cancels a
 * superseded request and bounds memory however far the map is panned.
 */
const ONLY_WHILE_SHOWN = { keepUnusedDataFor: 0 }

export const browseApi = api.injectEndpoints({
  endpoints: (build) => {
    const cards = build.infiniteQuery<Page<FeedCard>, FeedScope, Cursor>({
      ...ONLY_WHILE_SHOWN,
      infiniteQueryOptions: BY_CURSOR,
      query: ({ queryArg, pageParam }) => ({
        url: '/listings/feed',
        params: { ...queryArg, cursor: pageParam }
      }),
      providesTags: ['Feed']
    })

    return {
      map: build.query<MapResults, { scope: Scope; camera: Camera }>({
        ...ONLY_WHILE_SHOWN,
        query: ({ scope }) => ({ url: '/listings', params: scope }),
        providesTags: ['Map']
      }),
      placeCount: build.query<number, Scope>({
        ...ONLY_WHILE_SHOWN,
        query: (scope) => ({ url: '/listings', params: scope }),
        transformResponse: ({ total }: MapResults) => total
      }),
      feed: cards,
      /** Apart from `feed`, whose answers are kept for use offline. */
      markerCards: cards
    }
  }
})

export const {
  useMapQuery,
  usePlaceCountQuery,
  useFeedInfiniteQuery,
  useMarkerCardsInfiniteQuery
} = browseApi
