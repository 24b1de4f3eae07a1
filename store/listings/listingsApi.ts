import type {
  ListingChange,
  ListingInput,
  OwnListing,
  OwnListingsPage
} from '@/domain/contracts/listing'
import type { ListingPhoto } from '@/domain/contracts/photo'
import { LIMITS } from '@/domain/limits'
import type { ListingStatus } from '@/domain/vocabulary'
import type { HttpRequest } from '@/lib/interfaces/http'
import { api } from '@/store/api'
import { BY_CURSOR, type Cursor } from '@/store/paging'

type PhotoUpload = { id: string; key: string; uri: string } & Pick<
  HttpRequest,
  'onProgress' | 'signal'
>

/** Every active listing fits on one page, for the duplicate check. */
const PAGE_SIZE = LIMITS.activeListings.broker

const invalidatesTags = [
  'MyListings',
  'Listing',
  'ListingMatches',
  'Map',
  'Feed',
  'Conversations'
] as const
const once = (key: string): HttpRequest['headers'] => ({ 'Idempotency-Key': key })

export const listingsApi = api.injectEndpoints({
  endpoints: (build) => ({
    ownListings: build.infiniteQuery<OwnListingsPage, ListingStatus | null, Cursor>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ queryArg: status, pageParam: cursor }) => ({
        url: '/me/listings',
        params: { status, cursor, limit: PAGE_SIZE }
      }),
      providesTags: ['MyListings']
    }),
    listingToEdit: build.query<OwnListing, string>({ query: (id) => `/listings/${id}` }),
    createListing: build.mutation<OwnListing, { key: string; input: ListingInput }>({
      query: ({ key, input }) => ({
        url: '/listings',
        method: 'POST',
        body: input,
        headers: once(key)
      }),
      invalidatesTags: ['MyListings']
    }),
    changeListing: build.mutation<OwnListing, { id: string } & ListingChange>({
      query: ({ id, ...body }) => ({ url: `/listings/${id}`, method: 'PATCH', body }),
      invalidatesTags
    }),
    confirmListing: build.mutation<OwnListing, string>({
      query: (id) => ({ url: `/listings/${id}/confirm`, method: 'POST' }),
      invalidatesTags
    }),
    confirmAllListings: build.mutation<{ confirmed: number }, void>({
      query: () => ({ url: '/me/listings/confirm', method: 'POST' }),
      invalidatesTags
    }),
    copyListing: build.mutation<OwnListing, { id: string; key: string }>({
      query: ({ id, key }) => ({ url: `/listings/${id}/copy`, method: 'POST', headers: once(key) }),
      invalidatesTags: ['MyListings']
    }),
    deleteListing: build.mutation<unknown, string>({
      query: (id) => ({ url: `/listings/${id}`, method: 'DELETE' }),
      invalidatesTags
    }),
    uploadPhoto: build.mutation<ListingPhoto, PhotoUpload>({
      query: ({ id, key, uri, ...watching }) => ({
        url: `/listings/${id}/photos`,
        method: 'POST',
        headers: once(key),
        upload: { field: 'photo', uri, name: 'photo.jpg', type: 'image/jpeg' },
        ...watching
      })
    }),
    deletePhoto: build.mutation<unknown, { id: string; photoId: string }>({
      query: ({ id, photoId }) => ({ url: `/listings/${id}/photos/${photoId}`, method: 'DELETE' })
    }),
    orderPhotos: build.mutation<unknown, { id: string; photoIds: string[] }>({
      query: ({ id, ...body }) => ({ url: `/listings/${id}/photos/order`, method: 'PUT', body }),
      invalidatesTags
    })
  })
})

export const { useOwnListingsInfiniteQuery } = listingsApi
