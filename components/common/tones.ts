import { COLOURS } from '@/constants/theme'

/** Grounds for tags and banners, each with a text colour that reads on it. */
export const TONES = {
  ink: { ground: 'bg-ink', color: COLOURS.white },
  neutral: { ground: 'bg-gray-200', color: COLOURS.ink },
  light: { ground: 'bg-white', color: COLOURS.ink },
  info: { ground: 'bg-blue-50', color: COLOURS.link },
  success: { ground: 'bg-green-100', color: COLOURS.success },
  warning: { ground: 'bg-amber-100', color: COLOURS.warning },
  danger: { ground: 'bg-red-100', color: COLOURS.danger }
}

export type Tone = keyof typeof TONES
