import { type IconName, TYPE_GLYPHS } from '@/constants/theme'
import { sizeLabel } from '@/domain/listingWords'
import {
  type Amenity,
  type Food,
  type Furnishing,
  type Gender,
  type GenderPreference,
  type ListingStatus,
  type ListingType,
  LOCALITIES,
  LOCALITY_NAMES,
  type MealPlan,
  type PushKind,
  type ReportReason,
  type Role,
  SIZES
} from '@/domain/vocabulary'

export type Label = { label: string; icon?: IconName }

/** How each value of a choice reads. Chips and pickers offer them in this order. */
export type Labels<Value extends string> = Record<Value, Label>

export function optionsOf<Value extends string>(
  labels: Labels<Value>
): (Label & { value: Value })[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, ...labels[value] }))
}

function labelled<Value extends string>(
  values: readonly Value[],
  labelOf: (value: Value) => string
): Labels<Value> {
  const entries = values.map((value) => [value, { label: labelOf(value) }])
  return Object.fromEntries(entries) as Labels<Value>
}

export const LOCALITY_LABELS = labelled(LOCALITIES, (locality) => LOCALITY_NAMES[locality])
export const SIZE_LABELS = labelled(SIZES, sizeLabel)

export const ROLE_LABELS = {
  seeker: { label: 'Seeker', icon: 'search-outline' },
  owner: { label: 'Owner', icon: 'home-outline' },
  broker: { label: 'Broker', icon: 'briefcase-outline' }
} satisfies Labels<Role>

export const GENDER_LABELS = {
  female: { label: 'Female' },
  male: { label: 'Male' },
  other: { label: 'Other' }
} satisfies Labels<Gender>

export const GENDER_PREFERENCE_LABELS = {
  any: { label: 'Any gender', icon: 'male-female-outline' },
  female: { label: 'Female', icon: 'female-outline' },
  male: { label: 'Male', icon: 'male-outline' }
} satisfies Labels<GenderPreference>

export const TYPE_LABELS = {
  room: { label: 'Room', icon: TYPE_GLYPHS.room },
  pg: { label: 'PG', icon: TYPE_GLYPHS.pg },
  flat: { label: 'Whole flat', icon: TYPE_GLYPHS.flat },
  shared: { label: 'Shared room', icon: TYPE_GLYPHS.shared }
} satisfies Labels<ListingType>

export const STATUS_LABELS = {
  active: { label: 'Active', icon: 'radio-button-on' },
  paused: { label: 'Paused', icon: 'pause' },
  expired: { label: 'Expired', icon: 'time-outline' },
  let: { label: 'Let', icon: 'checkmark-done' },
  draft: { label: 'Draft', icon: 'create-outline' }
} satisfies Labels<ListingStatus>

export const FURNISHING_LABELS = {
  unfurnished: { label: 'Unfurnished', icon: 'cube-outline' },
  semi: { label: 'Semi-furnished', icon: 'file-tray-stacked-outline' },
  full: { label: 'Fully furnished', icon: 'bed-outline' }
} satisfies Labels<Furnishing>

export const FOOD_LABELS = {
  any: { label: 'Any food', icon: 'restaurant-outline' },
  veg: { label: 'Veg only', icon: 'leaf-outline' }
} satisfies Labels<Food>

export const MEAL_PLAN_LABELS = {
  none: { label: 'No meals' },
  breakfast: { label: 'Breakfast' },
  'breakfast-dinner': { label: 'Breakfast and dinner' },
  all: { label: 'All meals' }
} satisfies Labels<MealPlan>

export const AMENITY_LABELS = {
  wifi: { label: 'Wi-Fi', icon: 'wifi-outline' },
  'power-backup': { label: 'Power backup', icon: 'flash-outline' },
  parking: { label: 'Parking', icon: 'car-outline' },
  lift: { label: 'Lift', icon: 'swap-vertical-outline' },
  'attached-bathroom': { label: 'Attached bathroom', icon: 'water-outline' },
  pets: { label: 'Pets allowed', icon: 'paw-outline' },
  bachelors: { label: 'Bachelors welcome', icon: 'happy-outline' }
} satisfies Labels<Amenity>

export const REPORT_REASON_LABELS = {
  fraud: { label: 'Fraud or asking for money', icon: 'warning-outline' },
  'already-let': { label: 'Already let', icon: 'lock-closed-outline' },
  'wrong-details': { label: 'Wrong details or photos', icon: 'image-outline' },
  'undeclared-broker': { label: 'A broker posing as an owner', icon: 'briefcase-outline' },
  abuse: { label: 'Abuse or harassment', icon: 'hand-left-outline' },
  other: { label: 'Something else', icon: 'ellipsis-horizontal' }
} satisfies Labels<ReportReason>

export const PUSH_KIND_LABELS = {
  match: { label: 'New matches', icon: 'sparkles-outline' },
  message: { label: 'Messages', icon: 'chatbubble-outline' },
  expiry: { label: 'Listing reminders', icon: 'time-outline' },
  invite: { label: 'Group invites', icon: 'people-outline' }
} satisfies Labels<PushKind>
