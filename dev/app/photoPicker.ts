import type { PhotoPicker } from '@/lib/interfaces/photos'
import { photoPicker } from '@/lib/photos/photoPicker'

export const browserPhotoPicker: PhotoPicker = photoPicker
