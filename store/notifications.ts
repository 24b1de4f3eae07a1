import { createSlice } from '@reduxjs/toolkit'

import type { Services } from '@/lib/interfaces/services'
import { api } from '@/store/api'
import type { Persistence } from '@/store/persistence'

type NotificationsState = { offered: boolean }

const initialState: NotificationsState = { offered: false }

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: { notificationsOffered: () => ({ offered: true }) }
})

export const notificationsPersistence: Persistence<NotificationsState> = { version: 1 }

export const { notificationsOffered } = notificationsSlice.actions

export const { usePushRegistrationQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    /**
     * Brings the server in line with the system's permission, and tells whether pushes can reach
     * this phone. As a query it runs again on reconnecting and on a return from the settings.
     */
    pushRegistration: build.query<boolean, void>({
      providesTags: ['Device'],
      async queryFn(_, { extra }, __, send) {
        const { notifications } = extra as Services
        const permission = await notifications.permission()
        if (permission === 'refused') await send({ url: '/me/device', method: 'DELETE' })
        if (permission !== 'granted') return { data: false }
        const body = await notifications.device().catch(() => null)
        if (!body) return { data: false }
        const { error } = await send({ url: '/me/device', method: 'PUT', body })
        return error ? { error } : { data: true }
      }
    })
  })
})
