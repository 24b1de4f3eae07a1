import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

import type { Persistence } from '@/store/persistence'
import type { DraftPhoto } from '@/utils/listings/draftPhoto'
import type { ListingForm } from '@/utils/listings/form'

/** The slot of the one unfinished new listing. An edit's slot is its listing's id. */
export const NEW_LISTING = 'new'

export type Draft = {
  /** The Idempotency-Key under which a new listing is created. */
  creationKey: string
  listingId?: string
  /** Whether finishing it publishes, as opposed to saving an edit. */
  publishes: boolean
  changed: boolean
  step: 'facts' | 'photos'
  form: ListingForm
  /** Cover first. */
  photos: DraftPhoto[]
}

type DraftState = { slots: Partial<Record<string, Draft>> }
type InSlot<Payload> = PayloadAction<Payload & { slot: string }>

const initialState: DraftState = { slots: {} }

/** Work that ends after its draft was discarded changes nothing. */
function inDraft<Payload>(
  change: (draft: Draft, payload: Payload) => void
): (state: DraftState, action: InSlot<Payload>) => void {
  return ({ slots }, { payload }) => {
    const draft = slots[payload.slot]
    if (draft) change(draft, payload)
  }
}

export const draftSlice = createSlice({
  name: 'draft',
  initialState,
  reducers: {
    draftStarted({ slots }, { payload }: InSlot<{ draft: Draft }>) {
      for (const slot of Object.keys(slots)) if (!slots[slot]?.changed) delete slots[slot]
      slots[payload.slot] = payload.draft
    },
    draftEnded({ slots }, { payload }: InSlot<object>) {
      delete slots[payload.slot]
    },
    listingCreated: inDraft<{ listingId: string }>((draft, { listingId }) => {
      draft.listingId = listingId
    }),
    stepShown: inDraft<Pick<Draft, 'step'>>((draft, { step }) => {
      draft.step = step
    }),
    formChanged: inDraft<{ change: Partial<ListingForm> }>((draft, { change }) => {
      Object.assign(draft.form, change)
      draft.changed = true
    }),
    photosAdded: inDraft<{ keys: string[] }>((draft, { keys }) => {
      for (const key of keys) draft.photos.push({ key, state: 'preparing' })
      draft.changed = true
    }),
    photoChanged: inDraft<{ photo: DraftPhoto }>((draft, { photo }) => {
      Object.assign(draft.photos.find(({ key }) => key === photo.key) ?? {}, photo)
    }),
    photoRemoved: inDraft<{ key: string }>((draft, { key }) => {
      draft.photos = draft.photos.filter((photo) => photo.key !== key)
      draft.changed = true
    }),
    coverChosen: inDraft<{ key: string }>((draft, { key }) => {
      const isCover = (photo: DraftPhoto): boolean => photo.key === key
      draft.photos = [...draft.photos.filter(isCover), ...draft.photos.filter((p) => !isCover(p))]
      draft.changed = true
    })
  },
  selectors: {
    selectDrafts: ({ slots }) => slots,
    /** A new listing that the server already holds is still edited in its first slot. */
    selectSlotOf: ({ slots }, listingId?: string) =>
      !listingId || slots[NEW_LISTING]?.listingId === listingId ? NEW_LISTING : listingId,
    /** Whether signing out would lose an unfinished listing. */
    selectHasDraft: ({ slots }) => Object.values(slots).some((draft) => draft?.changed)
  }
})

export const draftPersistence: Persistence<DraftState> = { version: 1 }

export const { selectDrafts, selectHasDraft, selectSlotOf } = draftSlice.selectors
export const {
  coverChosen,
  draftEnded,
  draftStarted,
  formChanged,
  listingCreated,
  photoChanged,
  photoRemoved,
  photosAdded,
  stepShown
} = draftSlice.actions
