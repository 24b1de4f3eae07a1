import type { Search, SearchForm } from '@/domain/contracts/searchProfile'
import { api } from '@/store/api'

const url = '/me/search-profile'

const searchApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** Null for someone who has saved none. */
    savedSearch: build.query<Search | null, void>({
      async queryFn(_args, _api, _options, request) {
        const { data, error } = await request(url)
        if (error?.code === 'not-found') return { data: null }
        return error ? { error } : { data: data as Search }
      },
      providesTags: ['SearchProfile']
    }),

    /** Replaces the whole search. */
    saveSearch: build.mutation<Search, SearchForm>({
      query: (body) => ({ url, method: 'PUT', body }),
      async onQueryStarted(_form, { dispatch, queryFulfilled }) {
        const saved = await queryFulfilled.catch(() => null)
        if (saved)
          dispatch(searchApi.util.updateQueryData('savedSearch', undefined, () => saved.data))
      },
      invalidatesTags: (saved) =>
        saved ? ['SearchProfile', 'Matches', 'MatchNews', 'Feed', 'Flatmates', 'Group'] : []
    })
  })
})

export const { useSavedSearchQuery, useSaveSearchMutation } = searchApi
