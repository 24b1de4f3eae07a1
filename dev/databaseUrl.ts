import { config } from 'dotenv'

const DEFAULT_URL = 'postgres://postgres:postgres@127.0.0.1:5432/kholi_dev'

/** The dev database's address: `DATABASE_URL` from the environment or `.env`, else the default. */
export function devDatabaseUrl(): string {
  config({ quiet: true })
  return process.env.DATABASE_URL || DEFAULT_URL
}

/** The address of another database on the same PostgreSQL server. */
export function siblingDatabaseUrl(name: string): string {
  const url = new URL(devDatabaseUrl())
  url.pathname = `/${name}`
  return url.href
}
