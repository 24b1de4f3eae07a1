import multipart from '@fastify/multipart'
import { z } from 'zod'

import { DONE, done, idParams, recordId } from '@/domain/contracts/fields'
import { creationHeaders } from '@/domain/contracts/listing'
import { listingPhoto, photoOrder } from '@/domain/contracts/photo'
import { Refusal } from '@/domain/errors'
import type { Context } from '@/server/context'
import type { Api } from '@/server/http/api'
import { isPhotoName, toListingPhoto } from '@/server/photos/addresses'
import { addPhoto, orderPhotos, removePhoto } from '@/server/photos/service'
import { readUpload } from '@/server/photos/upload'

/** Only documents the body in OpenAPI. `readUpload` validates it while it streams. */
const uploadBody = z.unknown().meta({
  type: 'object',
  required: ['photo'],
  properties: { photo: { type: 'string', format: 'binary' } }
})

export async function photoRoutes(api: Api, context: Context): Promise<void> {
  const { settings, photos: store } = context

  // A scope of its own keeps the multipart parser and its hooks off every other route.
  await api.register(async (uploads: Api) => {
    await uploads.register(multipart)
    uploads.post(
      '/listings/:id/photos',
      {
        schema: {
          summary: 'Add a photo, sent as the multipart file `photo`',
          consumes: ['multipart/form-data'],
          params: idParams,
          headers: creationHeaders,
          body: uploadBody,
          response: { 200: listingPhoto }
        }
      },
      async (request) => {
        const upload = { bytes: await readUpload(request), key: request.headers['idempotency-key'] }
        const id = await addPhoto(context, request.actor, request.params.id, upload)
        return toListingPhoto(settings.PUBLIC_URL, id)
      }
    )
  })

  api.delete(
    '/listings/:id/photos/:photoId',
    {
      schema: {
        summary: 'Remove a photo',
        params: idParams.extend({ photoId: recordId }),
        response: { 200: done }
      }
    },
    async ({ actor, params }) => {
      await removePhoto(context, actor, params.id, params.photoId)
      return DONE
    }
  )

  api.put(
    '/listings/:id/photos/order',
    {
      schema: {
        summary: 'Order the photos, cover first',
        params: idParams,
        body: photoOrder,
        response: { 200: z.object({ photos: z.array(listingPhoto) }) }
      }
    },
    async ({ actor, params, body }) => {
      const ids = await orderPhotos(context, actor, params.id, body.photoIds)
      return { photos: ids.map((id) => toListingPhoto(settings.PUBLIC_URL, id)) }
    }
  )

  api.get(
    '/photos/:name',
    {
      config: { access: 'public' },
      schema: { summary: 'A photo, as a JPEG', params: z.object({ name: z.string() }) }
    },
    async ({ params: { name } }, reply) => {
      const bytes = isPhotoName(name) && (await store.read(name))
      if (!bytes) throw new Refusal('not-found', 'This photo is no longer there.')
      return reply
        .type('image/jpeg')
        .header('cache-control', 'public, max-age=604800, immutable')
        .send(bytes)
    }
  )
}
