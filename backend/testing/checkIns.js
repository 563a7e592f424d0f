import { randomUUID } from 'node:crypto';

/** Sends a check-in of a kind, and returns it. */
export const checkIn = async (member, kind, fields = {}) =>
  (await member.ok('PUT', `/check-ins/${randomUUID()}`, { kind, ...fields })).checkIn;

export const checkInsOf = async (member) => (await member.ok('GET', '/check-ins')).checkIns;
