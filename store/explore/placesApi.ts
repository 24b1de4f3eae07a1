import type { NewAreaRequest, Place, SentAreaRequest } from '@/domain/contracts/geo'
import { api } from '@/store/api'

export const { usePlacesQuery, useRequestAreaMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    places: build.query<Place[], string>({
      query: (q) => ({ url: '/geo/search', params: { q } })
    }),
    requestArea: build.mutation<SentAreaRequest, NewAreaRequest>({
      query: (body) => ({ url: '/area-requests', method: 'POST', body })
    })
  })
})
