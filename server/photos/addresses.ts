export const fullSizeName = (photoId: string): string => `${photoId}.jpg`
export const thumbName = (photoId: string): string => `${photoId}-thumb.jpg`

export function photoAddresses(
  publicUrl: string,
  photoIds: string[]
): { photoUrls: string[]; thumbUrls: string[] } {
  return {
    photoUrls: photoIds.map((id) => `${publicUrl}/photos/${fullSizeName(id)}`),
    thumbUrls: photoIds.map((id) => `${publicUrl}/photos/${thumbName(id)}`)
  }
}
