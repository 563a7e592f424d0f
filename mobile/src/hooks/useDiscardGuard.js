import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { askToConfirm } from '../stores/question';
import { useUnloadWarning } from './useUnloadWarning';

/**
 * Asks before unsaved work is left behind, and calls `onDiscard` if it is.
 * Returns `leave(go?)` for after a save: it goes back, or runs `go`, without asking.
 */
export function useDiscardGuard(hasUnsavedWork, onDiscard) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSettled = useRef(false);

  const askToDiscard = () =>
    askToConfirm({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      danger: true,
    });

  usePreventRemove(hasUnsavedWork, async ({ data }) => {
    if (!isSettled.current) {
      if (!(await askToDiscard())) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });
  useUnloadWarning(hasUnsavedWork);

  return useCallback(
    (go = () => navigation.goBack()) => {
      isSettled.current = true;
      go();
    },
    [navigation],
  );
}
