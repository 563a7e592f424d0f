import { hash, randomBytes } from 'node:crypto';

export const newToken = () => randomBytes(32).toString('base64url');

/** Tokens are long and random, so a fast hash is enough to make a stolen table useless. */
export const hashToken = (token) => hash('sha256', token, 'base64url');

export const bearerToken = ({ authorization }) => /^Bearer +(\S+)/i.exec(authorization)?.[1];
