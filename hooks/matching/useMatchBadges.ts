import { useMyGroups } from '@/hooks/flatmates/useMyGroups'
import { useAppDispatch, useOnAction } from '@/hooks/useStore'
import { MATCH_TAGS, matchesApi } from '@/store/matching/matchesApi'
import { noticeReceived } from '@/store/notices'
import { unseenCount } from '@/utils/matching/unseenCount'

/** Most new matches raise no push of their own, so the open app also asks. */
const POLLING = { pollingInterval: 60_000, skipPollingIfUnfocused: true }

/** The counts on the Matches and My Properties tabs. */
export function useMatchBadges(): { Matches: number; Properties: number } {
  const dispatch = useAppDispatch()
  const { data: news } = matchesApi.useMatchNewsQuery(undefined, POLLING)
  useOnAction(noticeReceived.match, ({ payload }) => {
    if (payload.data.kind === 'match') dispatch(matchesApi.util.invalidateTags([...MATCH_TAGS]))
  })
  return {
    Matches: unseenCount(news, 'seeker') + useMyGroups().waiting,
    Properties: unseenCount(news, 'owner')
  }
}
