import { useEffect, useEffectEvent } from 'react'

import { useIsFocused } from '@react-navigation/native'

import type { MatchNews, Side } from '@/domain/contracts/match'
import { useAppSelector } from '@/hooks/useStore'
import { matchesApi } from '@/store/matching/matchesApi'
import { unseenCount } from '@/utils/matching/unseenCount'

/** Clears one side's badge while the screen is in view, and gives the news that it last stood for. */
export function useSeenNews(side: Side): MatchNews | undefined {
  const { data: news } = matchesApi.useMatchNewsQuery()
  const [markSeen, { originalArgs }] = matchesApi.useMarkSeenMutation()
  const inForeground = useAppSelector((state) => state.api.config.focused)
  const inView = useIsFocused() && inForeground
  const unseen = unseenCount(news, side)
  const see = useEffectEvent(() => news && markSeen({ side, news }))

  useEffect(() => {
    if (inView && unseen) void see()
  }, [inView, unseen])

  return originalArgs?.news
}
