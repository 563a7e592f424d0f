import { hash, verify } from '@node-rs/argon2';
import { newToken } from './tokens.js';

// Keyboards differ in how they compose accents. The library's default is argon2id.
export const hashPassword = (password) => hash(password.normalize('NFKC'));

let decoy;

/** Takes as long without a stored hash as with one, so that timing does not tell who has an account. */
export async function isPassword(passwordHash, password) {
  decoy ??= hashPassword(newToken());
  return verify(passwordHash ?? (await decoy), password.normalize('NFKC'));
}
