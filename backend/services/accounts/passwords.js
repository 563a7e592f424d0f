import { hash, verify } from '@node-rs/argon2';
import { limitBacklog } from '../../backlog.js';
import { newToken } from './tokens.js';

// Each hash takes 19 MB and one of Node's four background threads, which files and the log need too.
const inTurn = limitBacklog({ atOnce: 2, waiting: 100 });

// Keyboards differ in how they compose accents. The library's default is argon2id.
export const hashPassword = (password) => inTurn(() => hash(password.normalize('NFKC')));

let decoy;

/** Takes as long without a stored hash as with one, so that timing does not tell who has an account. */
export async function isPassword(passwordHash, password) {
  decoy ??= hash(newToken());
  return inTurn(async () => verify(passwordHash ?? (await decoy), password.normalize('NFKC')));
}
