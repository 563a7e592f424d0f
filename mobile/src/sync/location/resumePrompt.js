import { SECOND } from '@family/rules/time/durations';
import { setSingleNotification } from '../../device/notifications';
import { t } from '../../i18n';
import { readClock } from '../clock';

// An app that is open resumes by itself, and has withdrawn the prompt by then.
const AFTER_PAUSE_MS = 30 * SECOND;

/** Why the member must open the app for sharing to go on, and from when, or null. */
export function resumePromptFor({ resumesAt, isServiceMissing }) {
  if (isServiceMissing) return { reason: 'notRunning' };
  return resumesAt ? { reason: 'pauseEnded', at: resumesAt + AFTER_PAUSE_MS } : null;
}

/** Posts "Tap to resume sharing", or with null withdraws it. */
export const setResumePrompt = (prompt) =>
  setSingleNotification(
    'resume',
    prompt && {
      title: t('sharing.resume.title'),
      body: t(`sharing.resume.${prompt.reason}`),
      channel: 'warnings',
      at: prompt.at ? prompt.at - readClock().offset : Date.now(),
    },
  );
