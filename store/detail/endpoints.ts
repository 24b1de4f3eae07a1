import type { ListingDetail, RentComparison, RentKind } from '@/domain/contracts/detail'
import type { Page } from '@/domain/contracts/paging'
import type { SavedCard } from '@/domain/contracts/saved'
import { api } from '@/store/api'
import { BY_CURSOR, type Cursor } from '@/store/paging'

const detailApi = api.injectEndpoints({
  endpoints: (build) => ({
    listingDetail: build.query<ListingDetail, string>({
      query: (id) => `/listings/${encodeURIComponent(id)}`,
      providesTags: (_result, _error, id) => [{ type: 'Listing', id }]
    }),

    rentComparison: build.query<RentComparison, RentKind>({
      query: (params) => ({ url: '/rents', params }),
      providesTags: ['Listing']
    }),

    savedPlaces: build.infiniteQuery<Page<SavedCard>, void, Cursor>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ pageParam }) => ({ url: '/saved', params: { cursor: pageParam } }),
      providesTags: ['Saved']
    }),

    savedIds: build.query<{ ids: string[] }, void>({
      query: () => '/saved/ids',
      providesTags: ['Saved']
    }),

    setSaved: build.mutation<unknown, { id: string; saved: boolean }>({
      query: ({ id, saved }) => ({ url: `/saved/${id}`, method: saved ? 'PUT' : 'DELETE' }),
      invalidatesTags: ['Saved'],
      onQueryStarted({ id, saved }, { dispatch, queryFulfilled }): void {
        const change = dispatch(
          detailApi.util.updateQueryData('savedIds', undefined, ({ ids }) => ({
            ids: saved ? [...ids, id] : ids.filter((other) => other !== id)
          }))
        )
        queryFulfilled.catch(change.undo)
      }
    })
  })
})

export const {
  useListingDetailQuery,
  useRentComparisonQuery,
  useSavedIdsQuery,
  useSavedPlacesInfiniteQuery,
  useSetSavedMutation
} = detailApi
