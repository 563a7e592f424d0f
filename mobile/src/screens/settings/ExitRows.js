import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useRemoveMember } from '../../api/family';
import { useMe } from '../../api/me';
import { useMembers } from '../../api/status';
import { askToConfirm, confirmThen } from '../../components/feedback/confirm';
import { ListRow } from '../../components/layout/ListRow';
import { useAccountExits } from '../../hooks/useAccountExits';

/** An organiser with others in the family cannot go. `unlessOrganiser(ask)` shows them the way to hand over instead. */
function useWayOut() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user, family } = useMe();
  const members = useMembers();
  const mustHandOver = members.length > 1 && family?.organiserId === user?.id;

  async function explainHandOver() {
    const wantsTo = await askToConfirm({
      title: t('settings.handOver.first'),
      message: t('settings.handOver.firstDetail'),
      confirmLabel: t('settings.handOver.choose'),
    });
    if (wantsTo) navigation.navigate('FamilySettings', { handOver: 'yes' });
  }

  return { isLastMember: members.length === 1, unlessOrganiser: (ask) => (mustHandOver ? explainHandOver : ask) };
}

export function LeaveFamilyRow({ user, family }) {
  const { t } = useTranslation();
  const { isLastMember, unlessOrganiser } = useWayOut();
  const removal = useRemoveMember();

  const askToLeave = () =>
    confirmThen(
      {
        title: t('settings.leaving.question', { family: family.name }),
        confirmLabel: t('settings.leaving.confirm'),
        sentences: [
          t('settings.leaving.detail'),
          isLastMember && t('settings.leaving.lastMember', { family: family.name }),
          family.plan.subscriberId === user.id && t('settings.leaving.subscription'),
        ],
      },
      () => removal.mutateAsync(user.id),
    );

  return (
    <ListRow icon="exit" tone="danger" title={t('settings.leaving.action')} onPress={unlessOrganiser(askToLeave)} />
  );
}

export function DeleteAccountRow() {
  const { t } = useTranslation();
  const { isLastMember, unlessOrganiser } = useWayOut();
  const { askToDelete } = useAccountExits();
  const onPress = unlessOrganiser(() => askToDelete({ isLastMember }));
  return <ListRow icon="trash" tone="danger" title={t('settings.deletion.action')} onPress={onPress} />;
}
