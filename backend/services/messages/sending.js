import { TOO_SOON, hasEnoughLead } from '@family/rules/messages/messageSchemas';
import { conflict, invalid, notFound } from '../../errors.js';
import { findUser } from '../../models/accounts/users.js';
import { findMessage, insertMessage, updateMessage } from '../../models/messages/messages.js';
import { listMarksIn } from '../../models/messages/readMarks.js';
import { announceTo, inMemberTransaction } from '../transactions.js';
import { attachMedia, detachClips } from '../media/attachments.js';
import { requireMembers } from '../families/members.js';
import { cancelTimer, setTimer } from '../timers/timers.js';
import { deliverMessage } from './delivery.js';
import { maySee, threadKey, viewMessage } from './threads.js';

// So that "a minute from now" still holds when the request arrives.
const TRANSIT_MS = 500;

function requireOwn(message, member) {
  if (message?.senderId !== member.id || !maySee(message, member)) throw notFound('Message not found');
  return message;
}

async function checkRecipient({ tx, family, member }, recipientId) {
  if (recipientId === member.id) throw invalid('Choose another member of your family', 'recipientId');
  if (!recipientId) return;
  await requireMembers(tx, family.id, [recipientId], 'recipientId');
  if (!(await findUser(tx, recipientId)).hasPhone) throw invalid('That member has no phone yet', 'recipientId');
}

/** A time that passed while the message waited offline means now. */
function chooseSendAt({ sendAt, writtenAt }, now) {
  if (!sendAt || sendAt <= now) return now;
  if (!hasEnoughLead(sendAt, Math.min(writtenAt ?? now, now) - TRANSIT_MS)) throw invalid(TOO_SOON, 'sendAt');
  return sendAt;
}

async function storeContent(transaction, id, { kind, text, audioKey }) {
  if (kind === 'text') return { kind, text };
  const clip = await attachMedia(transaction, { key: audioKey, kind: 'voice', holderId: id, field: 'audioKey' });
  return { kind, audioKey, durationS: clip.durationS };
}

/** The phone makes the id, so a repeat changes nothing and gets the message as it now stands. */
export const acceptMessage = (context, user, id, fields) =>
  inMemberTransaction(context, user, async (transaction) => {
    const { tx, now, family, member } = transaction;
    const existing = await findMessage(tx, id);
    if (existing) return viewMessage(requireOwn(existing, member), await listMarksIn(tx, family.id, existing.thread));

    const { recipientId } = fields;
    await checkRecipient(transaction, recipientId);
    const inserted = await insertMessage(tx, {
      ...{ id, familyId: family.id, senderId: member.id, recipientId, status: 'scheduled' },
      thread: threadKey(member.id, recipientId),
      sendAt: chooseSendAt(fields, now),
      ...(await storeContent(transaction, id, fields)),
    });
    // Another family, under another lock, may have just taken the id.
    const message = requireOwn(inserted, member);
    if (message.sendAt === now) return viewMessage(await deliverMessage(transaction, message, 'message:new'));
    await setTimer(transaction, { kind: 'message', key: id, dueAt: message.sendAt, userId: member.id });
    announceTo(transaction, [member.id], 'messages');
    return viewMessage(message);
  });

/** The emptied row stays, so that a late repeat of the request that made it cannot bring it back. */
export async function withdraw(transaction, { id, senderId }) {
  await updateMessage(transaction.tx, id, { status: 'cancelled', text: null, audioKey: null, durationS: null });
  await cancelTimer(transaction, { kind: 'message', key: id });
  await detachClips(transaction, [id]);
  announceTo(transaction, [senderId], 'messages');
}

/** A cancel can overtake the request that makes its message, which must then find the id already cancelled. */
function reserveAsCancelled({ tx, now, family, member }, id) {
  const blank = { thread: threadKey(member.id), kind: 'text', sendAt: now };
  return insertMessage(tx, { ...blank, id, familyId: family.id, senderId: member.id, status: 'cancelled' });
}

export const cancelMessage = (context, user, id, { evenIfUnknown } = {}) =>
  inMemberTransaction(context, user, async (transaction) => {
    const { tx, now, member } = transaction;
    if (evenIfUnknown) await reserveAsCancelled(transaction, id);
    const message = requireOwn(await findMessage(tx, id), member);
    if (message.status === 'cancelled') return;
    if (message.status === 'sent' || (message.sendAt <= now && !context.clock.isOnHold())) {
      throw conflict('already_sent', 'That message has already been sent');
    }
    await withdraw(transaction, message);
  });
