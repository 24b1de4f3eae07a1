import { z } from 'zod'

import { LIMITS } from '@/domain/limits'

const PAGE_RANGE = `A page holds 1 to ${LIMITS.pageSize} items.`

export const pageQuery = z.object({
  cursor: z.string().max(500).optional(),
  limit: z.coerce
    .number(PAGE_RANGE)
    .int(PAGE_RANGE)
    .min(1, PAGE_RANGE)
    .max(LIMITS.pageSize, PAGE_RANGE)
    .default(20)
})
export type PageQuery = z.infer<typeof pageQuery>

export type Page<Item> = { items: Item[]; next: string | null }

export function pageOf<Item extends z.ZodType>(
  item: Item
): z.ZodObject<{ items: z.ZodArray<Item>; next: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), next: z.string().nullable() })
}
