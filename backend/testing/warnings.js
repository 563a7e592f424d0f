import { MINUTE } from '@family/rules/time/durations';
import { runDueTimers } from '../services/timers/runner.js';
import { fixAt } from './walking.js';

/** Lets time pass on a test app in a few steps. Timers are run twice at once, as two processes would. */
export async function pass(server, ms) {
  const stepMs = Math.max(MINUTE, ms / 40);
  let leftMs = ms;
  do {
    server.advance(Math.min(stepMs, leftMs));
    await Promise.all([runDueTimers(server.context), runDueTimers(server.context)]);
  } while ((leftMs -= stepMs) > 0);
}

/** Uploads a point `metres` north of Home, taken a second from now. */
export async function report(member, metres, fields) {
  member.server.advance(1000);
  await member.upload([{ ...fixAt(metres, member.server.now()), ...fields }]);
  await pass(member.server, 0);
}

export const withoutTimes = (text) => text.replace(/\d\d:\d\d/g, 'hh:mm');

/** The words of a reader's alerts of one kind, oldest first. */
export const told = async (reader, kind) => (await reader.inbox(kind)).map(({ body }) => withoutTimes(body));

export const openWarnings = async (reader) => (await reader.ok('GET', '/warnings')).warnings;

export const choose = async (reader, change) => (await reader.ok('PATCH', '/alert-choices', change)).choices;

/** Quiet hours that began an hour ago and have two to run. */
export function quietNow(server) {
  const clock = (minutes) => new Date(server.now() + minutes * MINUTE).toISOString().slice(11, 16);
  return { quietHours: { from: clock(-60), until: clock(120), timeZone: 'UTC' } };
}
