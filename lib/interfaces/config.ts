export type AppConfig = {
  /** Without a trailing slash. */
  apiUrl: string
  version: string
  sentryDsn?: string
  /** How to reach the operator: an email address or a web page. */
  supportContact?: string
}
