import type { ReactNode } from 'react'

import { StackActions, useNavigation } from '@react-navigation/native'

import { Page } from '@/components/common/Page'
import { EmptyState, ErrorState, LoadingState } from '@/components/common/States'
import type { GroupLoad } from '@/hooks/flatmates/useGroup'
import { failureOf } from '@/utils/failure'

const TO_FLATMATES = StackActions.popTo('Home', {
  screen: 'Matches',
  params: { pane: 'flatmates' }
})

/** A group's screen while there is no group to show. */
export function GroupPending({ gone, error, refresh }: GroupLoad): ReactNode {
  const navigation = useNavigation()
  const { code, message } = failureOf(error)
  const waiting = error ? <ErrorState error={error} onRetry={refresh} /> : <LoadingState />
  return (
    <Page title="Flatmate group">
      {gone ? (
        <EmptyState
          icon={code === 'link-expired' ? 'time-outline' : 'people-outline'}
          title={code === 'link-expired' ? 'Link no longer works' : 'Group no longer available'}
          message={message}
          action={{ label: 'Find flatmates', onPress: () => navigation.dispatch(TO_FLATMATES) }}
        />
      ) : (
        waiting
      )}
    </Page>
  )
}
