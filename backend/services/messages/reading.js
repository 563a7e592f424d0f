import { EVERYONE } from '@family/rules/messages/messageSchemas';
import chunk from 'lodash/chunk.js';
import sumBy from 'lodash/sumBy.js';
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
import { announceTo, inMemberTransaction } from '../transactions.js';
import { requireMember } from '../families/members.js';
import { releaseInFamily } from './release.js';
import { maySee, threadKey, viewMessage } from './threads.js';

const PAGE_SIZE = 50;
const IDS_PER_STATEMENT = 500;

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

export async function readThreads(context, user) {
  const { read } = context.db;
  const { familyId } = user;
  await releaseInFamily(context, familyId);
  const [members, ownMarks] = await Promise.all([listMembers(read, familyId), listMarksOf(read, user.id)]);
  const reader = members.find(({ id }) => id === user.id) ?? user;

  async function summarise(other) {
    const thread = threadKey(user.id, other.id);
    const last = await findLastSent(read, { familyId, thread, readerId: user.id });
    // What was said before a member joined is there to read, but is not unread.
    const start = Math.max(reader.joinedAt, other.joinedAt ?? 0) - 1;
    const position = Math.max(start, ownMarks.find((mark) => mark.thread === thread)?.position ?? 0);
    const query = { familyId, thread, position, readerId: user.id };
    const unread = last?.position > position ? await countUnread(read, query) : [];
    return {
      with: other.id,
      lastMessage: last ? viewMessage(last, await listMarksIn(read, familyId, thread)) : null,
      unread: sumBy(unread, 'count'),
      unreadBySender: Object.fromEntries(unread.map(({ senderId, count }) => [senderId, count])),
      firstUnreadId: (unread.length > 0 && (await findFirstUnread(read, query))?.id) || null,
    };
  }
  const others = members.filter(({ id, hasPhone }) => id !== user.id && hasPhone);
  return { threads: await Promise.all([{ id: EVERYONE }, ...others].map(summarise)) };
}

/** Marks a message as read, and all before it in its thread. */
export const markReadThrough = (context, user, id) =>
  inMemberTransaction(context, user, async (transaction) => {
    const message = await findMessage(transaction.tx, id);
    if (message?.status !== 'sent' || !maySee(message, transaction.member)) throw notFound('Message not found');
    const hasMoved = await raiseMark(transaction.tx, {
      userId: user.id,
      thread: message.thread,
      position: message.position,
    });
    if (hasMoved) announceTo(transaction, [user.id], 'unread');
    for (const quotedIds of chunk(await listIdsWithUnreadAlert(transaction.tx, user.id, message), IDS_PER_STATEMENT)) {
      await markAlertsRead(transaction, transaction.member, { quotedIds });
    }
  });
