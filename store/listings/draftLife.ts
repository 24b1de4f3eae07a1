import type { ListingInput, OwnListing } from '@/domain/contracts/listing'
import { type DedupFacts, dedupText } from '@/domain/listingGate'
import {
  type Draft,
  draftEnded,
  draftStarted,
  listingCreated,
  NEW_LISTING,
  selectDrafts
} from '@/store/listings/draft'
import { listingsApi } from '@/store/listings/listingsApi'
import { findOnShelf, tidyShelf } from '@/store/listings/photoShelf'
import { syncPhotos } from '@/store/listings/photoSync'
import type { AppThunk } from '@/store/store'
import { today } from '@/utils/dates'
import { createListingForm } from '@/utils/listings/form'

const { changeListing, createListing, deleteListing, listingToEdit } = listingsApi.endpoints

function fetchListing(id: string): AppThunk<Promise<OwnListing>> {
  return (dispatch) =>
    dispatch(listingToEdit.initiate(id, { subscribe: false, forceRefetch: true })).unwrap()
}

function draftOf(listing: OwnListing | undefined, creationKey: string): Draft {
  return {
    creationKey,
    listingId: listing?.id,
    publishes: !listing || listing.status === 'draft',
    changed: false,
    step: 'facts',
    form: createListingForm(listing, today()),
    photos:
      listing?.photoIds.map((photoId, index) => ({
        key: photoId,
        state: 'online',
        photoId,
        uri: listing.thumbUrls[index]
      })) ?? []
  }
}

/** Takes up the unfinished work in a slot, or starts from what the server has. */
export function openDraft(slot: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { crypto }) => {
    const unfinished = selectDrafts(getState())[slot]
    if (unfinished?.changed) {
      const shelved = unfinished.photos.filter(({ state }) => state !== 'online')
      await Promise.all(shelved.map(({ key }) => dispatch(findOnShelf(slot, key))))
      return
    }
    const listing = slot === NEW_LISTING ? undefined : await dispatch(fetchListing(slot))
    dispatch(draftStarted({ slot, draft: draftOf(listing, crypto.uuid()) }))
  }
}

export function endDraft(slot: string): AppThunk<Promise<void>> {
  return (dispatch) => {
    dispatch(draftEnded({ slot }))
    return dispatch(tidyShelf())
  }
}

/** Also deletes what a failed publish left on the server, unless only its reply was lost. */
export function discardDraft(slot: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const begun = slot === NEW_LISTING && selectDrafts(getState())[slot]?.listingId
    await dispatch(endDraft(slot))
    if (begun && (await dispatch(fetchListing(begun))).status === 'draft') {
      await dispatch(deleteListing.initiate(begun)).unwrap()
    }
  }
}

/** The server's duplicate check, run early so that nobody chooses photos in vain. */
export function isDuplicate(facts: DedupFacts, active: OwnListing[]): AppThunk<Promise<boolean>> {
  return async (_dispatch, _getState, { crypto }) => {
    const hashOf = (of: DedupFacts): Promise<string> =>
      crypto.sha256(dedupText(active[0].ownerId, of))
    return (
      active.length > 0 && (await Promise.all(active.map(hashOf))).includes(await hashOf(facts))
    )
  }
}

/**
 * Sends the facts, then the photos, then publishes. Each request is safe to repeat, so after any
 * failure the whole is simply run again. Gives null when a photo did not arrive.
 */
export function submitDraft(
  slot: string,
  { creationKey, publishes }: Draft,
  input: ListingInput,
  signal: AbortSignal
): AppThunk<Promise<OwnListing | null>> {
  return async (dispatch) => {
    let listing = await (slot === NEW_LISTING
      ? dispatch(createListing.initiate({ key: creationKey, input })).unwrap()
      : dispatch(changeListing.initiate({ id: slot, ...input })).unwrap())
    const { id } = listing
    dispatch(listingCreated({ slot, listingId: id }))
    if (!(await dispatch(syncPhotos(slot, listing, signal))) || signal.aborted) return null
    if (publishes) {
      // A repeated create keeps the facts of the first, so they go again.
      listing = await dispatch(changeListing.initiate({ id, ...input, status: 'active' })).unwrap()
    }
    return listing
  }
}
