import { preparedQuery } from '../../database/prepared.js';
import { toChoices } from './choices.js';

const selectReaders = preparedQuery((db, { familyId }) =>
  db
    .selectFrom('users')
    .innerJoin('families', 'families.id', 'users.familyId')
    .leftJoin('alertChoices', 'alertChoices.userId', 'users.id')
    .select(['users.id', 'nickname', 'notify', 'choices', 'timeZone', 'planExpiresAt'])
    .select((row) => row('email', 'is not', null).or('pairedAt', 'is not', null).as('hasPhone'))
    .where('users.familyId', '=', familyId)
    .orderBy('joinedAt')
    .orderBy('users.id'),
);

/** A family's members with all that decides and words their alerts: their choices, and the family's zone and tier. */
export const listReaders = async (db, familyId) =>
  (await selectReaders(db, { familyId })).map(({ notify, choices, hasPhone, ...reader }) => ({
    ...reader,
    ...toChoices(choices),
    notify: JSON.parse(notify),
    hasPhone: Boolean(hasPhone),
  }));

const selectEventsBetween = preparedQuery((db, { familyId, userId, from, to }) =>
  db
    .selectFrom('spotEvents')
    .select(['userId', 'spotId', 'type', 'at'])
    .where(
      'userId',
      'in',
      db.selectFrom('users').select('id').where('familyId', '=', familyId).where('id', '!=', userId),
    )
    .where('at', '>=', from)
    .where('at', '<=', to),
);

export const listCrossingsOfOthers = (db, { familyId, userId }, from, to) =>
  selectEventsBetween(db, { familyId, userId, from, to });
