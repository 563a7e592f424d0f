const messages = (db) => db.selectFrom('messages').selectAll();
const scheduledIn = (db, familyId) => messages(db).where('familyId', '=', familyId).where('status', '=', 'scheduled');
const inThread = (db, familyId, thread) =>
  db.selectFrom('messages').where('familyId', '=', familyId).where('thread', '=', thread);
const involving = (userId) => (row) => row.or([row('senderId', '=', userId), row('recipientId', '=', userId)]);

export const findMessage = (db, id) => messages(db).where('id', '=', id).executeTakeFirst();

/** Returns undefined if the id is taken. */
export const insertMessage = (tx, message) =>
  tx
    .insertInto('messages')
    .values(message)
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returningAll()
    .executeTakeFirst();

export const updateMessage = (tx, id, fields) =>
  tx.updateTable('messages').set(fields).where('id', '=', id).returningAll().executeTakeFirst();

/** A thread's sent messages, newest first. */
export const listSentBefore = (db, { familyId, thread, position = Number.MAX_SAFE_INTEGER, limit }) =>
  inThread(db, familyId, thread)
    .selectAll()
    .where('position', '<', position)
    .orderBy('position', 'desc')
    .limit(limit)
    .execute();

export const findLastSent = async (db, familyId, thread) =>
  (await listSentBefore(db, { familyId, thread, limit: 1 }))[0];

/** Who sent each of the messages that follow `position` in a thread, leaving out the reader's own. */
export const listSendersAfter = (db, { familyId, thread, position, readerId, limit }) =>
  inThread(db, familyId, thread)
    .select('senderId')
    .where('position', '>', position)
    .where('senderId', '!=', readerId)
    .orderBy('position')
    .limit(limit)
    .execute();

/** All that a member has scheduled, latest first. */
export const listScheduledBy = (db, { familyId, id }) =>
  scheduledIn(db, familyId).where('senderId', '=', id).orderBy('sendAt', 'desc').execute();

export const listScheduledInvolving = (db, { familyId, id }) =>
  scheduledIn(db, familyId).where(involving(id)).execute();

/** A family's scheduled messages whose time has come, oldest first. */
export const listDue = (db, familyId, now, limit) =>
  scheduledIn(db, familyId).where('sendAt', '<=', now).orderBy('sendAt').limit(limit).execute();

export async function listFamiliesWithDue(db, now, limit) {
  const due = db.selectFrom('messages').select('familyId').where('status', '=', 'scheduled').where('sendAt', '<=', now);
  return [...new Set((await due.orderBy('sendAt').limit(limit).execute()).map(({ familyId }) => familyId))];
}

export async function listVoiceMessageIdsTo(db, recipientId) {
  const received = db.selectFrom('messages').select('id').where('recipientId', '=', recipientId);
  return (await received.where('kind', '=', 'voice').execute()).map(({ id }) => id);
}

export const deleteMessagesInvolving = (tx, userId) => tx.deleteFrom('messages').where(involving(userId)).execute();
