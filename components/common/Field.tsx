import type { ReactNode } from 'react'
import { Text, View } from 'react-native'

import { Icon } from '@/components/common/Icon'
import { useAnnouncement } from '@/components/common/useAnnouncement'
import { COLOURS, type IconName } from '@/constants/theme'

export type FieldProps = { label: string; error?: string; hint?: string; className?: string }

/** A label above any control, and its error or hint below. */
export function Field({
  label,
  error,
  hint,
  className = '',
  children
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <View className={`gap-1.5 ${className}`}>
      <Text className="text-sm font-bold text-gray-800">{label}</Text>
      {children}
      <FieldError message={error} />
      {!error && hint ? <Text className="text-sm text-gray-600">{hint}</Text> : null}
    </View>
  )
}

export function FieldError({ message }: { message?: string }): ReactNode {
  useAnnouncement(message)
  return message ? (
    <Text role="alert" className="text-sm text-red-700">
      {message}
    </Text>
  ) : null
}

type BoxProps = { icon?: IconName; invalid: boolean; focused?: boolean; children: ReactNode }

export function FieldBox({ icon, invalid, focused = false, children }: BoxProps): ReactNode {
  const resting = focused ? 'border-ink' : 'border-gray-500'
  return (
    <View className="min-h-14 flex-row items-center gap-2 rounded-xl bg-white px-3">
      <View
        className={`pointer-events-none absolute inset-0 rounded-xl ${focused ? 'border-2' : 'border'} ${invalid ? 'border-red-700' : resting}`}
      />
      {icon && <Icon name={icon} color={COLOURS.secondary} />}
      {children}
    </View>
  )
}
