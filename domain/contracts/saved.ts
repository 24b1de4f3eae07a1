import { z } from 'zod'

import { recordId } from '@/domain/contracts/fields'
import { listingCard } from '@/domain/contracts/listingCard'
import { pageOf } from '@/domain/contracts/paging'

export const savedParams = z.object({ listingId: recordId })

/** A place that has gone shows as it was when saved, without its photos. */
export const savedCard = listingCard.extend({ available: z.boolean() })
export type SavedCard = z.infer<typeof savedCard>
export const savedPage = pageOf(savedCard)

export const savedIds = z.object({ ids: z.array(z.string()) })
