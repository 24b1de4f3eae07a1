import type { Gateways } from '@/server/gateways'

/** Writes to the terminal what an operator's gateway would send, and keeps codes in `codes`. */
export function terminalGateways(codes: Map<string, string>): Gateways {
  return {
    sms: {
      sendCode(phone, code) {
        codes.set(phone, code)
        console.log(`SMS to …${phone.slice(-4)}: your Kholi code is ${code}`)
      }
    },
    push: {
      register: ({ userId, platform }) => console.log(`Push on for ${userId} (${platform})`),
      unregister: ({ userId, platform }) => console.log(`Push off for ${userId} (${platform})`),
      send: (userId, title, body) => console.log(`Push to ${userId}: ${title} | ${body}`)
    }
  }
}
