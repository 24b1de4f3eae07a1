import { beforeEach, expect, jest, test } from '@jest/globals'
import { File, Paths } from 'expo-file-system'
import { ImageManipulator } from 'expo-image-manipulator'
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker'

import { photoPicker } from '@/lib/photos/photoPicker'

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn()
}))
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' }
}))

const [launch, askAccess, manipulate] = [
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
  ImageManipulator.manipulate
] as jest.Mock<any>[]

function pictureOf(width, height) {
  const saveAsync = jest.fn(async () => {
    const cached = new File(Paths.cache, 'compressed.jpg')
    cached.write('jpeg')
    return { uri: cached.uri }
  })
  const image = { width, height, saveAsync, release: jest.fn() }
  const context = {
    renderAsync: jest.fn(async () => image),
    resize: jest.fn(() => context),
    release: jest.fn()
  }
  manipulate.mockReturnValue(context)
  return { image, context }
}

beforeEach(() => void jest.clearAllMocks())

test('picks up to the limit, and tells a refusal from a cancellation', async () => {
  askAccess.mockResolvedValueOnce({ granted: false }).mockResolvedValue({ granted: true })
  expect(await photoPicker.pick(3)).toBe('refused')
  expect(launch).not.toHaveBeenCalled()

  launch.mockResolvedValueOnce({ canceled: true, assets: null })
  expect(await photoPicker.pick(3)).toEqual([])
  launch.mockResolvedValueOnce({ canceled: false, assets: [{ uri: 'file:///room.heic' }] })
  expect(await photoPicker.pick(3)).toEqual(['file:///room.heic'])
  expect(launch).toHaveBeenLastCalledWith(
    expect.objectContaining({ mediaTypes: ['images'], selectionLimit: 3 })
  )
})

test.each([
  [4_032, 3_024, [[{ width: 1_600 }]]],
  [3_024, 4_032, [[{ height: 1_600 }]]],
  [800, 600, []]
])(
  'a %i by %i room.jpg, which may hold HEIC, becomes a JPEG and only shrinks',
  async (width, height, resizes) => {
    const { image, context } = pictureOf(width, height)
    await photoPicker.shelve('file:///room.jpg', `photo-${width}`)
    expect(context.resize.mock.calls).toEqual(resizes)
    expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 })
    expect(image.release).toHaveBeenCalled()
  }
)

test('an unreadable file is not shelved', async () => {
  const { context } = pictureOf(0, 0)
  context.renderAsync.mockRejectedValue(new Error('Could not load the image'))
  await expect(photoPicker.shelve('file:///notes.jpg', 'notes')).rejects.toThrow()
  expect(await photoPicker.locate('notes')).toBeNull()
  expect(context.release).toHaveBeenCalled()
})

test('shelved photos leave the cache, and stay until no draft holds them', async () => {
  pictureOf(800, 600)
  for (const name of ['kept', 'dropped']) await photoPicker.shelve('file:///room.jpg', name)
  await photoPicker.keepOnly(['kept'])
  expect(await photoPicker.locate('kept')).toContain(Paths.document.uri)
  expect(await photoPicker.locate('dropped')).toBeNull()
})
