import * as Crypto from "expo-crypto";

/** Cryptographically secure values, returned synchronously: a version 4 UUID string and a Uint8Array. */
export const random = {
  createUuid: () => Crypto.randomUUID(),
  // Crypto.getRandomBytes falls back to Math.random in development; getRandomValues never does.
  getRandomBytes: (byteCount) => Crypto.getRandomValues(new Uint8Array(byteCount)),
};
