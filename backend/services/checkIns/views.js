import { CHECK_IN_KINDS } from '@family/rules/checkIns/kinds';
import { iso } from '@family/rules/time/iso';
import { listOpenCheckIns } from '../../models/checkIns/checkIns.js';
import { listReceipts } from '../alerts/receipts.js';

/** A request is between its two members. The rest are for the whole family. */
export const maySee = ({ familyId, userId, askedId }, member) =>
  familyId === member.familyId && (askedId === null || [userId, askedId].includes(member.id));

const shownUntil = ({ kind, createdAt }) => createdAt + CHECK_IN_KINDS[kind].shownForMs;

/** Only its sender is told whose devices have received it. */
export async function viewCheckIn(db, checkIn, reader) {
  const { id, kind, userId, askedId, lat, lng, accuracyM, recordedAt, placeName, answeredBy } = checkIn;
  const receipts = userId === reader.id ? await listReceipts(db, 'checkIn', id) : [];
  return {
    ...{ id, kind, userId, askedId, placeName, answeredBy },
    point: lat === null ? null : { lat, lng, accuracyM, recordedAt: iso(recordedAt) },
    receivedBy: receipts.filter(({ receivedAt }) => receivedAt !== null).map((receipt) => receipt.userId),
    pressedAt: iso(checkIn.pressedAt),
    answeredAt: iso(checkIn.answeredAt),
    endedAt: iso(checkIn.endedAt),
    shownUntil: iso(shownUntil(checkIn)),
  };
}

export async function readCheckIns({ db: { read } }, user) {
  const now = Date.now();
  const open = await listOpenCheckIns(read, user.familyId, now);
  const shown = open.filter((checkIn) => maySee(checkIn, user) && shownUntil(checkIn) > now);
  return { checkIns: await Promise.all(shown.map((checkIn) => viewCheckIn(read, checkIn, user))) };
}
