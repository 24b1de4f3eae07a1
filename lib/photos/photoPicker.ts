import { Directory, File, Paths } from 'expo-file-system'

import type { PhotoPicker } from '@/lib/interfaces/photos'
import { compressToJpeg, pickFromLibrary } from '@/lib/photos/library'

/** The system may empty the cache at any time, and iOS moves this folder when the app updates. */
function shelf(): Directory {
  const folder = new Directory(Paths.document, 'draft-photos')
  folder.create({ idempotent: true })
  return folder
}

const fileName = (name: string): string => `${name}.jpg`

export const photoPicker: PhotoPicker = {
  pick: pickFromLibrary,
  async shelve(uri, name) {
    await new File(await compressToJpeg(uri)).move(new File(shelf(), fileName(name)))
  },
  async locate(name) {
    const file = new File(shelf(), fileName(name))
    return file.exists ? file.uri : null
  },
  async keepOnly(names) {
    const kept = names.map(fileName)
    for (const file of shelf().list()) if (!kept.includes(file.name)) file.delete()
  }
}
