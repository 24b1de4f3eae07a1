import type { Page } from '@/domain/contracts/paging'
import type { BlockedPerson, FiledReport, ReportForm } from '@/domain/contracts/trust'
import { api } from '@/store/api'
import { BY_CURSOR, type Cursor } from '@/store/paging'

const SHOWING_OTHER_PEOPLE = [
  'Blocks',
  'Map',
  'Feed',
  'Listing',
  'MyListings',
  'Saved',
  'Matches',
  'ListingMatches',
  'MatchNews',
  'Conversations',
  'Conversation',
  'Flatmates',
  'Groups',
  'Group'
] as const

const trustApi = api.injectEndpoints({
  endpoints: (build) => ({
    blockedPeople: build.infiniteQuery<Page<BlockedPerson>, void, Cursor>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ pageParam }) => ({ url: '/blocks', params: { cursor: pageParam } }),
      providesTags: ['Blocks']
    }),
    setBlocked: build.mutation<unknown, { userId: string; blocked: boolean }>({
      query: ({ userId, blocked }) => ({
        url: `/blocks/${userId}`,
        method: blocked ? 'PUT' : 'DELETE'
      }),
      invalidatesTags: SHOWING_OTHER_PEOPLE
    }),
    fileReport: build.mutation<FiledReport, ReportForm>({
      query: (body) => ({ url: '/reports', method: 'POST', body })
    })
  })
})

export const { useBlockedPeopleInfiniteQuery, useSetBlockedMutation, useFileReportMutation } =
  trustApi
