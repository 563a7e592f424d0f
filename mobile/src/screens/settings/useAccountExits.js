import { useTranslation } from 'react-i18next';
import { deleteAccount } from '../../api/account';
import { useMe } from '../../api/me';
import { signOut } from '../../api/signOut';
import { confirmThen } from '../../components/feedback/confirm';
import { showToast } from '../../components/feedback/toast';
import { unsentJourneyStart } from '../../sync/location/buffer';
import { getOperations } from '../../sync/queue';

const countUnsent = () => getOperations().filter(({ kind }) => !kind.startsWith('sharing.')).length;

/** Signing out and deleting the account. Each says what will go, and asks first. */
export function useAccountExits() {
  const { t } = useTranslation();
  const { user, family } = useMe();

  function askToSignOut() {
    const unsent = countUnsent();
    const sentences = [
      t('settings.signOut.detail'),
      user?.email === null && t('settings.signOut.needsPairing'),
      user?.reporting === 'here' && t('settings.signOut.stopsSharing'),
      unsent > 0 && t('settings.signOut.unsent', { count: unsent }),
      unsentJourneyStart() && t('sharing.lostJourney.onSignOut'),
    ];
    return confirmThen(
      { title: t('settings.signOut.question'), confirmLabel: t('settings.signOut.action'), sentences },
      signOut,
    );
  }

  function askToDelete({ familyEnds } = {}) {
    const sentences = [
      t('settings.deletion.detail'),
      familyEnds,
      family && family.plan.subscriberId === user.id && t('settings.deletion.subscription'),
    ];
    return confirmThen(
      { title: t('settings.deletion.question'), confirmLabel: t('settings.deletion.confirm'), sentences },
      async () => {
        if (await deleteAccount()) showToast({ tone: 'good', title: t('settings.deletion.done') });
        else
          showToast({
            tone: 'caution',
            title: t('settings.deletion.unsure'),
            message: t('settings.deletion.unsureDetail'),
          });
      },
    );
  }

  return { askToSignOut, askToDelete };
}
