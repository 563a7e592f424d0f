import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { Button } from './Button';

/** Links open in the browser first. There, this hands one over to the installed app; in the app, it is nothing. */
export function OpenInAppButton({ path, params }) {
  const { t } = useTranslation();
  if (Platform.OS !== 'web') return null;
  const open = () => Linking.openURL(`familyplanner://${path}?${new URLSearchParams(params)}`, '_self');
  return <Button kind="quiet" icon="phone-portrait-outline" label={t('onboarding.invite.openInApp')} onPress={open} />;
}
