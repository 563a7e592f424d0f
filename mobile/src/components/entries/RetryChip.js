import { useTranslation } from 'react-i18next';
import { retryImage } from '../../sync/entries/actions';
import { showFailure } from '../feedback/toast';
import { Pill } from '../controls/Pill';

const needsRetry = ({ status }) => status === 'failed' || status === 'stalled';

/** Shown for as long as any of an entry's images has failed to upload. */
export function RetryChip({ entry, style }) {
  const { t } = useTranslation();
  const stuck = entry.images.filter(needsRetry);
  if (stuck.length === 0) return null;
  return (
    <Pill
      icon="refresh"
      tone={stuck.some(({ status }) => status === 'failed') ? 'danger' : 'caution'}
      label={t('entries.photos.retry', { count: stuck.length })}
      onPress={() => Promise.all(stuck.map(({ key }) => retryImage(key))).catch(showFailure)}
      style={[{ alignSelf: 'flex-start' }, style]}
    />
  );
}
