import { useEffect } from 'react';
import { showToast } from '../components/feedback/toast';
import { t } from '../i18n';
import { useSession } from '../stores/session';

/** Says why the family's screens have gone, since a member who is removed did nothing to cause it. */
export function useRemovalToast() {
  useEffect(
    () =>
      useSession.subscribe(({ userId, familyId }, before) => {
        if (userId !== before.userId || !before.familyId || familyId !== null) return;
        showToast({ icon: 'exit', title: t('onboarding.removed.title'), message: t('onboarding.removed.message') });
      }),
    [],
  );
}
