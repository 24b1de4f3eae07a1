/** The most points that each part of a match can earn. They sum to 100. */
export const WEIGHTS = {
  budget: 30,
  moveIn: 20,
  locality: 15,
  type: 10,
  size: 10,
  furnishing: 5,
  food: 5,
  gender: 5
} as const

export type ScorePart = keyof typeof WEIGHTS
export const SCORE_PARTS = Object.keys(WEIGHTS) as [ScorePart, ...ScorePart[]]
export const FULL_SCORE = 100
