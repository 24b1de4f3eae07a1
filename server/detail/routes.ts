import { z } from 'zod'

import { listingDetail, rentComparison, rentKind } from '@/domain/contracts/detail'
import type { Context } from '@/server/context'
import { detailReader } from '@/server/detail/listingPage'
import { rentComparer } from '@/server/detail/rents'
import type { Api } from '@/server/http/api'

export function detailRoutes(api: Api, context: Context): void {
  const readDetail = detailReader(context)
  const compareRents = rentComparer(context)

  api.get(
    '/listings/:id',
    {
      schema: {
        summary: 'One listing',
        params: z.object({ id: z.string() }),
        response: { 200: listingDetail }
      }
    },
    ({ actor, params }) => readDetail(actor, params.id)
  )

  api.get(
    '/rents',
    {
      schema: {
        summary: 'The rents of similar places',
        querystring: rentKind,
        response: { 200: rentComparison }
      }
    },
    ({ query }) => compareRents(query)
  )
}
