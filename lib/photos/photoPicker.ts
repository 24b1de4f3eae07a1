import { launchImageLibraryAsync } from 'expo-image-picker'

import type { PhotoPicker } from '@/lib/interfaces/photos'

export const photoPicker: PhotoPicker = {
  async pick(selectionLimit) {
    const { assets } = await launchImageLibraryAsync({
      allowsMultipleSelection: true,
      selectionLimit
    })
    return (assets ?? []).map(({ uri }) => uri)
  }
}
