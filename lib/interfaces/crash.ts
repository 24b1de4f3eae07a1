export type CrashReporter = { report: (error: unknown) => void }
