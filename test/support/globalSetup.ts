import { migrateDatabase } from '@/db/migrate'
import { createScratchDatabase } from '@/dev/scratchDatabase'

/** Migrates one database, which every test server then copies. */
export default async function prepareTemplate() {
  const template = await createScratchDatabase()
  await migrateDatabase(template.url)
  process.env.KHOLI_TEST_TEMPLATE = template.name
  return template.drop
}
