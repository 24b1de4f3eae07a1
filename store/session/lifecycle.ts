import { persistStore } from 'redux-persist'

import type { SignIn } from '@/domain/contracts/auth'
import { personForgotten, sessionExpired, sessionOpened, type Stage } from '@/store/session/slice'
import type { AppStore, AppThunk } from '@/store/store'

/**
 * Ends on the server a session that this phone has left, which also unregisters the device. Its
 * token stays in the keychain, unused, until the server has heard.
 */
export function revokeLeftoverToken(): AppThunk<Promise<void>> {
  return async (_, getState, { http, tokens }) => {
    if (getState().session.stage !== 'signed-out') return
    const token = await tokens.read()
    if (!token) return
    const headers = { Authorization: `Bearer ${token}` }
    const { error } = await http({ url: '/auth/sign-out', method: 'POST', headers })
    const ended = !error || error.code === 'signed-out'
    if (ended && getState().session.stage === 'signed-out') await tokens.clear()
  }
}

function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { tokens }) => {
    const { session } = getState()
    // The iOS keychain outlives an uninstall, so a token alone signs nobody in.
    if (session.stage === 'signed-out') return
    const token = await tokens.read()
    dispatch(token ? sessionOpened({ ...session, token }) : sessionExpired())
  }
}

/** Reads back what was stored. It needs no network. */
export async function restore(store: AppStore): Promise<void> {
  await new Promise<void>((resolve) => persistStore(store, null, resolve))
  await store.dispatch(restoreSession())
}

function stageOf({ needsBirthDate, isNew }: SignIn): Stage {
  if (needsBirthDate) return 'birth-date'
  return isNew ? 'onboarding' : 'member'
}

export function openSession(signIn: SignIn): AppThunk<Promise<void>> {
  return async (dispatch, getState, { tokens }) => {
    const previous = getState().session.userId
    const userId = signIn.userId ?? previous
    if (previous && previous !== userId) dispatch(personForgotten())
    dispatch(sessionOpened({ stage: stageOf(signIn), token: signIn.token, userId, me: null }))
    await tokens.write(signIn.token)
  }
}

/** Leaves nothing of the person on this phone, once the server has ended their session. */
export function forgetPerson(): AppThunk<Promise<void>> {
  return async (dispatch, _, { tokens }) => {
    await tokens.clear()
    dispatch(personForgotten())
  }
}
