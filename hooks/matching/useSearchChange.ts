import type { Search } from '@/domain/contracts/searchProfile'
import { useSaveSearchMutation } from '@/store/matching/searchApi'
import { toast } from '@/utils/toast'

type SearchChange = { save: (search: Search, done: string) => Promise<boolean>; saving: boolean }

/** Saves a one-tap change to the search, and says how it went. */
export function useSearchChange(): SearchChange {
  const [saveSearch, { isLoading }] = useSaveSearchMutation()
  return {
    saving: isLoading,
    async save(search, done) {
      const { error } = await saveSearch(search)
      if (error) toast.failure(error)
      else toast.success(done)
      return !error
    }
  }
}
