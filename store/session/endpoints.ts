import type { Me, Onboarding } from '@/domain/contracts/account'
import type { CodeAnswer, SignIn } from '@/domain/contracts/auth'
import { api } from '@/store/api'
import { profileReceived } from '@/store/session/slice'

export const sessionApi = api.injectEndpoints({
  endpoints: (build) => ({
    requestCode: build.mutation<unknown, { phone: string }>({
      query: (body) => ({ url: '/auth/otp/request', method: 'POST', body })
    }),
    verifyCode: build.mutation<SignIn, CodeAnswer>({
      query: (body) => ({ url: '/auth/otp/verify', method: 'POST', body })
    }),
    proveBirthDate: build.mutation<SignIn, { dob: string }>({
      query: (body) => ({ url: '/auth/birth-date', method: 'POST', body })
    }),
    startAfresh: build.mutation<SignIn, void>({
      query: () => ({ url: '/auth/start-afresh', method: 'POST' })
    }),
    onboard: build.mutation<Me, Onboarding>({
      query: (body) => ({ url: '/me', method: 'POST', body })
    }),
    sessionProfile: build.query<Me, void>({
      query: () => '/me',
      providesTags: ['Me'],
      async onQueryStarted(_, { dispatch, queryFulfilled }) {
        const reply = await queryFulfilled.catch(() => null)
        if (reply) dispatch(profileReceived(reply.data))
      }
    }),
    health: build.query<unknown, void>({ query: () => '/health' })
  })
})
