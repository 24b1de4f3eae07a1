import type { ReactNode } from 'react'

import { ActionButton } from '@/components/common/ActionButton'
import { Page } from '@/components/common/Page'
import { ErrorState, LoadingState } from '@/components/common/States'
import { useSignOut } from '@/hooks/session/useSignOut'
import { useAppSelector } from '@/hooks/useStore'
import { sessionApi } from '@/store/session/endpoints'

/** Keeps the stored profile fresh. Only just after sign-in is there none, and its children wait. */
export function ProfileGate({ children }: { children: ReactNode }): ReactNode {
  const me = useAppSelector(({ session }) => session.me)
  const { error, isFetching, refetch } = sessionApi.useSessionProfileQuery()
  const signOut = useSignOut()

  if (me) return children
  if (!error || isFetching) return <LoadingState label="Signing in" />
  return (
    <Page
      title="Signing in"
      onBack={null}
      footer={<ActionButton variant="link" label="Sign out" onPress={signOut} />}>
      <ErrorState error={error} onRetry={refetch} />
    </Page>
  )
}
