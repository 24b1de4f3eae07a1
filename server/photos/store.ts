import { mkdir, readFile, rm, writeFile } from 'node:fs/promises'
import path from 'node:path'

/** Where photo files live. Every server must see the same files. */
export interface PhotoStore {
  write(name: string, bytes: Buffer): Promise<void>
  read(name: string): Promise<Buffer | null>
  remove(name: string): Promise<void>
}

export function folderPhotoStore(folder: string): PhotoStore {
  const fileOf = (name: string): string => path.join(folder, name.slice(0, 2), name)
  return {
    async write(name, bytes) {
      await mkdir(path.dirname(fileOf(name)), { recursive: true })
      await writeFile(fileOf(name), bytes, { flush: true })
    },
    read: (name) =>
      readFile(fileOf(name)).catch((error: NodeJS.ErrnoException) => {
        if (error.code === 'ENOENT') return null
        throw error
      }),
    remove: (name) => rm(fileOf(name), { force: true })
  }
}
