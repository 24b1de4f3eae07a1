import { skipToken } from '@reduxjs/toolkit/query/react'

import type { RentKind, RentSpread } from '@/domain/contracts/detail'
import { useRentComparisonQuery } from '@/store/detail/endpoints'

type KnownSoFar = { [Field in keyof RentKind]?: RentKind[Field] | null }

/** Null until the kind is known, and where too few places are there to compare. */
export function useRentSpread({ type, size, locality }: KnownSoFar): RentSpread | null {
  const kind = type && size && locality ? { type, size, locality } : skipToken
  return useRentComparisonQuery(kind).currentData?.spread ?? null
}
