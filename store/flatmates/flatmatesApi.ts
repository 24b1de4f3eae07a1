import type { Flatmate } from '@/domain/contracts/flatmate'
import type { Page } from '@/domain/contracts/paging'
import { api } from '@/store/api'
import { BY_CURSOR, type Cursor } from '@/store/paging'

const listApi = api.injectEndpoints({
  endpoints: (build) => ({
    flatmates: build.infiniteQuery<Page<Flatmate>, void, Cursor>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ pageParam }) => ({ url: '/flatmates', params: { cursor: pageParam } }),
      providesTags: ['Flatmates']
    })
  })
})

export const { useFlatmatesInfiniteQuery, useDismissFlatmateMutation, useRestoreFlatmateMutation } =
  listApi.injectEndpoints({
    endpoints: (build) => ({
      dismissFlatmate: build.mutation<unknown, string>({
        query: (userId) => ({ url: `/flatmates/${userId}/dismiss`, method: 'POST' }),
        onQueryStarted(userId, { dispatch, queryFulfilled }) {
          const hidden = dispatch(
            listApi.util.updateQueryData('flatmates', undefined, ({ pages }) => {
              for (const page of pages)
                page.items = page.items.filter((one) => one.userId !== userId)
            })
          )
          queryFulfilled.catch(hidden.undo)
        }
      }),
      restoreFlatmate: build.mutation<unknown, string>({
        query: (userId) => ({ url: `/flatmates/${userId}/dismiss`, method: 'DELETE' }),
        invalidatesTags: ['Flatmates']
      })
    })
  })
