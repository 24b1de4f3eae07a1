import type { ReactNode } from 'react'
import { ActivityIndicator, Text, View } from 'react-native'

import { ActionButton } from '@/components/common/ActionButton'
import { Icon } from '@/components/common/Icon'
import { COLOURS, type IconName } from '@/constants/theme'
import { failureOf } from '@/utils/failure'

type EmptyProps = {
  icon: IconName
  title: string
  message?: string
  action?: { label: string; onPress: () => unknown }
  children?: ReactNode
}

export function EmptyState({ icon, title, message, action, children }: EmptyProps): ReactNode {
  return (
    <View className="grow items-center justify-center gap-2 px-6 py-10">
      <View className="mb-2 h-20 w-20 items-center justify-center rounded-full bg-gray-100">
        <Icon name={icon} size={36} />
      </View>
      <Text role="heading" aria-level={2} className="text-center text-xl font-bold text-gray-800">
        {title}
      </Text>
      {message ? <Text className="text-center text-base text-gray-600">{message}</Text> : null}
      {action && <ActionButton {...action} className="mt-4 w-full max-w-64" />}
      {children}
    </View>
  )
}

type ErrorProps = { error: unknown; onRetry: () => unknown }

export function ErrorState({ error, onRetry }: ErrorProps): ReactNode {
  const { code, message } = failureOf(error)
  const offline = code === 'offline'
  return (
    <EmptyState
      icon={offline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={offline ? 'No connection' : 'That did not load'}
      message={offline ? 'This will load as soon as you are connected again.' : message}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  )
}

export function LoadingState({ label = 'Loading' }: { label?: string }): ReactNode {
  return (
    <View className="grow items-center justify-center py-10">
      <ActivityIndicator accessible accessibilityLabel={label} size="large" color={COLOURS.ink} />
    </View>
  )
}
