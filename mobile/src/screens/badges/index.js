import { BadgesAndPoints } from './BadgesAndPoints';

export const area = { screens: [{ name: 'Leaderboard', component: BadgesAndPoints, path: 'badges' }] };
