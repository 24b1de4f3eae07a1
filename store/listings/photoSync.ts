import type { OwnListing } from '@/domain/contracts/listing'
import { LIMITS } from '@/domain/limits'
import { photoChanged, selectDrafts } from '@/store/listings/draft'
import { listingsApi } from '@/store/listings/listingsApi'
import type { AppThunk } from '@/store/store'
import { failureOf } from '@/utils/failure'
import type { DraftPhoto } from '@/utils/listings/draftPhoto'

const { deletePhoto, orderPhotos, uploadPhoto } = listingsApi.endpoints

/** Uploads one shelved photo, and gives its id. A failure is noted on the photo. */
export function sendPhoto(
  slot: string,
  key: string,
  signal?: AbortSignal
): AppThunk<Promise<string | undefined>> {
  return async (dispatch, getState) => {
    const { listingId: id, photos } = selectDrafts(getState())[slot] ?? {}
    const uri = photos?.find((photo) => photo.key === key)?.uri
    if (!id || !uri) return undefined
    const note = (change: Omit<DraftPhoto, 'key'>): void =>
      void dispatch(photoChanged({ slot, photo: { key, ...change } }))
    let answered = false
    // Progress is throttled, so its last report can come after the answer.
    const onProgress = (progress: number): void =>
      void (answered || note({ state: 'sending', progress }))

    onProgress(0)
    const { data, error } = await dispatch(
      uploadPhoto.initiate({ id, key, uri, onProgress, signal })
    )
    answered = true
    if (data) note({ state: 'sent', photoId: data.id })
    else if (signal?.aborted) note({ state: 'ready' })
    else note({ state: 'failed', problem: uploadProblem(error) })
    return data?.id
  }
}

function uploadProblem(error: unknown): string {
  const { code, message } = failureOf(error)
  return code === 'offline' ? 'The connection dropped during the upload.' : message
}

/**
 * Makes a listing's photos those of its draft, and says whether all arrived. Removed photos go
 * last unless their place is needed, so a failed upload never leaves a live listing bare.
 */
export function syncPhotos(
  slot: string,
  { id, photoIds }: OwnListing,
  signal: AbortSignal
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const stored = new Set(photoIds)
    const photos = (): DraftPhoto[] => selectDrafts(getState())[slot]?.photos ?? []
    const wanted = (): string[] =>
      photos().flatMap(({ photoId }) => (photoId && stored.has(photoId) ? photoId : []))
    const missing = (): DraftPhoto[] =>
      photos().filter(({ state, photoId = '' }) => state !== 'online' && !stored.has(photoId))

    async function deleteUnwanted(most?: number): Promise<void> {
      const unwanted = [...stored].filter((photoId) => !wanted().includes(photoId))
      for (const photoId of unwanted.slice(0, most)) {
        await dispatch(deletePhoto.initiate({ id, photoId })).unwrap()
        stored.delete(photoId)
      }
    }

    for (const { key } of missing()) {
      if (signal.aborted) break
      if (stored.size >= LIMITS.photosPerListing) await deleteUnwanted(1)
      const photoId = await dispatch(sendPhoto(slot, key, signal))
      if (photoId) stored.add(photoId)
    }
    if (signal.aborted || missing().length) return false
    await deleteUnwanted()
    await dispatch(orderPhotos.initiate({ id, photoIds: wanted() })).unwrap()
    return true
  }
}
