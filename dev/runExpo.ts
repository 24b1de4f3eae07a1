import { spawn } from 'node:child_process'

/** Keeps Expo's command line from calling out, so that it works on a closed network. */
export const EXPO_OFFLINE = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1'
}
export const EXPO_CLI = require.resolve('expo/bin/cli')

/** Runs Expo's dev server. It and this process end together. */
export function runExpo(folder: string, args: string[], env: Record<string, string>): void {
  const expo = spawn(process.execPath, [EXPO_CLI, 'start', ...args], {
    cwd: folder,
    env: { ...process.env, ...EXPO_OFFLINE, ...env },
    stdio: 'inherit'
  })
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal))
  expo.on('exit', (code) => process.exit(code ?? 0))
}

export function exitWith(error: Error): never {
  console.error(error.message)
  process.exit(1)
}
