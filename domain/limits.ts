export const LIMITS = {
  minimumAge: 18,
  nameLength: 80,
  descriptionLength: 1_000,
  noteLength: 500,
  messageLength: 2_000,
  rentMin: 500,
  rentMax: 10_00_000,
  depositMax: 1_00_00_000,
  photosPerListing: 10,
  photoBytes: 15 * 1024 * 1024,
  photoPixels: 50_000_000,
  jsonBodyBytes: 100_000,
  pageSize: 100,
  mapPins: 500,
  activeListings: { seeker: 5, owner: 5, broker: 30 },
  newConversationsPerDay: 20,
  groupSize: 4,
  matchThreshold: 50,
  codeDigits: 6,
  codeResendSeconds: 30,
  /** Counts stop here, and screens show this value as "99+". */
  countCeiling: 100
} as const
