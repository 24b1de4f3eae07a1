type Addresses = { apiUrl: string; smsInboxUrl: string }

/** A page may set `kholiAddresses` before the bundle loads, so one build can serve many servers. */
export const addresses: Addresses = (globalThis as { kholiAddresses?: Addresses })
  .kholiAddresses ?? {
  apiUrl: process.env.EXPO_PUBLIC_API_URL!,
  smsInboxUrl: process.env.EXPO_PUBLIC_SMS_INBOX_URL!
}
