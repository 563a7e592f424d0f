import { text } from '../fields.js';

// Without 0, O, 1, I and L, which are mistaken for each other.
export const CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
export const INVITE_CODE_LENGTH = 6;
// Longer than an invite's, since it opens an account.
export const PAIRING_CODE_LENGTH = 8;

const MAX_TYPED = 64;

const tidy = (typed) =>
  typed
    .normalize('NFKC')
    .replace(/[\s\p{Pd}\p{Cf}]/gu, '')
    .toUpperCase();

/** Any case, and any spaces or dashes that came with a pasted code. */
export const typedCode = (label) => text(label, MAX_TYPED, tidy);

/** The long secret that a link or QR code carries beside its short code. */
export const codeKey = () => text('Key', MAX_TYPED);
