import { EVERYONE } from '@family/rules/messages/messageSchemas';
import countBy from 'lodash/countBy.js';
import { notFound } from '../../errors.js';
import {
  findLastSent,
  findMessage,
  listScheduledBy,
  listSendersAfter,
  listSentBefore,
} from '../../models/messages/messages.js';
import { listMarksIn, listMarksOf, raiseMark } from '../../models/messages/readMarks.js';
import { listMembers } from '../../models/accounts/users.js';
import { announceTo, inMemberTransaction } from '../transactions.js';
import { requireMember } from '../families/members.js';
import { releaseInFamily } from './jobs.js';
import { maySee, threadKey, viewMessage } from './threads.js';

const PAGE_SIZE = 50;
// The app shows "99+", and counting further would cost more the longer a member stayed away.
const UNREAD_COUNTED = 100;

/** The first page starts with what the reader has scheduled in the thread. */
export async function readThread(context, user, { with: otherId, cursor }) {
  const { read } = context.db;
  const { familyId } = user;
  if (otherId !== EVERYONE) await requireMember(read, familyId, otherId);
  await releaseInFamily(context, familyId);

  const thread = threadKey(user.id, otherId);
  const scheduled = cursor === undefined ? await listScheduledBy(read, user) : [];
  const rows = await listSentBefore(read, { familyId, thread, position: cursor, limit: PAGE_SIZE + 1 });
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
    const last = await findLastSent(read, familyId, thread);
    // What was said before a member joined is there to read, but is not news.
    const start = Math.max(reader.joinedAt, other.joinedAt ?? 0) - 1;
    const position = Math.max(start, ownMarks.find((mark) => mark.thread === thread)?.position ?? 0);
    const query = { familyId, thread, position, readerId: user.id, limit: UNREAD_COUNTED };
    const unread = last?.position > position ? await listSendersAfter(read, query) : [];
    return {
      with: other.id,
      lastMessage: last ? viewMessage(last, await listMarksIn(read, familyId, thread)) : null,
      unread: unread.length,
      unreadBySender: countBy(unread, 'senderId'),
    };
  }
  const others = members.filter(({ id }) => id !== user.id);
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
  });
