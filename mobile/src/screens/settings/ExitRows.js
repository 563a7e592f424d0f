import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { deleteAccount } from '../../api/account';
import { useRemoveMember } from '../../api/family';
import { useMe } from '../../api/me';
import { useMembers } from '../../api/status';
import { askToConfirm, confirmThen } from '../../components/feedback/confirm';
import { ListRow } from '../../components/layout/ListRow';
import { successorsOf } from './household/successors';
import { useAccountExits } from './useAccountExits';

/**
 * An organiser who has a successor cannot go: `unlessOrganiser(ask)` shows them the way to hand over instead. One who
 * has none ends the family, which `familyEnds` says.
 */
function useWayOut() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user, family } = useMe();
  const members = useMembers();
  const isOrganiser = Boolean(user) && family?.organiserId === user.id;
  const mustHandOver = isOrganiser && successorsOf(user, members).length > 0;
  const others = members.filter(({ id }) => id !== user?.id).map(({ nickname }) => nickname);

  async function explainHandOver() {
    const wantsTo = await askToConfirm({
      title: t('settings.handOver.first'),
      message: t('settings.handOver.firstDetail'),
      confirmLabel: t('settings.handOver.choose'),
    });
    if (wantsTo) navigation.navigate('FamilySettings', { handOver: 'yes' });
  }

  const familyEnds =
    isOrganiser &&
    t(others.length > 0 ? 'settings.leaving.lastAddress' : 'settings.leaving.lastMember', {
      family: family.name,
      names: others.join(', '),
    });
  return { familyEnds, unlessOrganiser: (ask) => (mustHandOver ? explainHandOver : ask) };
}

export function LeaveFamilyRow({ user, family }) {
  const { t } = useTranslation();
  const { familyEnds, unlessOrganiser } = useWayOut();
  const removal = useRemoveMember();

  const askToLeave = () =>
    confirmThen(
      {
        title: t('settings.leaving.question', { family: family.name }),
        confirmLabel: t('settings.leaving.confirm'),
        sentences: [
          t(user.email ? 'settings.leaving.detail' : 'settings.leaving.deletes'),
          familyEnds,
          family.plan.subscriberId === user.id && t('settings.leaving.subscription'),
        ],
      },
      user.email ? () => removal.mutateAsync(user.id) : deleteAccount,
    );

  return (
    <ListRow icon="exit" tone="danger" title={t('settings.leaving.action')} onPress={unlessOrganiser(askToLeave)} />
  );
}

export function DeleteAccountRow() {
  const { t } = useTranslation();
  const { familyEnds, unlessOrganiser } = useWayOut();
  const { askToDelete } = useAccountExits();
  const onPress = unlessOrganiser(() => askToDelete({ familyEnds }));
  return <ListRow icon="trash" tone="danger" title={t('settings.deletion.action')} onPress={onPress} />;
}
