import { pbkdf2 } from "@noble/hashes/pbkdf2.js";
import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, hexToBytes } from "@noble/hashes/utils.js";

// No count makes four digits hard to search offline; the secure store protects the hash. This one keeps an unlock quick
// on an interpreter.
const ITERATION_COUNT = 2000;
const SALT_BYTE_COUNT = 16;

function deriveDigest(pin, { salt, iterationCount }) {
  return bytesToHex(pbkdf2(sha256, pin, hexToBytes(salt), { c: iterationCount, dkLen: 32 }));
}

/** @returns {{salt: string, iterationCount: number, digest: string}} */
export function createPinHash(pin, random) {
  const parameters = { salt: bytesToHex(random.getRandomBytes(SALT_BYTE_COUNT)), iterationCount: ITERATION_COUNT };
  return { ...parameters, digest: deriveDigest(pin, parameters) };
}

export function matchesPinHash(pin, pinHash) {
  return deriveDigest(pin, pinHash) === pinHash.digest;
}
