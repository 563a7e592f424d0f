import {
  deleteMessages,
  deleteMessagesInvolving,
  listMessagesInvolving,
  listScheduledInvolving,
  listVoiceMessageIdsTo,
} from '../../models/messages/messages.js';
import { deleteMark, deleteMarksOf } from '../../models/messages/readMarks.js';
import { listMembers } from '../../models/accounts/users.js';
import { detachClips } from '../media/attachments.js';
import { withdraw } from './sending.js';
import { threadKey } from './threads.js';

/** What they sent stays with the family. What is still scheduled by them, or for them alone, is cancelled. */
export async function memberLeft(transaction, member) {
  const { tx, family } = transaction;
  for (const message of await listScheduledInvolving(tx, member)) await withdraw(transaction, message);
  await deleteMarksOf(tx, member.id);
  for (const other of await listMembers(tx, family.id)) await deleteMark(tx, other.id, threadKey(other.id, member.id));
}

/** Deletes `count` of the messages that will go with an account, if it has that many. Returns whether it did. */
export async function shedMessages(transaction, user, count) {
  const batch = await listMessagesInvolving(transaction.tx, user.id, count);
  if (batch.length < count) return false;
  const idsOf = (messages) => messages.map(({ id }) => id);
  const heard = batch.filter(({ kind, recipientId }) => kind === 'voice' && recipientId === user.id);
  await detachClips(transaction, idsOf(heard));
  await deleteMessages(transaction.tx, idsOf(batch));
  return true;
}

/** Both sides of their direct threads go, in every family that they have been in. Their own clips go with their media. */
export async function accountDeleted(transaction, user) {
  await detachClips(transaction, await listVoiceMessageIdsTo(transaction.tx, user.id));
  await deleteMessagesInvolving(transaction.tx, user.id);
}
