import { personForgotten } from '@/store/session/slice'
import type { AppThunk } from '@/store/store'

/** Leaves nothing of the person on this phone. */
export function forgetPerson(): AppThunk<Promise<void>> {
  return async (dispatch, _, { tokens }) => {
    dispatch(personForgotten())
    await tokens.clear()
  }
}
