import { iso } from '@family/rules/time/iso';
import { sendUpload, keepUpload, releaseUpload } from '../../api/media';
import { cancelOnServer, postReadMark, putMessage } from '../../api/messages';
import { newId } from '../../device/ids';
import { useSession } from '../../stores/session';
import { serverNow } from '../clock';
import { discardOperation, enqueue, getOperations } from '../queue';

export const SEND = 'message.send';
export const READ = 'message.read';
const CANCEL = 'message.cancel';
const lane = 'messages';

const releaseClip = async ({ audioKey }) => audioKey && releaseUpload(audioKey);

function unlessMissing(error) {
  if (error.status !== 404) throw error;
}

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
  [CANCEL]: {
    lane,
    // If it went out after all, the thread shows it.
    send: (message) => cancelOnServer(message).catch((error) => error.code === 'already_sent' || unlessMissing(error)),
  },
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

export const queueVoice = async (recipientId, { uri, durationS }, timing) =>
  queueMessage(recipientId, { kind: 'voice', audioKey: await keepUpload(uri), durationS }, timing);

/** One that the server holds needs its answer now: a cancel that waited for a network could come too late. */
export async function cancelScheduled({ operation, ...message }) {
  if (!operation) return cancelOnServer(message);
  await discardOperation(operation.id);
  // The server may have it all the same, if only its reply was lost.
  return enqueue(CANCEL, { id: message.id, senderId: message.senderId, recipientId: message.recipientId });
}

export async function queueReadMark(messageId) {
  if (!getOperations(READ).some(({ payload }) => payload.messageId === messageId)) await enqueue(READ, { messageId });
}
