import { object } from 'yup';
import { MINUTE } from '../time/durations.js';
import { identifier, instant, text, verbatim } from '../fields.js';

/** Names the family's shared thread. Any other thread is named by the member at its other end. */
export const EVERYONE = 'everyone';
export const MESSAGE_MAX_LENGTH = 1000;
export const TOO_SOON = 'Pick a time at least a minute from now';

export const hasEnoughLead = (sendAt, writtenAt) => sendAt - writtenAt >= MINUTE;

/** The thread that holds a message, as one of the members who can see it names it. */
export function threadOf({ senderId, recipientId }, readerId) {
  if (!recipientId) return EVERYONE;
  return senderId === readerId ? recipientId : senderId;
}

export const messageText = text('A message', MESSAGE_MAX_LENGTH);

const onlyFor = (kind, field, missing) =>
  field.nullable().when('kind', ([given], schema) => (given === kind ? schema.required(missing) : schema.strip()));

export const messageSchema = object({
  recipientId: identifier('Recipient').min(1, 'Recipient is not an id').nullable().default(null),
  kind: verbatim('Kind').oneOf(['text', 'voice'], 'Kind must be text or voice').default('text'),
  text: onlyFor('text', messageText, 'Write a message first'),
  audioKey: onlyFor('voice', identifier('Voice clip'), 'Record a voice clip first'),
  sendAt: instant('Send time').nullable(),
  // For a message that waited in a phone's queue: its minute of lead counts from here.
  writtenAt: instant('Time of writing').nullable(),
});
