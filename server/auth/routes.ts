import { eq } from 'drizzle-orm'

import { session } from '@/db/schema/auth'
import { birthDateAnswer, codeAnswer, codeRequest, signIn } from '@/domain/contracts/auth'
import { DONE, done } from '@/domain/contracts/fields'
import { sendCode } from '@/server/auth/codes'
import { proveBirthDate, startAfresh } from '@/server/auth/dormant'
import { signInWithCode } from '@/server/auth/signIn'
import type { Context } from '@/server/context'
import type { Api } from '@/server/http/api'
import { sessionRoom } from '@/server/socket/rooms'

export function authRoutes(api: Api, context: Context): void {
  api.post(
    '/auth/otp/request',
    {
      config: { access: 'public' },
      schema: { summary: 'Send a sign-in code', body: codeRequest, response: { 200: done } }
    },
    async ({ body, ip }) => {
      await sendCode(context, body.phone, ip)
      return DONE
    }
  )

  api.post(
    '/auth/otp/verify',
    {
      config: { access: 'public' },
      schema: { summary: 'Trade a code for a session', body: codeAnswer, response: { 200: signIn } }
    },
    ({ body }) => signInWithCode(context, body)
  )

  api.post(
    '/auth/birth-date',
    {
      config: { access: 'session' },
      schema: {
        summary: 'Open a dormant account with its birth date',
        body: birthDateAnswer,
        response: { 200: signIn }
      }
    },
    ({ actor, body }) => proveBirthDate(context, actor, body.dob)
  )

  api.post(
    '/auth/start-afresh',
    {
      config: { access: 'session' },
      schema: {
        summary: "Move a dormant account's number to a new account",
        response: { 200: signIn }
      }
    },
    ({ actor }) => startAfresh(context, actor)
  )

  api.post(
    '/auth/sign-out',
    {
      config: { access: 'session' },
      schema: { summary: 'End this session', response: { 200: done } }
    },
    async ({ actor }) => {
      await context.db.delete(session).where(eq(session.tokenHash, actor.sessionHash))
      context.io.in(sessionRoom(actor.sessionHash)).disconnectSockets()
      return DONE
    }
  )
}
