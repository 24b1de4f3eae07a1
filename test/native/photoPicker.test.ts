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

const launchPicker = launchImageLibraryAsync as jest.Mock<any>
const requestPermission = requestMediaLibraryPermissionsAsync as jest.Mock<any>
const manipulateImage = ImageManipulator.manipulate as jest.Mock<any>

function mockImage(width, height) {
  const saveAsync = jest.fn(async () => {
    const cacheFile = new File(Paths.cache, 'compressed.jpg')
    cacheFile.write('jpeg')
    return { uri: cacheFile.uri }
  })
  const image = { width, height, saveAsync, release: jest.fn() }
  const context = {
    renderAsync: jest.fn(async () => image),
    resize: jest.fn(() => context),
    release: jest.fn()
  }
  manipulateImage.mockReturnValue(context)
  return { image, context }
}

beforeEach(() => {
  jest.clearAllMocks()
  requestPermission.mockResolvedValue({ granted: true })
})

test('a refused permission does not open the picker', async () => {
  requestPermission.mockResolvedValue({ granted: false })
  expect(await photoPicker.pick(3)).toBe('refused')
  expect(launchPicker).not.toHaveBeenCalled()
})

test('a cancelled picker returns no photos', async () => {
  launchPicker.mockResolvedValue({ canceled: true, assets: null })
  expect(await photoPicker.pick(3)).toEqual([])
})

test('the picker returns the URIs of images, up to the limit', async () => {
  launchPicker.mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///room.heic' }] })
  expect(await photoPicker.pick(3)).toEqual(['file:///room.heic'])
  expect(launchPicker).toHaveBeenLastCalledWith(
    expect.objectContaining({ mediaTypes: ['images'], selectionLimit: 3 })
  )
})

test.each([
  [4_032, 3_024, [[{ width: 1_600 }]]],
  [3_024, 4_032, [[{ height: 1_600 }]]],
  [800, 600, []]
])(
  'a %i by %i room.jpg, which may hold HEIC, becomes a JPEG and only shrinks',
  async (width, height, expectedResizeCalls) => {
    const { image, context } = mockImage(width, height)
    await photoPicker.shelve('file:///room.jpg', `photo-${width}`)
    expect(context.resize.mock.calls).toEqual(expectedResizeCalls)
    expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 })
    expect(image.release).toHaveBeenCalled()
  }
)

test('an unreadable file is not stored', async () => {
  const { context } = mockImage(0, 0)
  context.renderAsync.mockRejectedValue(new Error('Could not load the image'))
  await expect(photoPicker.shelve('file:///notes.jpg', 'notes')).rejects.toThrow()
  expect(await photoPicker.locate('notes')).toBeNull()
  expect(context.release).toHaveBeenCalled()
})

test('a stored photo stays in the documents directory until no draft refers to it', async () => {
  mockImage(800, 600)
  for (const name of ['kept', 'dropped']) await photoPicker.shelve('file:///room.jpg', name)
  await photoPicker.keepOnly(['kept'])
  expect(await photoPicker.locate('kept')).toContain(Paths.document.uri)
  expect(await photoPicker.locate('dropped')).toBeNull()
})
