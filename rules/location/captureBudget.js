import { DAY, MINUTE } from '../time/durations.js';

// Android runs each batch of fixes as an expedited job, and silently drops them once the day's quota is spent. A
// `budget` is `{spentMs, at}`: the time spent in such jobs, which drains steadily at half the quota a day.

export const ANDROID_QUOTA_MS = 30 * MINUTE;
const DAILY_MS = ANDROID_QUOTA_MS / 2;
// Enough for a few hours on the move, and still leaving room under the quota for the runs that follow.
const MOST_AHEAD_MS = ANDROID_QUOTA_MS / 4;

const spentBy = ({ spentMs = 0, at }, now) => Math.max(0, spentMs - (Math.max(0, now - (at ?? now)) * DAILY_MS) / DAY);

export const spend = (budget, ms, now) => ({ spentMs: Math.round(spentBy(budget, now) + ms), at: now });

export const isOverBudget = (budget, now) => spentBy(budget, now) > MOST_AHEAD_MS;
