import { praiseBadge, readLeaderboard } from '../services/scores/leaderboard.js';

export default async function leaderboardRoutes(api, { context }) {
  api.get('/leaderboard', { schema: { summary: "Read each member's points and badges" } }, async ({ user }) => ({
    members: await readLeaderboard(context, user),
  }));

  api.post(
    '/members/:id/badges/:badgeCode/praise',
    { schema: { summary: "Praise a member's badge" } },
    async ({ user, params }) => ({ badge: await praiseBadge(context, user, params.id, params.badgeCode) }),
  );
}
