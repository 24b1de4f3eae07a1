export function useMatchBadge(): number {
  return 0
}
