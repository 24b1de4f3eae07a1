import type { ListingPhoto } from '@/domain/contracts/photo'

export const fullSizeName = (photoId: string): string => `${photoId}.jpg`
export const thumbName = (photoId: string): string => `${photoId}-thumb.jpg`
export const isPhotoName = (name: string): boolean => /^[\da-f-]{36}(-thumb)?\.jpg$/.test(name)

const addressOf = (publicUrl: string, name: string): string => `${publicUrl}/photos/${name}`

export function toListingPhoto(publicUrl: string, id: string): ListingPhoto {
  return {
    id,
    url: addressOf(publicUrl, fullSizeName(id)),
    thumbUrl: addressOf(publicUrl, thumbName(id))
  }
}

export function photoAddresses(
  publicUrl: string,
  photoIds: string[]
): { photoUrls: string[]; thumbUrls: string[] } {
  return {
    photoUrls: photoIds.map((id) => addressOf(publicUrl, fullSizeName(id))),
    thumbUrls: photoIds.map((id) => addressOf(publicUrl, thumbName(id)))
  }
}
