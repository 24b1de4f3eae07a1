import type { MatchNews, Side } from '@/domain/contracts/match'

export function unseenCount(news: MatchNews | undefined, side: Side): number {
  if (!news) return 0
  return side === 'seeker' ? news.places : news.seekers.reduce((sum, { count }) => sum + count, 0)
}
