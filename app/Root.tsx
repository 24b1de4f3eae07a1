import { type ReactNode, useEffect } from 'react'
import { View } from 'react-native'

import { StatusBar } from 'expo-status-bar'
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary'

import { RootNavigation } from '@/app/navigation/RootNavigation'
import { EmptyState } from '@/components/common/States'
import { useSessionEnd } from '@/hooks/session/useSessionEnd'
import { useConnectivity } from '@/hooks/useConnectivity'
import { useHoldLinks } from '@/hooks/useDestinations'
import { useServices } from '@/hooks/useServices'

function Crashed({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <View className="flex-1 bg-white">
      <EmptyState
        icon="construct-outline"
        title="Something went wrong"
        message="That screen ran into a fault. Your unsent messages and drafts are safe."
        action={{ label: 'Back to Kholi', onPress: resetErrorBoundary }}
      />
    </View>
  )
}

/** The app, once its stored state has been read. */
export function Root(): ReactNode {
  const { crashes, splash } = useServices()
  useConnectivity()
  useHoldLinks()
  useSessionEnd()
  useEffect(() => void splash.hide(), [splash])

  return (
    <ErrorBoundary FallbackComponent={Crashed} onError={(error) => crashes.report(error)}>
      <StatusBar style="dark" />
      <RootNavigation />
    </ErrorBoundary>
  )
}
