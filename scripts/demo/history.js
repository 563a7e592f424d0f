import { MINUTE, SECOND } from '@family/rules/time/durations';
import lodash from 'lodash';
import { DateTime } from 'luxon';
import { SPOTS } from './cast.js';
import { between, fixAt } from './paths.js';

const TRIP_MS = 12 * MINUTE;
const WALKING_EVERY_MS = 40 * SECOND;
const STILL_EVERY_MS = 10 * MINUTE;

/** A member's trips by their routine, and a last one to where their round begins. */
function tripsOf({ routine, round }, since, now) {
  const lastStart = now - 2 * TRIP_MS;
  const days = lodash.range(4).map((offset) => DateTime.fromMillis(since).plus({ days: offset }).toISODate());
  const usual = days
    .flatMap((day) =>
      Object.entries(routine).map(([time, to]) => ({ start: DateTime.fromISO(`${day}T${time}`).toMillis(), to })),
    )
    .filter(({ start }) => start > since && start + TRIP_MS < lastStart);
  return [...usual, { start: lastStart, to: round.stops[0] }];
}

/** What a member's phone would have uploaded, as `{at, run}` steps: each is a stay and the trip that ends it. */
export function pastUploads(member, since, now) {
  const { role } = member;
  let [from, stillSince] = [Object.values(role.routine).at(-1), since];
  return tripsOf(role, since, now).map(({ start, to }) => {
    const end = start + TRIP_MS;
    const points = [
      ...lodash.range(stillSince, start, STILL_EVERY_MS).map((time) => fixAt(SPOTS[from], time, role)),
      ...lodash
        .range(start, end, WALKING_EVERY_MS)
        .map((time) => fixAt(between(from, to, (time - start) / TRIP_MS), time, role)),
    ];
    [from, stillSince] = [to, end];
    return { at: end, run: () => member.upload(points) };
  });
}
