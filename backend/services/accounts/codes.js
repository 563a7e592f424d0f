import { randomBytes, randomInt } from 'node:crypto';
import { CODE_ALPHABET } from '@family/rules/accounts/codes';
import { HOUR } from '@family/rules/time/durations';
import { notFound } from '../../errors.js';
import { limitGuesses } from './attempts.js';

const TOO_MANY = { cause: 'Too many wrong codes', wayIn: 'use the link or the QR code' };

export const codeNotFound = () => notFound('Code not found');

export const newCode = (length) =>
  Array.from({ length }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');

export const newCodeKey = () => randomBytes(12).toString('hex');

/**
 * Returns what `find()` finds by a short code, and limits wrong guesses for each `kind` of code. A household shares its
 * address, and so its limit. A link's key cannot be guessed, so one that `hasKey(found)` gets past the others' typos.
 */
export async function lookUpCode(context, { kind, userId, address }, { find, hasKey }) {
  const found = await find();
  if (found && hasKey(found)) return found;
  const limits = [
    ...(userId ? [{ key: `${kind}:${userId}`, max: 10, windowMs: HOUR }] : []),
    { key: `${kind}:${address}`, max: 30, windowMs: HOUR },
  ];
  if (!(await limitGuesses(context, limits, TOO_MANY, () => found))) throw codeNotFound();
  return found;
}
