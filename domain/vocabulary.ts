export const ROLES = ['seeker', 'owner', 'broker'] as const
export const GENDERS = ['male', 'female', 'other'] as const
export const GENDER_PREFERENCES = ['male', 'female', 'any'] as const
export const LISTING_TYPES = ['room', 'pg', 'flat', 'shared'] as const
export const LISTING_STATUSES = ['draft', 'active', 'paused', 'let', 'expired'] as const
export const SIZES = ['1RK', '1BHK', '2BHK', '3BHK', '4+'] as const
export const FURNISHINGS = ['unfurnished', 'semi', 'full'] as const
export const FOODS = ['veg', 'any'] as const
export const MEAL_PLANS = ['none', 'breakfast', 'breakfast-dinner', 'all'] as const
export const AMENITIES = [
  'wifi',
  'power-backup',
  'parking',
  'lift',
  'attached-bathroom',
  'pets',
  'bachelors'
] as const
export const REPORT_REASONS = [
  'fraud',
  'already-let',
  'wrong-details',
  'undeclared-broker',
  'abuse',
  'other'
] as const
export const PUSH_KINDS = ['match', 'message', 'expiry', 'invite'] as const

export const LOCALITY_NAMES = {
  'hinjewadi-phase-1': 'Hinjewadi Phase 1',
  'hinjewadi-phase-2': 'Hinjewadi Phase 2',
  'hinjewadi-phase-3': 'Hinjewadi Phase 3',
  wakad: 'Wakad',
  baner: 'Baner',
  balewadi: 'Balewadi',
  aundh: 'Aundh',
  'pimple-saudagar': 'Pimple Saudagar',
  bavdhan: 'Bavdhan',
  tathawade: 'Tathawade',
  punawale: 'Punawale',
  ravet: 'Ravet',
  marunji: 'Marunji',
  maan: 'Maan'
} as const

export type Locality = keyof typeof LOCALITY_NAMES
export const LOCALITIES = Object.keys(LOCALITY_NAMES) as [Locality, ...Locality[]]

export type Role = (typeof ROLES)[number]
export type Gender = (typeof GENDERS)[number]
export type GenderPreference = (typeof GENDER_PREFERENCES)[number]
export type ListingType = (typeof LISTING_TYPES)[number]
export type ListingStatus = (typeof LISTING_STATUSES)[number]
export type Size = (typeof SIZES)[number]
export type Furnishing = (typeof FURNISHINGS)[number]
export type Food = (typeof FOODS)[number]
export type MealPlan = (typeof MEAL_PLANS)[number]
export type Amenity = (typeof AMENITIES)[number]
export type ReportReason = (typeof REPORT_REASONS)[number]
export type PushKind = (typeof PUSH_KINDS)[number]
