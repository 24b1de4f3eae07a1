import { photoChanged, photosAdded, selectDrafts } from '@/store/listings/draft'
import type { AppThunk } from '@/store/store'
import type { DraftPhoto } from '@/utils/listings/draftPhoto'

const UNREADABLE = 'This file could not be read as a picture. Remove it and choose another.'

/** Makes a photo ready to send, or marks it unreadable when the shelf does not have it. */
export function findOnShelf(slot: string, key: string): AppThunk<Promise<void>> {
  return async (dispatch, _, { photos }) => {
    const uri = await photos.locate(key)
    const photo: DraftPhoto = uri
      ? { key, state: 'ready', uri }
      : { key, state: 'unreadable', uri: undefined, problem: UNREADABLE }
    dispatch(photoChanged({ slot, photo }))
  }
}

/** Compresses one photo at a time, since a decoded camera picture takes some 50 MB. */
export function addPhotos(slot: string, uris: string[]): AppThunk<Promise<void>> {
  return async (dispatch, _, { crypto, photos }) => {
    const keys = uris.map(() => crypto.uuid())
    dispatch(photosAdded({ slot, keys }))
    for (const [index, key] of keys.entries()) {
      await Promise.allSettled([photos.shelve(uris[index], key)])
      await dispatch(findOnShelf(slot, key))
    }
  }
}

/** Deletes the files that no draft holds any more. */
export function tidyShelf(): AppThunk<Promise<void>> {
  return (_, getState, { photos }) => {
    const held = Object.values(selectDrafts(getState())).flatMap((draft) => draft?.photos ?? [])
    return photos.keepOnly(held.map(({ key }) => key))
  }
}
