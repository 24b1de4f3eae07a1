import { networkInterfaces } from 'node:os'

import { exitWith, runExpo } from '@/dev/runExpo'
import { appPort, startDevServer } from '@/dev/server/start'

function localNetworkAddress(): string {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((network) => network?.family === 'IPv4' && !network.internal)
  if (!found) throw new Error("This computer is on no network. Join the phone's Wi-Fi first.")
  return found.address
}

async function servePhone(): Promise<void> {
  const host = process.env.PHONE_HOST || localNetworkAddress()
  const server = await startDevServer(host)
  console.log(`\nKholi's API is at ${server.url}. Sign-in codes show here.\n`)
  runExpo(process.cwd(), ['--dev-client', '--lan', '--port', String(appPort())], {
    EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? '0' : '1',
    REACT_NATIVE_PACKAGER_HOSTNAME: host,
    EXPO_PUBLIC_API_URL: server.url
  })
}

servePhone().catch(exitWith)
