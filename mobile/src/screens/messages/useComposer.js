import { EVERYONE, messageText } from '@family/rules/messages/messageSchemas';
import { SECOND } from '@family/rules/time/durations';
import pickBy from 'lodash/pickBy';
import { useTranslation } from 'react-i18next';
import { keepUpload, releaseUpload } from '../../api/media';
import { showToast } from '../../components/feedback/toast';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { getDraft, saveDraft, useSavedDraft } from '../../sync/drafts';
import { queueText, queueVoice } from '../../sync/messages';
import { logFailure } from '../../utils/logFailure';
import { useRecording } from './useRecording';

function checkText(typed) {
  try {
    return { text: messageText.validateSync(typed) };
  } catch (error) {
    return { text: typed, fault: error.message };
  }
}

/** A thread's draft is `{typed, timing, clip}`, and is erased once it holds none of them. */
function changeDraft(name, changes) {
  const { typed, timing, clip } = { ...getDraft(name), ...changes };
  const draft = pickBy({ typed, timing, clip, uploadKeys: clip && [clip.audioKey] });
  return saveDraft(name, typed || timing || clip ? draft : null);
}

/** What is being written or recorded, and when it is to go: `timing` is null for at once. */
export function useComposer(recipientId, onQueued) {
  const { t } = useTranslation();
  const name = `thread/${recipientId ?? EVERYONE}`;
  const { typed = '', timing = null, clip } = useSavedDraft(name).draft ?? {};
  const change = (changes) => changeDraft(name, changes);
  const { text, fault } = checkText(typed);

  function reportUnsaved(error) {
    logFailure('save a message')(error);
    showToast({ tone: 'danger', title: t('messages.notSaved') });
    return false;
  }

  const keepClip = ({ uri, durationS }) =>
    keepUpload(uri).then((audioKey) => change({ clip: { audioKey, durationS } }).then(() => true), reportUnsaved);

  const recording = useRecording(keepClip);
  useDiscardGuard(recording.isActive && !clip);

  function discardClip() {
    change({ clip: null });
    releaseUpload(clip.audioKey).catch(logFailure('remove a recording'));
  }

  async function send(when = timing) {
    const before = getDraft(name) ?? {};
    const written = checkText(before.typed ?? '').text;
    if (!before.clip && !written) return;
    const queueing = before.clip ? queueVoice(recipientId, before.clip, when) : queueText(recipientId, written, when);
    // Cleared at once, so that a second call finds nothing to send.
    change({ [before.clip ? 'clip' : 'typed']: null, timing: null });
    await queueing.then(onQueued, (error) => {
      reportUnsaved(error);
      change(before.clip ? before : { ...before, typed: before.typed + (getDraft(name)?.typed ?? '') });
    });
  }

  const waitingClip = clip && { phase: 'stopped', isActive: true, ms: clip.durationS * SECOND, discard: discardClip };
  return {
    ...{ typed, fault, timing, send },
    hasText: Boolean(text),
    hasSomething: () => Boolean(text || getDraft(name)?.clip),
    setTyped: (next) => change({ typed: next }),
    setTiming: (next) => change({ timing: next }),
    recording: { ...recording, ...waitingClip },
  };
}
