import { DAY, HOUR, MINUTE } from '../time/durations.js';

/** Its position is at most a day old when it arrives, so it never outlasts the shortest history. */
export const CHECK_IN_LIFE_MS = 2 * DAY;
export const HELP_REPEATS_EVERY_MS = 2 * MINUTE;

/** How long each kind stays on Status unless it is ended, and whether someone can answer it. The gravest is first. */
export const CHECK_IN_KINDS = {
  help: { shownForMs: CHECK_IN_LIFE_MS, wantsAnswer: true },
  pickUp: { shownForMs: 3 * HOUR, wantsAnswer: true },
  request: { shownForMs: 3 * HOUR, wantsAnswer: false },
  here: { shownForMs: 30 * MINUTE, wantsAnswer: false },
};
