import type { Day } from '@/domain/calendar'
import type { Point } from '@/domain/contracts/fields'
import { type ListingInput, listingInput, type OwnListing } from '@/domain/contracts/listing'
import { withPlainDigits } from '@/domain/digits'
import { localityAt } from '@/domain/geo/coverage'
import { OUTSIDE_COVERAGE } from '@/domain/listingGate'
import { absentTerms } from '@/domain/listingTerms'
import { readRupees } from '@/domain/rupees'
import type { Furnishing, ListingType, Role, Size } from '@/domain/vocabulary'

type Typed = 'rent' | 'deposit' | 'maintenance' | 'brokerage' | 'bedsPerRoom' | 'noticeDays'
type Chosen = 'food' | 'gender' | 'availableFrom' | 'amenities' | 'meals' | 'gateTime'

/** The editor's fields, with numbers as they were typed. */
export type ListingForm = Record<Typed | 'description', string> &
  Pick<OwnListing, Chosen> & {
    type: ListingType | null
    size: Size | null
    furnishing: Furnishing | null
    pin: Point | null
  }

export type FormErrors = Partial<Record<keyof ListingForm, string>>
export type FormReading = { input?: ListingInput; errors: FormErrors }

/** What each section of the editor is given. */
export type FormProps = {
  form: ListingForm
  errors: FormErrors
  onChange: (change: Partial<ListingForm>) => void
}

/** 120000 as `1,20,000`, and a missing `value` as an empty field. */
export function formatInputNumber(value: number | null | undefined): string {
  return value?.toLocaleString('en-IN') ?? ''
}

/** The form for an existing listing, or a blank one. */
export function createListingForm(listing: OwnListing | undefined, today: Day): ListingForm {
  const formatField = (field: Typed): string => formatInputNumber(listing?.[field])
  return {
    type: listing?.type ?? null,
    size: listing?.size ?? null,
    furnishing: listing?.furnishing ?? null,
    pin: listing ? { lat: listing.lat, lng: listing.lng } : null,
    rent: formatField('rent'),
    deposit: formatField('deposit'),
    maintenance: formatField('maintenance'),
    brokerage: formatField('brokerage'),
    availableFrom: listing?.availableFrom ?? today,
    gender: listing?.gender ?? 'any',
    food: listing?.food ?? 'any',
    bedsPerRoom: formatField('bedsPerRoom'),
    meals: listing?.meals ?? null,
    gateTime: listing?.gateTime ?? null,
    noticeDays: formatField('noticeDays'),
    amenities: listing?.amenities ?? [],
    description: listing?.description ?? ''
  }
}

/** Text with no reading stays text, for the contract to refuse in its own words. */
function amountIn(typed: string): unknown {
  return typed.trim() ? (readRupees(typed) ?? typed) : null
}

function parseCount(text: string): unknown {
  const digits = /^(\d+)[\s-]*(beds?|sharing|d|days?)?\.?$/i.exec(withPlainDigits(text).trim())?.[1]
  return digits ? Number(digits) : text.trim() || null
}

/** Checks a form by the server's own contract and outlines. It has `input` when all is well. */
export function readForm({ pin, ...form }: ListingForm, role: Role): FormReading {
  const { data, error } = listingInput.safeParse({
    ...form,
    ...pin,
    rent: amountIn(form.rent),
    deposit: amountIn(form.deposit),
    maintenance: amountIn(form.maintenance),
    brokerage: amountIn(form.brokerage),
    bedsPerRoom: parseCount(form.bedsPerRoom),
    noticeDays: parseCount(form.noticeDays),
    ...absentTerms(form.type, role)
  })
  const errors: FormErrors = {}
  for (const { path, message } of error?.issues ?? []) {
    errors[path[0] in form ? (path[0] as keyof ListingForm) : 'pin'] ??= message
  }
  if (!form.rent.trim()) errors.rent = 'Enter the monthly rent.'
  if (!form.deposit.trim()) errors.deposit = 'Enter the deposit, or 0 if there is none.'
  if (pin && !localityAt(pin)) return { errors: { ...errors, pin: OUTSIDE_COVERAGE } }
  return { input: data, errors }
}
