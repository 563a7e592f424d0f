import { Leaderboard, OneBadge } from '../replies/entries.js';
import { praiseBadge, readLeaderboard } from '../services/scores/leaderboard.js';

export default async function leaderboardRoutes(api, { context }) {
  api.get(
    '/leaderboard',
    { schema: { summary: "Read each member's points and badges", response: { 200: Leaderboard } } },
    async ({ user }) => ({
      members: await readLeaderboard(context, user),
    }),
  );

  api.post(
    '/members/:id/badges/:badgeCode/praise',
    { schema: { summary: "Praise a member's badge", response: { 200: OneBadge } } },
    async ({ user, params }) => ({ badge: await praiseBadge(context, user, params.id, params.badgeCode) }),
  );
}
