import { isSeries } from '@family/rules/entries/series';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { showFailure } from '../../../components/feedback/toast';
import { ListRow } from '../../../components/layout/ListRow';
import { RowGroup } from '../../../components/layout/RowGroup';
import { changeDate } from '../../../sync/entries/actions';

const USUAL_TIMES = { start: null, end: null, due: null };

/** Skips or restores one date of an `entry`, or gives it its usual time again. */
export function DateActions({ entry, occurrence }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { entryId, date, firstDay, status, isMoved } = occurrence;
  const isSkipped = status === 'skipped';
  if (!isSeries(entry) && !isSkipped) return null;

  function change(fields) {
    // Without its date, the screen would move on to the repeat's next occurrence.
    navigation.setParams({ date });
    return changeDate(occurrence, fields).catch(showFailure);
  }

  return (
    <RowGroup>
      {status !== 'done' && (
        <ListRow
          icon={isSkipped ? 'arrow-undo-outline' : 'play-skip-forward-outline'}
          title={t(isSkipped ? 'entries.detail.restore' : 'entries.detail.skip')}
          trailing={null}
          onPress={() => change({ isSkipped: !isSkipped })}
        />
      )}
      {status !== 'done' && isMoved && (
        <ListRow
          icon="time-outline"
          title={t('entries.detail.moveBack')}
          trailing={null}
          onPress={() => change(USUAL_TIMES)}
        />
      )}
      {isSeries(entry) && (
        <ListRow
          icon="sunny-outline"
          title={t('entries.skips.title')}
          detail={t('entries.skips.purpose')}
          onPress={() => navigation.navigate('SkipRange', { entryId, date: firstDay })}
        />
      )}
    </RowGroup>
  );
}
