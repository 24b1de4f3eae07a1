import { LIMITS } from '@/domain/limits'

export function formatCount(count: number): string {
  return count < LIMITS.countCeiling ? String(count) : `${LIMITS.countCeiling - 1}+`
}
