import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../../api/me';
import { Button } from '../../../components/controls/Button';

/** For the page of a member who has no phone. Only the organiser sees it. */
export function GivePhoneButton({ member }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user, family } = useMe();
  if (!user || family?.organiserId !== user.id) return null;
  return (
    <Button
      kind="quiet"
      icon="qr-code-outline"
      label={t('household.pairing.first', { name: member.nickname })}
      onPress={() => navigation.navigate('PairingCode', { memberId: member.id })}
    />
  );
}
