import { PHOTO_NEEDED } from '@/domain/listingGate'

export type DraftPhoto = {
  /** Its name on the phone's shelf, and the Idempotency-Key of its upload. */
  key: string
  /** `online` was on the listing before this edit, so the phone holds no copy. */
  state: 'preparing' | 'unreadable' | 'ready' | 'sending' | 'failed' | 'sent' | 'online'
  uri?: string
  /** The server's id, once it has the photo. */
  photoId?: string
  /** From 0 to 1, while it is being sent. */
  progress?: number
  /** Why it failed. */
  problem?: string
}

export type PhotoEvents = Record<'onMakeCover' | 'onRetry' | 'onRemove', (key: string) => void>

export function hasProblem({ state }: DraftPhoto): boolean {
  return state === 'failed' || state === 'unreadable'
}

/** Why these photos cannot be sent yet. */
export function photosAmiss(photos: DraftPhoto[]): string | undefined {
  if (!photos.length) return PHOTO_NEEDED
  if (photos.some(({ state }) => state === 'unreadable')) {
    return 'Remove the photos that could not be read.'
  }
}
