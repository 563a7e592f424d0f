import { MINUTE, SECOND } from '@family/rules/time/durations';
import { NAMED_COLORS } from '@family/rules/accounts/palette';

export const FAMILY_NAME = 'The Okafors';
export const PASSWORD = 'demo-family';

// In north London.
export const SPOTS = {
  Home: { lat: 51.5794, lng: -0.1236, radiusM: 120 },
  School: { lat: 51.5838, lng: -0.1302, radiusM: 150 },
  Park: { lat: 51.5842, lng: -0.1195, radiusM: 150 },
  Pool: { lat: 51.5781, lng: -0.1148, radiusM: 100 },
  Work: { lat: 51.5712, lng: -0.1148, radiusM: 200 },
  'Nana’s': { lat: 51.5745, lng: -0.1278, radiusM: 100 },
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
    round: { stops: ['School', 'Park', 'Home', 'Pool'], stayMs: 10 * SECOND, walkMs: 35 * SECOND },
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
