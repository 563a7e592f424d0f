import { threadOf } from '@family/rules/messages/messageSchemas';
import { findLastSent, updateMessage } from '../../models/messages/messages.js';
import { listMembers } from '../../models/accounts/users.js';
import { raiseAlert } from '../alerts/raise.js';
import { maySee, viewMessage } from './threads.js';

const PREVIEW_LENGTH = 200;

function previewOf({ kind, text }) {
  if (kind === 'voice') return 'Voice message';
  const characters = [...text];
  return characters.length > PREVIEW_LENGTH ? `${characters.slice(0, PREVIEW_LENGTH - 1).join('')}…` : text;
}

/** Puts a stored message at the end of its thread, and tells those who may see it by `event` and an alert. */
export async function deliverMessage(transaction, { id, thread }, event) {
  const { context, tx, now, family, afterCommit } = transaction;
  const last = await findLastSent(tx, { familyId: family.id, thread });
  const message = await updateMessage(tx, id, { status: 'sent', position: Math.max(now, (last?.position ?? 0) + 1) });

  const audience = (await listMembers(tx, family.id)).filter((member) => maySee(message, member));
  const audienceIds = audience.map((member) => member.id);
  afterCommit(() => context.realtime.toUsers(audienceIds, event, viewMessage(message)));
  await raiseAlert(transaction, {
    key: id,
    to: audienceIds,
    data: {
      ...{ kind: 'message', userId: message.senderId, messageId: id },
      ...{ with: threadOf(message, message.recipientId), preview: previewOf(message) },
    },
  });
  return message;
}
