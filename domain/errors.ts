/** Every error code the server gives, with its HTTP status. */
export const ERROR_STATUS = {
  'invalid-input': 400,
  'unreadable-photo': 400,
  'signed-out': 401,
  'wrong-code': 401,
  'onboarding-needed': 403,
  'birth-date-needed': 403,
  'wrong-birth-date': 403,
  suspended: 403,
  'under-age': 403,
  'listing-cap': 403,
  'forbidden-change': 403,
  'photo-needed': 403,
  'photo-cap': 403,
  'group-full': 403,
  'not-matched': 403,
  blocked: 403,
  'chat-closed': 403,
  'not-allowed': 403,
  'not-found': 404,
  'listing-gone': 404,
  'link-expired': 404,
  'duplicate-listing': 409,
  'too-large': 413,
  'outside-coverage': 422,
  'code-just-sent': 429,
  'too-many-codes': 429,
  'too-many-tries': 429,
  'too-many-chats': 429,
  internal: 500,
  unavailable: 503
} as const

export type ErrorCode = keyof typeof ERROR_STATUS
export type ErrorBody = { code: ErrorCode; message: string; field?: string }

/** A deliberate "no". Its message is fit to show, beside `field` when it names one. */
export class Refusal extends Error {
  readonly body: ErrorBody

  constructor(code: ErrorCode, message: string, field?: string) {
    super(message)
    this.body = { code, message, field }
  }
}

export const SIGNED_OUT = 'Sign in to continue.'
export const LISTING_GONE = 'Listing no longer available'
