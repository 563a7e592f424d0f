import { EVERYONE } from '@family/rules/messages/messageSchemas';
import { notFound } from '../../errors.js';
import {
  countUnread,
  findFirstUnread,
  findLastSent,
  findMessage,
  listIdsWithUnreadAlert,
  listScheduledBy,
  listSentBefore,
} from '../../models/messages/messages.js';
import { listMarksIn, listMarksOf, raiseMark } from '../../models/messages/readMarks.js';
import { listMembers } from '../../models/accounts/users.js';
import { markAlertsRead } from '../alerts/reading.js';
import { createPacer } from '../pacer.js';
import { inBatches } from '../steps.js';
import { announceTo, inMemberTransaction, inTransaction } from '../transactions.js';
import { requireMember } from '../families/members.js';
import { releaseInFamily } from './release.js';
import { maySee, threadKey, viewMessage } from './threads.js';

const PAGE_SIZE = 50;
// Counting further would cost more the longer a member stayed away.
const MOST_UNREAD = 1000;

/** The first page starts with what the reader has scheduled in the thread. */
export async function readThread(context, user, { with: otherId, cursor }) {
  const { read } = context.db;
  const { familyId } = user;
  if (otherId !== EVERYONE) await requireMember(read, familyId, otherId);
  await releaseInFamily(context, familyId);

  const thread = threadKey(user.id, otherId);
  const scheduled = cursor === undefined ? await listScheduledBy(read, user) : [];
  const rows = await listSentBefore(read, {
    familyId,
    thread,
    readerId: user.id,
    position: cursor,
    limit: PAGE_SIZE + 1,
  });
  const marks = await listMarksIn(read, familyId, thread);
  const sent = rows.slice(0, PAGE_SIZE);
  // One that was released between the two reads is in both.
  const isWaiting = (message) => message.thread === thread && !sent.some(({ id }) => id === message.id);
  return {
    messages: [...scheduled.filter(isWaiting), ...sent].map((message) => viewMessage(message, marks)),
    nextCursor: rows.length > PAGE_SIZE ? String(sent.at(-1).position) : null,
  };
}

/** Each is counted apart, so that one member's flood hides no other's message. */
async function countBySender(db, query, senders, pace) {
  const counts = {};
  for (const { id } of senders) {
    const count = await countUnread(db, { ...query, senderId: id });
    if (count > 0) counts[id] = count;
    await pace();
  }
  return counts;
}

export async function readThreads(context, user) {
  const { read } = context.db;
  const { familyId } = user;
  await releaseInFamily(context, familyId);
  const [members, ownMarks] = await Promise.all([listMembers(read, familyId), listMarksOf(read, user.id)]);
  const reader = members.find(({ id }) => id === user.id) ?? user;
  const others = members.filter(({ id, hasPhone }) => id !== user.id && hasPhone);
  const pace = createPacer();

  async function summarise(other) {
    const thread = threadKey(user.id, other.id);
    const last = await findLastSent(read, { familyId, thread, readerId: user.id });
    // What was said before a member joined is there to read, but is not unread.
    const start = Math.max(reader.joinedAt, other.joinedAt ?? 0) - 1;
    const position = Math.max(start, ownMarks.find((mark) => mark.thread === thread)?.position ?? 0);
    const query = { familyId, thread, position, readerId: user.id, limit: MOST_UNREAD };
    const isDirect = other.id !== EVERYONE;
    const hasNews = last?.position > position;
    const unreadBySender = hasNews ? await countBySender(read, query, isDirect ? [other] : others, pace) : {};
    // The family's thread also holds the messages of members who have left.
    const unread = hasNews && !isDirect ? await countUnread(read, query) : (unreadBySender[other.id] ?? 0);
    return {
      with: other.id,
      lastMessage: last ? viewMessage(last, await listMarksIn(read, familyId, thread)) : null,
      unread,
      unreadBySender,
      firstUnreadId: (unread > 0 && (await findFirstUnread(read, query))?.id) || null,
    };
  }
  const threads = [];
  for (const other of [{ id: EVERYONE }, ...others]) {
    threads.push(await summarise(other));
    await pace();
  }
  return { threads };
}

/** In batches, since someone who has been away may have thousands. */
const readAlertsThrough = (context, user, message) =>
  inBatches(async (limit) => {
    const quotedIds = await listIdsWithUnreadAlert(context.db.read, user.id, message, limit);
    if (quotedIds.length > 0)
      await inTransaction(context, (transaction) => markAlertsRead(transaction, user, { quotedIds }));
    return quotedIds.length;
  });

/** Marks a message as read, and all before it in its thread, with their alerts. */
export async function markReadThrough(context, user, id) {
  const message = await inMemberTransaction(context, user, async (transaction) => {
    const found = await findMessage(transaction.tx, id);
    if (found?.status !== 'sent' || !maySee(found, transaction.member)) throw notFound('Message not found');
    const hasMoved = await raiseMark(transaction.tx, {
      userId: user.id,
      thread: found.thread,
      position: found.position,
    });
    if (hasMoved) announceTo(transaction, [user.id], 'unread');
    return found;
  });
  await readAlertsThrough(context, user, message);
}
