import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { signOut } from '../../api/signOut';
import { useMe } from '../../api/me';
import { Button } from '../../components/controls/Button';
import { QueryState } from '../../components/feedback/QueryState';
import { Screen } from '../../components/layout/Screen';

/** Between signing in and hearing whether the account has a family. */
export function AccountLoading() {
  const { t } = useTranslation();
  const me = useMe();
  return (
    <Screen footer={me.isError && <Button kind="link" label={t('onboarding.signOut')} onPress={signOut} />}>
      <View style={{ flexGrow: 1, justifyContent: 'center' }}>
        <QueryState query={me} />
      </View>
    </Screen>
  );
}
