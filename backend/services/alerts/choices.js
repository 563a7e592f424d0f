import { changeChoices, pruneChoices } from '@family/rules/alerts/choices';
import { invalid } from '../../errors.js';
import { listMembers } from '../../models/accounts/users.js';
import { findChoices, saveChoices } from '../../models/alerts/choices.js';
import { listSpots } from '../../models/location/spots.js';
import { setTimer } from '../timers/timers.js';
import { announceTo, inMemberTransaction } from '../transactions.js';

function mailRoadOf({ mailer }, { email, emailProvenAt }) {
  if (mailer.delivery !== 'mail' || !email) return 'none';
  return emailProvenAt ? 'ready' : 'unproven';
}

export const readChoices = async (context, user) => ({
  choices: await findChoices(context.db.read, user.id),
  mail: mailRoadOf(context, user),
});

function requireInFamily({ crossing, silence }, members, spots) {
  const named = [
    ['memberId', crossing?.memberId, members],
    ['spotId', crossing?.spotId, spots],
    ['memberId', silence?.memberId, members],
  ];
  for (const [field, id, known] of named) {
    if (id && !known.some((it) => it.id === id)) throw invalid('That is no longer in your family', field);
  }
}

export const changeAlertChoices = (context, user, change) =>
  inMemberTransaction(context, user, async (transaction) => {
    const { tx, now, family, member } = transaction;
    const [members, spots] = [await listMembers(tx, family.id), await listSpots(tx, family.id)];
    requireInFamily(change, members, spots);
    const known = new Set([...members, ...spots].map(({ id }) => id));
    const choices = pruneChoices(changeChoices(await findChoices(tx, member.id), change), (id) => !known.has(id));
    await saveChoices(tx, member.id, choices);

    const { memberId, hours } = change.silence ?? {};
    if (hours) await setTimer(transaction, { kind: 'longSilence', key: memberId, userId: memberId, dueAt: now });
    announceTo(transaction, [member.id], 'alertChoices');
    return { choices, mail: mailRoadOf(context, member) };
  });
