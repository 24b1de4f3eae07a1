import { newAreaRequest, place, placeQuery, sentAreaRequest } from '@/domain/contracts/geo'
import type { Context } from '@/server/context'
import { requestArea } from '@/server/geo/areaRequests'
import { searchPlaces } from '@/server/geo/placeSearch'
import type { Api } from '@/server/http/api'

export function geoRoutes(api: Api, context: Context): void {
  api.get(
    '/geo/search',
    {
      config: { access: 'newcomer' },
      schema: {
        summary: 'Find a locality, landmark or workplace by name',
        querystring: placeQuery,
        response: { 200: place.array() }
      }
    },
    async ({ query }) => searchPlaces(query.q)
  )

  api.post(
    '/area-requests',
    {
      config: { access: 'newcomer' },
      schema: {
        summary: 'Ask for an area to be covered',
        body: newAreaRequest,
        response: { 200: sentAreaRequest }
      }
    },
    ({ actor, body }) => requestArea(context, actor, body)
  )
}
