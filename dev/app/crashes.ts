import type { CrashReporter } from '@/lib/interfaces/crash'

export const consoleCrashes: CrashReporter = { report: (error) => console.error(error) }
