import { bulkQuery } from '../../database/prepared.js';

const select = bulkQuery((db, sessionIds) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['sessions.id as sessionId', 'userId', 'familyId'])
    .where('sessions.id', 'in', sessionIds),
);

/** Whose each of these sessions is now. One that has ended is left out. */
export const listListeners = async (db, sessionIds) => (await select(db, sessionIds)).rows;
