import { Client } from 'pg'

/** Connects, or fails with the address it tried (never the password) and what to do. */
export async function connectOrExplain(databaseUrl: string): Promise<Client> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 5_000 })
  try {
    await client.connect()
    return client
  } catch (error) {
    await client.end()
    const { message, code } = error as NodeJS.ErrnoException
    const address = `postgres://${client.user}@${client.host}:${client.port}/${client.database}`
    throw new Error(
      `Could not connect to PostgreSQL at ${address} (${message || code}).\n` +
        'Start PostgreSQL 15 or later, or set DATABASE_URL in .env to the address of yours.'
    )
  }
}
