import type { DataExport, Me, ProfileChange } from '@/domain/contracts/account'
import type { PushToggles } from '@/domain/contracts/push'
import type { NotificationPermission } from '@/lib/interfaces/notifications'
import type { Services } from '@/lib/interfaces/services'
import { api } from '@/store/api'
import { profileReceived } from '@/store/session/slice'

const accountApi = api.injectEndpoints({
  endpoints: (build) => ({
    updateProfile: build.mutation<Me, ProfileChange>({
      query: (body) => ({ url: '/me', method: 'PATCH', body }),
      onQueryStarted: (_, { dispatch, queryFulfilled }) =>
        queryFulfilled.then(
          ({ data }) => void dispatch(profileReceived(data)),
          () => {}
        ),
      // Gender bears on every score, and the role on the Broker tag and the cap.
      invalidatesTags: [
        'SearchProfile',
        'Matches',
        'Flatmates',
        'Group',
        'MyListings',
        'Listing',
        'Feed'
      ]
    }),
    // As a query, it is read again when the person comes back from the system settings.
    notificationPermission: build.query<NotificationPermission, void>({
      queryFn: async (_, { extra }) => ({
        data: await (extra as Services).notifications.permission()
      }),
      providesTags: ['Device'],
      keepUnusedDataFor: 0
    }),
    pushToggles: build.query<PushToggles, void>({
      query: () => '/me/notifications',
      providesTags: ['PushToggles']
    }),
    changePushToggles: build.mutation<PushToggles, Partial<PushToggles>>({
      query: (body) => ({ url: '/me/notifications', method: 'PATCH', body }),
      onQueryStarted(change, { dispatch, queryFulfilled }) {
        const { undo } = dispatch(
          accountApi.util.updateQueryData('pushToggles', undefined, (was) => ({
            ...was,
            ...change
          }))
        )
        queryFulfilled.catch(undo)
      },
      invalidatesTags: ['PushToggles']
    }),
    // A mutation, so that the copy is fresh and leaves the store with the screen.
    exportData: build.mutation<DataExport, void>({ query: () => '/me/export' }),
    deleteAccount: build.mutation<unknown, void>({
      query: () => ({ url: '/me', method: 'DELETE' })
    })
  })
})

export const {
  useUpdateProfileMutation,
  useNotificationPermissionQuery,
  usePushTogglesQuery,
  useChangePushTogglesMutation,
  useExportDataMutation,
  useDeleteAccountMutation
} = accountApi
