import { useTranslation } from 'react-i18next';
import { editMember } from '../../../api/family';
import { ListRow } from '../../../components/layout/ListRow';
import { RowGroup } from '../../../components/layout/RowGroup';
import { ProfileForm } from '../ProfileForm';
import { MemberScreen } from './MemberScreen';
import { useRemoval } from './useRemoval';

function Management({ member, navigation }) {
  const { t } = useTranslation();
  const askToRemove = useRemoval(member, () => navigation.goBack());
  const { id: memberId, nickname: name, hasPhone } = member;
  return (
    <>
      <RowGroup>
        <ListRow
          icon="qr-code"
          title={t(hasPhone ? 'household.pairing.again' : 'household.pairing.first', { name })}
          detail={t('household.pairing.rowDetail')}
          onPress={() => navigation.navigate('PairingCode', { memberId })}
        />
      </RowGroup>
      <ProfileForm member={member} onSave={(changes) => editMember(memberId, changes)} />
      <RowGroup>
        <ListRow
          icon="person-remove"
          tone="danger"
          title={t('settings.removal.action', { name })}
          onPress={askToRemove}
        />
      </RowGroup>
    </>
  );
}

/** What the organiser can do for a member who has no address. */
export const ManagedMember = ({ navigation, route }) => (
  <MemberScreen memberId={route.params.memberId} titleOf={({ nickname }) => nickname}>
    {(member) => <Management member={member} navigation={navigation} />}
  </MemberScreen>
);
