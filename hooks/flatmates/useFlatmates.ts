import type { Flatmate } from '@/domain/contracts/flatmate'
import { usePaged } from '@/hooks/usePaged'
import { useFlatmatesInfiniteQuery } from '@/store/flatmates/flatmatesApi'
import type { Paged } from '@/utils/paged'

export function useFlatmates(): Paged<Flatmate> {
  return usePaged(useFlatmatesInfiniteQuery(undefined, { refetchOnMountOrArgChange: true }))
}
