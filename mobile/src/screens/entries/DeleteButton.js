import { isSeries } from '@family/rules/entries/series';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { showFailure } from '../../components/feedback/toast';
import { deleteDates } from './deleting';
import { ScopeSheet } from './ScopeSheet';

/** For a repeat that was opened on a `date`, it asks which dates go. */
export function DeleteButton({ entry, date, onRemoving, onDeleted }) {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  const remove = (scope) =>
    deleteDates(entry, { scope, date }, onRemoving).then((isDeleted) => isDeleted && onDeleted(), showFailure);
  return (
    <>
      <Button
        kind="danger"
        icon="trash-outline"
        label={t('common.delete')}
        onPress={() => (isSeries(entry) && date ? setAsking(true) : remove('all'))}
      />
      <ScopeSheet action={isAsking && 'delete'} onChoose={remove} onClose={() => setAsking(false)} />
    </>
  );
}
