export function useInboxBadge(): number {
  return 0
}
