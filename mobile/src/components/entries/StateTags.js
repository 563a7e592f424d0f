import { useTranslation } from 'react-i18next';
import { Pill } from '../controls/Pill';

const isOnItsWay = ({ status }) => status !== 'saved' && status !== 'failed';

function lateness({ entry, status, startsAt }, now) {
  if (status === 'missed') return 'entries.missed';
  const isPastDue = entry.type === 'todo' && status === 'open' && startsAt !== null && !entry.allDay && startsAt < now;
  return isPastDue && 'entries.overdue';
}

/** Small tags for a date that is skipped or moved, a to-do that is overdue, and for whatever the family cannot see yet. */
export function StateTags({ occurrence, now }) {
  const { t } = useTranslation();
  const { sync, entry } = occurrence;
  const isSkipped = occurrence.status === 'skipped';
  const late = lateness(occurrence, now);
  const hasFailed = sync?.status === 'failed';
  const isPending = !hasFailed && (Boolean(sync) || entry.images.some(isOnItsWay));
  return (
    <>
      {isSkipped && <Pill icon="play-skip-forward-outline" label={t('entries.skipped')} />}
      {!isSkipped && occurrence.isMoved && <Pill icon="time-outline" label={t('entries.moved')} />}
      {late && <Pill icon="alert-circle-outline" tone="danger" label={t(late)} />}
      {hasFailed && <Pill icon="warning-outline" tone="danger" label={t('entries.sync.failed')} />}
      {isPending && <Pill icon="cloud-upload-outline" tone="caution" label={t('entries.sync.pending')} />}
    </>
  );
}
