import { EVERYONE } from '@family/rules/messages/messageSchemas';
import { iso } from '@family/rules/time/iso';

/** The stored name of the thread between two members, or of the shared one. */
export const threadKey = (memberId, otherId) =>
  !otherId || otherId === EVERYONE ? EVERYONE : [memberId, otherId].sort().join(' ');

export function maySee(message, member) {
  if (message.familyId !== member.familyId) return false;
  if (message.senderId === member.id) return !message.hiddenFromSender;
  return message.status === 'sent' && (message.recipientId ?? member.id) === member.id && !message.hiddenFromRecipient;
}

/** `marks` are the read marks in the message's thread. */
export function viewMessage(message, marks = []) {
  const { id, familyId, senderId, recipientId, kind, text, audioKey, durationS, sendAt, status, position } = message;
  const hasRead = (mark) => status === 'sent' && mark.userId !== senderId && mark.position >= position;
  return {
    ...{ id, familyId, senderId, recipientId, kind, text, audioKey, durationS, status },
    sendAt: iso(sendAt),
    readBy: marks.filter(hasRead).map(({ userId }) => userId),
  };
}
