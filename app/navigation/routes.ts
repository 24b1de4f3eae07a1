import type { NavigatorScreenParams } from '@react-navigation/native'
import type { NativeStackScreenProps } from '@react-navigation/native-stack'

import type { Point } from '@/domain/contracts/fields'
import type { ReportReason } from '@/domain/vocabulary'

export type TabParams = {
  Explore: undefined
  Matches: { pane?: 'places' | 'flatmates' } | undefined
  Inbox: undefined
  Properties: undefined
  Profile: undefined
}

export type StackParams = {
  Welcome: undefined
  Code: { phone: string }
  BirthDate: undefined
  Onboarding: undefined
  Home: NavigatorScreenParams<TabParams> | undefined
  AreaRequest: { name?: string; point?: Point } | undefined
  ListingDetail: { id: string }
  Saved: undefined
  ListingEditor: { id?: string } | undefined
  ListingMatches: { listingId: string; justPublished?: boolean }
  Search: { firstTime?: boolean } | undefined
  Chat: { id: string }
  ListingChats: { listingId: string }
  Group: { id: string }
  GroupForm: { id?: string; firstGuest?: { userId: string; firstName: string } } | undefined
  GroupInvite: { id: string }
  JoinGroup: { token: string }
  EditProfile: undefined
  NotificationSettings: undefined
  Blocked: undefined
  Privacy: undefined
  HouseRules: undefined
  DeleteAccount: undefined
  Report: {
    targetType: 'listing' | 'user'
    targetId: string
    /** The person behind it, whom the screen offers to block. */
    userId?: string
    name?: string
    conversationId?: string
    reason?: ReportReason
  }
}

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
