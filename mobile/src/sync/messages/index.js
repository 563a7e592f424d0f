import { SECOND } from '@family/rules/time/durations';
import { iso } from '@family/rules/time/iso';
import pick from 'lodash/pick';
import { unlessMissing } from '../../api/ApiError';
import { sendUpload, releaseUpload } from '../../api/media';
import { cancelEvenIfUnsent, cancelOnServer, postReadMark, putMessage } from '../../api/messages';
import { newId } from '../../device/ids';
import { useSession } from '../../stores/session';
import { serverNow } from '../clock';
import { discardOperation, enqueue, getOperations } from '../queue';

export const SEND = 'message.send';
export const READ = 'message.read';
export const CANCEL = 'message.cancel';
const lane = 'messages';

const releaseClip = async ({ audioKey }) => audioKey && releaseUpload(audioKey);

export const MESSAGE_OPERATIONS = {
  [SEND]: {
    lane,
    async send(message, { signal }) {
      if (message.audioKey) await sendUpload(message.audioKey, { signal });
      await putMessage(message, signal);
      await releaseClip(message);
    },
    onDiscard: releaseClip,
  },
  // A cancel races the clock, so it waits behind no upload.
  [CANCEL]: { lane: 'cancels', longestWaitMs: 5 * SECOND, send: cancelEvenIfUnsent },
  [READ]: { lane, send: ({ messageId }) => postReadMark(messageId).catch(unlessMissing) },
};

/** `timing` is `{sendAt, chosenAt}` for a message that is to go out later. */
const queueMessage = (recipientId, content, timing) =>
  enqueue(SEND, {
    id: newId(),
    senderId: useSession.getState().userId,
    recipientId,
    ...content,
    sendAt: timing ? iso(timing.sendAt) : null,
    writtenAt: iso(timing?.chosenAt ?? serverNow()),
  });

export const queueText = (recipientId, text, timing) => queueMessage(recipientId, { kind: 'text', text }, timing);

/** `audioKey` is from `keepUpload`. */
export const queueVoice = (recipientId, { audioKey, durationS }, timing) =>
  queueMessage(recipientId, { kind: 'voice', audioKey, durationS }, timing);

/** One that the server holds needs its answer now: a cancel that waited for a network could come too late. */
export async function cancelScheduled({ operation, ...message }) {
  if (!operation) return cancelOnServer(message);
  // The server may have it all the same, if only its reply was lost. Saved first, so that no kill can lose the cancel.
  await enqueue(CANCEL, pick(message, 'id', 'senderId', 'recipientId', 'sendAt'));
  return discardOperation(operation.id);
}

export async function queueReadMark(messageId) {
  if (!getOperations(READ).some(({ payload }) => payload.messageId === messageId)) await enqueue(READ, { messageId });
}
