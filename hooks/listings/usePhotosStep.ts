import { useState } from 'react'

import { PHOTO_CAP } from '@/domain/contracts/photo'
import { LIMITS } from '@/domain/limits'
import { counted } from '@/domain/plural'
import type { OpenDraft } from '@/hooks/listings/useOpenDraft'
import { useServices } from '@/hooks/useServices'
import { useAppDispatch } from '@/hooks/useStore'
import { coverChosen, photoRemoved } from '@/store/listings/draft'
import { addPhotos, tidyShelf } from '@/store/listings/photoShelf'
import { sendPhoto } from '@/store/listings/photoSync'
import type { PhotoEvents } from '@/utils/listings/draftPhoto'
import { toast } from '@/utils/toast'

type PhotosStep = PhotoEvents & { refused: boolean; onAdd: () => void; onOpenSettings: () => void }

export function usePhotosStep({ slot, draft }: OpenDraft): PhotosStep {
  const dispatch = useAppDispatch()
  const { photos, sharing } = useServices()
  const [refused, setRefused] = useState(false)

  async function add(): Promise<void> {
    const room = LIMITS.photosPerListing - draft.photos.length
    const chosen = await photos.pick(room)
    setRefused(chosen === 'refused')
    if (chosen === 'refused' || !chosen.length) return
    if (chosen.length > room) {
      toast.info(`${counted(chosen.length - room, 'photo')} left out`, { detail: PHOTO_CAP })
    }
    await dispatch(addPhotos(slot, chosen.slice(0, room)))
  }

  return {
    refused,
    onAdd: () => void add().catch(() => toast.error('Those photos did not open. Try again.')),
    onOpenSettings: () => void sharing.openSettings().catch(toast.failure),
    onMakeCover: (key) => dispatch(coverChosen({ slot, key })),
    onRetry: (key) => void dispatch(sendPhoto(slot, key)),
    onRemove(key) {
      dispatch(photoRemoved({ slot, key }))
      void dispatch(tidyShelf())
    }
  }
}
