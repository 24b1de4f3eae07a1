import path from 'node:path'

import { devDatabaseUrl } from '@/dev/databaseUrl'
import { seedIfEmpty } from '@/dev/sample/seed'
import { claimDatabase } from '@/dev/server/claimDatabase'
import { terminalGateways } from '@/dev/server/gateways'
import { type RunningServer, startServer } from '@/server/runtime'
import { standardServices } from '@/server/services'
import { readSettings } from '@/server/settings'

export const apiPort = (): number => Number(process.env.PORT || 3000)
export const appPort = (): number => Number(process.env.APP_PORT || 8081)

/** The real server on the dev database, with sample data and the terminal as its gateways. */
export async function startDevServer(
  host: string,
  codes = new Map<string, string>()
): Promise<RunningServer> {
  const databaseUrl = devDatabaseUrl()
  const name = await claimDatabase(databaseUrl)
  const settings = readSettings({
    DATABASE_URL: databaseUrl,
    APP_SECRET: 'a secret for development and nothing else',
    PUBLIC_URL: `http://${host}:${apiPort()}`,
    PHOTO_DIR: path.resolve('.data', name, 'photos'),
    HOST: host,
    PORT: String(apiPort()),
    LOG_LEVEL: 'warn'
  })
  const services = standardServices(settings, terminalGateways(codes))
  await seedIfEmpty(services)
  return startServer(services)
}
