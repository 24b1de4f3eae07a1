import { useState } from 'react'

import type { Search } from '@/domain/contracts/searchProfile'
import { useSearchChange } from '@/hooks/matching/useSearchChange'
import { useOfferNotifications } from '@/hooks/notifications/useOfferNotifications'
import { useMe } from '@/hooks/session/useMe'
import { useDiscardGuard } from '@/hooks/useDiscardGuard'
import { useAppDispatch } from '@/hooks/useStore'
import { useUpdateProfileMutation } from '@/store/account/accountApi'
import { filtersApplied, sortChosen } from '@/store/explore/explore'
import { useSaveSearchMutation } from '@/store/matching/searchApi'
import { getInitialFilters } from '@/utils/explore/searchFilters'
import { failureOf } from '@/utils/failure'
import {
  draftOf,
  readDraft,
  type SearchDraft,
  type SearchErrors
} from '@/utils/matching/searchDraft'
import { WHERE_MATCHES_ARE } from '@/utils/matching/searchWords'
import { toast } from '@/utils/toast'

type SearchFormState = {
  draft: SearchDraft
  errors: SearchErrors
  /** Why the last save did not go through. */
  failure?: string
  saving: boolean
  change: (fields: Partial<SearchDraft>) => void
  save: (onInvalid: (errors: SearchErrors) => void) => Promise<void>
  pause: () => Promise<void>
}

/** With `firstTime`, saving also sets the filters and the sort of Explore, which opens next. */
export function useSearchForm(saved: Search | null, firstTime: boolean): SearchFormState {
  const me = useMe()
  const dispatch = useAppDispatch()
  const [changes, setChanges] = useState<Partial<SearchDraft>>({})
  const [tried, setTried] = useState(false)
  const [failure, setFailure] = useState<string>()
  const [saveSearch, searchCall] = useSaveSearchMutation()
  const [updateProfile, profileCall] = useUpdateProfileMutation()
  const oneTap = useSearchChange()
  const offerNotifications = useOfferNotifications()
  const leave = useDiscardGuard(Object.keys(changes).length > 0)
  const draft = { ...draftOf(saved, me), ...changes }
  const { search, errors } = readDraft(draft)

  return {
    draft,
    errors: tried ? errors : {},
    failure,
    saving: searchCall.isLoading || profileCall.isLoading,
    change: (fields) => setChanges((earlier) => ({ ...earlier, ...fields })),

    async save(onInvalid) {
      setTried(true)
      setFailure(undefined)
      if (!search) return onInvalid(errors)
      try {
        if (search.wantsFlatmate && !me.gender)
          await updateProfile({ gender: draft.ownGender }).unwrap()
        await saveSearch(search).unwrap()
      } catch (error) {
        return setFailure(failureOf(error).message)
      }
      if (firstTime) {
        dispatch(filtersApplied(getInitialFilters(search, draft.ownGender)))
        dispatch(sortChosen('fit'))
      }
      toast.success('Search saved', { detail: WHERE_MATCHES_ARE })
      leave()
      void offerNotifications('search')
    },

    async pause() {
      if (saved && (await oneTap.pause(saved))) leave()
    }
  }
}
