import { useTranslation } from 'react-i18next';
import { useRemoveMember } from '../../../api/family';
import { confirmThen } from '../../../components/feedback/confirm';

/** Returns a function that says what removing `member` does, asks, and after a removal calls `onRemoved`. */
export function useRemoval({ id, nickname: name, hasAddress }, onRemoved) {
  const { t } = useTranslation();
  const removal = useRemoveMember();
  const question = {
    title: t('settings.removal.question', { name }),
    confirmLabel: t('settings.removal.confirm'),
    sentences: [t(hasAddress === false ? 'household.removalDeletes' : 'settings.removal.detail', { name })],
  };
  return () => confirmThen(question, () => removal.mutateAsync(id).then(onRemoved));
}
