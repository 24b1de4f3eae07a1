import { type ReactNode, use } from 'react'

import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
  createBottomTabNavigator
} from '@react-navigation/bottom-tabs'

import type { TabParams } from '@/app/navigation/routes'
import { ExploreScreen } from '@/app/tabs/ExploreScreen'
import { InboxScreen } from '@/app/tabs/InboxScreen'
import { MatchesScreen } from '@/app/tabs/MatchesScreen'
import { ProfileScreen } from '@/app/tabs/ProfileScreen'
import { PropertiesScreen } from '@/app/tabs/PropertiesScreen'
import { FloatingTabBar, type TabLook } from '@/components/common/FloatingTabBar'
import { useInboxBadge } from '@/hooks/chat/useInboxBadge'
import { useMatchBadges } from '@/hooks/matching/useMatchBadges'
import { useNotices } from '@/hooks/notifications/useNotices'
import { useMe } from '@/hooks/session/useMe'

const Tabs = createBottomTabNavigator<TabParams>()

const LOOKS: Record<string, TabLook> = {
  Explore: { label: 'Explore', icon: 'map-outline', activeIcon: 'map' },
  Matches: { label: 'Matches', icon: 'sparkles-outline', activeIcon: 'sparkles' },
  Inbox: { label: 'Inbox', icon: 'chatbubbles-outline', activeIcon: 'chatbubbles' },
  Properties: { label: 'My Properties', icon: 'business-outline', activeIcon: 'business' },
  Profile: { label: 'Profile', icon: 'person-outline', activeIcon: 'person' }
} satisfies Record<keyof TabParams, TabLook>

type BarProps = BottomTabBarProps & { counts: Record<string, number> }

function HomeTabBar({ state, navigation, counts }: BarProps): ReactNode {
  const reportHeight = use(BottomTabBarHeightCallbackContext)
  const tabs = state.routes.map(({ key, name }, index) => ({
    ...LOOKS[name],
    selected: index === state.index,
    count: counts[name] ?? 0,
    onPress: () => {
      navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true })
      navigation.navigate(name)
    }
  }))
  // A bar that is hidden under another screen measures 0.
  return <FloatingTabBar tabs={tabs} onHeight={(height) => height > 0 && reportHeight?.(height)} />
}

export function HomeTabs(): ReactNode {
  const { role } = useMe()
  const counts = { ...useMatchBadges(), Inbox: useInboxBadge() }
  useNotices(counts.Matches + counts.Properties + counts.Inbox)

  return (
    <Tabs.Navigator
      initialRouteName={role === 'seeker' ? 'Explore' : 'Properties'}
      backBehavior="initialRoute"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <HomeTabBar {...props} counts={counts} />}>
      <Tabs.Screen name="Explore" component={ExploreScreen} />
      <Tabs.Screen name="Matches" component={MatchesScreen} />
      <Tabs.Screen name="Inbox" component={InboxScreen} />
      <Tabs.Screen name="Properties" component={PropertiesScreen} />
      <Tabs.Screen name="Profile" component={ProfileScreen} />
    </Tabs.Navigator>
  )
}
