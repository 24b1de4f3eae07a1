import { subDays } from 'date-fns/subDays'
import { isNull, lt, sql } from 'drizzle-orm'

import { report } from '@/db/schema/trust'
import { CLOSED_REPORT_DAYS, type FiledReport, type ReportForm } from '@/domain/contracts/trust'
import type { Actor } from '@/server/auth/sessions'
import type { Context } from '@/server/context'
import { gatherEvidence } from '@/server/trust/snapshot'

const followUp = sql`case
  when (excluded.reason, excluded.note, excluded.snapshot)
    = (${report.reason}, ${report.note}, ${report.snapshot}) then ${report.followUp}
  else jsonb_build_object('reason', excluded.reason, 'note', excluded.note,
    'snapshot', excluded.snapshot, 'createdAt', excluded.created_at) end`

/** A person has one open report on a target. A repeat joins it, and leaves its snapshot alone. */
export async function fileReport(
  context: Context,
  actor: Actor,
  form: ReportForm
): Promise<FiledReport> {
  const { targetType, targetId, reason } = form
  const said = { reporterId: actor.id, targetType, targetId, reason, note: form.note ?? '' }
  const [{ id, createdAt }] = await context.db
    .insert(report)
    .values({ ...said, ...(await gatherEvidence(context, actor, form)), createdAt: context.now() })
    .onConflictDoUpdate({
      target: [report.targetId, report.reporterId],
      targetWhere: isNull(report.closedAt),
      set: { followUp }
    })
    .returning({ id: report.id, createdAt: report.createdAt })
  return { ...said, id, createdAt: createdAt.toISOString() }
}

export async function forgetClosedReports({ db, now }: Context): Promise<void> {
  await db.delete(report).where(lt(report.closedAt, subDays(now(), CLOSED_REPORT_DAYS)))
}
