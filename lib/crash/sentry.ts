import * as Sentry from '@sentry/react-native'

import type { AppConfig } from '@/lib/interfaces/config'
import type { CrashReporter } from '@/lib/interfaces/crash'

export function createCrashReporter({ sentryDsn }: AppConfig): CrashReporter {
  if (sentryDsn) Sentry.init({ dsn: sentryDsn })
  return { report: (error) => void Sentry.captureException(error) }
}
