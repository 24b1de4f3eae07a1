import { z } from 'zod'

import { freeText, instant, recordId } from '@/domain/contracts/fields'
import { LIMITS } from '@/domain/limits'
import { REPORT_REASONS } from '@/domain/vocabulary'

/** How long a report is kept once a moderator has closed it. */
export const CLOSED_REPORT_DAYS = 180

export const blockParams = z.object({ userId: recordId })

/** `name` is as much of it as the blocker could see when they blocked, so it may be an initial. */
export const blockedPerson = z.object({ userId: z.string(), name: z.string(), createdAt: instant })
export type BlockedPerson = z.infer<typeof blockedPerson>

export const reportForm = z.object({
  targetType: z.enum(['listing', 'user'], 'Say whether this is about a listing or a user.'),
  targetId: recordId,
  reason: z.enum(REPORT_REASONS, 'Choose what is wrong.'),
  note: freeText(LIMITS.noteLength).nullish(),
  /** The chat that the report is made from. */
  conversationId: recordId.nullish()
})
export type ReportForm = z.infer<typeof reportForm>

export const filedReport = reportForm.pick({ targetType: true, reason: true }).extend({
  id: z.string(),
  reporterId: z.string(),
  targetId: z.string(),
  note: z.string(),
  createdAt: instant
})
export type FiledReport = z.infer<typeof filedReport>
