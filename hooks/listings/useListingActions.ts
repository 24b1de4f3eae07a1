import { useRef, useState } from 'react'

import { useNavigation } from '@react-navigation/native'

import type { OwnListing } from '@/domain/contracts/listing'
import { EXPIRY_DAY } from '@/domain/freshness'
import type { ListingAction } from '@/domain/listingStates'
import { listingHeadline } from '@/domain/listingWords'
import { counted } from '@/domain/plural'
import type { ListingStatus } from '@/domain/vocabulary'
import { useConfirm } from '@/hooks/useConfirm'
import { useServices } from '@/hooks/useServices'
import { useAppStore } from '@/hooks/useStore'
import { selectSlotOf } from '@/store/listings/draft'
import { endDraft } from '@/store/listings/draftLife'
import { listingsApi } from '@/store/listings/listingsApi'
import type { Question } from '@/utils/question'
import { toast } from '@/utils/toast'

const { changeListing, confirmAllListings, confirmListing, copyListing, deleteListing } =
  listingsApi.endpoints
const RENEWED = { detail: `On the map for the next ${EXPIRY_DAY} days.` }

function questionsAbout(listing: OwnListing): Partial<Record<ListingAction, Question>> {
  const name = listingHeadline(listing)
  return {
    markLet: {
      title: 'Mark it as let?',
      message: `${name} leaves the map, and its chats close to new messages. This cannot be undone, but you can list it again as a copy.`,
      confirmLabel: 'Mark let'
    },
    delete: {
      title: 'Delete this listing?',
      message: `${name} is deleted for good, with its photos and matches. Its chats stay, read-only.`,
      confirmLabel: 'Delete',
      destructive: true
    }
  }
}

type ListingActions = {
  act: (listing: OwnListing, action: ListingAction) => Promise<void>
  /** The action under way on each listing. */
  pending: Partial<Record<string, ListingAction>>
  confirmAll: (active: number) => Promise<void>
}

export function useListingActions(): ListingActions {
  const navigation = useNavigation()
  const { dispatch, getState } = useAppStore()
  const ask = useConfirm()
  const { crypto } = useServices()
  const [pending, setPending] = useState<ListingActions['pending']>({})
  /** Kept until the server has answered, so that a second tap after a lost reply makes no second copy. */
  const copyKeys = useRef<Record<string, string>>({})

  const edit = (id: string): void => navigation.navigate('ListingEditor', { id })
  const setStatus = (id: string, status: ListingStatus): Promise<OwnListing> =>
    dispatch(changeListing.initiate({ id, status })).unwrap()
  const dropEdits = (id: string): Promise<void> => dispatch(endDraft(selectSlotOf(getState(), id)))

  const deeds: Record<ListingAction, (id: string) => void | Promise<void>> = {
    edit,
    publish: edit,
    async confirm(id) {
      await dispatch(confirmListing.initiate(id)).unwrap()
      toast.success('Confirmed as available', RENEWED)
    },
    async pause(id) {
      await setStatus(id, 'paused')
      toast.success('Listing paused', { detail: 'It is off the map, and its chats stay open.' })
    },
    async resume(id) {
      await setStatus(id, 'active')
      toast.success('Listing resumed', RENEWED)
    },
    async markLet(id) {
      await setStatus(id, 'let')
      toast.success('Marked as let')
      await dropEdits(id)
    },
    async relist(id) {
      const key = (copyKeys.current[id] ??= crypto.uuid())
      const copy = await dispatch(copyListing.initiate({ id, key })).unwrap()
      delete copyKeys.current[id]
      edit(copy.id)
    },
    async delete(id) {
      await dispatch(deleteListing.initiate(id)).unwrap()
      toast.success('Listing deleted')
      await dropEdits(id)
    }
  }

  async function act(listing: OwnListing, action: ListingAction): Promise<void> {
    const { id } = listing
    const question = questionsAbout(listing)[action]
    if (pending[id] || (question && !(await ask(question)))) return
    setPending((others) => ({ ...others, [id]: action }))
    await deeds[action](id)?.catch(toast.failure)
    setPending((others) => ({ ...others, [id]: undefined }))
  }

  async function confirmAll(active: number): Promise<void> {
    const agreed = await ask({
      title: `Are all ${active} still available?`,
      message: `Your active listings stay on the map for the next ${EXPIRY_DAY} days. If one has been let, mark it first.`,
      confirmLabel: 'Confirm all'
    })
    if (!agreed) return
    const { data, error } = await dispatch(confirmAllListings.initiate())
    if (data) toast.success(`${counted(data.confirmed, 'listing')} confirmed`, RENEWED)
    else toast.failure(error)
  }

  return { act, pending, confirmAll }
}
