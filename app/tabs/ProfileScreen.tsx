import type { ReactNode } from 'react'
import { Text, View } from 'react-native'

import { useNavigation } from '@react-navigation/native'

import { ContactRow } from '@/app/account/ContactRow'
import { ExportRow } from '@/app/account/ExportRow'
import { SearchPauseRow } from '@/app/account/SearchPauseRow'
import { Identity } from '@/components/account/Identity'
import { ActionButton } from '@/components/common/ActionButton'
import { ListRow } from '@/components/common/ListRow'
import { Page } from '@/components/common/Page'
import { useMe } from '@/hooks/session/useMe'
import { useSignOut } from '@/hooks/session/useSignOut'
import { useServices } from '@/hooks/useServices'

const PAGES = [
  { screen: 'Saved', icon: 'heart-outline', label: 'Saved places' },
  { screen: 'NotificationSettings', icon: 'notifications-outline', label: 'Notifications' },
  { screen: 'Blocked', icon: 'ban-outline', label: 'Blocked people' },
  { screen: 'Privacy', icon: 'lock-closed-outline', label: 'Privacy' },
  { screen: 'HouseRules', icon: 'document-text-outline', label: 'House rules' }
] as const

export function ProfileScreen(): ReactNode {
  const { navigate } = useNavigation()
  const { config } = useServices()
  const me = useMe()
  const signOut = useSignOut()

  return (
    <Page scroll title="Profile">
      <Identity me={me} />
      <View className="flex-row flex-wrap gap-3">
        <ActionButton
          compact
          icon="create-outline"
          label="Edit profile"
          onPress={() => navigate('EditProfile')}
          className="min-h-14 grow basis-32"
        />
        <ActionButton
          compact
          icon="search-outline"
          label="My search"
          onPress={() => navigate('Search')}
          className="min-h-14 grow basis-32"
        />
      </View>
      <View className="-mt-2">
        <SearchPauseRow />
        {PAGES.map(({ screen, ...row }) => (
          <ListRow key={screen} {...row} onPress={() => navigate(screen)} />
        ))}
        <ContactRow />
        <ExportRow />
        <ListRow
          destructive
          icon="log-out-outline"
          label="Sign out"
          trailing={null}
          onPress={signOut}
        />
        <ListRow
          destructive
          icon="trash-outline"
          label="Delete account"
          onPress={() => navigate('DeleteAccount')}
        />
      </View>
      <Text className="text-center text-sm text-gray-600">Kholi {config.version}</Text>
    </Page>
  )
}
