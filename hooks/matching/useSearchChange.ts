import type { SearchChange } from '@/domain/contracts/match'
import type { Search } from '@/domain/contracts/searchProfile'
import { useConfirm } from '@/hooks/useConfirm'
import { useSaveSearchMutation } from '@/store/matching/searchApi'
import type { Question } from '@/utils/question'
import { toast } from '@/utils/toast'

const PAUSE: Question = {
  title: 'Pause your search?',
  message:
    'Owners and flatmates stop seeing you, and you get no new matches. Your chats stay, and you can resume at any time.',
  confirmLabel: 'Pause search'
}

type OneTapChanges = {
  saving: boolean
  widen: (search: Search, change: SearchChange) => Promise<boolean>
  pause: (search: Search) => Promise<boolean>
  resume: (search: Search) => Promise<boolean>
}

/** Each change says how it went, and resolves true once it is saved. */
export function useSearchChange(): OneTapChanges {
  const [saveSearch, { isLoading: saving }] = useSaveSearchMutation()
  const confirm = useConfirm()

  async function save(search: Search, done: string): Promise<boolean> {
    const { error } = await saveSearch(search)
    if (error) toast.failure(error)
    else toast.success(done)
    return !error
  }

  return {
    saving,
    widen: (search, change) => save({ ...search, ...change }, 'Search updated'),
    pause: async (search) =>
      (await confirm(PAUSE)) && save({ ...search, active: false }, 'Search paused'),
    resume: (search) => save({ ...search, active: true }, 'Search resumed')
  }
}
