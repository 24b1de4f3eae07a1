import cors from '@fastify/cors'
import Fastify from 'fastify'

export type SmsInbox = { url: string; close: () => Promise<void> }

/** Stands in for a phone's SMS inbox: `GET /codes/:phone` gives the code last sent to it. */
export async function serveSmsInbox(codes: Map<string, string>, port = 0): Promise<SmsInbox> {
  const inbox = Fastify({ forceCloseConnections: true })
  await inbox.register(cors, { origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/ })
  inbox.get<{ Params: { phone: string } }>('/codes/:phone', async ({ params }) => ({
    code: codes.get(params.phone) ?? null
  }))
  return { url: await inbox.listen({ host: '127.0.0.1', port }), close: () => inbox.close() }
}
