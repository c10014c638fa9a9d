import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, randomBytes, utf8ToBytes } from '@noble/hashes/utils.js';

/** Part of the signed text, so that a proof made for one purpose is invalid for another. */
type ProofPurpose = 'discovery' | 'follower' | 'host';

const NONCE_BYTES = 16;

export function createNonce(): string {
  return bytesToHex(randomBytes(NONCE_BYTES));
}

/** Returns a value that only a holder of the band's `secret` can compute. */
export function createProof(secret: string, purpose: ProofPurpose, nonces: string[]): string {
  const message = JSON.stringify([purpose, ...nonces]);
  return bytesToHex(hmac(sha256, utf8ToBytes(secret), utf8ToBytes(message)));
}

/** Compares in constant time. */
export function isProofEqual(proof: string, expectedProof: string): boolean {
  let difference = proof.length ^ expectedProof.length;
  for (let index = 0; index < expectedProof.length; index += 1) {
    difference |= proof.charCodeAt(index) ^ expectedProof.charCodeAt(index);
  }
  return difference === 0;
}
