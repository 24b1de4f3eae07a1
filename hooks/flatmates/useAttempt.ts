import { useState } from 'react'

import { toast } from '@/utils/toast'

type Attempts = {
  /** Gives the reply, or undefined after saying why there is none. */
  attempt: <Reply>(key: string, request: { unwrap: () => Promise<Reply> }) => Promise<Reply | void>
  /** The key of the request in flight, so that its own button shows progress. */
  busy: string | undefined
}

export function useAttempt(): Attempts {
  const [busy, setBusy] = useState<string>()
  return {
    busy,
    attempt(key, request) {
      setBusy(key)
      return request
        .unwrap()
        .catch(toast.failure)
        .finally(() => setBusy(undefined))
    }
  }
}
