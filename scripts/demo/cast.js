import { MINUTE, SECOND } from '@family/rules/time/durations';
import { NAMED_COLORS } from '@family/rules/accounts/palette';
import { inTown } from './town.js';

export const FAMILY_NAME = 'The Okafors';
export const PASSWORD = 'demo-family';

/** `place` is on the town's plan, and `corner` is where its way in meets the streets. */
const spot = (place, corner, radiusM) => ({ ...inTown(place), radiusM, place, corner });

export const SPOTS = {
  Home: spot([2.19, 3.17], [2, 3], 100),
  School: spot([1, 6.4], [1, 6], 140),
  Park: spot([5, 6.9], [5, 6], 150),
  Pool: spot([5.3, 3.25], [5, 3], 100),
  Work: spot([3.5, 0.3], [3, 0], 130),
  'Nana’s': spot([2.81, 8.83], [3, 9], 100),
};

/**
 * `routine` is each past day's trips, by the time of setting out. `round` is what they do while the demo runs.
 * Sam's round is far quicker than a real child's, so that nobody waits long for an alert.
 */
export const CAST = [
  {
    profile: { nickname: 'Maya', color: NAMED_COLORS.blossom, character: 0 },
    batteryPct: 82,
    routine: { '08:40': 'Work', '17:20': 'Home' },
    round: { stops: ['Home'], stayMs: MINUTE, walkMs: 0 },
  },
  {
    profile: { nickname: 'Sam', color: NAMED_COLORS.sunflower, character: 4 },
    batteryPct: 47,
    routine: { '08:05': 'School', '15:30': 'Park', '16:50': 'Pool', '18:05': 'Home' },
    round: { stops: ['School', 'Park', 'Pool', 'Home'], stayMs: 10 * SECOND, walkMs: 35 * SECOND },
  },
  {
    profile: { nickname: 'Tom', color: NAMED_COLORS.sky, character: 8 },
    batteryPct: 64,
    routine: { '08:05': 'School', '08:35': 'Work', '17:35': 'Pool', '18:05': 'Home' },
    round: { stops: ['Work', 'Home', 'Park'], stayMs: 2 * MINUTE, walkMs: 4 * MINUTE },
  },
  {
    profile: { nickname: 'Nana', color: NAMED_COLORS.jade, character: 3 },
    batteryPct: 14,
    routine: { '10:15': 'Park', '11:40': 'Nana’s' },
    round: { stops: ['Nana’s'], stayMs: MINUTE, walkMs: 0 },
  },
];
