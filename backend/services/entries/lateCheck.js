import { SHOWN_BEFORE_MS, isKnownLate, nextLateWindow } from '@family/rules/entries/attendance';
import { iso } from '@family/rules/time/iso';
import { findRecord } from '../../models/entries/entries.js';
import { claimLateNotice, listDueLateChecks, setLateCheck } from '../../models/entries/lateChecks.js';
import { listPoints } from '../../models/location/points.js';
import { listSpots } from '../../models/location/spots.js';
import { findTrack } from '../../models/location/tracks.js';
import { listMembers } from '../../models/accounts/users.js';
import { inFamilyTransaction } from '../transactions.js';
import { raiseAlert } from '../alerts/raise.js';

// One a second, for the hour around a start.
const MAX_POINTS = 3600;

async function isLate({ tx, now }, { id, shareLocation }, plan) {
  const track = await findTrack(tx, id);
  const points = await listPoints(tx, track.id, {
    from: plan.start - SHOWN_BEFORE_MS,
    to: now,
    now,
    limit: MAX_POINTS,
  });
  return isKnownLate({ member: { shareLocation, location: track.state.marker }, points, ...plan }, now);
}

async function reportLateAssignees(transaction, entry, { date, start }) {
  const { tx, family } = transaction;
  const members = await listMembers(tx, family.id);
  const plan = { place: entry.place, start, spots: await listSpots(tx, family.id) };
  for (const member of members.filter(({ id }) => entry.assigneeIds.includes(id))) {
    if (!(await isLate(transaction, member, plan))) continue;
    if (!(await claimLateNotice(tx, { entryId: entry.id, userId: member.id, start }))) continue;
    await raiseAlert(transaction, {
      key: [entry.id, member.id, start].join(),
      data: {
        ...{ kind: 'late', type: 'notArrived', userId: member.id, entryId: entry.id, date },
        ...{ entryTitle: entry.title, placeName: entry.place.name, start: iso(start) },
      },
    });
  }
}

/** The entry is read again under the family's lock, since another process may have just checked or changed it. */
async function checkEntry(transaction, id) {
  const { entry, lateCheckAt } = await findRecord(transaction.tx, id);
  const window = entry && nextLateWindow(entry, transaction.now);
  if (window && window.from <= transaction.now) await reportLateAssignees(transaction, entry, window);
  if ((window?.from ?? null) !== lateCheckAt) await setLateCheck(transaction.tx, id, window?.from ?? null);
}

/** Tells each family, once, of an assignee who is known not to have reached a plan that asks for it. */
export async function checkLateArrivals(context) {
  for (const { id, familyId } of await listDueLateChecks(context.db.read, Date.now())) {
    if (context.stopping.aborted) return;
    await inFamilyTransaction(context, familyId, (transaction) => checkEntry(transaction, id));
  }
}
