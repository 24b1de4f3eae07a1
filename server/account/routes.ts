import { dataExport, me, onboarding, profileChange } from '@/domain/contracts/account'
import { DONE, done } from '@/domain/contracts/fields'
import { deleteAccount } from '@/server/account/deletion'
import { exportData } from '@/server/account/export'
import { changeProfile, completeOnboarding, readProfile } from '@/server/account/profile'
import type { Context } from '@/server/context'
import type { Api } from '@/server/http/api'

export function accountRoutes(api: Api, context: Context): void {
  api.post(
    '/me',
    {
      config: { access: 'newcomer' },
      schema: { summary: 'Complete onboarding', body: onboarding, response: { 200: me } }
    },
    ({ actor, body }) => completeOnboarding(context, actor, body)
  )

  api.get('/me', { schema: { summary: 'My profile', response: { 200: me } } }, ({ actor }) =>
    readProfile(context, actor)
  )

  api.patch(
    '/me',
    { schema: { summary: 'Edit my profile', body: profileChange, response: { 200: me } } },
    ({ actor, body }) => changeProfile(context, actor, body)
  )

  api.get(
    '/me/export',
    { schema: { summary: 'A copy of all my data', response: { 200: dataExport } } },
    ({ actor }) => exportData(context, actor)
  )

  api.delete(
    '/me',
    { schema: { summary: 'Delete my account', response: { 200: done } } },
    async ({ actor }) => {
      await deleteAccount(context, actor)
      return DONE
    }
  )
}
