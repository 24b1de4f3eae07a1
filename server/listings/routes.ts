import { DONE, done, idParams } from '@/domain/contracts/fields'
import {
  confirmedListings,
  creationHeaders,
  listingChange,
  listingInput,
  ownListing,
  ownListingsPage,
  ownListingsQuery
} from '@/domain/contracts/listing'
import type { Context } from '@/server/context'
import type { Api } from '@/server/http/api'
import {
  changeListing,
  confirmAllListings,
  confirmListing,
  deleteListing
} from '@/server/listings/changes'
import { createDraft, listAgain } from '@/server/listings/drafts'
import { listOwnListings, readOwnListing } from '@/server/listings/own'

export function listingRoutes(api: Api, context: Context): void {
  const response = { 200: ownListing }

  api.get(
    '/me/listings',
    {
      schema: {
        summary: 'My listings, newest first',
        querystring: ownListingsQuery,
        response: { 200: ownListingsPage }
      }
    },
    ({ actor, query }) => listOwnListings(context, actor, query)
  )

  api.post(
    '/me/listings/confirm',
    { schema: { summary: 'Confirm all my active listings', response: { 200: confirmedListings } } },
    async ({ actor }) => ({ confirmed: await confirmAllListings(context, actor) })
  )

  api.post(
    '/listings',
    {
      schema: { summary: 'Create a draft', headers: creationHeaders, body: listingInput, response }
    },
    async ({ actor, body, headers }) => {
      const id = await createDraft(context, actor, body, headers['idempotency-key'])
      return readOwnListing(context, actor, id)
    }
  )

  api.patch(
    '/listings/:id',
    {
      schema: {
        summary: 'Edit, publish, pause or resume my listing, or mark it let',
        params: idParams,
        body: listingChange,
        response
      }
    },
    async ({ actor, params, body }) => {
      await changeListing(context, actor, params.id, body)
      return readOwnListing(context, actor, params.id)
    }
  )

  api.post(
    '/listings/:id/confirm',
    { schema: { summary: 'Say that my listing is still available', params: idParams, response } },
    async ({ actor, params }) => {
      await confirmListing(context, actor, params.id)
      return readOwnListing(context, actor, params.id)
    }
  )

  api.post(
    '/listings/:id/copy',
    {
      schema: {
        summary: 'Copy my let listing into a new draft',
        params: idParams,
        headers: creationHeaders,
        response
      }
    },
    async ({ actor, params, headers }) => {
      const id = await listAgain(context, actor, params.id, headers['idempotency-key'])
      return readOwnListing(context, actor, id)
    }
  )

  api.delete(
    '/listings/:id',
    { schema: { summary: 'Delete my listing', params: idParams, response: { 200: done } } },
    async ({ actor, params }) => {
      await deleteListing(context, actor, params.id)
      return DONE
    }
  )
}
