import * as Sentry from '@sentry/react-native'

import { withoutPersonalData } from '@/lib/crash/allowList'
import type { AppConfig } from '@/lib/interfaces/config'
import type { CrashReporter } from '@/lib/interfaces/crash'

/** Without a DSN Sentry is never started, and a report goes nowhere. */
export function createCrashReporter({ sentryDsn }: AppConfig): CrashReporter {
  if (sentryDsn) {
    Sentry.init({
      dsn: sentryDsn,
      beforeSend: withoutPersonalData,
      // Breadcrumbs quote addresses, console lines and the labels of what was tapped. The native
      // SDKs gather their own, past `beforeBreadcrumb`, but they obey this limit.
      maxBreadcrumbs: 0,
      // The native SDKs would send these themselves, past `beforeSend`.
      enableNativeCrashHandling: false,
      enableNdk: false,
      enableAppHangTracking: false,
      enableWatchdogTerminationTracking: false,
      enableAutoSessionTracking: false
    })
  }
  return { report: (error) => void Sentry.captureException(error) }
}
