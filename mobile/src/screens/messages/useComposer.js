import { EVERYONE, messageText } from '@family/rules/messages/messageSchemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/feedback/toast';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useUnloadWarning } from '../../hooks/useUnloadWarning';
import { queueText, queueVoice } from '../../sync/messages';
import { logFailure } from '../../utils/logFailure';
import { useDraft } from './drafts';
import { useRecording } from './useRecording';

function readDraft(draft) {
  try {
    return { text: messageText.validateSync(draft) };
  } catch (error) {
    return { text: draft, fault: error.message };
  }
}

/** What is being written or recorded, and when it is to go: `timing` is null for at once. */
export function useComposer(recipientId, onQueued) {
  const { t } = useTranslation();
  const [draft, setDraft] = useDraft(recipientId ?? EVERYONE);
  const [timing, setTiming] = useState(null);
  const recording = useRecording();
  const { text, fault } = readDraft(draft);
  useDiscardGuard(recording.isActive);
  useUnloadWarning(Boolean(text));

  async function isSaved(queueing) {
    try {
      await queueing;
    } catch (error) {
      logFailure('queue a message')(error);
      showToast({ tone: 'danger', title: t('messages.notSaved') });
      return false;
    }
    setTiming(null);
    onQueued();
    return true;
  }

  async function sendText(when = timing) {
    // Cleared first, so that a second tap finds nothing to send.
    setDraft('');
    if (!(await isSaved(queueText(recipientId, text, when)))) setDraft((typedSince) => draft + typedSince);
  }

  const sendVoice = () => recording.finish((clip) => isSaved(queueVoice(recipientId, clip, timing)));

  return { draft, setDraft, hasText: Boolean(text), fault, timing, setTiming, recording, sendText, sendVoice };
}
