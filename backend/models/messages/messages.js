const messages = (db) => db.selectFrom('messages').selectAll();
const scheduledIn = (db, familyId) => messages(db).where('familyId', '=', familyId).where('status', '=', 'scheduled');
const inThread = (db, familyId, thread) =>
  db.selectFrom('messages').where('familyId', '=', familyId).where('thread', '=', thread);
const involving = (userId) => (row) => row.or([row('senderId', '=', userId), row('recipientId', '=', userId)]);
const shownTo = (readerId) => (row) =>
  row.or([
    row('senderId', '=', readerId).and('hiddenFromSender', '=', 0),
    row('senderId', '!=', readerId).and('hiddenFromRecipient', '=', 0),
  ]);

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

/** A thread's sent messages, newest first. With a `readerId`, only those that are not hidden from that member. */
export const listSentBefore = (db, { familyId, thread, readerId, position = Number.MAX_SAFE_INTEGER, limit }) =>
  inThread(db, familyId, thread)
    .selectAll()
    .where('position', '<', position)
    .$if(Boolean(readerId), (query) => query.where(shownTo(readerId)))
    .orderBy('position', 'desc')
    .limit(limit)
    .execute();

export const findLastSent = async (db, where) => (await listSentBefore(db, { ...where, limit: 1 }))[0];

const unread = (db, { familyId, thread, position, readerId }) =>
  inThread(db, familyId, thread)
    .where('position', '>', position)
    .where('senderId', '!=', readerId)
    .where('hiddenFromRecipient', '=', 0);

/** Counts, up to `limit`, the others' messages that follow `position` in a thread, or those of one `senderId`. */
export async function countUnread(db, { senderId, limit, ...where }) {
  const counted = unread(db, where)
    .$if(Boolean(senderId), (query) => query.where('senderId', '=', senderId))
    .select('position')
    .limit(limit);
  const total = db.selectFrom(counted.as('counted')).select(({ fn }) => fn.countAll().as('count'));
  return (await total.executeTakeFirst()).count;
}

export const findFirstUnread = (db, where) =>
  unread(db, where).select('id').orderBy('position').limit(1).executeTakeFirst();

/** Up to `limit` of the messages, as far as this one in its thread, whose alerts a reader has not read. */
export async function listIdsWithUnreadAlert(db, readerId, { familyId, thread, position }, limit) {
  const quoted = ({ selectFrom }) =>
    selectFrom('messages')
      .select('position')
      .whereRef('messages.id', '=', 'quotedId')
      .where('familyId', '=', familyId)
      .where('thread', '=', thread);
  const alerts = db
    .selectFrom('notifications')
    .select('quotedId')
    .where('userId', '=', readerId)
    .where('readAt', 'is', null);
  return (await alerts.where(quoted, '<=', position).limit(limit).execute()).map(({ quotedId }) => quotedId);
}

/** All that a member has scheduled, latest first. */
export const listScheduledBy = (db, { familyId, id }) =>
  scheduledIn(db, familyId)
    .where('senderId', '=', id)
    .where('hiddenFromSender', '=', 0)
    .orderBy('sendAt', 'desc')
    .execute();

export const listScheduledInvolving = (db, { familyId, id }) =>
  scheduledIn(db, familyId).where(involving(id)).execute();

/** A family's scheduled messages whose time has come, oldest first. */
export const listDue = (db, familyId, now, limit) =>
  scheduledIn(db, familyId).where('sendAt', '<=', now).orderBy('sendAt').limit(limit).execute();

/** What is still scheduled for the member stays, as it will reach them after this. */
export async function hideDirectMessagesFrom(tx, userId) {
  const direct = tx.updateTable('messages').where('recipientId', 'is not', null);
  await direct.set({ hiddenFromSender: 1 }).where('senderId', '=', userId).execute();
  await direct.set({ hiddenFromRecipient: 1 }).where('recipientId', '=', userId).where('status', '=', 'sent').execute();
}

export async function listVoiceMessageIdsTo(db, recipientId) {
  const received = db.selectFrom('messages').select('id').where('recipientId', '=', recipientId);
  return (await received.where('kind', '=', 'voice').execute()).map(({ id }) => id);
}

export const listMessagesInvolving = (db, userId, limit) =>
  db.selectFrom('messages').select(['id', 'kind', 'recipientId']).where(involving(userId)).limit(limit).execute();

export const deleteMessages = (tx, ids) => tx.deleteFrom('messages').where('id', 'in', ids).execute();

export const deleteMessagesInvolving = (tx, userId) => tx.deleteFrom('messages').where(involving(userId)).execute();
