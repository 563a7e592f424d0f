import { useTranslation } from 'react-i18next';
import { updateMe, useMe } from '../../api/me';
import { QueryState } from '../../components/feedback/QueryState';
import { Screen } from '../../components/layout/Screen';
import { ProfileForm } from './ProfileForm';

export function Profile() {
  const { t } = useTranslation();
  const me = useMe();
  return (
    <Screen title={t('settings.profile.title')}>
      <QueryState query={me}>{({ user }) => <ProfileForm member={user} onSave={updateMe} />}</QueryState>
    </Screen>
  );
}
