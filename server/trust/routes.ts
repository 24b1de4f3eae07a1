import { DONE, done } from '@/domain/contracts/fields'
import { pageOf, pageQuery } from '@/domain/contracts/paging'
import { blockedPerson, blockParams, filedReport, reportForm } from '@/domain/contracts/trust'
import type { Context } from '@/server/context'
import type { Api } from '@/server/http/api'
import { blockPerson, listBlocked, unblockPerson } from '@/server/trust/blocks'
import { fileReport } from '@/server/trust/reports'

export function trustRoutes(api: Api, context: Context): void {
  api.get(
    '/blocks',
    {
      schema: {
        summary: 'The people I have blocked, latest first',
        querystring: pageQuery,
        response: { 200: pageOf(blockedPerson) }
      }
    },
    ({ actor, query }) => listBlocked(context, actor, query)
  )

  api.put(
    '/blocks/:userId',
    { schema: { summary: 'Block someone', params: blockParams, response: { 200: blockedPerson } } },
    ({ actor, params }) => blockPerson(context, actor, params.userId)
  )

  api.delete(
    '/blocks/:userId',
    { schema: { summary: 'Unblock someone', params: blockParams, response: { 200: done } } },
    async ({ actor, params }) => {
      await unblockPerson(context, actor, params.userId)
      return DONE
    }
  )

  api.post(
    '/reports',
    {
      schema: {
        summary: 'Report a listing or a user',
        body: reportForm,
        response: { 200: filedReport }
      }
    },
    ({ actor, body }) => fileReport(context, actor, body)
  )
}
