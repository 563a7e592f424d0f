import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/feedback/Banner';
import { useEntriesById } from '../../hooks/useEntries';
import { space } from '../../theme';
import { useLatestUnsaved } from './editor/unsaved';

const MARGINS = { marginHorizontal: space.large, marginBottom: space.small };

/** Leads to a change that was refused, whose date may be far off or gone, and to work that a kill cut short. */
export function Unfinished() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entries = useEntriesById();
  const unsaved = useLatestUnsaved();
  // An open editor keeps its work in the same place.
  const isFocused = useIsFocused();
  const refused = [...entries.values()].find(({ refusal }) => refusal);
  const canResume = isFocused && unsaved && (!unsaved.params.entryId || entries.has(unsaved.params.entryId));
  return (
    <>
      {refused && (
        <Banner
          tone="danger"
          message={t('entries.sync.refusedIn', { title: refused.title })}
          actionLabel={t('entries.sync.see')}
          onAction={() => navigation.navigate('EntryDetail', { entryId: refused.id, date: refused.refusal.date })}
          style={MARGINS}
        />
      )}
      {canResume && (
        <Banner
          tone="accent"
          message={t(unsaved.title ? 'entries.editor.unfinished' : 'entries.editor.unfinishedUntitled', unsaved)}
          actionLabel={t('common.continue')}
          onAction={() => navigation.navigate('EntryEditor', unsaved.params)}
          style={MARGINS}
        />
      )}
    </>
  );
}
