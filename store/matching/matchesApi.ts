import type { MatchNews, PlaceMatch, SeekerMatch, Side, Suggestion } from '@/domain/contracts/match'
import type { Page } from '@/domain/contracts/paging'
import type { Search } from '@/domain/contracts/searchProfile'
import { api } from '@/store/api'
import { BY_CURSOR, type Cursor } from '@/store/paging'

/** Everything that shows or counts matches. */
export const MATCH_TAGS = ['Matches', 'ListingMatches', 'MatchNews', 'MyListings'] as const

export const matchesApi = api.injectEndpoints({
  endpoints: (build) => ({
    placeMatches: build.infiniteQuery<Page<PlaceMatch>, { since?: string }, Cursor>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ queryArg, pageParam: cursor }) => ({
        url: '/matches',
        params: { ...queryArg, cursor }
      }),
      providesTags: ['Matches']
    }),
    seekerMatches: build.infiniteQuery<Page<SeekerMatch>, string, Cursor>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ queryArg: listingId, pageParam: cursor }) => ({
        url: '/matches',
        params: { listingId, cursor }
      }),
      providesTags: ['ListingMatches']
    }),
    /** Kept per search, so that one search's advice never shows under another. */
    advice: build.query<{ suggestion: Suggestion | null }, Search>({
      query: () => '/matches/suggestion',
      providesTags: ['Matches']
    }),
    setDismissed: build.mutation<unknown, { id: string; dismissed: boolean }>({
      query: ({ id, dismissed }) => ({
        url: `/matches/${id}/dismiss`,
        method: dismissed ? 'POST' : 'DELETE'
      }),
      invalidatesTags: MATCH_TAGS
    }),
    matchNews: build.query<MatchNews, void>({
      query: () => '/matches/news',
      providesTags: ['MatchNews']
    }),
    /** `news` is not sent: the screen reads it back, to point out what was new. */
    markSeen: build.mutation<unknown, { side: Side; news: MatchNews }>({
      query: ({ side }) => ({ url: '/matches/seen', method: 'POST', body: { side } }),
      invalidatesTags: MATCH_TAGS
    })
  })
})
