import type { ReactNode } from 'react'
import { View } from 'react-native'

import { PermissionNotice } from '@/components/account/PermissionNotice'
import { Page } from '@/components/common/Page'
import { ErrorState, LoadingState } from '@/components/common/States'
import { SwitchRow } from '@/components/common/SwitchRow'
import { PUSH_KIND_LABELS } from '@/constants/labels'
import { PUSH_KINDS, type PushKind } from '@/domain/vocabulary'
import { useNotificationSettings } from '@/hooks/account/useNotificationSettings'

const DETAILS: Record<PushKind, string> = {
  match: 'Places for your search, and seekers for your listings',
  message: 'When someone writes to you',
  expiry: 'When a listing is about to expire, or comes off the map',
  invite: 'Invites to a flatmate group, and requests to join yours'
}

export function NotificationSettingsScreen(): ReactNode {
  const { permission, allow, toggles, setToggle, error, retry } = useNotificationSettings()
  const waiting = error ? <ErrorState error={error} onRetry={retry} /> : <LoadingState />
  return (
    <Page scroll title="Notifications" offlineNote="Changes need a connection.">
      {permission && <PermissionNotice permission={permission} onAllow={allow} />}
      {toggles ? (
        <View>
          {PUSH_KINDS.map((kind) => (
            <SwitchRow
              key={kind}
              {...PUSH_KIND_LABELS[kind]}
              detail={DETAILS[kind]}
              value={toggles[kind]}
              onChange={(on) => setToggle(kind, on)}
            />
          ))}
        </View>
      ) : (
        waiting
      )}
    </Page>
  )
}
