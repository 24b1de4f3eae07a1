import fc from 'fast-check'
import { expect, test } from 'vitest'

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
const seeds = (count, prefix) => Array.from({ length: count }, (_, index) => prefix + index)
const stored = async (owner) => (await owner.ok.get('/me/listings')).items

/** An editor on the real server. `loses` says which replies never arrive. A photo's uri is its seed. */
async function editorFor(owner, slot, loses = (_request) => false) {
  const shelf = new Map()
  const http = createHttp(world.url, async (form, { field, uri, name }) => {
    form.append(field, new Blob([uri === 'broken' ? uri : await picture(uri)]), name)
  })
  const { services } = testServices(
    {},
    {
      http: (request) => http(request).then((reply) => (loses(request) ? refusal('slow') : reply)),
      photos: {
        shelve: async (uri, name) => void shelf.set(name, uri),
        locate: async (name) => shelf.get(name)
      }
    }
  )
  const { dispatch, getState } = createAppStore(services)
  dispatch(sessionOpened({ stage: 'member', token: owner.token, userId: owner.id, me: null }))
  await dispatch(openDraft(slot))
  const draft = () => getState().draft.slots[slot]
  const submit = (input, { signal } = new AbortController()) =>
    dispatch(submitDraft(slot, draft(), input, signal))
  return { dispatch, getState, draft, submit }
}

test('whichever replies are lost, saving again ends with just the chosen photos, in order', async () => {
  const edits = fc.record({
    had: fc.integer({ min: 1, max: 10 }),
    removed: fc.nat(10),
    added: fc.integer({ min: 1, max: 10 }),
    lost: fc.uniqueArray(fc.integer({ min: 1, max: 15 }), { maxLength: 4 })
  })
  async function play({ had, removed, added, lost }) {
    const owner = await world.join({ role: 'owner' })
    const { id } = await publish(owner, { photos: seeds(had, 'old') })
    let requests = 0
    const { dispatch, draft, submit } = await editorFor(owner, id, () => lost.includes(requests++))
    for (const { key } of draft().photos.slice(0, removed))
      dispatch(photoRemoved({ slot: id, key }))
    await dispatch(addPhotos(id, seeds(Math.min(added, 10 - draft().photos.length), 'new')))
    dispatch(coverChosen({ slot: id, key: draft().photos.at(-1).key }))

    let saved = null
    for (let tries = 0; !saved && tries <= lost.length; tries++) {
      saved = await submit(listingBody()).catch(() => null)
    }
    expect(saved).not.toBeNull()
    expect((await stored(owner))[0].photoIds).toEqual(draft().photos.map(({ photoId }) => photoId))
  }
  await fc.assert(fc.asyncProperty(edits, play), {
    seed: 3,
    numRuns: 6,
    endOnFailure: true,
    examples: [
      [{ had: 10, removed: 10, added: 10, lost: [2, 7] }],
      [{ had: 1, removed: 1, added: 1, lost: [1] }]
    ]
  })
})

test('a photo that the server refuses fails alone, and later edits reach the one listing', async () => {
  const owner = await world.join({ role: 'owner' })
  const { dispatch, draft, submit } = await editorFor(owner, NEW_LISTING)
  await dispatch(addPhotos(NEW_LISTING, ['broken', 'hall']))
  expect(await submit(listingBody())).toBeNull()
  expect(draft().photos).toMatchObject([
    { state: 'failed', problem: expect.stringMatching(/picture|photo/) },
    { state: 'sent' }
  ])

  dispatch(photoRemoved({ slot: NEW_LISTING, key: draft().photos[0].key }))
  await submit(listingBody({ rent: 9_000 }))
  expect(await stored(owner)).toMatchObject([{ status: 'active', rent: 9_000 }])
})

test('a stopped publish stays a draft, which discarding deletes', async () => {
  const owner = await world.join({ role: 'owner' })
  const run = new AbortController()
  const editor = await editorFor(owner, NEW_LISTING, ({ upload }) => upload && run.abort())
  await editor.dispatch(addPhotos(NEW_LISTING, ['hall', 'kitchen']))
  expect(await editor.submit(listingBody(), run)).toBeNull()
  expect(await stored(owner)).toMatchObject([{ status: 'draft', photoIds: [expect.any(String)] }])
  expect(selectHasDraft(editor.getState())).toBe(true)

  await editor.dispatch(discardDraft(NEW_LISTING))
  expect(await stored(owner)).toEqual([])
  expect(selectHasDraft(editor.getState())).toBe(false)
})

test('discarding spares a listing that was published although its reply was lost', async () => {
  const owner = await world.join({ role: 'owner' })
  const editor = await editorFor(owner, NEW_LISTING, ({ method }) => method === 'PATCH')
  await editor.dispatch(addPhotos(NEW_LISTING, ['hall']))
  await expect(editor.submit(listingBody())).rejects.toMatchObject({ code: 'slow' })
  await editor.dispatch(discardDraft(NEW_LISTING))
  expect(await stored(owner)).toMatchObject([{ status: 'active' }])
})
