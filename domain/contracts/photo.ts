import { z } from 'zod'

import { recordId } from '@/domain/contracts/fields'
import { LIMITS } from '@/domain/limits'

export const PHOTO_CAP = `A listing holds up to ${LIMITS.photosPerListing} photos.`

export const listingPhoto = z.object({ id: z.string(), url: z.string(), thumbUrl: z.string() })
export type ListingPhoto = z.infer<typeof listingPhoto>

/** Cover first. Photos that are left out follow in the order they had. */
export const photoOrder = z.object({
  photoIds: z.array(recordId, 'List the photos in order.').max(LIMITS.photosPerListing, PHOTO_CAP)
})
