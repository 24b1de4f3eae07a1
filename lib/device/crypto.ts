import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto'

import type { Cryptography } from '@/lib/interfaces/device'

export const expoCrypto: Cryptography = {
  uuid: randomUUID,
  sha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text)
}
