import { getRandomValues } from 'expo-crypto';

/** The system's secure source. `getRandomBytes` would fall back to Math.random in development. */
export function secureRandom(bytes: Uint8Array): void {
  getRandomValues(bytes);
}
