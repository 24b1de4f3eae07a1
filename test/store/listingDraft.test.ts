import fc from 'fast-check'
import { beforeEach, describe, expect, test } from 'vitest'

import { createHttp } from '@/lib/http/axiosHttp'
import { coverChosen, NEW_LISTING, photoRemoved, selectHasDraft } from '@/store/listings/draft'
import { discardDraft, openDraft, submitDraft } from '@/store/listings/draftLife'
import { addPhotos } from '@/store/listings/photoShelf'
import { sessionOpened } from '@/store/session/slice'
import { createAppStore } from '@/store/store'
import { refusal, testServices } from '@/test/support/appServices'
import { listingBody, publish } from '@/test/support/listings'
import { picture } from '@/test/support/pictures'
import { sharedWorld } from '@/test/support/sharedWorld'

const world = sharedWorld()
const buildPhotoSeeds = (count, prefix) =>
  Array.from({ length: count }, (_, index) => prefix + index)
const fetchOwnListings = async (owner) => (await owner.ok.get('/me/listings')).items

/**
 * Opens the draft in `slot` against the real server. A request for which `shouldDropResponse` is true
 * is processed but times out. A photo's URI buildPhotoSeeds its image, except "broken", which is not an image.
 */
async function openEditor(owner, slot, shouldDropResponse = (_request) => false) {
  const uriByName = new Map()
  const http = createHttp(world.url, async (form, { field, uri, name }) => {
    form.append(field, new Blob([uri === 'broken' ? uri : await picture(uri)]), name)
  })
  const { services } = testServices(
    {},
    {
      async http(request) {
        const response = await http(request)
        return shouldDropResponse(request) ? refusal('slow') : response
      },
      photos: {
        shelve: async (uri, name) => void uriByName.set(name, uri),
        locate: async (name) => uriByName.get(name)
      }
    }
  )
  const { dispatch, getState } = createAppStore(services)
  dispatch(sessionOpened({ stage: 'member', token: owner.token, userId: owner.id, me: null }))
  await dispatch(openDraft(slot))
  const getDraft = () => getState().draft.slots[slot]
  const submitInput = (input, signal = new AbortController().signal) =>
    dispatch(submitDraft(slot, getDraft(), input, signal))
  return { dispatch, getState, getDraft, submitInput }
}

test('whichever responses are dropped, saving again ends with just the chosen photos, in order', async () => {
  const edits = fc.record({
    initialCount: fc.integer({ min: 1, max: 10 }),
    removedCount: fc.nat(10),
    addedCount: fc.integer({ min: 1, max: 10 }),
    droppedIndexes: fc.uniqueArray(fc.integer({ min: 1, max: 15 }), { maxLength: 4 })
  })
  async function checkEdit({ initialCount, removedCount, addedCount, droppedIndexes }) {
    const owner = await world.join({ role: 'owner' })
    const { id } = await publish(owner, { photos: buildPhotoSeeds(initialCount, 'old') })
    let requestCount = 0
    const { dispatch, getDraft, submitInput } = await openEditor(owner, id, () =>
      droppedIndexes.includes(requestCount++)
    )
    for (const { key } of getDraft().photos.slice(0, removedCount))
      dispatch(photoRemoved({ slot: id, key }))
    await dispatch(
      addPhotos(id, buildPhotoSeeds(Math.min(addedCount, 10 - getDraft().photos.length), 'new'))
    )
    dispatch(coverChosen({ slot: id, key: getDraft().photos.at(-1).key }))

    let savedListing = null
    for (let attempt = 0; !savedListing && attempt <= droppedIndexes.length; attempt++) {
      savedListing = await submitInput(listingBody()).catch(() => null)
    }
    expect(savedListing).not.toBeNull()
    expect((await fetchOwnListings(owner))[0].photoIds).toEqual(
      getDraft().photos.map(({ photoId }) => photoId)
    )
  }
  await fc.assert(fc.asyncProperty(edits, checkEdit), {
    seed: 3,
    numRuns: 6,
    endOnFailure: true,
    examples: [
      [{ initialCount: 10, removedCount: 10, addedCount: 10, droppedIndexes: [2, 7] }],
      [{ initialCount: 1, removedCount: 1, addedCount: 1, droppedIndexes: [1] }]
    ]
  })
})

test('a photo that the server refuses fails alone, and later edits reach the one listing', async () => {
  const owner = await world.join({ role: 'owner' })
  const { dispatch, getDraft, submitInput } = await openEditor(owner, NEW_LISTING)
  await dispatch(addPhotos(NEW_LISTING, ['broken', 'hall']))
  expect(await submitInput(listingBody())).toBeNull()
  expect(getDraft().photos).toMatchObject([
    { state: 'failed', problem: expect.stringMatching(/picture|photo/) },
    { state: 'sent' }
  ])

  dispatch(photoRemoved({ slot: NEW_LISTING, key: getDraft().photos[0].key }))
  await submitInput(listingBody({ rent: 9_000 }))
  expect(await fetchOwnListings(owner)).toMatchObject([{ status: 'active', rent: 9_000 }])
})

describe('a publish that is stopped during an upload', () => {
  let owner, editor, result

  beforeEach(async () => {
    owner = await world.join({ role: 'owner' })
    const controller = new AbortController()
    editor = await openEditor(owner, NEW_LISTING, (request) => {
      if (request.upload) controller.abort()
      return false
    })
    await editor.dispatch(addPhotos(NEW_LISTING, ['hall', 'kitchen']))
    result = await editor.submitInput(listingBody(), controller.signal)
  })

  test('stays a draft', async () => {
    expect(result).toBeNull()
    expect(await fetchOwnListings(owner)).toMatchObject([
      { status: 'draft', photoIds: [expect.any(String)] }
    ])
    expect(selectHasDraft(editor.getState())).toBe(true)
  })

  test('is deleted when its draft is discarded', async () => {
    await editor.dispatch(discardDraft(NEW_LISTING))
    expect(await fetchOwnListings(owner)).toEqual([])
    expect(selectHasDraft(editor.getState())).toBe(false)
  })
})

test('discarding keeps a listing that was published although its response was dropped', async () => {
  const owner = await world.join({ role: 'owner' })
  const editor = await openEditor(owner, NEW_LISTING, ({ method }) => method === 'PATCH')
  await editor.dispatch(addPhotos(NEW_LISTING, ['hall']))
  await expect(editor.submitInput(listingBody())).rejects.toMatchObject({ code: 'slow' })
  await editor.dispatch(discardDraft(NEW_LISTING))
  expect(await fetchOwnListings(owner)).toMatchObject([{ status: 'active' }])
})
