import compress from '@fastify/compress'

import type { Api } from '@/server/http/api'

export async function compressReplies(api: Api): Promise<void> {
  await api.register(compress, {
    encodings: ['gzip'],
    zlibOptions: { level: 1 },
    syncThreshold: 128 * 1024,
    globalDecompression: false
  })
}
