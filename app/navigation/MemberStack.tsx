import type { ReactNode } from 'react'

import { BlockedScreen } from '@/app/account/BlockedScreen'
import { DeleteAccountScreen } from '@/app/account/DeleteAccountScreen'
import { EditProfileScreen } from '@/app/account/EditProfileScreen'
import { HouseRulesScreen } from '@/app/account/HouseRulesScreen'
import { NotificationSettingsScreen } from '@/app/account/NotificationSettingsScreen'
import { PrivacyScreen } from '@/app/account/PrivacyScreen'
import { ReportScreen } from '@/app/account/ReportScreen'
import { ConversationScreen } from '@/app/chat/ConversationScreen'
import { ListingChatsScreen } from '@/app/chat/ListingChatsScreen'
import { AreaRequestScreen } from '@/app/explore/AreaRequestScreen'
import { GroupFormScreen } from '@/app/flatmates/GroupFormScreen'
import { GroupInviteScreen } from '@/app/flatmates/GroupInviteScreen'
import { GroupScreen } from '@/app/flatmates/GroupScreen'
import { JoinGroupScreen } from '@/app/flatmates/JoinGroupScreen'
import { ListingDetailScreen } from '@/app/listings/ListingDetailScreen'
import { ListingEditorScreen } from '@/app/listings/ListingEditorScreen'
import { SavedScreen } from '@/app/listings/SavedScreen'
import { ListingMatchesScreen } from '@/app/matching/ListingMatchesScreen'
import { SearchScreen } from '@/app/matching/SearchScreen'
import { HomeTabs } from '@/app/navigation/HomeTabs'
import { SCREEN_OPTIONS, Stack } from '@/app/navigation/Stack'
import { useChatConnection } from '@/hooks/chat/useChatConnection'
import { useGroupNews } from '@/hooks/flatmates/useGroupNews'
import { useOpenHeldDestination } from '@/hooks/useDestinations'

export function MemberStack(): ReactNode {
  useChatConnection()
  useOpenHeldDestination()

  useGroupNews()
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Home" component={HomeTabs} />
      <Stack.Screen name="AreaRequest" component={AreaRequestScreen} />
      <Stack.Screen name="ListingDetail" component={ListingDetailScreen} />
      <Stack.Screen name="Saved" component={SavedScreen} />
      <Stack.Screen name="ListingEditor" component={ListingEditorScreen} />
      <Stack.Screen name="ListingMatches" component={ListingMatchesScreen} />
      <Stack.Screen name="Search" component={SearchScreen} />
      <Stack.Screen name="Chat" component={ConversationScreen} />
      <Stack.Screen name="ListingChats" component={ListingChatsScreen} />
      <Stack.Screen name="Group" component={GroupScreen} />
      <Stack.Screen name="GroupForm" component={GroupFormScreen} />
      <Stack.Screen name="GroupInvite" component={GroupInviteScreen} />
      <Stack.Screen name="JoinGroup" component={JoinGroupScreen} />
      <Stack.Screen name="EditProfile" component={EditProfileScreen} />
      <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
      <Stack.Screen name="Blocked" component={BlockedScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="HouseRules" component={HouseRulesScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen name="Report" component={ReportScreen} />
    </Stack.Navigator>
  )
}
