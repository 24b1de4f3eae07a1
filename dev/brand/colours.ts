export const INK = '#353949'
export const LAMPLIGHT = '#f6b73c'
export const WHITE = '#ffffff'
