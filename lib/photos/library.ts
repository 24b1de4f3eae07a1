import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker'

const LONGEST_SIDE = 1_600
const JPEG_QUALITY = 0.8

export async function pickFromLibrary(selectionLimit: number): Promise<string[] | 'refused'> {
  const { granted } = await requestMediaLibraryPermissionsAsync()
  if (!granted) return 'refused'
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: true,
    orderedSelection: true,
    selectionLimit
  })
  return (assets ?? []).map(({ uri }) => uri)
}

/** Converts every photo, since a `.jpg` may hold HEIC. Gives an address in the cache. */
export async function compressToJpeg(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri)
  // Bitmaps live in native memory, which the garbage collector is slow to free.
  const held: { release: () => void }[] = [context]
  try {
    let image = await context.renderAsync()
    held.push(image)
    if (Math.max(image.width, image.height) > LONGEST_SIDE) {
      const size = image.width > image.height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE }
      image = await context.resize(size).renderAsync()
      held.push(image)
    }
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri
  } finally {
    held.forEach((native) => native.release())
  }
}
